import type { ScreenLoaders } from '../routeTypes';

export type StudyRoutes = Record<never, undefined>;

export const studyScreens: ScreenLoaders<StudyRoutes> = {};
