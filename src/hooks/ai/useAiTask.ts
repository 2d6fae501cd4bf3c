import { useEffect, useRef, useState } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { logUnexpectedError } from '../../domain/errors';
import type { AiTaskContext } from '../../services/ai/AiTaskContext';
import type { Workspace } from '../../services/workspace/Workspace';

type TaskFunction = (workspace: Workspace, context: Required<AiTaskContext>) => Promise<void>;

export type AiTaskState =
  { status: 'idle' | 'done' } | { status: 'running'; fraction: number } | { status: 'failed'; error: unknown };

export interface AiTask {
  state: AiTaskState;
  /** Cancels a run that is in progress first. */
  startTask(): void;
  cancelTask(): void;
}

/** Runs `runTask` on request, and cancels it when the screen closes. */
export function useAiTask(runTask: TaskFunction): AiTask {
  const workspace = useWorkspace();
  const [state, setState] = useState<AiTaskState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelTask(): void {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  async function executeTask(signal: AbortSignal): Promise<void> {
    function publishState(newState: AiTaskState): void {
      if (!signal.aborted) setState(newState);
    }
    publishState({ status: 'running', fraction: 0 });
    try {
      await runTask(workspace, { signal, onProgress: fraction => publishState({ status: 'running', fraction }) });
      publishState({ status: 'done' });
    } catch (error) {
      if (!signal.aborted) logUnexpectedError(workspace.platform, 'AI task failed', error);
      publishState({ status: 'failed', error });
    }
  }

  function startTask(): void {
    cancelTask();
    controllerRef.current = new AbortController();
    void executeTask(controllerRef.current.signal);
  }

  return { state, startTask, cancelTask };
}
