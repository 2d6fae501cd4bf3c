import { clamp } from 'es-toolkit';
import { contentFormats, isTextual, MAX_INDENT_LEVEL } from '../blocks/blockContent';
import { identifyDrafts, type BlockDraft, type BlockFields } from '../blocks/blockDrafts';
import { getBlockText } from '../pages/pageText';
import { allocateOrders } from '../records/orderKeys';
import { recordDefaults } from '../records/recordDefaults';
import { createId } from '../records/recordIds';
import type { Block } from '../records/recordTypes';
import { concatenateContent, sliceContent } from './contentEdits';
import { createCaret, type Caret, type Edit } from './editTypes';
import { findBlockIndex } from './outline';

/** Returns a block that `positionBlocks` has yet to give an order. */
export function createBlock(pageId: string, fields: Partial<BlockFields> = {}, id: string = createId()): Block {
  return {
    ...recordDefaults.block,
    type: 'text',
    content: { text: '' },
    checked: fields.type === 'todo' ? false : null,
    ...fields,
    id,
    pageId,
    order: 0,
    contentVersion: null,
    updatedAt: new Date().toISOString(),
    deletedAt: null,
  };
}

export function shiftIndent(block: Block, levelCount: number): Block {
  return { ...block, indentLevel: clamp(block.indentLevel + levelCount, 0, MAX_INDENT_LEVEL) };
}

/** Returns `insertedBlocks` ordered at `index` of `blocks`, followed by any existing block that needs a new order. */
export function positionBlocks(blocks: readonly Block[], index: number, insertedBlocks: readonly Block[]): Block[] {
  const { orders, rebalancedItems } = allocateOrders(blocks, index, insertedBlocks.length);
  const allOrders = [...orders, ...rebalancedItems.map(item => item.order)];
  return [...insertedBlocks, ...blocks.slice(index, index + rebalancedItems.length)].map((block, offset) => ({
    ...block,
    order: allOrders[offset] ?? block.order,
  }));
}

/** Inserts one block at `index` and moves the caret into it. */
export function insertBlock(blocks: readonly Block[], index: number, block: Block): Edit {
  return { blocks: positionBlocks(blocks, index, [block]), caret: createCaret(block.id, 0) };
}

/** Replaces the selection with `drafts`. The text around it joins the first and last draft where their kinds allow. */
export function pasteDrafts(blocks: readonly Block[], caret: Caret, drafts: readonly BlockDraft[]): Edit | null {
  const index = findBlockIndex(blocks, caret.blockId);
  const block = blocks[index];
  if (!block) return null;
  const { pageId, indentLevel } = block;
  const identified = identifyDrafts(pageId, drafts);
  const addedBlocks = identified.blocks.map(({ id, fields }) =>
    shiftIndent(createBlock(pageId, fields, id), indentLevel),
  );

  let head = { ...block, content: sliceContent(block.content, 0, caret.start) };
  const [first] = addedBlocks;
  if (first?.type === 'text') {
    head.content = concatenateContent(head.content, first.content);
    addedBlocks.shift();
  } else if (first && caret.start === 0) {
    head = { ...first, id: block.id, order: block.order };
    addedBlocks.shift();
  }

  const tail = sliceContent(block.content, caret.end);
  const lastType = (addedBlocks.at(-1) ?? head).type;
  const acceptsTail = tail.text === '' ? isTextual(lastType) : contentFormats[lastType] === 'inline';
  if (!acceptsTail) addedBlocks.push(createBlock(pageId, { indentLevel }));
  const last = addedBlocks.at(-1) ?? head;
  const endCaret = createCaret(last.id, getBlockText(last).length);
  last.content = concatenateContent(last.content, tail);

  return {
    blocks: [head, ...positionBlocks(blocks, index + 1, addedBlocks)],
    caret: endCaret,
    changes: identified.footnoteChanges,
  };
}
