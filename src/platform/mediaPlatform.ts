export type MediaPlatform = Record<never, never>;
