import type { MediaPlatform } from '../../../src/platform/mediaPlatform';

export function createFakeMediaPlatform() {
  return {} satisfies MediaPlatform;
}
