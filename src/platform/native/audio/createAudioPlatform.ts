import type { AudioPlatform } from '../../audioPlatform';

export function createAudioPlatform(): AudioPlatform {
  return {};
}
