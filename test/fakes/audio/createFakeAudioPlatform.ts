import { sum } from 'es-toolkit';
import type { AudioFiles, AudioPlatform, AudioRecorder, RecorderListener } from '../../../src/platform/audioPlatform';
import type { FileStore } from '../../../src/platform/files';

/** Returns the content of a fake audio file, which is only its duration. */
export function formatFakeAudio(durationSec: number) {
  return `audio:${durationSec}`;
}

class FakeAudioRecorder implements AudioRecorder {
  readonly chunkMime = 'audio/mp4';
  private run: { directory: string; listener: RecorderListener; durationSec: number; fileCount: number } | null = null;

  constructor(private readonly files: FileStore) {}

  isActive() {
    return this.run !== null;
  }

  async start(directory: string, listener: RecorderListener) {
    this.run = { directory, listener, durationSec: 0, fileCount: 0 };
    return {
      pause: () => listener.onStatusChange('paused'),
      resume() {
        listener.onStatusChange('recording');
        return true;
      },
      stop: async () => void (this.run = null),
    };
  }

  getListener() {
    return this.getRun().listener;
  }

  /** Writes one closed chunk and reports the progress. */
  async recordChunk(durationSec: number, level = 0.5) {
    const run = this.getRun();
    await this.writeFile(formatFakeAudio(durationSec));
    run.durationSec += durationSec;
    run.listener.onProgress(run.durationSec, level);
  }

  /** Writes the unreadable file that a killed process leaves. */
  leaveOpenChunk() {
    return this.writeFile('no index');
  }

  private writeFile(content: string) {
    const run = this.getRun();
    run.fileCount += 1;
    const path = `${run.directory}/${String(run.fileCount).padStart(4, '0')}.m4a`;
    return this.files.writeBytes(path, new TextEncoder().encode(content));
  }

  private getRun() {
    if (!this.run) throw new Error('The fake recorder is not started');
    return this.run;
  }
}

export function createFakeAudioPlatform(files: FileStore) {
  const audioFiles: AudioFiles = {
    async getDurationSec(path) {
      const [, durationText] = /^audio:(.+)/.exec(new TextDecoder().decode(await files.readBytes(path))) ?? [];
      return durationText === undefined ? null : Number(durationText);
    },
    async exportClip(_sourcePath, { startSec, durationSec }, outputDirectory) {
      const path = `${outputDirectory}/clip.wav`;
      await files.writeBytes(path, new TextEncoder().encode(formatFakeAudio(durationSec)));
      return { path, name: `${startSec}-${startSec + durationSec}.wav`, mime: 'audio/wav' };
    },
    async concatenateChunks(chunkPaths, outputDirectory) {
      const durationsSec = await Promise.all(chunkPaths.map(chunkPath => audioFiles.getDurationSec(chunkPath)));
      if (durationsSec.includes(null)) throw new Error(`One of chunkPaths ${chunkPaths.join()} is unreadable`);
      const path = `${outputDirectory}/Recording.m4a`;
      await files.writeBytes(path, new TextEncoder().encode(formatFakeAudio(sum(durationsSec.map(Number)))));
      return { path, name: 'Recording.m4a', mime: 'audio/mp4' };
    },
  };
  return { audioRecorder: new FakeAudioRecorder(files), audioFiles } satisfies AudioPlatform;
}
