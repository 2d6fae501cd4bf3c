import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { radius, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useTransferProgress } from '../../hooks/media/useUploads';
import { MediaRemovedError, shareMediaFile } from '../../services/media/getMediaFile';
import { AppText, Button, Icon, ProgressBar } from '../common';
import { describeDownloadError } from './describeDownloadError';

interface MediaPlaceholderProps {
  icon: IconName;
  message?: string;
  children?: ReactNode;
}

/** Takes the place of a file that cannot be shown. */
export function MediaPlaceholder({ icon, message, children }: MediaPlaceholderProps): ReactElement {
  return (
    <View style={useStyles().frame}>
      <Icon name={icon} size={28} />
      {message ? (
        <AppText variant="secondary" color="textSecondary" isCentered numberOfLines={4}>
          {message}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

/** The loading and error states of `useMediaFile`. */
export function DownloadPlaceholder({ mediaId, query }: { mediaId: string; query: UseQueryResult }): ReactElement {
  const styles = useStyles();
  const fraction = useTransferProgress(mediaId);

  if (query.isError) {
    return (
      <MediaPlaceholder {...describeDownloadError(query.error)}>
        {!(query.error instanceof MediaRemovedError) && (
          <Button isCompact variant="plain" label="Try again" onPress={() => void query.refetch()} />
        )}
      </MediaPlaceholder>
    );
  }
  if (fraction === undefined) return <View accessible role="progressbar" aria-label="Loading" style={styles.frame} />;
  return (
    <MediaPlaceholder icon="cloud-download-outline" message="Downloading">
      <View style={styles.progress}>
        <ProgressBar fraction={fraction} label="Download progress" />
      </View>
    </MediaPlaceholder>
  );
}

export function UnsupportedMediaPlaceholder({ mediaId }: { mediaId: string }): ReactElement {
  const runOperation = useRunOperation();
  const shareFile = (): void => runOperation(workspace => shareMediaFile(workspace, mediaId));
  return (
    <MediaPlaceholder icon="file-alert-outline" message="This file is damaged, or this device can’t open its format.">
      <Button isCompact variant="plain" label="Open in another app" onPress={shareFile} />
    </MediaPlaceholder>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    minHeight: 180,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceMuted,
  },
  progress: { width: 160 },
}));
