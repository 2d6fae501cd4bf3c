import type { WritingPlatform } from '../../../src/platform/writingPlatform';

export function createFakeWritingPlatform() {
  return {} satisfies WritingPlatform;
}
