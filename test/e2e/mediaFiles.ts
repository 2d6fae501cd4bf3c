import { range } from 'es-toolkit';
import type { Device } from './Device';

const SAMPLE_RATE = 8000;

function encodeUint32(value: number) {
  return Buffer.from(Uint32Array.of(value).buffer);
}

/** Returns a tone as 8-bit mono PCM. */
export function generateAudioFile(durationSec: number) {
  const samples = Buffer.from(range(durationSec * SAMPLE_RATE).map(index => 128 + 40 * Math.sin(index / 3)));
  const buffer = Buffer.concat([
    Buffer.from('RIFF'),
    encodeUint32(36 + samples.length),
    Buffer.from('WAVEfmt '),
    // The chunk size; PCM and one channel; the sample and byte rates; one byte a frame and eight bits a sample.
    ...[16, 0x0001_0001, SAMPLE_RATE, SAMPLE_RATE, 0x0008_0001].map(encodeUint32),
    Buffer.from('data'),
    encodeUint32(samples.length),
    samples,
  ]);
  return { name: 'Supplier interview.wav', mimeType: 'audio/wav', buffer };
}

/** Records a few frames of a canvas with the browser's encoder. */
export async function generateVideoFile({ page }: Device) {
  const bytes = await page.evaluate(async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 320, height: 180 });
    const context = canvas.getContext('2d')!;
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
    const recording = new Promise<Blob>(resolve => (recorder.ondataavailable = event => resolve(event.data)));
    recorder.start();
    for (let frameIndex = 0; frameIndex < 12; frameIndex += 1) {
      context.fillStyle = `hsl(${200 + frameIndex * 5} 50% 45%)`;
      context.fillRect(0, 0, canvas.width, canvas.height);
      await new Promise(resolve => setTimeout(resolve, 60));
    }
    recorder.stop();
    return [...new Uint8Array(await (await recording).arrayBuffer())];
  });
  return { name: 'Cell assembly.webm', mimeType: 'video/webm', buffer: Buffer.from(bytes) };
}
