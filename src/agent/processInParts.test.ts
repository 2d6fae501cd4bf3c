import fc from 'fast-check';
import { processInParts } from './processInParts';
import { approximateTokenCount } from './tokenBudget';

const limits = { contextTokens: 4096, maxOutputTokens: 1024 };
const MAX_PART_TOKENS = 60;
const textArbitrary = fc.string({
  unit: fc.constantFrom('a', 'word', ' ', '. ', '\n\n', '漢', '。', '😀'),
  maxLength: 600,
  size: 'max',
});

function splitText(text: string) {
  return processInParts(limits, text, async part => part.text, { maxPartTokens: MAX_PART_TOKENS });
}

function expectForAllTexts(checkParts: (parts: string[], text: string) => void) {
  const property = fc.asyncProperty(textArbitrary, async text => checkParts(await splitText(text), text));
  return fc.assert(property, { seed: 5, numRuns: 40 });
}

it('loses no text', () => expectForAllTexts((parts, text) => expect(parts.join('')).toBe(text)));

it('keeps every part within the limit', () =>
  expectForAllTexts(parts =>
    expect(Math.max(...parts.map(approximateTokenCount))).toBeLessThanOrEqual(MAX_PART_TOKENS),
  ));

it('does not split a surrogate pair', async () => {
  const parts = await splitText(`a${'😀'.repeat(200)}`);

  expect(parts.filter(part => /\p{Surrogate}/u.test(part))).toEqual([]);
});

it('prefers to split between paragraphs', async () => {
  const paragraph = `${'One short sentence. '.repeat(6)}\n\n`;

  expect(await splitText(paragraph.repeat(2))).toEqual([paragraph, paragraph]);
});
