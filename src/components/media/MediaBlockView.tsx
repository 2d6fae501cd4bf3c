import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { MediaKind } from '../../domain/media/mediaTypes';
import { AudioBlock } from './AudioBlock';
import { EmptyMediaBlock, type EmptyMediaBlockProps } from './EmptyMediaBlock';
import { ImageBlock } from './ImageBlock';
import type { MediaViewProps } from './mediaPresentations';
import { PdfBlock } from './PdfBlock';
import { UploadStatus } from './UploadStatus';
import { VideoBlock } from './VideoBlock';

interface MediaBlockViewProps extends EmptyMediaBlockProps {
  mediaId: string | null;
}

const mediaViews: Record<MediaKind, ComponentType<MediaViewProps>> = {
  image: ImageBlock,
  audio: AudioBlock,
  video: VideoBlock,
  pdf: PdfBlock,
};

/** The body of an image, audio, video or PDF block. */
export function MediaBlockView({ mediaId, ...blockProps }: MediaBlockViewProps): ReactElement {
  if (mediaId === null) return <EmptyMediaBlock {...blockProps} />;
  const MediaView = mediaViews[blockProps.kind];
  // The key resets playback state when a list recycles the row.
  return (
    <View key={mediaId} style={styles.block}>
      <MediaView mediaId={mediaId} pageId={blockProps.pageId} />
      <UploadStatus mediaId={mediaId} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm },
});
