import { contentFormats } from '../../domain/blocks/blockContent';
import type { BlockDraft } from '../../domain/blocks/blockDrafts';
import { convertBlock, fitsInBlock, mergeContent, replaceRange } from '../../domain/editor/contentEdits';
import type { TextChange } from '../../domain/editor/diffText';
import { createCaret, type TextRange } from '../../domain/editor/editTypes';
import { createBlock, insertBlock, pasteDrafts } from '../../domain/editor/insertBlocks';
import { findBlockIndex } from '../../domain/editor/outline';
import { splitBlock } from '../../domain/editor/splitAndJoin';
import { findShortcut, isEnterKey, isSlashCommand } from '../../domain/editor/typingRules';
import { parseMarkdown } from '../../domain/markdown/parseMarkdown';
import { getBlockText } from '../../domain/pages/pageText';
import type { Block } from '../../domain/records/recordTypes';
import { splitLongText } from '../../domain/text/splitLongText';
import { getCopiedResolvers } from './copyBlocks';
import type { EditorSession } from './EditorSession';
import { bindLinksByTitle, restoreCopiedBindings } from './linkBinding';

/** Returns true when it has handled Enter, which then does not split the block. */
export type EnterHandler = (session: EditorSession) => boolean;

/** Enter on a second empty line at the end of code or math leaves the block. */
const VERBATIM_EXIT = '\n\n\n';
/** iOS's Smart Punctuation turns the first two hyphens into an em dash. */
const DIVIDER_SHORTCUTS = ['---', '—-'];

function pasteBlocks(session: EditorSession, blockId: string, range: TextRange, drafts: BlockDraft[]): void {
  const edit = pasteDrafts(session.document.listBlocks(), { blockId, start: range.start, end: range.end }, drafts);
  if (!edit) return;
  const blocks = edit.blocks.map(block => restoreCopiedBindings(session.workspace, block));
  session.applyEdit({ ...edit, blocks });
  bindLinksByTitle(session, blocks);
}

/** Inserts text without interpreting it. Text beyond a block's size limit continues in blocks of the same kind. */
function insertText(session: EditorSession, block: Block, change: TextChange): void {
  const { insertedText } = change;
  const source = getBlockText(block);
  const text = replaceRange(source, change, insertedText);
  let typedBlock = mergeContent(block, { text });

  if (!fitsInBlock(typedBlock.content)) {
    const drafts = splitLongText(text).map(part => ({ type: block.type, content: { ...block.content, text: part } }));
    return pasteBlocks(session, block.id, { start: 0, end: source.length }, drafts);
  }
  if (/\[.+\]/.test(insertedText)) typedBlock = restoreCopiedBindings(session.workspace, typedBlock);
  session.applyTyping(typedBlock, createCaret(block.id, change.start + insertedText.length));
  const touchesLink = insertedText.includes(']') || /^[^[]*\]\]/.test(text.slice(change.start));
  if (touchesLink) bindLinksByTitle(session, [typedBlock]);
}

function pressEnter(session: EditorSession, block: Block, change: TextChange, handleEnter?: EnterHandler): void {
  const [textBefore = '', textAfter = ''] = change.insertedText.split('\n');
  insertText(session, block, { ...change, insertedText: textBefore });
  if (textAfter === '' && handleEnter?.(session)) return;
  const { caret, foldedIds } = session.state.getState();
  if (caret) session.applyEdit(splitBlock(session.document.listBlocks(), caret, foldedIds));
  if (textAfter !== '') applyTextChange(session, { start: 0, end: 0, insertedText: textAfter });
}

/** Replaces `block` and continues in an empty paragraph below it. */
function continueBelow(session: EditorSession, block: Block): void {
  const blocks = session.document.listBlocks();
  const paragraph = createBlock(block.pageId, { indentLevel: block.indentLevel });
  const edit = insertBlock(blocks, findBlockIndex(blocks, block.id) + 1, paragraph);
  session.applyEdit({ ...edit, blocks: [block, ...edit.blocks] });
}

/** Applies a change of the active block's source: typing, Enter, a conversion shortcut or a paste. */
export function applyTextChange(session: EditorSession, change: TextChange, handleEnter?: EnterHandler): void {
  const activeBlock = session.getActiveBlock();
  if (!activeBlock) return;
  const block = { ...activeBlock, deletedAt: null };
  // Another device may have deleted the block while this change was on its way from the keyboard.
  if (activeBlock.deletedAt !== null) session.applyTyping(block);

  const { insertedText } = change;
  const text = replaceRange(getBlockText(block), change, insertedText);
  const caretOffset = change.start + insertedText.length;
  const shortcut = findShortcut(block.type, text, change);

  if (contentFormats[block.type] === 'verbatim') {
    const isExit = insertedText === '\n' && caretOffset === text.length && text.endsWith(VERBATIM_EXIT);
    if (isExit) continueBelow(session, mergeContent(block, { text: text.slice(0, -VERBATIM_EXIT.length) }));
    else insertText(session, block, change);
  } else if (isEnterKey(insertedText)) {
    pressEnter(session, block, change, handleEnter);
  } else if (insertedText.includes('\n') && block.type !== 'quote') {
    pasteBlocks(session, block.id, change, parseMarkdown(insertedText, getCopiedResolvers(session.workspace)));
  } else if (block.type === 'text' && DIVIDER_SHORTCUTS.includes(text) && insertedText !== '') {
    continueBelow(session, { ...block, type: 'divider', content: {} });
  } else if (shortcut && fitsInBlock({ ...block.content, text })) {
    // Two steps, so that undo brings back the typed marker as text.
    insertText(session, block, change);
    const markerLength = shortcut.marker.length;
    const convertedBlock = convertBlock(mergeContent(block, { text: text.slice(markerLength) }), shortcut.type);
    session.applyEdit({ blocks: [convertedBlock], caret: createCaret(block.id, caretOffset - markerLength) });
  } else {
    insertText(session, block, change);
    if (isSlashCommand(text, change)) session.state.setState({ slashOffset: change.start });
  }
}
