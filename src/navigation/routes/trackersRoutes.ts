import type { ScreenLoaders } from '../routeTypes';

export type TrackersRoutes = Record<never, undefined>;

export const trackersScreens: ScreenLoaders<TrackersRoutes> = {};
