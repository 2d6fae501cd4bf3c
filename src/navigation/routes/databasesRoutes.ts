import type { ScreenLoaders } from '../routeTypes';

export type DatabasesRoutes = Record<never, undefined>;

export const databasesScreens: ScreenLoaders<DatabasesRoutes> = {};
