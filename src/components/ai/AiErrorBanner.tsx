import type { ReactElement } from 'react';
import { AiError } from '../../agent/AiError';
import { getUserMessage } from '../../domain/errors';
import { Banner } from '../common';
import { useAiFixAction } from './useAiFixAction';

/** Shows the failure of an AI call outside a job, with the setting that fixes it or else Retry. */
export function AiErrorBanner({ error, onRetry }: { error: unknown; onRetry?(): void }): ReactElement {
  const fixAction = useAiFixAction(error instanceof AiError ? error.code : null);
  const retryAction = onRetry && { label: 'Retry', onPress: onRetry };
  return <Banner tone="rose" message={getUserMessage(error)} action={fixAction ?? retryAction} />;
}
