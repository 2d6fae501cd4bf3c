import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_SYNC_ATTEMPTS } from '../../constants/limits';
import { spacing } from '../../constants/theme';
import { formatRelativeTime } from '../../domain/dates/formatDates';
import type { QueueEntry } from '../../storage/queue/ActionQueue';
import { AppText, Badge, Button, ButtonRow, ListRow } from '../common';

interface QueueEntryRowProps {
  entry: QueueEntry;
  onRetry(): void;
  onCopy(): void;
  onDiscard(): void;
}

function StatusBadge({ entry }: { entry: QueueEntry }): ReactElement {
  if (entry.failureMessage !== null) return <Badge label="Failed" tone="rose" />;
  if (entry.attempts > 0) return <Badge label={`Try ${entry.attempts + 1} of ${MAX_SYNC_ATTEMPTS}`} tone="amber" />;
  return <Badge label="Waiting" tone="neutral" />;
}

export function QueueEntryRow({ entry, onRetry, onCopy, onDiscard }: QueueEntryRowProps): ReactElement {
  const { title, excerpt, failureMessage } = entry;
  const time = formatRelativeTime(entry.createdAt);
  return (
    <View testID="queue-entry">
      <ListRow
        icon={failureMessage === null ? 'cloud-upload-outline' : 'alert-circle-outline'}
        tone={failureMessage === null ? 'teal' : 'rose'}
        title={excerpt || title}
        subtitle={excerpt ? `${title} · ${time}` : time}
        trailing={<StatusBadge entry={entry} />}
      />
      {failureMessage !== null && (
        <View style={styles.failure}>
          <AppText variant="caption" color="rose">
            {failureMessage}
          </AppText>
          <ButtonRow>
            <Button isCompact variant="secondary" label="Retry" onPress={onRetry} />
            {excerpt !== '' && <Button isCompact variant="secondary" label="Copy" onPress={onCopy} />}
            <Button isCompact variant="destructive" label="Discard" onPress={onDiscard} />
          </ButtonRow>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { gap: spacing.sm, paddingHorizontal: 14, paddingBottom: spacing.md },
});
