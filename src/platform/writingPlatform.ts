export type WritingPlatform = Record<never, never>;
