import type { ScreenLoaders } from '../routeTypes';

export type AiRoutes = Record<never, undefined>;

export const aiScreens: ScreenLoaders<AiRoutes> = {};
