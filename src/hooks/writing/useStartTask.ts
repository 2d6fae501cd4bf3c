import type { WritingTask } from '../../domain/writing/writingTasks';
import { startWritingTask } from '../../services/writing/projectRuns';
import { useRunOperation } from '../core/useRunOperation';

/** Returns a function that starts a task of the project. An overnight run also asks to send its notification. */
export function useStartTask(projectId: string): (task: WritingTask, options?: { overnight: boolean }) => void {
  const runOperation = useRunOperation();
  return (task, options) =>
    runOperation(async workspace => {
      await startWritingTask(workspace, projectId, task, options);
      if (options?.overnight) await workspace.platform.permissions.request('notifications');
    });
}
