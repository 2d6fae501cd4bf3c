import { range } from 'es-toolkit';
import { createRandom } from '../../../test/support/createRandom';
import { SignatureBuckets } from './SignatureBuckets';
import { buildSignature, findCandidateIds } from './signatures';
import { quantizeVector } from './vectorMath';

/** Returns random vectors and their signatures. Each id is the vector's index. */
function generateVectors(vectorCount: number, dimensionCount: number) {
  const random = createRandom(1);
  const ids = range(vectorCount);
  const vectors = ids.map(() => quantizeVector(range(dimensionCount).map(() => random.getFraction() - 0.5)));
  const signatures = new Int32Array(Uint8Array.from(vectors.flatMap(vector => [...buildSignature(vector)])).buffer);
  return { vectors, signatureSet: { ids, signatures } };
}

it.each([100, 1536])('ranks the query’s own vector first among vectors of %i dimensions', dimensionCount => {
  const { vectors, signatureSet } = generateVectors(100, dimensionCount);

  expect(findCandidateIds(signatureSet, vectors[71], 5)[0]).toBe(71);
});

describe('SignatureBuckets', () => {
  const { vectors, signatureSet } = generateVectors(2000, 100);
  const queryVector = quantizeVector(Array.from(vectors[71], (component, index) => component + vectors[0][index] / 2));

  it('selects the neighbour of a vector', () => {
    const subset = new SignatureBuckets(signatureSet).selectNearby(queryVector, 200);

    expect(findCandidateIds(subset, queryVector, 5)[0]).toBe(71);
  });

  it('stops within one bucket of the target count', () => {
    const subset = new SignatureBuckets(signatureSet).selectNearby(queryVector, 200);

    expect(subset.ids.length).toBeLessThan(230);
  });
});
