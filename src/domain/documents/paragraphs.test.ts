import { groupParagraphs, unwrapLines } from './paragraphs';

function buildLines(...lines: [text: string, baseline: number, fontSize?: number][]) {
  return lines.map(([text, baseline, fontSize = 10]) => ({ text, baseline, fontSize }));
}

it.each([
  ['joins lines with a space', 'first\n second', 'first second'],
  ['joins a hyphenated word', 'inter-\nface', 'interface'],
  ['keeps a hyphen before a capital', 'non-\nEuropean', 'non-European'],
  ['adds no space between Chinese lines', '机器\n学习', '机器学习'],
])('%s', (_name, text, expected) => {
  expect(unwrapLines(text)).toBe(expected);
});

it('starts a paragraph after a wide gap', () => {
  expect(groupParagraphs(buildLines(['a', 700], ['b', 688], ['c', 664], ['d', 652]))).toEqual(['a b', 'c d']);
});

it('keeps double-spaced lines in one paragraph', () => {
  expect(groupParagraphs(buildLines(['a', 700], ['b', 676], ['c', 652]))).toEqual(['a b c']);
});

it('separates a heading by its font size', () => {
  expect(groupParagraphs(buildLines(['Title', 700, 14], ['a', 688], ['b', 676]))).toEqual(['Title', 'a b']);
});

it('continues a paragraph in the next column', () => {
  expect(groupParagraphs(buildLines(['a', 112], ['b', 100], ['c', 700]))).toEqual(['a b c']);
});
