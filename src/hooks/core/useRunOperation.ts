import { useCallback } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { logUnexpectedError } from '../../domain/errors';
import type { Workspace } from '../../services/workspace/Workspace';
import { showErrorToast } from './toasts';

export type RunOperation = (operation: (workspace: Workspace) => Promise<unknown>) => void;

/** Returns a function that starts an operation from an event handler and shows its failure in a toast. */
export function useRunOperation(): RunOperation {
  const workspace = useWorkspace();
  return useCallback(
    operation => {
      operation(workspace).catch((error: unknown) => {
        if (workspace.closeSignal.aborted) return;
        logUnexpectedError(workspace.platform, 'User operation failed', error);
        showErrorToast(error);
      });
    },
    [workspace],
  );
}
