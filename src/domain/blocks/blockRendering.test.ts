import { countWords } from '../text/countWords';
import { isOpenableUrl } from '../text/isOpenableUrl';
import { getBlockPlainText } from './blockText';
import { highlightCode } from './highlightCode';
import { numberListItems } from './numberListItems';
import { renderTex } from './renderTex';

it.each(['\\frac{a}{b}', '\\ce{H2O}', 'a = b \\tag{1}', '\\begin{align} a &= b \\\\ c &= d \\end{align}'])(
  'renders %s as SVG paths',
  tex => {
    expect(renderTex(tex, true)).toMatchObject({ xml: expect.stringMatching(/^<svg viewBox="[-\d. ]+">.*<path/) });
  },
);

it('reports the error in invalid TeX', () => {
  expect(renderTex('\\frac{1}{', true)).toEqual({ errorMessage: 'Missing close brace' });
});

it('highlights code by a language alias', () => {
  expect(highlightCode('return 1', 'py')).toContainEqual({ text: 'return', scope: 'keyword' });
});

it('leaves code in an unknown language plain', () => {
  expect(highlightCode('return 1', 'unknown')).toEqual([{ text: 'return 1', scope: '' }]);
});

it('numbers each level of a list separately, and restarts after other text', () => {
  const blocks = [0, 1, 0, 1, null, 0].map(
    level => ({ type: level === null ? 'text' : 'numbered', content: {}, indentLevel: level ?? 0 }) as const,
  );

  expect(numberListItems(blocks)).toEqual([1, 1, 2, 1, 0, 1]);
});

it('includes every table cell in the plain text', () => {
  expect(
    getBlockPlainText({
      type: 'table',
      content: {
        rows: [
          ['**a**', 'b'],
          ['c', '[[d]]'],
        ],
      },
    }),
  ).toBe('a\tb\nc\td');
});

it('counts each Chinese character as a word', () => {
  expect(countWords('two words 机器。')).toBe(4);
});

it.each([
  ['https://example.org', true],
  ['http://example.org', true],
  ['mailto:a@example.org', true],
  ['sheaf://page/1', true],
  ['javascript:alert(1)', false],
  ['file:///notes', false],
  ['tel:123', false],
])('isOpenableUrl(%s) is %s', (url, expected) => {
  expect(isOpenableUrl(url)).toBe(expected);
});
