import type { ScreenLoaders } from '../routeTypes';

export type MediaRoutes = Record<never, undefined>;

export const mediaScreens: ScreenLoaders<MediaRoutes> = {};
