import { difference } from 'es-toolkit';
import { isTextual, type BlockBody } from '../../domain/blocks/blockContent';
import { convertBlock, mergeContent, replaceRange } from '../../domain/editor/contentEdits';
import { createCaret } from '../../domain/editor/editTypes';
import { flattenContent } from '../../domain/editor/flattenContent';
import { createBlock, insertBlock, positionBlocks } from '../../domain/editor/insertBlocks';
import { findBlockIndex, getSubtreeEndIndex, listAncestorIds, listSubtrees } from '../../domain/editor/outline';
import { deleteBlocks } from '../../domain/editor/outlineEdits';
import { getBlockText } from '../../domain/pages/pageText';
import type { Block, BlockType } from '../../domain/records/recordTypes';
import type { ImportedMedia } from '../media/importMedia';
import type { EditorSession } from './EditorSession';
import { NO_IDS } from './editorState';
import { findSlashCommand } from './findSlashCommand';

/** Returns the blocks that a command acts on: the selected ones, or else the active one. */
export function getTargetIds({ state }: EditorSession): string[] {
  const { selectedIds, caret } = state.getState();
  return caret ? [caret.blockId] : [...selectedIds];
}

/** Applies `update` to the current state of a block, as one undo step. */
export function updateBlock(session: EditorSession, blockId: string, update: (block: Block) => Block): void {
  const block = session.document.getBlock(blockId);
  if (block) session.applyEdit({ blocks: [update(block)] });
}

export function updateBlockContent(session: EditorSession, blockId: string, content: Block['content']): void {
  updateBlock(session, blockId, block => mergeContent(block, content));
}

/** Puts the caret in an empty paragraph at the start or end of the page, which is added unless one is there. */
export function startParagraph(session: EditorSession, edge: 'start' | 'end'): void {
  const blocks = session.document.listBlocks();
  const edgeBlock = blocks.at(edge === 'start' ? 0 : -1);
  if (edgeBlock?.type === 'text' && getBlockText(edgeBlock) === '' && edgeBlock.indentLevel === 0) {
    session.setCaret(createCaret(edgeBlock.id, 0));
  } else {
    session.applyEdit(insertBlock(blocks, edge === 'start' ? 0 : blocks.length, createBlock(session.pageId)));
  }
}

/**
 * Adds a block from the block menu, and removes the typed slash command. An empty block becomes the new one, a command
 * at the start converts its block, and otherwise the new block goes below.
 */
export function addBlock(session: EditorSession, body: BlockBody): void {
  const activeBlock = session.getActiveBlock();
  if (!activeBlock) return;
  const blocks = session.document.listBlocks();
  const { id, pageId, indentLevel } = activeBlock;
  const command = findSlashCommand(session);
  let block = command
    ? mergeContent(activeBlock, { text: replaceRange(getBlockText(activeBlock), command, '') })
    : activeBlock;

  const addedBlocks: Block[] = [];
  if (isTextual(block.type) && getBlockText(block) === '') block = { ...convertBlock(block, body.type), ...body };
  else if (command?.start === 0 && isTextual(body.type)) block = convertBlock(block, body.type);
  else addedBlocks.push(createBlock(pageId, { ...body, indentLevel }));
  if (body.type === 'divider') addedBlocks.push(createBlock(pageId, { indentLevel }));

  const lastBlock = addedBlocks.at(-1) ?? block;
  const index = getSubtreeEndIndex(blocks, findBlockIndex(blocks, id));
  session.state.setState({ addedBlockId: lastBlock.id });
  session.applyEdit({
    blocks: [block, ...positionBlocks(blocks, index, addedBlocks)],
    caret: isTextual(lastBlock.type) || lastBlock.type === 'table' ? createCaret(lastBlock.id, 0) : null,
  });
}

/** Returns the target blocks that convert to another kind. A block with a file does not, because the file would be lost. */
export function listConvertibleTargets(session: EditorSession): Block[] {
  return getTargetIds(session)
    .flatMap(id => session.document.getBlock(id) ?? [])
    .filter(block => block.mediaId === null);
}

/** A table, event, embed or summary converts through its text. */
export function convertTargets(session: EditorSession, type: BlockType): void {
  const textBlocks = listConvertibleTargets(session).map(block =>
    isTextual(block.type) ? block : { ...block, content: flattenContent(block) },
  );
  session.applyEdit({ blocks: textBlocks.map(block => convertBlock(block, type)) });
}

/** Deletes the target blocks. Editing continues at the end of the nearest text above them. */
export function deleteTargets(session: EditorSession): void {
  const { caret, rows } = session.state.getState();
  const previousRow = rows[rows.findIndex(row => row.blockId === caret?.blockId) - 1];
  const previous = previousRow && session.document.getBlock(previousRow.blockId);
  session.applyEdit({
    ...deleteBlocks(session.document.listBlocks(), getTargetIds(session)),
    caret: previous && isTextual(previous.type) ? createCaret(previous.id, getBlockText(previous).length) : null,
  });
  session.state.setState({ selectedIds: NO_IDS });
}

/** Ends editing, and selects the blocks with their descendants. */
export function selectBlocks(session: EditorSession, blockIds: Iterable<string>): void {
  const selectedBlocks = listSubtrees(session.document.listBlocks(), blockIds).flat();
  session.setCaret(null);
  session.state.setState({ selectedIds: new Set(selectedBlocks.map(block => block.id)) });
}

/** A selection always includes descendants, so deselecting a block also deselects its ancestors. */
export function toggleSelection(session: EditorSession, blockId: string): void {
  const blocks = session.document.listBlocks();
  const { selectedIds } = session.state.getState();
  if (!selectedIds.has(blockId)) return selectBlocks(session, [...selectedIds, blockId]);
  const subtreeIds = listSubtrees(blocks, [blockId]).flatMap(subtree => subtree.map(block => block.id));
  selectBlocks(session, difference([...selectedIds], [...subtreeIds, ...listAncestorIds(blocks, blockId)]));
}

/** Sets the first file on the empty media block, and adds a block for each further file. */
export async function attachMedia(
  session: EditorSession,
  blockId: string,
  files: readonly ImportedMedia[],
): Promise<void> {
  // A media view reads its record when it mounts, so the records are stored first.
  await session.workspace.store.commitAction(
    'media.add',
    files.map(file => file.change),
  );
  const blocks = session.document.listBlocks();
  const block = session.document.getBlock(blockId);
  const [first, ...others] = files.map(({ media }) => ({
    type: media.kind,
    mediaId: media.id,
    content: { text: '', fileName: media.fileName },
  }));
  if (!block || !first) return;
  const addedBlocks = others.map(fields => createBlock(block.pageId, { ...fields, indentLevel: block.indentLevel }));
  session.applyEdit({
    blocks: [
      { ...block, ...first, deletedAt: null },
      ...positionBlocks(blocks, findBlockIndex(blocks, blockId) + 1, addedBlocks),
    ],
  });
  await session.document.autosave.flush();
}
