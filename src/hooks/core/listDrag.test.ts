import { getEdgeScrollStep } from './listDrag';

it.each([
  [10, -1],
  [195, 0],
  [380, 1],
])('scrolls for pointer position %d in direction %d', (position, expected) => {
  expect(Math.sign(getEdgeScrollStep(position, 390, 56))).toBe(expected);
});
