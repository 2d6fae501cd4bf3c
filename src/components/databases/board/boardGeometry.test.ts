import { getAutoScrollVelocity, getColumnIndex } from './boardGeometry';

it.each([
  [-50, 0],
  [280, 0],
  [290, 1],
  [5000, 2],
])('maps content position %d to column %d of three', (contentX, expected) => {
  expect(getColumnIndex(contentX, 3)).toBe(expected);
});

it.each([
  [10, -1],
  [195, 0],
  [380, 1],
])('scrolls for pointer position %d in direction %d', (pointerX, expected) => {
  expect(Math.sign(getAutoScrollVelocity(pointerX, 390))).toBe(expected);
});
