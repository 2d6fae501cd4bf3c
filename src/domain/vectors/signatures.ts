import { clamp } from 'es-toolkit';

// A signature holds the sign bit of each of a vector's leading components. Scanning signatures costs one table lookup
// for 8 dimensions, and selects the few candidates whose full vectors are then compared.

const MAX_SIGNATURE_WORDS = 8;

export interface SignatureSet {
  ids: number[];
  /** The signatures of `ids`, concatenated. Reading four bytes at a time speeds up the scan. */
  signatures: Int32Array;
}

/** Returns the length in bytes, which is a whole number of 32-bit words. */
function getSignatureLength(vector: Int8Array): number {
  return 4 * clamp(Math.floor(vector.length / 32), 1, MAX_SIGNATURE_WORDS);
}

export function buildSignature(vector: Int8Array): Uint8Array {
  return new Uint8Array(getSignatureLength(vector)).map((_byte, byteIndex) => {
    let byte = 0;
    for (let bit = 0; bit < 8; bit++) if ((vector[byteIndex * 8 + bit] ?? 0) > 0) byte |= 1 << bit;
    return byte;
  });
}

/** Entry `byteIndex * 256 + byte` is the sum of the query's components at the set bits of `byte`. */
function buildScoreTable(queryVector: Int8Array): Int16Array {
  const table = new Int16Array(getSignatureLength(queryVector) * 256);
  for (let tableOffset = 0; tableOffset < table.length; tableOffset += 256) {
    for (let bit = 0; bit < 8; bit++) {
      const component = queryVector[tableOffset / 32 + bit] ?? 0;
      const mask = 1 << bit;
      for (let index = tableOffset; index < tableOffset + mask; index++) {
        table[index + mask] = (table[index] ?? 0) + component;
      }
    }
  }
  return table;
}

/** Returns the ids of the `candidateCount` signatures that have the largest dot product with `queryVector`. */
export function findCandidateIds(
  { ids, signatures }: SignatureSet,
  queryVector: Int8Array,
  candidateCount: number,
): number[] {
  if (ids.length <= candidateCount) return ids;
  const table = buildScoreTable(queryVector);
  const tableLength = table.length;
  let candidates: { id: number; score: number }[] = [];
  let minScore = -Infinity;

  function pruneCandidates(): void {
    candidates = candidates.sort((left, right) => right.score - left.score).slice(0, candidateCount);
    minScore = candidates.at(-1)?.score ?? minScore;
  }

  let wordOffset = 0;
  for (const id of ids) {
    let score = 0;
    for (let tableOffset = 0; tableOffset < tableLength; tableOffset += 1024) {
      const word = signatures[wordOffset++] ?? 0;
      score +=
        (table[tableOffset + (word & 255)] ?? 0) +
        (table[tableOffset + 256 + ((word >> 8) & 255)] ?? 0) +
        (table[tableOffset + 512 + ((word >> 16) & 255)] ?? 0) +
        (table[tableOffset + 768 + (word >>> 24)] ?? 0);
    }
    if (score > minScore && candidates.push({ id, score }) === candidateCount * 2) pruneCandidates();
  }
  pruneCandidates();
  return candidates.map(({ id }) => id);
}
