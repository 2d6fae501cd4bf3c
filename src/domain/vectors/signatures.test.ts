import { range } from 'es-toolkit';
import { createRandom } from '../../../test/support/createRandom';
import { buildSignature, findCandidateIds } from './signatures';
import { quantizeVector } from './vectorMath';

it.each([100, 1536])('ranks the query’s own vector first among vectors of %i dimensions', dimensionCount => {
  const random = createRandom(1);
  const generateVector = () => quantizeVector(range(dimensionCount).map(() => random.getFraction() - 0.5));
  const queryVector = generateVector();
  const vectors = range(100).map(id => (id === 71 ? queryVector : generateVector()));
  const signatures = new Int32Array(Uint8Array.from(vectors.flatMap(vector => [...buildSignature(vector)])).buffer);

  expect(findCandidateIds({ ids: range(100), signatures }, queryVector, 5)[0]).toBe(71);
});
