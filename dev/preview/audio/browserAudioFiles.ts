import type { AudioFiles } from '../../../src/platform/audioPlatform';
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

export const browserAudioFiles: AudioFiles = {
  getDurationSec: path =>
    decodeFile(path).then(
      audio => audio.duration,
      () => null,
    ),

  async exportClip(sourcePath, { startSec, durationSec }, outputDirectory) {
    const allSamples = (await decodeFile(sourcePath)).getChannelData(0);
    const samples = allSamples.subarray(startSec * SAMPLE_RATE, (startSec + durationSec) * SAMPLE_RATE);
    const clip = { path: `${outputDirectory}/clip.wav`, name: 'clip.wav', mime: 'audio/wav' };
    await getPreviewFileStore().writeBytes(clip.path, encodeWav(samples, SAMPLE_RATE));
    return clip;
  },
};
