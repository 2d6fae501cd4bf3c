import { getColumnIndex } from './boardGeometry';

it.each([
  [-50, 0],
  [280, 0],
  [290, 1],
  [5000, 2],
])('maps content position %d to column %d of three', (contentX, expected) => {
  expect(getColumnIndex(contentX, 3)).toBe(expected);
});
