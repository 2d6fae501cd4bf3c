import type { BlockFields } from './blockDrafts';

/**
 * Returns each block's number in its numbered list, or 0 for another kind. Any other block at the same level ends the
 * list. A list starts at the `listStart` in its first item's content, or else at 1.
 */
export function numberListItems(blocks: readonly Pick<BlockFields, 'type' | 'content' | 'indentLevel'>[]): number[] {
  const nextNumbersByLevel: number[] = [];
  return blocks.map(({ type, content, indentLevel = 0 }) => {
    const nextNumber = nextNumbersByLevel[indentLevel];
    nextNumbersByLevel.length = indentLevel;
    if (type !== 'numbered') return 0;
    const number = nextNumber ?? (typeof content.listStart === 'number' ? content.listStart : 1);
    nextNumbersByLevel[indentLevel] = number + 1;
    return number;
  });
}
