import type { AudioPlatform } from '../../../src/platform/audioPlatform';
import { browserAudioFiles } from './browserAudioFiles';
import { createBrowserRecorder } from './createBrowserRecorder';

export function createPreviewAudioPlatform(): AudioPlatform {
  return { audioRecorder: createBrowserRecorder(), audioFiles: browserAudioFiles };
}
