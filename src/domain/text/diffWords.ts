import { takeWhile } from 'es-toolkit';

export type WordDiff = Record<'prefix' | 'removed' | 'inserted' | 'suffix', string>;

/** Matches a word, or any other character. Each Chinese or Japanese character is a token. */
const TOKEN_PATTERN = /(?:(?![\u3040-\u9fff])[\p{L}\p{M}\d'’])+|[^]/gu;

function countCommonTokens(tokens: readonly string[], otherTokens: readonly string[]): number {
  return takeWhile([...tokens.keys()], index => tokens[index] === otherTokens[index]).length;
}

/** Separates the whole words that two texts start and end with from the words in which they differ. */
export function diffWords(oldText: string, newText: string): WordDiff {
  const oldTokens = oldText.match(TOKEN_PATTERN) ?? [];
  const newTokens = newText.match(TOKEN_PATTERN) ?? [];
  const prefixCount = countCommonTokens(oldTokens, newTokens);
  const suffixCount = countCommonTokens(oldTokens.slice(prefixCount).reverse(), newTokens.slice(prefixCount).reverse());
  return {
    prefix: oldTokens.slice(0, prefixCount).join(''),
    removed: oldTokens.slice(prefixCount, oldTokens.length - suffixCount).join(''),
    inserted: newTokens.slice(prefixCount, newTokens.length - suffixCount).join(''),
    suffix: oldTokens.slice(oldTokens.length - suffixCount).join(''),
  };
}
