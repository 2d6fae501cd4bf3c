import type { ComponentType } from 'react';
import type { EngineViewProps } from './engineView';
import type { FilePickers, FileStore, ShareSheet } from './files';
import type { AudioOutputProps, VideoPlayerProps } from './players';

export interface MediaPlatform {
  files: FileStore;
  pickers: FilePickers;
  shareSheet: ShareSheet;
  AudioOutput: ComponentType<AudioOutputProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  EngineView: ComponentType<EngineViewProps>;
}
