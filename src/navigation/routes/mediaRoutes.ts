import { PdfLibraryScreen } from '../../screens/documents/PdfLibraryScreen';
import { PdfReaderScreen } from '../../screens/documents/PdfReaderScreen';
import { ScannerScreen } from '../../screens/documents/ScannerScreen';
import { ScanTextScreen } from '../../screens/documents/ScanTextScreen';
import { ImageViewerScreen } from '../../screens/media/ImageViewerScreen';
import type { ScreenLoaders } from '../routeTypes';

export type MediaRoutes = {
  ImageViewer: { mediaId: string };
  PdfLibrary: undefined;
  PdfReader: { mediaId: string; pageId: string; pageNumber?: number };
  Scanner: undefined;
  ScanText: undefined;
};

export const mediaScreens: ScreenLoaders<MediaRoutes> = {
  ImageViewer: () => ImageViewerScreen,
  PdfLibrary: () => PdfLibraryScreen,
  PdfReader: () => PdfReaderScreen,
  Scanner: () => ScannerScreen,
  ScanText: () => ScanTextScreen,
};
