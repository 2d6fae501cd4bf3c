import type { MediaPlatform } from '../../mediaPlatform';

export function createMediaPlatform(): MediaPlatform {
  return {};
}
