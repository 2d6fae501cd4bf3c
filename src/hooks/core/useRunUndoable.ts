import type { UndoOperation } from '../../services/workspace/commitUndoable';
import type { Workspace } from '../../services/workspace/Workspace';
import { showUndoToast } from './toasts';
import { useRunOperation } from './useRunOperation';

type RunUndoable = (message: string, operation: (workspace: Workspace) => Promise<UndoOperation>) => void;

/** Returns a function that runs `operation` and then shows `message` in a toast with Undo. */
export function useRunUndoable(): RunUndoable {
  const runOperation = useRunOperation();
  return (message, operation) =>
    runOperation(async workspace => {
      const undoOperation = await operation(workspace);
      showUndoToast(message, () => runOperation(undoOperation));
    });
}
