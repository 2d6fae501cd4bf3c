/**
 * Scales `vector` so that its largest component is ±127, and rounds it. Only the direction is kept, which is all that
 * cosine similarity reads.
 */
export function quantizeVector(vector: ArrayLike<number>): Int8Array {
  let maxMagnitude = 0;
  for (let index = 0; index < vector.length; index++) {
    maxMagnitude = Math.max(maxMagnitude, Math.abs(vector[index] ?? 0));
  }
  const quantizedVector = new Int8Array(vector.length);
  if (maxMagnitude === 0) return quantizedVector;
  const scale = 127 / maxMagnitude;
  for (let index = 0; index < vector.length; index++) quantizedVector[index] = Math.round((vector[index] ?? 0) * scale);
  return quantizedVector;
}

export function getDotProduct(left: Int8Array, right: Int8Array): number {
  let sum = 0;
  for (let index = left.length - 1; index >= 0; index--) sum += (left[index] ?? 0) * (right[index] ?? 0);
  return sum;
}

export function getNorm(vector: Int8Array): number {
  return Math.sqrt(getDotProduct(vector, vector));
}

export interface WeightedVector {
  vector: Int8Array;
  weight: number;
}

/** Returns the quantized weighted sum of `terms`, or null when there are none. */
export function sumVectors(terms: readonly WeightedVector[]): Int8Array | null {
  const [firstTerm] = terms;
  if (!firstTerm) return null;
  const padding = { vector: firstTerm.vector, weight: 0 };
  const sum = new Float64Array(firstTerm.vector.length);
  // Without a JIT the loop costs more than its arithmetic, so each pass adds four terms.
  for (let termIndex = 0; termIndex < terms.length; termIndex += 4) {
    const { vector: vectorA, weight: weightA } = terms[termIndex] ?? padding;
    const { vector: vectorB, weight: weightB } = terms[termIndex + 1] ?? padding;
    const { vector: vectorC, weight: weightC } = terms[termIndex + 2] ?? padding;
    const { vector: vectorD, weight: weightD } = terms[termIndex + 3] ?? padding;
    for (let index = sum.length - 1; index >= 0; index--) {
      sum[index] =
        (sum[index] ?? 0) +
        (vectorA[index] ?? 0) * weightA +
        (vectorB[index] ?? 0) * weightB +
        (vectorC[index] ?? 0) * weightC +
        (vectorD[index] ?? 0) * weightD;
    }
  }
  return quantizeVector(sum);
}
