import type { MediaPlatform } from '../../../src/platform/mediaPlatform';
import { BrowserAudioOutput, BrowserVideoPlayer } from './browserPlayers';
import { createPreviewPickers } from './createPreviewPickers';
import { createPreviewShareSheet } from './createPreviewShareSheet';
import { getPreviewFileStore } from './getPreviewFileStore';
import { IframeEngine } from './IframeEngine';

export function createPreviewMediaPlatform(): MediaPlatform {
  const files = getPreviewFileStore();
  return {
    files,
    pickers: createPreviewPickers(files),
    shareSheet: createPreviewShareSheet(files),
    AudioOutput: BrowserAudioOutput,
    VideoPlayer: BrowserVideoPlayer,
    EngineView: IframeEngine,
  };
}
