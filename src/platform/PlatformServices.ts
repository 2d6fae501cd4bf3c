import type { AiPlatform } from './aiPlatform';
import type { CorePlatform } from './corePlatform';
import type { MediaPlatform } from './mediaPlatform';
import type { SurfacesPlatform } from './surfacesPlatform';

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export type PlatformServices = CorePlatform & AiPlatform & MediaPlatform & SurfacesPlatform;
