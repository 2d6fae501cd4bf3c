import { clamp } from 'es-toolkit';
import type { Block } from '../records/recordTypes';
import { markDeleted } from './contentEdits';
import type { Edit } from './editTypes';
import { createBlock, positionBlocks, shiftIndent } from './insertBlocks';
import { findBlockIndex, getSubtreeEndIndex, listSubtrees } from './outline';

// Each operation applies to the given blocks together with their descendants.

export interface DropTarget {
  /** The block that will follow the moved ones, or null for the end of the page. */
  beforeBlockId: string | null;
  indentLevel: number;
}

/** A block is at most one level deeper than the block before it. */
export function indentBlocks(blocks: readonly Block[], blockIds: readonly string[]): Edit {
  const previousLevels = new Map(blocks.map((block, index) => [block.id, blocks[index - 1]?.indentLevel ?? -1]));
  const subtrees = listSubtrees(blocks, blockIds).filter(
    ([root]) => root && root.indentLevel <= (previousLevels.get(root.id) ?? -1),
  );
  return { blocks: subtrees.flat().map(block => shiftIndent(block, 1)) };
}

export function outdentBlocks(blocks: readonly Block[], blockIds: readonly string[]): Edit {
  const subtrees = listSubtrees(blocks, blockIds).filter(([root]) => root && root.indentLevel > 0);
  return { blocks: subtrees.flat().map(block => shiftIndent(block, -1)) };
}

export function deleteBlocks(blocks: readonly Block[], blockIds: readonly string[]): Edit {
  return { blocks: listSubtrees(blocks, blockIds).flat().map(markDeleted) };
}

export function duplicateBlocks(blocks: readonly Block[], blockIds: readonly string[]): Edit {
  const originals = listSubtrees(blocks, blockIds).flat();
  const index = findBlockIndex(blocks, originals.at(-1)?.id ?? '') + 1;
  return {
    blocks: positionBlocks(
      blocks,
      index,
      originals.map(block => createBlock(block.pageId, block)),
    ),
  };
}

/** Returns the subtrees of `blockIds` as one list, each with its root at `indentLevel`. */
export function extractSubtrees(blocks: readonly Block[], blockIds: readonly string[], indentLevel: number): Block[] {
  return listSubtrees(blocks, blockIds).flatMap(subtree =>
    subtree.map(block => shiftIndent(block, indentLevel - (subtree[0]?.indentLevel ?? 0))),
  );
}

/** Returns the level nearest to `indentLevel` at which a block between the two adopts none of their descendants. */
export function clampDropLevel(indentLevel: number, previous: Block | undefined, next: Block | undefined): number {
  const maxLevel = previous ? previous.indentLevel + 1 : 0;
  return clamp(indentLevel, Math.min(next?.indentLevel ?? 0, maxLevel), maxLevel);
}

export function moveBlocks(blocks: readonly Block[], blockIds: readonly string[], target: DropTarget): Edit | null {
  const movedBlocks = extractSubtrees(blocks, blockIds, target.indentLevel);
  const movedIds = new Set(movedBlocks.map(block => block.id));
  const otherBlocks = blocks.filter(block => !movedIds.has(block.id));
  const index = target.beforeBlockId === null ? otherBlocks.length : findBlockIndex(otherBlocks, target.beforeBlockId);
  return index < 0 ? null : { blocks: positionBlocks(otherBlocks, index, movedBlocks) };
}

/** Moves blocks before the first one's previous sibling, or before its parent when it is the first child. */
export function moveBlocksUp(blocks: readonly Block[], blockIds: readonly string[]): Edit | null {
  const first = listSubtrees(blocks, blockIds)[0]?.[0];
  if (!first) return null;
  const precedingBlocks = blocks.slice(0, blocks.indexOf(first)).reverse();
  const previous = precedingBlocks.find(block => block.indentLevel <= first.indentLevel);
  if (!previous) return null;
  return moveBlocks(blocks, blockIds, { beforeBlockId: previous.id, indentLevel: previous.indentLevel });
}

/** Moves blocks after the last one's next sibling, or out of its parent when it is the last child. */
export function moveBlocksDown(blocks: readonly Block[], blockIds: readonly string[]): Edit | null {
  const last = listSubtrees(blocks, blockIds).at(-1)?.[0];
  if (!last) return null;
  const nextIndex = getSubtreeEndIndex(blocks, blocks.indexOf(last));
  const next = blocks[nextIndex];
  if (!next) return null;
  const following = next.indentLevel === last.indentLevel ? blocks[getSubtreeEndIndex(blocks, nextIndex)] : next;
  return moveBlocks(blocks, blockIds, { beforeBlockId: following?.id ?? null, indentLevel: next.indentLevel });
}
