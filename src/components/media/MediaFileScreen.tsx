import type { ReactElement } from 'react';
import { useMediaFile, useMediaRecord, type DisplayableFile } from '../../hooks/media/useMediaFile';
import { useTransferProgress } from '../../hooks/media/useUploads';
import { goBack } from '../../navigation/navigator';
import { MediaRemovedError } from '../../services/media/getMediaFile';
import { AppText, Card, EmptyState, ProgressBar, Screen } from '../common';
import { describeDownloadError } from './describeDownloadError';

interface MediaFileScreenProps {
  mediaId: string;
  /** The title until the file's name is known. */
  defaultTitle: string;
  loadingState: ReactElement;
  children(file: DisplayableFile): ReactElement;
}

/** Shows the download of a file as a screen, then the screen that `children` returns. */
export function MediaFileScreen({ mediaId, defaultTitle, loadingState, children }: MediaFileScreenProps): ReactElement {
  const media = useMediaRecord(mediaId);
  const { data: file, error, refetch } = useMediaFile(mediaId);
  const fraction = useTransferProgress(mediaId);
  if (file && !error) return children(file);

  const action =
    error instanceof MediaRemovedError
      ? { label: 'Go back', onPress: goBack }
      : { label: 'Try again', onPress: () => void refetch() };
  return (
    <Screen title={media?.fileName || defaultTitle} titleStyle="inline">
      {fraction !== undefined && (
        <Card>
          <AppText variant="rowTitle">Downloading</AppText>
          <ProgressBar fraction={fraction} label="Download progress" />
        </Card>
      )}
      {error ? <EmptyState {...describeDownloadError(error)} action={action} /> : loadingState}
    </Screen>
  );
}
