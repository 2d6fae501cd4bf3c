const DIRECTION_AND_ZERO_WIDTH_MARKS = /[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/g;
const FULL_WIDTH_CHARACTERS = /[\uFF01-\uFF5E\uFFE0-\uFFE6]/g;
const DASHES = /[\u2010-\u2013\u2212]/g;
const ARABIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/**
 * Maps the spaces, dashes and digits of `text` to ASCII. NFKC is applied only to full-width characters, because it
 * would turn `10²` into `102`.
 */
export function normalizeValueText(text: string): string {
  return text
    .replace(DIRECTION_AND_ZERO_WIDTH_MARKS, '')
    .replace(FULL_WIDTH_CHARACTERS, character => character.normalize('NFKC'))
    .replace(DASHES, '-')
    .replace(ARABIC_DIGITS, digit => String(digit.charCodeAt(0) % 16))
    .replace(/\u066B/g, '.')
    .replace(/\s+/g, ' ')
    .trim();
}
