import type { MediaPlatform } from '../../../src/platform/mediaPlatform';

export function createPreviewMediaPlatform(): MediaPlatform {
  return {};
}
