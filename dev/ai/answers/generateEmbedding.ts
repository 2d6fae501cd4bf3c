import { sumBy } from 'es-toolkit';
import { listKeywords } from './sentences';

const DIMENSION_COUNT = 64;

/** Returns a hashed bag of words, so that texts with shared keywords get similar vectors. */
export function generateEmbedding(text: string): number[] {
  const dimensions = listKeywords(text).map(
    keyword => sumBy([...keyword], character => character.charCodeAt(0)) % DIMENSION_COUNT,
  );
  return Array.from({ length: DIMENSION_COUNT }, (_, index) => dimensions.filter(value => value === index).length);
}
