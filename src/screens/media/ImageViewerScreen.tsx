import type { ReactElement } from 'react';
import { IconButton, Screen, Skeleton } from '../../components/common';
import { MediaFileScreen } from '../../components/media/MediaFileScreen';
import { ZoomableImage } from '../../components/media/ZoomableImage';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import type { RouteProps } from '../../navigation/routeTypes';
import { shareMediaFile } from '../../services/media/getMediaFile';

const SKELETON_HEIGHT = 420;

export function ImageViewerScreen({ route }: RouteProps<'ImageViewer'>): ReactElement {
  const { mediaId } = route.params;
  const runOperation = useRunOperation();
  const shareImage = (): void => runOperation(workspace => shareMediaFile(workspace, mediaId));

  return (
    <MediaFileScreen mediaId={mediaId} defaultTitle="Image" loadingState={<Skeleton height={SKELETON_HEIGHT} />}>
      {file => (
        <Screen
          title={file.name}
          titleStyle="inline"
          isScrollable={false}
          hasGutter={false}
          maxWidth="100%"
          actions={<IconButton icon="export-variant" label="Share image" onPress={shareImage} />}
        >
          <ZoomableImage uri={file.uri} label={file.name} />
        </Screen>
      )}
    </MediaFileScreen>
  );
}
