import type { ScreenLoaders } from '../routeTypes';

export type SearchRoutes = Record<never, undefined>;

export const searchScreens: ScreenLoaders<SearchRoutes> = {};
