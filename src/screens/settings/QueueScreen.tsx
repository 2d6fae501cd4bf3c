import { useState, type ReactElement } from 'react';
import { Banner, CardList, ConfirmSheet, EmptyState, IconButton, ProgressBar, Screen } from '../../components/common';
import { UploadQueueSection } from '../../components/media/UploadQueueSection';
import { QueueEntryRow } from '../../components/sync/QueueEntryRow';
import { formatCount } from '../../domain/text/formatCount';
import { showToast } from '../../hooks/core/toasts';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useQueueCounts, useQueueEntries, useSyncStatus, useSyncSummary } from '../../hooks/sync/useSyncStatus';
import { copyActionText } from '../../services/sync/copyActionText';

export function QueueScreen(): ReactElement {
  const entries = useQueueEntries();
  const { queuedCount } = useQueueCounts();
  const { progress } = useSyncStatus();
  const { icon, tone, message } = useSyncSummary();
  const runOperation = useRunOperation();
  const [discardedCounter, setDiscardedCounter] = useState<number | null>(null);

  function copyText(counter: number): void {
    runOperation(async workspace => {
      await copyActionText(workspace, counter);
      showToast('Copied', { kind: 'success' });
    });
  }

  return (
    <Screen
      title="Offline queue"
      subtitle={queuedCount > 0 ? `${formatCount(queuedCount, 'item')} to send` : undefined}
      isScrollable={false}
      actions={
        <IconButton icon="sync" label="Sync now" onPress={() => runOperation(({ sync }) => sync.retryActions())} />
      }
    >
      <Banner icon={icon} tone={tone} message={message} />
      {progress !== null && <ProgressBar fraction={progress} label="Sync progress" />}
      {queuedCount === 0 ? (
        <EmptyState
          icon="cloud-check-outline"
          tone="teal"
          title="Nothing is waiting"
          message="Changes you make offline wait here, and are sent as soon as you reconnect."
        />
      ) : (
        <CardList
          items={entries}
          ListHeaderComponent={UploadQueueSection}
          getKey={entry => String(entry.counter)}
          renderRow={entry => (
            <QueueEntryRow
              entry={entry}
              onRetry={() => runOperation(({ sync }) => sync.retryActions([entry.counter]))}
              onCopy={() => copyText(entry.counter)}
              onDiscard={() => setDiscardedCounter(entry.counter)}
            />
          )}
        />
      )}
      {discardedCounter !== null && (
        <ConfirmSheet
          isDestructive
          title="Discard this change?"
          message="It will be lost for good, and this device will download your notebook again. This needs a connection."
          confirmLabel="Discard change"
          onConfirm={() => runOperation(({ sync }) => sync.discardAction(discardedCounter))}
          onClose={() => setDiscardedCounter(null)}
        />
      )}
    </Screen>
  );
}
