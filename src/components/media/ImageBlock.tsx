import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { radius, sizes } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useImageAspectRatio } from '../../hooks/media/useImageAspectRatio';
import { useMediaFile, type DisplayableFile } from '../../hooks/media/useMediaFile';
import { openScreen } from '../../navigation/navigator';
import { Touchable } from '../common';
import { DownloadPlaceholder, UnsupportedMediaPlaceholder } from './MediaPlaceholder';
import type { MediaViewProps } from './mediaPresentations';

const DEFAULT_ASPECT_RATIO = 4 / 3;
/** A taller image is letterboxed, so that it does not fill the screen. */
const MIN_ASPECT_RATIO = 0.7;

export function ImageBlock(props: MediaViewProps): ReactElement {
  const fileQuery = useMediaFile(props.mediaId);
  if (fileQuery.isError || !fileQuery.data) return <DownloadPlaceholder mediaId={props.mediaId} query={fileQuery} />;
  return <LoadedImage {...props} file={fileQuery.data} />;
}

function LoadedImage({ mediaId, file }: MediaViewProps & { file: DisplayableFile }): ReactElement {
  const styles = useStyles();
  const { data: aspectRatio = DEFAULT_ASPECT_RATIO, isError } = useImageAspectRatio(file.uri);
  if (isError) return <UnsupportedMediaPlaceholder mediaId={mediaId} />;

  return (
    <Touchable
      aria-label={`View image ${file.name}`}
      onPress={() => openScreen('ImageViewer', { mediaId })}
      style={[styles.frame, { aspectRatio: Math.max(aspectRatio, MIN_ASPECT_RATIO) }]}
    >
      <Image source={{ uri: file.uri }} resizeMode="contain" style={styles.image} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    width: '100%',
    minHeight: sizes.touchTarget,
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colors.surfaceMuted,
  },
  image: { flex: 1 },
}));
