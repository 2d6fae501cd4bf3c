import type { WritingPlatform } from '../../../src/platform/writingPlatform';

export function createPreviewWritingPlatform(): WritingPlatform {
  return {};
}
