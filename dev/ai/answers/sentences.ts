import { sortBy, uniq } from 'es-toolkit';
import { hasSentenceEnd, splitSentences } from '../../../src/domain/text/sentences';

const MIN_SENTENCE_LENGTH = 12;
const STOP_WORDS = new Set(
  `about after also been before between could does each from going have into more most much need needs note notes only
  other over should some such than that their them then there these they this those under very were what when where
  which while will with would your`.split(/\s+/),
);

/** Removes the tags that `wrapAsData` adds. */
export function removeDataTags(text: string): string {
  return text.replace(/^<\/?\w+>$/gm, '').trim();
}

/** Returns the distinct sentences of `text` without Markdown. Text with no full sentence yields its lines. */
export function listSentences(text: string): string[] {
  const fragments = splitSentences(
    removeDataTags(text).replace(/^\s*(#+|[->]|\d+\.)\s+(\[.\]\s)?|\*\*|\[\[|\]\]| ?\[\^?\d+\]/gm, ''),
  );
  const sentences = fragments.filter(fragment => fragment.length >= MIN_SENTENCE_LENGTH && hasSentenceEnd(fragment));
  return uniq(sentences.length > 0 ? sentences : fragments);
}

/** Returns the distinct lower-case words of `text` that carry meaning, in order. */
export function listKeywords(text: string): string[] {
  const words =
    removeDataTags(text)
      .toLowerCase()
      .match(/\p{L}{4,}/gu) ?? [];
  return uniq(words.filter(word => !STOP_WORDS.has(word)));
}

export function countSharedKeywords(text: string, query: string): number {
  return listKeywords(query).filter(keyword => text.toLowerCase().includes(keyword.replace(/s$/, ''))).length;
}

/** Sorts `sentences` by how many keywords of `query` they contain, most first. */
export function rankSentences(sentences: readonly string[], query: string): string[] {
  const scoredSentences = sentences.map(sentence => ({ sentence, rank: -countSharedKeywords(sentence, query) }));
  return sortBy(scoredSentences, ['rank']).map(({ sentence }) => sentence);
}
