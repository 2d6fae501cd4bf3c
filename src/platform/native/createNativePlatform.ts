import type { PlatformServices } from '../PlatformServices';
import { createAiPlatform } from './ai/createAiPlatform';
import { createCorePlatform } from './core/createCorePlatform';
import { createMediaPlatform } from './media/createMediaPlatform';
import { createSurfacesPlatform } from './surfaces/createSurfacesPlatform';

export function createNativePlatform(): PlatformServices {
  return {
    ...createCorePlatform(),
    ...createAiPlatform(),
    ...createMediaPlatform(),
    ...createSurfacesPlatform(),
  };
}
