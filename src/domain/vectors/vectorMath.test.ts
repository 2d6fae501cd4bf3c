import { range } from 'es-toolkit';
import { sumVectors } from './vectorMath';

it.each([1, 4, 7])('adds each of %i terms once', termCount => {
  const terms = range(termCount).map(axis => ({
    vector: Int8Array.from(range(termCount), index => Number(index === axis)),
    weight: 1,
  }));

  expect(sumVectors(terms)).toEqual(new Int8Array(termCount).fill(127));
});
