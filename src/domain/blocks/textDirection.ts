import { getBlockText } from '../pages/pageText';
import { contentFormats, type BlockBody } from './blockContent';

/** The Hebrew, Arabic, Syriac, Thaana and NKo blocks, and their presentation forms. */
const RIGHT_TO_LEFT_PATTERN = /[\u05d0-\u08c9\ufb1d-\ufdff\ufe70-\ufefc]/;

/** A paragraph has the direction of its first letter. */
export function isRightToLeftText(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(/\p{L}/u.exec(text)?.[0] ?? '');
}

export function isRightToLeftBlock(block: BlockBody): boolean {
  return contentFormats[block.type] === 'inline' && isRightToLeftText(getBlockText(block));
}
