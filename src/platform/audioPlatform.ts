export type AudioPlatform = Record<never, never>;
