import type { Ref } from 'react';

export interface AudioOutputHandle {
  seek(positionSec: number): void;
}

/** Props of a component that plays one audio file and draws nothing. */
export interface AudioOutputProps {
  ref: Ref<AudioOutputHandle>;
  uri: string;
  isPlaying: boolean;
  rate: number;
  onLoad(durationSec: number): void;
  onProgress(positionSec: number): void;
  onEnd(): void;
  /** Called when headphones are unplugged or another app takes the audio focus. */
  onInterrupt(): void;
  onError(): void;
}

/** Props of a component that fills its parent and has the system's playback controls. */
export interface VideoPlayerProps {
  uri: string;
  startsPlaying: boolean;
  onLoad(size: { width: number; height: number }): void;
  onError(): void;
}
