import type { PlatformServices } from '../../src/platform/PlatformServices';
import { createPreviewAiPlatform } from './ai/createPreviewAiPlatform';
import { createPreviewCorePlatform } from './core/createPreviewCorePlatform';
import { createPreviewMediaPlatform } from './media/createPreviewMediaPlatform';
import { createPreviewSurfacesPlatform } from './surfaces/createPreviewSurfacesPlatform';

export function createPreviewPlatform(): PlatformServices {
  return {
    ...createPreviewCorePlatform(),
    ...createPreviewAiPlatform(),
    ...createPreviewMediaPlatform(),
    ...createPreviewSurfacesPlatform(),
  };
}
