import type { WritingTask } from '../../domain/writing/writingTasks';
import { startWritingTask } from '../../services/writing/projectRuns';
import { useRunExclusiveOperation } from '../core/useRunExclusiveOperation';

/** Returns a function that starts a task of the project. An overnight run first asks to send its notification. */
export function useStartTask(projectId: string): (task: WritingTask, options?: { overnight: boolean }) => void {
  const runOperation = useRunExclusiveOperation();
  return (task, options) =>
    runOperation(async workspace => {
      if (options?.overnight) await workspace.platform.permissions.request('notifications');
      await startWritingTask(workspace, projectId, task, options);
    });
}
