import { aiScreens } from './routes/aiRoutes';
import { databasesScreens } from './routes/databasesRoutes';
import { editorScreens } from './routes/editorRoutes';
import { mediaScreens } from './routes/mediaRoutes';
import { searchScreens } from './routes/searchRoutes';
import { shellScreens } from './routes/shellRoutes';
import { surfacesScreens } from './routes/surfacesRoutes';
import { trackersScreens } from './routes/trackersRoutes';
import type { AppRoutes, ScreenLoaders } from './routeTypes';

export const stackScreens: ScreenLoaders<AppRoutes> = {
  ...aiScreens,
  ...databasesScreens,
  ...editorScreens,
  ...mediaScreens,
  ...searchScreens,
  ...shellScreens,
  ...surfacesScreens,
  ...trackersScreens,
};
