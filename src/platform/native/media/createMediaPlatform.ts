import type { MediaPlatform } from '../../mediaPlatform';
import { SystemAudioOutput } from './SystemAudioOutput';
import { systemFileStore } from './systemFileStore';
import { systemPickers } from './systemPickers';
import { systemShareSheet } from './systemShareSheet';
import { SystemVideoPlayer } from './SystemVideoPlayer';
import { WebViewEngine } from './WebViewEngine';

export function createMediaPlatform(): MediaPlatform {
  return {
    files: systemFileStore,
    pickers: systemPickers,
    shareSheet: systemShareSheet,
    AudioOutput: SystemAudioOutput,
    VideoPlayer: SystemVideoPlayer,
    EngineView: WebViewEngine,
  };
}
