const SILENCE_DECIBELS = -60;

/** Returns the loudness of `samples` from 0 (silence) to 1 (full scale), linear in decibels. */
export function measureLevel(samples: Float32Array): number {
  const meanSquare = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
  const decibels = 10 * Math.log10(meanSquare);
  return decibels > SILENCE_DECIBELS ? Math.min(1, 1 - decibels / SILENCE_DECIBELS) : 0;
}
