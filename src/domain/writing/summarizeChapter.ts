import type { BlockBody } from '../blocks/blockContent';
import { getBlockPlainText } from '../blocks/blockText';
import { getFirstSentence } from '../text/sentences';
import { truncateToLine } from '../text/truncateToLine';

const MAX_SENTENCE_COUNT = 4;
const MAX_SENTENCE_LENGTH = 160;

/** Returns the first sentences of paragraphs spread from the chapter's start to its end. It takes no AI call. */
export function summarizeChapter(blocks: readonly BlockBody[]): string {
  const paragraphs = blocks.filter(({ type }) => type === 'text');
  const interval = Math.ceil(paragraphs.length / (MAX_SENTENCE_COUNT - 1));
  return paragraphs
    .filter((_, index) => index % interval === 0 || index === paragraphs.length - 1)
    .map(block => truncateToLine(getFirstSentence(getBlockPlainText(block)), MAX_SENTENCE_LENGTH))
    .join(' ');
}
