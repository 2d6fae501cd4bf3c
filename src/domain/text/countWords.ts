/** Each Chinese or Japanese character counts as a word, since those scripts have no spaces. */
const WORD_PATTERN = /[\u3040-\u30ff\u3400-\u9fff]|[^\s\u3000-\u30ff\u3400-\u9fff\uff01-\uff0f]+/g;

export function countWords(text: string): number {
  return text.match(WORD_PATTERN)?.length ?? 0;
}
