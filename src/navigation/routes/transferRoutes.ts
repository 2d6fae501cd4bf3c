import type { ScreenLoaders } from '../routeTypes';

export type TransferRoutes = Record<never, undefined>;

export const transferScreens: ScreenLoaders<TransferRoutes> = {};
