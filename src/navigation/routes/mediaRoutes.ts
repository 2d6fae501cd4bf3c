import { ImageViewerScreen } from '../../screens/media/ImageViewerScreen';
import type { ScreenLoaders } from '../routeTypes';

export type MediaRoutes = {
  ImageViewer: { mediaId: string };
};

export const mediaScreens: ScreenLoaders<MediaRoutes> = {
  ImageViewer: () => ImageViewerScreen,
};
