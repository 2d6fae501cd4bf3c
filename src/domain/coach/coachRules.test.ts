import { countSyllables, measureReadability } from './measureReadability';
import { applySuggestion, locateSuggestion, rebaseSuggestion } from './suggestions';

function findSuggestion(text: string, original: string, replacement: string) {
  const paragraph = { segment: { id: 'segment', text }, start: 0, text };
  return locateSuggestion({ original, replacement, kind: 'clarity', reason: '' }, paragraph);
}

function buildSuggestion(text: string, original: string, replacement: string) {
  const suggestion = findSuggestion(text, original, replacement);
  if (!suggestion) throw new Error(`"${original}" was not located in "${text}"`);
  return suggestion;
}

describe('locateSuggestion', () => {
  it('matches whole words only', () => {
    expect(findSuggestion('This is it', 'is', 'was')?.start).toBe(5);
  });

  it('matches inside text without spaces', () => {
    expect(findSuggestion('电池非常非好', '非好', '好')?.start).toBe(4);
  });

  it.each([
    ['is not in the text', 'A good cell', 'bad', 'fine'],
    ['occurs twice', 'very good, very bad', 'very', 'quite'],
    ['changes nothing', 'A good cell', 'good', 'good'],
    ['is empty', 'A good cell', '', 'very'],
    ['is inside code', 'Run `teh` now', 'teh', 'the'],
    ['is inside a page link', 'See [[teh notes]]', 'teh', 'the'],
    ['loses a footnote marker', 'A fact[^1] here', 'fact[^1]', 'claim'],
    ['loses half of a formatting pair', 'A **bold claim** here', 'A **bold', 'One'],
    ['gains a link', 'Read this', 'this', 'https://example.com'],
  ])('rejects a span that %s', (_, text, original, replacement) => {
    expect(findSuggestion(text, original, replacement)).toBeNull();
  });
});

describe('a located suggestion', () => {
  const suggestion = buildSuggestion('We fixed teh cell.', 'teh', 'the');

  it('follows its span, and not an equal span that was typed before it', () => {
    expect(applySuggestion(suggestion, 'Fix teh lid. We fixed teh cell.').text).toBe('Fix teh lid. We fixed the cell.');
  });

  it('keeps text that was typed after its span', () => {
    expect(applySuggestion(suggestion, 'We fixed teh cell today.').text).toBe('We fixed the cell today.');
  });

  it.each(['We fixed tea cell.', 'We fixed cell.', 'We fixed tehran cell.', 'We fixed one cell, teh best.'])(
    'is dropped when the text becomes "%s"',
    text => {
      expect(rebaseSuggestion(suggestion, text)).toBeNull();
    },
  );

  it('inserts its replacement literally', () => {
    expect(applySuggestion(buildSuggestion('Pay five', 'five', "$& $'"), 'Pay five').text).toBe("Pay $& $'");
  });

  it('is undone by its inverse without losing later typing', () => {
    const { text, inverse } = applySuggestion(buildSuggestion('It is very good', 'very ', ''), 'It is very good');

    expect(applySuggestion(inverse, `${text} now`).text).toBe('It is very good now');
  });
});

describe('measureReadability', () => {
  it('gives the Flesch scores of a sentence with 13 words and 24 syllables', () => {
    const { scores } = measureReadability('The battery industry is rapidly a hybrid of a market and chemical system.');

    expect(scores).toEqual({ readingEase: 37, gradeLevel: 11 });
  });

  it.each(Object.entries({ the: 1, make: 1, walked: 1, called: 1, table: 2, tested: 2, boxes: 2, batteries: 3 }))(
    'counts "%s" as %i syllables',
    (word, expectedCount) => {
      expect(countSyllables(word)).toBe(expectedCount);
    },
  );

  it('does not end a sentence at an abbreviation or a decimal point', () => {
    expect(measureReadability('Dr. Lee measured 3.5 volts, e.g. at rest. It held.').sentenceCount).toBe(2);
  });

  it.each([
    ['Spanish', 'Las celdas fallaron después de cuarenta ciclos y el grupo repetirá la prueba mañana.'],
    ['German', 'Die Zellen sind nach vierzig Zyklen ausgefallen und die Gruppe wiederholt den Versuch.'],
    ['Arabic', 'فشلت الخلايا بعد أربعين دورة.'],
  ])('gives no scores for %s', (_, text) => {
    expect(measureReadability(text).scores).toBe('notEnglish');
  });

  it('measures Chinese in characters', () => {
    expect(measureReadability('电池失效了。我们再试。')).toMatchObject({
      unit: 'character',
      unitCount: 9,
      sentenceCount: 2,
    });
  });

  it.each(['', 'It is short.'])('gives no scores for the short text "%s"', text => {
    expect(measureReadability(text).scores).toBe('tooShort');
  });
});
