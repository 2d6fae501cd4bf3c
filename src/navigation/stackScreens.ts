import { aiScreens } from './routes/aiRoutes';
import { audioScreens } from './routes/audioRoutes';
import { databasesScreens } from './routes/databasesRoutes';
import { editorScreens } from './routes/editorRoutes';
import { mediaScreens } from './routes/mediaRoutes';
import { searchScreens } from './routes/searchRoutes';
import { shellScreens } from './routes/shellRoutes';
import { studyScreens } from './routes/studyRoutes';
import { surfacesScreens } from './routes/surfacesRoutes';
import { trackersScreens } from './routes/trackersRoutes';
import { transferScreens } from './routes/transferRoutes';
import { writingScreens } from './routes/writingRoutes';
import type { AppRoutes, ScreenLoaders } from './routeTypes';

export const stackScreens: ScreenLoaders<AppRoutes> = {
  ...aiScreens,
  ...audioScreens,
  ...databasesScreens,
  ...editorScreens,
  ...mediaScreens,
  ...searchScreens,
  ...shellScreens,
  ...studyScreens,
  ...surfacesScreens,
  ...trackersScreens,
  ...transferScreens,
  ...writingScreens,
};
