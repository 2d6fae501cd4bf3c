import type { ReactElement } from 'react';
import { formatRelativeTime } from '../../domain/dates/formatDates';
import type { QueueEntry } from '../../storage/queue/ActionQueue';
import { DeliveryRow } from './DeliveryRow';

interface QueueEntryRowProps {
  entry: QueueEntry;
  onRetry(): void;
  onCopy(): void;
  onDiscard(): void;
}

export function QueueEntryRow({ entry, onCopy, ...actions }: QueueEntryRowProps): ReactElement {
  const { title, excerpt } = entry;
  const time = formatRelativeTime(entry.createdAt);
  return (
    <DeliveryRow
      {...actions}
      testID="queue-entry"
      icon="cloud-upload-outline"
      tone="teal"
      title={excerpt || title}
      subtitle={excerpt ? `${title} · ${time}` : time}
      delivery={entry}
      exportAction={excerpt ? { label: 'Copy', onPress: onCopy } : undefined}
    />
  );
}
