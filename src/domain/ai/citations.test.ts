import { removeImages, resolveCitations } from './citations';

const sources = ['first', 'second', 'third'];

it('numbers markers in reading order', () => {
  expect(resolveCitations('A [3]. B [1]. C [3].', sources)).toEqual({
    text: 'A [1]. B [2]. C [1].',
    citedSources: ['third', 'first'],
  });
});

it.each([
  ['removes a marker without a source', 'A [9]. B [0].', 'A. B.'],
  ['splits a list of markers', 'A [2, 9, 3].', 'A [1][2].'],
  ['accepts footnote syntax', 'A[^2].', 'A[1].'],
  ['leaves code alone', '`a[7]`\n```\nb[8]\n```', '`a[7]`\n```\nb[8]\n```'],
  ['leaves a year alone', 'Smith [2019]', 'Smith [2019]'],
])('%s', (_name, text, expectedText) => {
  expect(resolveCitations(text, sources).text).toBe(expectedText);
});

it('replaces an image with its description', () => {
  expect(removeImages('See ![a chart](https://example.com/c.png?q=notes).')).toBe('See a chart.');
});
