import type { AudioFiles } from '../../../src/platform/audioPlatform';
import type { LocalFile } from '../../../src/platform/files';
import { getPreviewFileStore } from '../media/getPreviewFileStore';
import { encodeWav } from './encodeWav';

const SAMPLE_RATE = 16_000;

/** A browser decodes only whole files, so the result is kept for the next clip of the same file. */
let lastDecodedFile: { blob: Blob; audio: AudioBuffer } | null = null;

async function decodeFile(path: string): Promise<AudioBuffer> {
  const blob = await getPreviewFileStore().readBlob(path);
  if (lastDecodedFile?.blob === blob) return lastDecodedFile.audio;
  const audio = await new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(await blob.arrayBuffer());
  lastDecodedFile = { blob, audio };
  return audio;
}

async function writeWav(outputDirectory: string, name: string, samples: Float32Array): Promise<LocalFile> {
  const path = `${outputDirectory}/${name}`;
  await getPreviewFileStore().writeBytes(path, encodeWav(samples, SAMPLE_RATE));
  return { path, name, mime: 'audio/wav' };
}

export const browserAudioFiles: AudioFiles = {
  getDurationSec: path =>
    decodeFile(path).then(
      audio => audio.duration,
      () => null,
    ),

  async exportClip(sourcePath, { startSec, durationSec }, outputDirectory) {
    const samples = (await decodeFile(sourcePath)).getChannelData(0);
    return writeWav(
      outputDirectory,
      'clip.wav',
      samples.subarray(startSec * SAMPLE_RATE, (startSec + durationSec) * SAMPLE_RATE),
    );
  },

  async concatenateChunks(chunkPaths, outputDirectory) {
    const chunks = await Promise.all(chunkPaths.map(decodeFile));
    const samples = Float32Array.from(chunks.flatMap(chunk => [...chunk.getChannelData(0)]));
    return writeWav(outputDirectory, 'Recording.wav', samples);
  },
};
