import type { ReactElement } from 'react';
import { getUserMessage } from '../../domain/errors';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry(): void;
}

export function ErrorState({ error, title = 'This didn’t load', onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="rose"
      title={title}
      message={getUserMessage(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
