import { range } from 'es-toolkit';
import { buildSignature, type SignatureSet } from './signatures';

const BUCKETS_PER_BYTE = 256;

/** Multi-probe locality-sensitive hashing: each byte of a signature is the key of one hash table. */
export class SignatureBuckets {
  private readonly wordCount: number;
  /** Entry `byteIndex * 256 + byte` lists the indexes of the signatures that have that byte. */
  private readonly buckets: number[][];

  constructor(private readonly signatureSet: SignatureSet) {
    const { ids, signatures } = signatureSet;
    this.wordCount = ids.length === 0 ? 0 : signatures.length / ids.length;
    const byteCount = this.wordCount * 4;
    const bytes = new Uint8Array(signatures.buffer);
    this.buckets = range(byteCount * BUCKETS_PER_BYTE).map(() => []);
    for (let index = 0; index < ids.length; index++) {
      for (let byteIndex = 0; byteIndex < byteCount; byteIndex++) {
        this.buckets[byteIndex * BUCKETS_PER_BYTE + (bytes[index * byteCount + byteIndex] ?? 0)]?.push(index);
      }
    }
  }

  /** Returns about `targetCount` signatures that are likely to be near `queryVector`, or all when there are fewer. */
  selectNearby(queryVector: Int8Array, targetCount: number): SignatureSet {
    if (this.signatureSet.ids.length <= targetCount) return this.signatureSet;
    const indexes = new Set<number>();
    for (const bucketIndex of generateProbes(queryVector)) {
      for (const index of this.buckets[bucketIndex] ?? []) indexes.add(index);
      if (indexes.size >= targetCount) break;
    }
    return this.buildSubset([...indexes]);
  }

  private buildSubset(indexes: readonly number[]): SignatureSet {
    const { wordCount } = this;
    const { ids, signatures } = this.signatureSet;
    const subset: SignatureSet = { ids: [], signatures: new Int32Array(indexes.length * wordCount) };
    let offset = 0;
    for (const index of indexes) {
      subset.ids.push(ids[index] ?? 0);
      for (let word = 0; word < wordCount; word++)
        subset.signatures[offset++] = signatures[index * wordCount + word] ?? 0;
    }
    return subset;
  }
}

/** Yields the vector's own buckets, then those that differ in one bit, the bit of the smallest component first. */
function* generateProbes(vector: Int8Array): Generator<number> {
  const ownBuckets = Array.from(buildSignature(vector), (byte, byteIndex) => byteIndex * BUCKETS_PER_BYTE + byte);
  yield* ownBuckets;
  const magnitudes = vector.map(Math.abs);
  const dimensions = range(ownBuckets.length * 8).sort(
    (left, right) => (magnitudes[left] ?? 0) - (magnitudes[right] ?? 0),
  );
  for (const dimension of dimensions) yield (ownBuckets[Math.floor(dimension / 8)] ?? 0) ^ (1 << (dimension % 8));
}
