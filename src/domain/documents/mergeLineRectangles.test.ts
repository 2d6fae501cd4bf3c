import { mergeLineRectangles } from './mergeLineRectangles';

const firstRun = { left: 0.125, top: 0.5, width: 0.25, height: 0.03125 };

it('joins adjacent runs of one line', () => {
  expect(mergeLineRectangles([firstRun, { ...firstRun, left: 0.375 }])).toEqual([{ ...firstRun, width: 0.5 }]);
});

it('keeps the next line separate', () => {
  expect(mergeLineRectangles([firstRun, { ...firstRun, top: 0.53 }])).toHaveLength(2);
});

it('does not bridge a column gutter', () => {
  expect(mergeLineRectangles([firstRun, { ...firstRun, left: 0.5 }])).toHaveLength(2);
});
