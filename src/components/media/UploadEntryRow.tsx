import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_SYNC_ATTEMPTS } from '../../constants/limits';
import { spacing } from '../../constants/theme';
import { formatByteCount } from '../../domain/media/fileSizes';
import { useTransferProgress } from '../../hooks/media/useUploads';
import type { UploadEntry } from '../../storage/media/mediaFileRepository';
import { AppText, Badge, Button, ButtonRow, ListRow } from '../common';
import { mediaPresentations } from './mediaPresentations';

interface UploadEntryRowProps {
  entry: UploadEntry;
  onRetry(): void;
  onShare(): void;
  onDiscard(): void;
}

function UploadBadge({ entry }: { entry: UploadEntry }): ReactElement {
  const fraction = useTransferProgress(entry.mediaId);
  if (fraction !== undefined) return <Badge label={`${Math.round(fraction * 100)}%`} />;
  if (entry.failureMessage !== null) return <Badge label="Failed" tone="rose" />;
  if (entry.attempts > 0) return <Badge label={`Try ${entry.attempts + 1} of ${MAX_SYNC_ATTEMPTS}`} tone="amber" />;
  return <Badge label="Waiting" tone="neutral" />;
}

export function UploadEntryRow({ entry, onRetry, onShare, onDiscard }: UploadEntryRowProps): ReactElement {
  const { name, icon } = mediaPresentations[entry.kind];
  return (
    <View testID="upload-entry">
      <ListRow
        icon={icon}
        tone={entry.failureMessage === null ? 'amber' : 'rose'}
        title={entry.fileName || name}
        subtitle={`${name} · ${formatByteCount(entry.byteCount)}`}
        trailing={<UploadBadge entry={entry} />}
      />
      {entry.failureMessage !== null && (
        <View style={styles.failure}>
          <AppText variant="caption" color="rose">
            {entry.failureMessage}
          </AppText>
          <ButtonRow>
            <Button isCompact variant="secondary" label="Retry" onPress={onRetry} />
            <Button isCompact variant="secondary" label="Share" onPress={onShare} />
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
