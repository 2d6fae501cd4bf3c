import { getInlinePlainText } from '../inline/parseInline';
import { indexFigures, markUnverifiedFigures } from './verifyFigures';

const index = indexFigures(`(In millions, except per share)
Net sales | $391,035 | $383,285
Other expense | (565) | 4%
Diluted | $6.08
The Company repurchased $95.0 billion of stock and opened 12 stores. Gross margin was 46.2 percent, up 50 basis points.`);

function markText(text: string) {
  return getInlinePlainText(markUnverifiedFigures(text, index));
}

it.each([
  'Net sales were $391,035 million.',
  'Net sales were $391.0 billion.',
  'Other expense was $565 million, up 4%.',
  'It repurchased $95B of stock.',
  'EPS was $6.08 and the margin 46.2%, up 0.5 percentage points.',
  'Item 1A of the 10-K covers Q3, FY25 and the year to September 28, 2024.',
])('leaves "%s" unmarked', text => {
  expect(markText(text)).toBe(text);
});

it.each([
  ['an invented amount', 'Sales were $402,110 million.', 'Sales were $402,110 million (unverified).'],
  ['the wrong scale', 'It repurchased $95.0 million.', 'It repurchased $95.0 million (unverified).'],
  ['a count used as a percentage', 'Sales grew 12%.', 'Sales grew 12% (unverified).'],
  ['a figure rounded to under four digits', 'Sales were $0.4 trillion.', 'Sales were $0.4 trillion (unverified).'],
  ['a calculated ratio', 'Leverage is 2.5x now.', 'Leverage is 2.5x (unverified) now.'],
  ['only the missing one of two figures', 'EPS rose 9% to $6.08.', 'EPS rose 9% (unverified) to $6.08.'],
])('marks %s', (_, text, expectedText) => {
  expect(markText(text)).toBe(expectedText);
});

it('keeps markup from the model as literal text', () => {
  expect(markText('See [this](https://example.com) **now**')).toBe('See [this](https://example.com) **now**');
});
