import { hideUnclosedMarkup } from './hideUnclosedMarkup';

it.each([
  ['Two limits.\n\n**Dendri', 'Two limits.\n\nDendri'],
  ['**Dendrites.*', 'Dendrites.'],
  ['- **', '- '],
  ['**Cost.** It is *hig', '**Cost.** It is hig'],
  ['Run `npm', 'Run npm'],
  ['Dry rooms [1', 'Dry rooms '],
  ['See [the survey](https://exa', 'See '],
])('hides the unclosed markup of %j', (markdown, expected) => {
  expect(hideUnclosedMarkup(markdown)).toBe(expected);
});

it.each(['**Cost.** Dry rooms [1]', '* 2 * 3 is 6', 'row_count', '```ts'])('leaves %j unchanged', markdown => {
  expect(hideUnclosedMarkup(markdown)).toBe(markdown);
});
