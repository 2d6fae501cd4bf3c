import type { PlatformServices } from '../PlatformServices';
import { createAiPlatform } from './ai/createAiPlatform';
import { createAudioPlatform } from './audio/createAudioPlatform';
import { createCorePlatform } from './core/createCorePlatform';
import { createMediaPlatform } from './media/createMediaPlatform';
import { createSurfacesPlatform } from './surfaces/createSurfacesPlatform';
import { createWritingPlatform } from './writing/createWritingPlatform';

export function createNativePlatform(): PlatformServices {
  return {
    ...createCorePlatform(),
    ...createAiPlatform(),
    ...createAudioPlatform(),
    ...createMediaPlatform(),
    ...createSurfacesPlatform(),
    ...createWritingPlatform(),
  };
}
