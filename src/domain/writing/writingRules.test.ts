import { buildRecord } from '../../../test/support/records';
import { briefFieldsSchema } from './briefFields';
import { applyTextEdit } from './editSuggestions';

describe('applyTextEdit', () => {
  function editText(text: string, original: string, replacement: string) {
    const block = buildRecord('block', { pageId: 'page', order: 1, type: 'text', content: { text } });
    return applyTextEdit(block, { original, replacement, reason: '' });
  }

  it('inserts the replacement literally', () => {
    expect(editText('It is cheap.', 'cheap', '$& or 5')).toBe('It is $& or 5.');
  });

  it.each([
    ['is ambiguous', 'Big and big and big.', 'big', 'small'],
    ['drops a footnote marker', 'It is cheap.[^1]', 'cheap.[^1]', 'free.'],
    ['drops a page link', 'See [[Lakes]] now.', '[[Lakes]] now', 'lakes'],
    ['adds a URL', 'It is cheap.', 'cheap', 'cheap, says https://invented.example'],
  ])('returns null for an edit that %s', (_, text, original, replacement) => {
    expect(editText(text, original, replacement)).toBeNull();
  });
});

it.each([
  ['6000', true],
  ['12,000', true],
  ['299', false],
  ['100001', false],
  ['1e4', false],
  ['', false],
])('for the length "%s", validates the brief as %s', (text, isValid) => {
  expect(briefFieldsSchema.shape.wordCountText.safeParse(text).success).toBe(isValid);
});
