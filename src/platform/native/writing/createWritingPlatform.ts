import type { WritingPlatform } from '../../writingPlatform';

export function createWritingPlatform(): WritingPlatform {
  return {};
}
