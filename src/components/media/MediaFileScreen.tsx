import type { ReactElement } from 'react';
import { useMediaFile, useMediaRecord, type DisplayableFile } from '../../hooks/media/useMediaFile';
import { Screen } from '../common';
import { DownloadPlaceholder } from './MediaPlaceholder';

interface MediaFileScreenProps {
  mediaId: string;
  children(file: DisplayableFile): ReactElement;
}

/** Shows the download of a file as a screen, then the screen that `children` returns. */
export function MediaFileScreen({ mediaId, children }: MediaFileScreenProps): ReactElement {
  const media = useMediaRecord(mediaId);
  const fileQuery = useMediaFile(mediaId);
  if (fileQuery.data && !fileQuery.isError) return children(fileQuery.data);
  return (
    <Screen title={media?.fileName} titleStyle="inline">
      <DownloadPlaceholder mediaId={mediaId} query={fileQuery} />
    </Screen>
  );
}
