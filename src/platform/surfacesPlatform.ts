export type SurfacesPlatform = Record<never, never>;
