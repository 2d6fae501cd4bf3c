import { chunk } from 'es-toolkit';

export interface Word {
  /** The word with its trailing white space. */
  text: string;
  /** The offset after the word's last character. */
  endOffset: number;
}

/** Chinese and Japanese have no spaces, so they are divided into pairs of characters. */
const WORD_PATTERN = /(?:[\u3040-\u9fff]{1,2}|[^\s\u3040-\u9fff]+)\s*|\s+/g;

/** Splits `text` into at most `maxCount` parts that concatenate to it. Beyond that count, a part has several words. */
export function splitWords(text: string, maxCount: number): Word[] {
  const words = text.match(WORD_PATTERN) ?? [];
  const parts =
    words.length > maxCount ? chunk(words, Math.ceil(words.length / maxCount)).map(group => group.join('')) : words;
  let offset = 0;
  return parts.map(part => {
    const endOffset = offset + part.trimEnd().length;
    offset += part.length;
    return { text: part, endOffset };
  });
}
