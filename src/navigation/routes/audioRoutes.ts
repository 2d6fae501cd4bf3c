import type { ScreenLoaders } from '../routeTypes';

export type AudioRoutes = Record<never, undefined>;

export const audioScreens: ScreenLoaders<AudioRoutes> = {};
