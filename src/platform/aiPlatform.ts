export type AiPlatform = Record<never, never>;
