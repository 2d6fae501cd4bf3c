import { splitLongText } from './splitLongText';

it('returns parts that concatenate to the input', () => {
  const text = 'word '.repeat(30_000);

  expect(splitLongText(text).join('')).toBe(text);
});

it('does not split a surrogate pair', () => {
  const parts = splitLongText(`a${'😀'.repeat(30_000)}`);

  expect(parts.map(part => part.isWellFormed())).toEqual([true, true]);
});
