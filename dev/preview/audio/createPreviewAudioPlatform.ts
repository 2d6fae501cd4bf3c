import type { AudioPlatform } from '../../../src/platform/audioPlatform';

export function createPreviewAudioPlatform(): AudioPlatform {
  return {};
}
