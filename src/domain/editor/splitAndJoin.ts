import { contentFormats, isListItem, isTextual } from '../blocks/blockContent';
import { getBlockText } from '../pages/pageText';
import type { Block } from '../records/recordTypes';
import { concatenateContent, convertBlock, markDeleted, sliceContent } from './contentEdits';
import { createCaret, type Caret, type Edit } from './editTypes';
import { createBlock, insertBlock, positionBlocks, shiftIndent } from './insertBlocks';
import { findBlockIndex, getSubtreeEndIndex, listVisibleRows } from './outline';
import { outdentBlocks } from './outlineEdits';

/** Enter: moves the text after the selection into a new block. In an empty list item it leaves the list instead. */
export function splitBlock(blocks: readonly Block[], caret: Caret, foldedIds: ReadonlySet<string>): Edit | null {
  const index = findBlockIndex(blocks, caret.blockId);
  const block = blocks[index];
  if (!block) return null;
  const { id, pageId, type, indentLevel } = block;
  const text = getBlockText(block);

  if (text === '' && indentLevel > 0) return outdentBlocks(blocks, [id]);
  if (text === '' && type !== 'text') return { blocks: [convertBlock(block, 'text')] };

  const siblingType = isListItem(type) ? type : 'text';
  if (caret.end === 0 && text !== '') {
    // The text keeps its block, and with it its history, tick and due date.
    return { blocks: positionBlocks(blocks, index, [createBlock(pageId, { type: siblingType, indentLevel })]) };
  }

  const endIndex = getSubtreeEndIndex(blocks, index);
  const isFolded = type === 'toggle' && foldedIds.has(id);
  const isOpenToggle = type === 'toggle' && !isFolded;
  const startsChildren = isOpenToggle || (!isFolded && caret.end === text.length && endIndex > index + 1);
  const content = sliceContent(block.content, caret.end);
  const nextBlock = createBlock(pageId, { type: isOpenToggle ? 'text' : siblingType, content, indentLevel });
  const edit = insertBlock(blocks, isFolded ? endIndex : index + 1, shiftIndent(nextBlock, startsChildren ? 1 : 0));
  return { ...edit, blocks: [{ ...block, content: sliceContent(block.content, 0, caret.start) }, ...edit.blocks] };
}

/** Backspace at the start: turns the block into text, or joins a text block to the visible block before it. */
export function joinBackward(blocks: readonly Block[], blockId: string, foldedIds: ReadonlySet<string>): Edit | null {
  const block = blocks[findBlockIndex(blocks, blockId)];
  if (!block) return null;
  if (block.type !== 'text') return { blocks: [convertBlock(block, 'text')] };

  const rows = listVisibleRows(blocks, foldedIds);
  const previousRow = rows[rows.findIndex(row => row.blockId === blockId) - 1];
  const previous = previousRow && blocks[findBlockIndex(blocks, previousRow.blockId)];
  if (!previous) return null;
  if (previous.type === 'divider') return { blocks: [markDeleted(previous)] };

  const caret = isTextual(previous.type) ? createCaret(previous.id, getBlockText(previous).length) : null;
  if (getBlockText(block) === '') return { blocks: [markDeleted(block)], caret };
  if (contentFormats[previous.type] !== 'inline') return null;
  const content = concatenateContent(previous.content, block.content);
  return { blocks: [{ ...previous, content }, markDeleted(block)], caret };
}
