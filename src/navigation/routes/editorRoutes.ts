import { PageHistoryScreen } from '../../screens/editor/PageHistoryScreen';
import type { ScreenLoaders } from '../routeTypes';

export type EditorRoutes = {
  PageHistory: { pageId: string };
};

export const editorScreens: ScreenLoaders<EditorRoutes> = {
  PageHistory: () => PageHistoryScreen,
};
