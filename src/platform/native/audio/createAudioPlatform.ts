import type { AudioPlatform } from '../../audioPlatform';
import { systemAudioFiles } from './systemAudioFiles';
import { systemAudioRecorder } from './systemAudioRecorder';

export function createAudioPlatform(): AudioPlatform {
  return { audioRecorder: systemAudioRecorder, audioFiles: systemAudioFiles };
}
