import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { radius } from '../../constants/theme';
import { usePlatform } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { formatByteCount } from '../../domain/media/fileSizes';
import { useMediaFile, useMediaRecord } from '../../hooks/media/useMediaFile';
import { Button } from '../common';
import { DownloadPlaceholder, MediaPlaceholder, UnsupportedMediaPlaceholder } from './MediaPlaceholder';
import type { MediaViewProps } from './mediaPresentations';

const DEFAULT_ASPECT_RATIO = 16 / 9;
const MIN_ASPECT_RATIO = 0.8;

/** A video that is not on this device is downloaded only when the user asks. */
export function VideoBlock({ mediaId }: MediaViewProps): ReactElement {
  const styles = useStyles();
  const { VideoPlayer } = usePlatform();
  const media = useMediaRecord(mediaId);
  const [isDownloadRequested, setIsDownloadRequested] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const [hasFailed, setHasFailed] = useState(false);
  const fileQuery = useMediaFile(mediaId, isDownloadRequested);

  if (hasFailed) return <UnsupportedMediaPlaceholder mediaId={mediaId} />;
  if (fileQuery.data === null) {
    return (
      <MediaPlaceholder
        icon="video-outline"
        message={media ? `${media.fileName} · ${formatByteCount(media.bytes)}` : undefined}
      >
        <Button isCompact icon="play" label="Download and play" onPress={() => setIsDownloadRequested(true)} />
      </MediaPlaceholder>
    );
  }
  if (!fileQuery.data) return <DownloadPlaceholder mediaId={mediaId} query={fileQuery} />;

  return (
    <View style={[styles.frame, { aspectRatio }]}>
      <VideoPlayer
        uri={fileQuery.data.uri}
        startsPlaying={isDownloadRequested}
        onLoad={({ width, height }) => {
          if (height > 0) setAspectRatio(Math.max(width / height, MIN_ASPECT_RATIO));
        }}
        onError={() => setHasFailed(true)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { width: '100%', overflow: 'hidden', borderRadius: radius.field, backgroundColor: colors.black },
}));
