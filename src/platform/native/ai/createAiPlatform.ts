import type { AiPlatform } from '../../aiPlatform';

export function createAiPlatform(): AiPlatform {
  return {};
}
