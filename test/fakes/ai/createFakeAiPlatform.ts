import type { AiPlatform } from '../../../src/platform/aiPlatform';

export function createFakeAiPlatform() {
  return {} satisfies AiPlatform;
}
