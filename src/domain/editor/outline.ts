import { range } from 'es-toolkit';
import { numberListItems } from '../blocks/numberListItems';
import type { Block } from '../records/recordTypes';

// A page is a flat list. A block's descendants are the blocks after it that have a greater `indentLevel`.

export interface OutlineRow {
  blockId: string;
  listNumber: number;
}

export function findBlockIndex(blocks: readonly Block[], blockId: string): number {
  return blocks.findIndex(block => block.id === blockId);
}

/** Returns the index after the last descendant of the block at `index`. */
export function getSubtreeEndIndex(blocks: readonly Block[], index: number): number {
  const indentLevel = blocks[index]?.indentLevel ?? 0;
  let endIndex = index + 1;
  while ((blocks[endIndex]?.indentLevel ?? -1) > indentLevel) endIndex += 1;
  return endIndex;
}

/** Returns each of `blockIds` with its descendants, in page order. A block inside an earlier subtree starts none. */
export function listSubtrees(blocks: readonly Block[], blockIds: Iterable<string>): Block[][] {
  const rootIds = new Set(blockIds);
  const subtrees: Block[][] = [];
  let coveredEndIndex = 0;
  blocks.forEach((block, index) => {
    if (index < coveredEndIndex || !rootIds.has(block.id)) return;
    coveredEndIndex = getSubtreeEndIndex(blocks, index);
    subtrees.push(blocks.slice(index, coveredEndIndex));
  });
  return subtrees;
}

export function listAncestorIds(blocks: readonly Block[], blockId: string): string[] {
  const blockIndex = findBlockIndex(blocks, blockId);
  let indentLevel = blocks[blockIndex]?.indentLevel ?? 0;
  return range(blockIndex - 1, -1, -1).flatMap(index => {
    const block = blocks[index];
    if (!block || block.indentLevel >= indentLevel) return [];
    indentLevel = block.indentLevel;
    return block.id;
  });
}

/** Returns a row for each block that is not inside a folded toggle. */
export function listVisibleRows(blocks: readonly Block[], foldedIds: ReadonlySet<string>): OutlineRow[] {
  const listNumbers = numberListItems(blocks);
  const rows: OutlineRow[] = [];
  let hiddenEndIndex = 0;
  blocks.forEach(({ id, type }, index) => {
    if (index < hiddenEndIndex) return;
    rows.push({ blockId: id, listNumber: listNumbers[index] ?? 0 });
    if (type === 'toggle' && foldedIds.has(id)) hiddenEndIndex = getSubtreeEndIndex(blocks, index);
  });
  return rows;
}
