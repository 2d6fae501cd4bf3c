import type { ScreenLoaders } from '../routeTypes';

export type EditorRoutes = Record<never, undefined>;

export const editorScreens: ScreenLoaders<EditorRoutes> = {};
