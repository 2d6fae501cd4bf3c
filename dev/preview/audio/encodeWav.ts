const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 0x7fff;

/** Encodes mono `samples` from -1 to 1 as a 16-bit PCM WAV file. */
export function encodeWav(samples: Float32Array, sampleRate: number): Uint8Array {
  const pcm = new Int16Array(samples.map(sample => Math.max(-1, Math.min(1, sample)) * MAX_SAMPLE_VALUE));
  const encodeText = (text: string): Uint8Array => new TextEncoder().encode(text);
  const fields = [
    encodeText('RIFF'),
    Uint32Array.of(HEADER_BYTES - 8 + pcm.byteLength),
    encodeText('WAVEfmt '),
    Uint32Array.of(16),
    Uint16Array.of(1, 1),
    Uint32Array.of(sampleRate, sampleRate * BYTES_PER_SAMPLE),
    Uint16Array.of(BYTES_PER_SAMPLE, BYTES_PER_SAMPLE * 8),
    encodeText('data'),
    Uint32Array.of(pcm.byteLength),
    pcm,
  ];

  const bytes = new Uint8Array(HEADER_BYTES + pcm.byteLength);
  let offset = 0;
  for (const field of fields) {
    bytes.set(new Uint8Array(field.buffer), offset);
    offset += field.byteLength;
  }
  return bytes;
}
