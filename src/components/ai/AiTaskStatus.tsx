import type { ReactElement } from 'react';
import type { AiTask } from '../../hooks/ai/useAiTask';
import { CancellableProgress } from '../common';
import { AiErrorBanner } from './AiErrorBanner';

/** Shows a running task's progress with Cancel, or its failure with the fix. */
export function AiTaskStatus({ task, label }: { task: AiTask; label: string }): ReactElement | null {
  const { state } = task;
  if (state.status === 'failed') return <AiErrorBanner error={state.error} onRetry={task.startTask} />;
  if (state.status !== 'running') return null;
  return (
    <CancellableProgress
      label={label}
      fraction={state.progress > 0 ? state.progress : null}
      onCancel={task.cancelTask}
    />
  );
}
