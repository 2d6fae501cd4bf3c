import { useCancellableTask, type TaskFunction, type TaskState } from '../core/useCancellableTask';

/** Its progress is a fraction from 0 to 1. */
export interface AiTask {
  state: TaskState<number>;
  startTask(): void;
  cancelTask(): void;
}

export function useAiTask(task: TaskFunction<number>): AiTask {
  const { state, startTask, cancelTask } = useCancellableTask<number>();
  return { state, startTask: () => startTask(0, task), cancelTask };
}
