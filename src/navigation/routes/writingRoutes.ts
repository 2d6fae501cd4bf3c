import type { ScreenLoaders } from '../routeTypes';

export type WritingRoutes = Record<never, undefined>;

export const writingScreens: ScreenLoaders<WritingRoutes> = {};
