import { useState } from 'react';
import { runWithAbortListener } from '../../domain/async/abortSignals';
import type { ScannerEngineMethods } from '../../domain/documents/scannerProtocol';
import { EngineConnection } from '../../services/documents/EngineConnection';
import { useDocumentTask, type DocumentTask } from './useDocumentTask';

export interface ScannerEngineTasks extends DocumentTask {
  /** The caller renders it with a hidden `EngineHost`. */
  engine: EngineConnection<ScannerEngineMethods>;
}

/** As `useDocumentTask`, with a scanner engine. Cancelling stops the engine, since OCR cannot be interrupted. */
export function useScannerEngine(): ScannerEngineTasks {
  const [engine] = useState(() => new EngineConnection<ScannerEngineMethods>('scanner'));
  const { runningTask, runTask } = useDocumentTask();
  return {
    engine,
    runningTask,
    runTask: (label, task) =>
      runTask(label, (workspace, context) =>
        runWithAbortListener(
          context.signal,
          () => engine.stop(),
          () => task(workspace, context),
        ),
      ),
  };
}
