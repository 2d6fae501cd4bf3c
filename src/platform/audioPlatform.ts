import type { TimeRange } from '../domain/audio/timeRanges';
import type { LocalFile } from './files';

/** `interrupted` means that a call or another app holds the microphone. */
export type RecorderStatus = 'recording' | 'paused' | 'interrupted';

export interface RecorderListener {
  /** Called about ten times a second, also while the screen is locked. `level` is from 0 to 1. */
  onProgress(durationSec: number, level: number): void;
  /** Reports every change after the start, whether the app, the system or a notification button caused it. */
  onStatusChange(status: RecorderStatus): void;
  onError(error: Error): void;
}

export interface ActiveRecorder {
  pause(): void;
  /** Returns false when the microphone is still unavailable. */
  resume(): boolean;
  /** Closes the last chunk and releases the microphone. */
  stop(): Promise<void>;
}

export interface AudioRecorder {
  /**
   * Writes compressed chunks whose names sort in recording order. `outputDirectory` is under
   * `FileStore.persistentDirectory`. The chunk that is open when the process dies is unreadable.
   */
  start(outputDirectory: string, listener: RecorderListener): Promise<ActiveRecorder>;
  chunkMime: string;
}

export interface AudioFiles {
  /** Returns null for a file that is not readable audio. */
  getDurationSec(path: string): Promise<number | null>;
  /** Writes `range` of the audio to one file in `outputDirectory`, replacing the previous clip there. */
  exportClip(sourcePath: string, range: TimeRange, outputDirectory: string): Promise<LocalFile>;
  /** Writes the recorder's chunks as one file in `outputDirectory`, replacing the previous one there. */
  concatenateChunks(chunkPaths: string[], outputDirectory: string): Promise<LocalFile>;
}

export interface AudioPlatform {
  audioRecorder: AudioRecorder;
  audioFiles: AudioFiles;
}
