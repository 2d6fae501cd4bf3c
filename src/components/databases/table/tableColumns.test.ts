import { buildProperty } from '../../../../test/support/databases';
import { computeTableLayout, getRevealingScrollX } from './tableColumns';

const columns = [buildProperty('date'), buildProperty('text'), buildProperty('url')].map(property => ({
  property,
  width: 150,
}));
const layout = { columns, titleWidth: 200, viewportWidth: 400, totalWidth: 650 };

it.each([
  ['cut by the right edge', 0, 100],
  ['fully visible', 120, 120],
  ['under the pinned title', 200, 150],
])('reveals a column that is %s', (_position, scrollX, expected) => {
  expect(getRevealingScrollX(layout, 'text', scrollX)).toBe(expected);
});

it('fits a whole column beside the pinned title at 320 points and double text size', () => {
  const {
    titleWidth,
    columns: [urlColumn],
  } = computeTableLayout([buildProperty('url')], 320, 2);

  expect(titleWidth + urlColumn.width).toBeLessThanOrEqual(320);
});
