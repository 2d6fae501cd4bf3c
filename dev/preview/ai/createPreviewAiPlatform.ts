import type { AiPlatform } from '../../../src/platform/aiPlatform';

export function createPreviewAiPlatform(): AiPlatform {
  return {};
}
