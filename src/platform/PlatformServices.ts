import type { AiPlatform } from './aiPlatform';
import type { AudioPlatform } from './audioPlatform';
import type { CorePlatform } from './corePlatform';
import type { MediaPlatform } from './mediaPlatform';
import type { SurfacesPlatform } from './surfacesPlatform';
import type { WritingPlatform } from './writingPlatform';

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export type PlatformServices = CorePlatform &
  AiPlatform &
  AudioPlatform &
  MediaPlatform &
  SurfacesPlatform &
  WritingPlatform;
