import type { PlatformServices } from '../../src/platform/PlatformServices';
import { createPreviewAiPlatform } from './ai/createPreviewAiPlatform';
import { createPreviewAudioPlatform } from './audio/createPreviewAudioPlatform';
import { createPreviewCorePlatform } from './core/createPreviewCorePlatform';
import { createPreviewMediaPlatform } from './media/createPreviewMediaPlatform';
import { createPreviewSurfacesPlatform } from './surfaces/createPreviewSurfacesPlatform';
import { createPreviewWritingPlatform } from './writing/createPreviewWritingPlatform';

export function createPreviewPlatform(): PlatformServices {
  return {
    ...createPreviewCorePlatform(),
    ...createPreviewAiPlatform(),
    ...createPreviewAudioPlatform(),
    ...createPreviewMediaPlatform(),
    ...createPreviewSurfacesPlatform(),
    ...createPreviewWritingPlatform(),
  };
}
