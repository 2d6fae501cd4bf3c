import type { AudioPlatform } from '../../../src/platform/audioPlatform';

export function createFakeAudioPlatform() {
  return {} satisfies AudioPlatform;
}
