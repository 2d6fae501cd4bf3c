import { removeUnknownUrls } from '../ai/removeUnknownUrls';
import { findPassage } from './findPassage';
import { researchFieldsSchema } from './researchFields';

describe('findPassage', () => {
  const PAGE_TEXT = 'Intro.\n\nThe plant’s efficiency is 70–80 percent (on average).\n\nIt lasts sixty years.';

  it('returns the page’s wording for a quote with other spacing, case and punctuation marks', () => {
    expect(findPassage(PAGE_TEXT, `"the plant's  efficiency is 70-80 percent (on average)."`)).toBe(
      'The plant’s efficiency is 70–80 percent (on average).',
    );
  });

  it('finds a short Chinese sentence', () => {
    expect(findPassage('前言。抽水蓄能的效率很高。结束。', '抽水蓄能的效率很高。')).toBe('抽水蓄能的效率很高。');
  });

  it.each([
    ['changes a figure', 'The plant’s efficiency is 70–90 percent'],
    ['omits words', 'The plant’s efficiency … lasts sixty years.'],
    ['is a pattern', 'The plant’s efficiency is .* years'],
    ['is too short to be evidence', 'sixty years'],
  ])('returns null for a quote that %s', (_, quote) => {
    expect(findPassage(PAGE_TEXT, quote)).toBeNull();
  });
});

describe('removeUnknownUrls', () => {
  it.each([
    ['See [a study](https://a.example/x_(y)).', 'See a study.'],
    ['See ![a chart](https://a.example/c.png).', 'See a chart.'],
    ['See this <https://a.example/x>.', 'See this.'],
    ['See this https://a.example/x?y=1.', 'See this.'],
    ['See this www.a.example.', 'See this.'],
    ['See this [https://a.example](https://a.example)', 'See this '],
  ])('turns "%s" into "%s"', (markdown, expectedText) => {
    expect(removeUnknownUrls(markdown)).toBe(expectedText);
  });

  it.each(['Call `handlers[0](event)`.', '```js\nhandlers[0](event);\n```'])('keeps the code in %j', markdown => {
    expect(removeUnknownUrls(markdown)).toBe(markdown);
  });

  it('keeps a URL that the user wrote', () => {
    expect(removeUnknownUrls('[Mine](https://a.example/x)', 'Read https://a.example/x.')).toBe(
      '[Mine](https://a.example/x)',
    );
  });

  it('removes a URL that only extends one of the user’s', () => {
    expect(removeUnknownUrls('[Mine](https://a.example/x?notes=1)', 'https://a.example/x')).toBe('Mine');
  });
});

it.each([
  ['https://a.example/1\nhttp://b.example/2', true],
  ['', true],
  ['a.example', false],
  ['ftp://a.example/file', false],
  [Array.from({ length: 11 }, (_, index) => `https://a.example/${index}`).join(' '), false],
])('validates the pasted links %j as %s', (pastedUrls, isValid) => {
  expect(researchFieldsSchema.safeParse({ question: 'Why?', pastedUrls }).success).toBe(isValid);
});
