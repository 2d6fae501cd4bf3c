import type { ScreenLoaders } from '../routeTypes';

export type SurfacesRoutes = Record<never, undefined>;

export const surfacesScreens: ScreenLoaders<SurfacesRoutes> = {};
