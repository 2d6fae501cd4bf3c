import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useTransferProgress, useUploadEntry } from '../../hooks/media/useUploads';
import { getUploadQueue } from '../../services/media/UploadQueue';
import { AppText, Banner, Icon, ProgressBar } from '../common';

/** Renders nothing once the server holds the file. */
export function UploadStatus({ mediaId }: { mediaId: string }): ReactElement | null {
  const entry = useUploadEntry(mediaId);
  const fraction = useTransferProgress(mediaId);
  const runOperation = useRunOperation();
  if (!entry) return null;

  if (entry.failureMessage !== null) {
    const retryUpload = (): void => runOperation(workspace => getUploadQueue(workspace).retryUploads(mediaId));
    return (
      <Banner
        tone="rose"
        message="Upload failed. The file is saved on this device."
        action={{ label: 'Retry', onPress: retryUpload }}
      />
    );
  }
  return (
    <View style={styles.row}>
      <Icon name="cloud-upload-outline" size={16} />
      <AppText variant="caption" color="textSecondary">
        {fraction === undefined ? 'Waiting to upload' : 'Uploading'}
      </AppText>
      <View style={styles.progress}>
        {fraction !== undefined && <ProgressBar fraction={fraction} label="Upload progress" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  progress: { flex: 1 },
});
