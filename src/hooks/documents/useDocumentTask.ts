import { useEffect, useRef, useState } from 'react';
import type { PageProgress, TaskContext } from '../../services/documents/TaskContext';
import type { Workspace } from '../../services/workspace/Workspace';
import { useRunOperation } from '../core/useRunOperation';

export interface RunningTask extends PageProgress {
  label: string;
  cancel(): void;
}

export interface DocumentTask {
  runningTask: RunningTask | null;
  /** Does nothing while another task runs. A failure is shown in a toast unless the task was cancelled. */
  runTask(label: string, task: (workspace: Workspace, context: TaskContext) => Promise<void>): void;
}

/** Runs one task at a time, and cancels it when the screen closes. */
export function useDocumentTask(): DocumentTask {
  const runOperation = useRunOperation();
  const [runningTask, setRunningTask] = useState<RunningTask | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const runTask: DocumentTask['runTask'] = (label, task) => {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    const onProgress = (progress: PageProgress): void =>
      setRunningTask({ ...progress, label, cancel: () => controller.abort() });

    onProgress({ pageNumber: 1, pageCount: 1 });
    runOperation(async workspace => {
      try {
        await task(workspace, { signal: controller.signal, onProgress });
      } catch (error) {
        if (!controller.signal.aborted) throw error;
      } finally {
        controllerRef.current = null;
        setRunningTask(null);
      }
    });
  };

  return { runningTask, runTask };
}
