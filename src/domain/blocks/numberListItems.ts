import type { BlockFields } from './blockDrafts';

/** Returns each block's number in its numbered list, or 0. Any other block at the same level restarts the list. */
export function numberListItems(blocks: readonly Pick<BlockFields, 'type' | 'indentLevel'>[]): number[] {
  const numbersByLevel: number[] = [];
  return blocks.map(({ type, indentLevel = 0 }) => {
    const number = type === 'numbered' ? (numbersByLevel[indentLevel] ?? 0) + 1 : 0;
    numbersByLevel.length = indentLevel;
    numbersByLevel[indentLevel] = number;
    return number;
  });
}
