import { useEffect, useRef, useState } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { logUnexpectedError } from '../../domain/errors';
import type { Workspace } from '../../services/workspace/Workspace';

export type TaskFunction<Progress> = (
  workspace: Workspace,
  context: { signal: AbortSignal; onProgress(progress: Progress): void },
) => Promise<void>;

export type TaskState<Progress> =
  { status: 'idle' | 'done' } | { status: 'running'; progress: Progress } | { status: 'failed'; error: unknown };

interface CancellableTask<Progress> {
  state: TaskState<Progress>;
  /** Does nothing while a task runs. */
  startTask(initialProgress: Progress, task: TaskFunction<Progress>): void;
  cancelTask(): void;
}

/** Runs one task at a time, and cancels it when the screen closes. A cancelled task's progress and error are ignored. */
export function useCancellableTask<Progress>(onError?: (error: unknown) => void): CancellableTask<Progress> {
  const workspace = useWorkspace();
  const [state, setState] = useState<TaskState<Progress>>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function endTask(finalState: TaskState<Progress>): void {
    controllerRef.current = null;
    setState(finalState);
  }

  async function executeTask(task: TaskFunction<Progress>, signal: AbortSignal): Promise<void> {
    function onProgress(progress: Progress): void {
      if (!signal.aborted) setState({ status: 'running', progress });
    }
    try {
      await task(workspace, { signal, onProgress });
      if (!signal.aborted) endTask({ status: 'done' });
    } catch (error) {
      if (signal.aborted) return;
      logUnexpectedError(workspace.platform, 'Screen task failed', error);
      endTask({ status: 'failed', error });
      onError?.(error);
    }
  }

  return {
    state,
    startTask(initialProgress, task) {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      setState({ status: 'running', progress: initialProgress });
      void executeTask(task, controllerRef.current.signal);
    },
    cancelTask() {
      controllerRef.current?.abort();
      endTask({ status: 'idle' });
    },
  };
}
