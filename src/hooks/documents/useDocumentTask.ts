import type { PageProgress, TaskContext } from '../../services/documents/TaskContext';
import type { Workspace } from '../../services/workspace/Workspace';
import { showErrorToast } from '../core/toasts';
import { useCancellableTask } from '../core/useCancellableTask';

export interface RunningTask extends PageProgress {
  label: string;
  cancel(): void;
}

export interface DocumentTask {
  runningTask: RunningTask | null;
  /** Does nothing while another task runs. A failure is shown in a toast unless the task was cancelled. */
  runTask(label: string, task: (workspace: Workspace, context: TaskContext) => Promise<void>): void;
}

export function useDocumentTask(): DocumentTask {
  const { state, startTask, cancelTask } = useCancellableTask<Omit<RunningTask, 'cancel'>>(showErrorToast);
  return {
    runningTask: state.status === 'running' ? { ...state.progress, cancel: cancelTask } : null,
    runTask: (label, task) =>
      startTask({ label, pageNumber: 1, pageCount: 1 }, (workspace, { signal, onProgress }) =>
        task(workspace, { signal, onProgress: progress => onProgress({ ...progress, label }) }),
      ),
  };
}
