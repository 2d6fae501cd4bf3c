import { contentFormats, readTableRows } from '../../domain/blocks/blockContent';
import type { FootnoteBody } from '../../domain/blocks/blockDrafts';
import { listBlockFootnoteIds } from '../../domain/blocks/blockText';
import { mergeContent, replaceRange } from '../../domain/editor/contentEdits';
import { createCaret, type Caret, type TextRange } from '../../domain/editor/editTypes';
import { toggleFormat, type InlineFormat } from '../../domain/editor/toggleFormat';
import { UserFacingError } from '../../domain/errors';
import {
  bindPageLink,
  chooseFootnoteLabel,
  formatFootnoteMarker,
  getBoundId,
  readBindings,
  type LinkedPage,
} from '../../domain/inline/bindings';
import { replaceBracketSpans } from '../../domain/inline/parseInline';
import { getBlockText } from '../../domain/pages/pageText';
import { createRecord } from '../../domain/records/recordChanges';
import { createId } from '../../domain/records/recordIds';
import type { Block } from '../../domain/records/recordTypes';
import { buildNewPage } from '../pages/createPage';
import type { EditorSession } from './EditorSession';
import { addBinding, rememberBindings } from './linkBinding';

/** Returns the active block and its selection, when that block has inline text. */
function getInlineSelection(session: EditorSession): { block: Block; caret: Caret; source: string } | null {
  const block = session.getActiveBlock();
  const { caret } = session.state.getState();
  return block && caret && contentFormats[block.type] === 'inline'
    ? { block, caret, source: getBlockText(block) }
    : null;
}

export function formatSelection(session: EditorSession, format: InlineFormat): void {
  const selection = getInlineSelection(session);
  if (!selection) return;
  const { block, caret, source } = selection;
  const { text, start, end } = toggleFormat(source, caret, format);
  session.applyEdit({ blocks: [mergeContent(block, { text })], caret: { blockId: block.id, start, end } });
}

/** Replaces `range` of the active block, and leaves the caret after the replacement. */
export function replaceText(
  session: EditorSession,
  range: TextRange,
  replacement: string,
  content: Block['content'] = {},
): void {
  const selection = getInlineSelection(session);
  if (!selection) return;
  const { block, source } = selection;
  session.applyEdit({
    blocks: [mergeContent(block, { ...content, text: replaceRange(source, range, replacement) })],
    caret: createCaret(block.id, range.start + replacement.length),
  });
}

/** Types `[[` or `#` before the selected text, which opens the suggestions for it. */
export function startSuggestion(session: EditorSession, marker: '[[' | '#'): void {
  const selection = getInlineSelection(session);
  if (!selection) return;
  const { caret, source } = selection;
  // A tag always needs a space before it. A link needs none in an unspaced script or after a bracket.
  const space = (marker === '#' ? /\S/ : /\w/).test(source.charAt(caret.start - 1)) ? ' ' : '';
  replaceText(session, caret, space + marker + source.slice(caret.start, caret.end));
}

export function insertWebLink(session: EditorSession, url: string): void {
  const selection = getInlineSelection(session);
  if (!selection) return;
  const label = selection.source.slice(selection.caret.start, selection.caret.end);
  const address = url.replaceAll(' ', '%20');
  replaceText(session, selection.caret, label === '' ? `${address} ` : `[${label}](${address})`);
}

export function insertPageLink(session: EditorSession, range: TextRange, page: LinkedPage): void {
  const { source, links } = bindPageLink(session.getActiveBlock()?.content ?? {}, page);
  replaceText(session, range, source, { links });
  rememberBindings(session.workspace, { links });
}

/** Inserts the link first, so that typing can continue while the page is created. */
export async function insertLinkToNewPage(session: EditorSession, range: TextRange, title: string): Promise<void> {
  const { workspace } = session;
  const id = createId();
  insertPageLink(session, range, { id, title });
  await workspace.store.commitAction('page.create', [await buildNewPage(workspace, { title }, id)]);
}

export function bindLinkTarget(session: EditorSession, blockId: string, target: string, pageId: string): void {
  const block = session.document.getBlock(blockId);
  if (block) session.document.applyEdit({ blocks: [addBinding(block, 'links', target, pageId)] });
}

/** Adds a marker for each footnote after `selection`, as one undo step. */
export function addFootnotes(session: EditorSession, selection: Caret, bodies: readonly FootnoteBody[]): void {
  const block = session.document.getBlock(selection.blockId);
  if (!block || block.deletedAt !== null) throw new UserFacingError('That text is no longer on the page.');
  const { caret, footnoteIds } = session.state.getState();
  const footnotes = { ...readBindings(block.content, 'footnotes') };
  const changes = bodies.map(({ text, sourceUrl }) =>
    createRecord('footnote', { text, sourceUrl, blockId: block.id, pageId: block.pageId }),
  );
  let markers = '';
  for (const { id } of changes) {
    const label = chooseFootnoteLabel(footnotes, footnoteIds.length + 1);
    footnotes[label] = id;
    markers += formatFootnoteMarker(label);
  }
  const source = getBlockText(block);
  rememberBindings(session.workspace, { footnotes });
  const offset = source.slice(0, selection.end).trimEnd().length;
  session.applyEdit({
    blocks: [mergeContent(block, { text: replaceRange(source, { start: offset, end: offset }, markers), footnotes })],
    caret: caret?.blockId === block.id ? createCaret(block.id, selection.end + markers.length) : caret,
    changes,
  });
}

/** Removes the footnote's markers. Its record stays, so that undo and page history can bring it back. */
export function removeFootnote(session: EditorSession, footnoteId: string): void {
  const blocks = session.document.listBlocks().filter(block => listBlockFootnoteIds(block).includes(footnoteId));
  const editedBlocks = blocks.map(block => {
    const removeMarkers = (source: string): string =>
      replaceBracketSpans(source, ({ kind, text }) =>
        kind === 'footnote' && getBoundId(block.content, 'footnotes', text) === footnoteId ? '' : undefined,
      );
    return block.type === 'table'
      ? mergeContent(block, { rows: readTableRows(block.content).map(row => row.map(removeMarkers)) })
      : mergeContent(block, { text: removeMarkers(getBlockText(block)) });
  });
  session.applyEdit({ blocks: editedBlocks, caret: null });
}
