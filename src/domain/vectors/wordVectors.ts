import { listContentWords } from '../search/searchTerms';
import { getNorm, sumVectors, type WeightedVector } from './vectorMath';

/** Stored with each vector. It must change when the asset or the weighting changes. */
export const WORD_VECTOR_MODEL_ID = 'glove-100d-50k-v1';
export const WORD_VECTOR_DIMENSIONS = 100;
export const WORD_LIST_ASSET = 'vectors/words.txt';
export const WORD_VECTORS_ASSET = 'vectors/vectors.bin';

/** A word at this frequency rank has half the weight of a rare word. */
const HALF_WEIGHT_RANK = 1000;
const WORD_SUFFIX = /(?:ness|ing|ed|ly|s)$/;

export function getWordWeight(rank: number): number {
  return rank / (rank + HALF_WEIGHT_RANK);
}

/** Embeds English text as the sum of its words' unit vectors, weighted down by word frequency. */
export class WordVectors {
  private readonly ranks = new Map<string, number>();
  private readonly terms = new Map<string, WeightedVector>();

  /** `words` is ordered by descending frequency, and `components` holds their vectors in the same order. */
  constructor(
    words: readonly string[],
    private readonly components: Int8Array,
  ) {
    words.forEach((word, rank) => this.ranks.set(word, rank));
  }

  /** Returns null when fewer than half of the words are known, as in text of another language. */
  embedText(text: string): Int8Array | null {
    const words = listContentWords(text).filter(word => !/\d/.test(word));
    const terms = words.map(word => this.findTerm(word)).filter(term => term !== undefined);
    return terms.length * 2 < words.length ? null : sumVectors(terms);
  }

  private findTerm(word: string): WeightedVector | undefined {
    const cachedTerm = this.terms.get(word);
    if (cachedTerm) return cachedTerm;
    const rank = this.ranks.get(word) ?? this.ranks.get(word.replace(WORD_SUFFIX, ''));
    if (rank === undefined) return undefined;
    const vector = this.components.subarray(rank * WORD_VECTOR_DIMENSIONS, (rank + 1) * WORD_VECTOR_DIMENSIONS);
    const term = { vector, weight: getWordWeight(rank + 1) / getNorm(vector) };
    this.terms.set(word, term);
    return term;
  }
}
