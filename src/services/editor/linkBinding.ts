import { contentFormats } from '../../domain/blocks/blockContent';
import { listBlockLinks, listFootnoteLabels } from '../../domain/blocks/blockText';
import { mergeContent } from '../../domain/editor/contentEdits';
import { createCaret } from '../../domain/editor/editTypes';
import {
  chooseLinkTarget,
  getBoundId,
  readBindings,
  renameMarkers,
  type BindingKind,
  type Bindings,
} from '../../domain/inline/bindings';
import { getBlockText } from '../../domain/pages/pageText';
import type { Block } from '../../domain/records/recordTypes';
import { findPagesByTitles } from '../../storage/pages/linkedPageRepository';
import { findRecords } from '../../storage/replica/recordQueries';
import { defineWorkspaceService, type Workspace } from '../workspace/Workspace';
import type { EditorSession } from './EditorSession';

/** The clipboard holds only text, so a pasted marker takes the binding that it had when it was last edited or copied. */
const getRecentBindings = defineWorkspaceService((): Record<BindingKind, Bindings> => ({ links: {}, footnotes: {} }));

export function rememberBindings(workspace: Workspace, content: Block['content']): void {
  const recentBindings = getRecentBindings(workspace);
  Object.assign(recentBindings.links, readBindings(content, 'links'));
  Object.assign(recentBindings.footnotes, readBindings(content, 'footnotes'));
}

function listUnboundKeys(block: Block, kind: BindingKind): string[] {
  const keys =
    kind === 'links'
      ? listBlockLinks(block).flatMap(link => (link.pageId ? [] : link.target))
      : listFootnoteLabels(block);
  return keys.filter(key => getBoundId(block.content, kind, key) === null);
}

export function addBinding(block: Block, kind: BindingKind, key: string, id: string): Block {
  return mergeContent(block, { [kind]: { ...readBindings(block.content, kind), [key]: id } });
}

function bindMarkers(block: Block, kind: BindingKind, findId: (key: string) => string | null | undefined): Block {
  return listUnboundKeys(block, kind).reduce((boundBlock, key) => {
    const id = findId(key);
    return id ? addBinding(boundBlock, kind, key, id) : boundBlock;
  }, block);
}

export function restoreCopiedBindings(workspace: Workspace, block: Block): Block {
  const recentBindings = getRecentBindings(workspace);
  const linkedBlock = bindMarkers(block, 'links', key => getBoundId(recentBindings, 'links', key));
  return bindMarkers(linkedBlock, 'footnotes', key => getBoundId(recentBindings, 'footnotes', key));
}

/** Binds the typed or pasted links of `blocks` to the existing pages of those titles. */
export function bindLinksByTitle({ workspace, document }: EditorSession, blocks: readonly Block[]): void {
  const targets = blocks.flatMap(block => listUnboundKeys(block, 'links'));
  if (targets.length === 0) return;
  workspace.runInBackground('Bind page links', async () => {
    const pagesByTitle = await findPagesByTitles(workspace.database, targets);
    const currentBlocks = blocks.flatMap(({ id }) => document.getBlock(id) ?? []);
    document.applyEdit({
      blocks: currentBlocks.map(block => bindMarkers(block, 'links', key => pagesByTitle.get(key)?.id)),
    });
  });
}

/** Rewrites the links to renamed pages in the block that has just become active, so that its source shows their titles. */
async function refreshLinkTargets(session: EditorSession, block: Block): Promise<void> {
  const links = { ...readBindings(block.content, 'links') };
  const pages = await findRecords(session.workspace.database, 'page', Object.values(links));
  const { caret } = session.state.getState();
  if (!caret || session.getActiveBlock() !== block) return;

  const refreshSource = (source: string): string =>
    renameMarkers(source, (kind, key) => {
      const page = pages.find(({ id }) => kind === 'links' && id === links[key]);
      if (!page) return null;
      const target = chooseLinkTarget(links, page);
      links[target] = page.id;
      return target;
    });
  const source = getBlockText(block);
  const text = refreshSource(source);
  if (text === source) return;
  const refreshedBlock = mergeContent(block, { text, links });
  rememberBindings(session.workspace, refreshedBlock.content);
  session.document.showWithoutSaving(refreshedBlock);
  session.setCaret(createCaret(block.id, refreshSource(source.slice(0, caret.end)).length));
}

/** Starts editing a block, at its end unless `offset` is given. */
export function focusBlock(session: EditorSession, blockId: string, offset?: number): void {
  const block = session.document.getBlock(blockId);
  const { draggedIds, selectedIds } = session.state.getState();
  // Releasing the long press that lifted or selected a block is not a tap.
  if (!block || draggedIds.size + selectedIds.size > 0) return;
  session.setCaret(createCaret(blockId, offset ?? getBlockText(block).length));
  rememberBindings(session.workspace, block.content);
  if (block.content.links && contentFormats[block.type] === 'inline') {
    session.workspace.runInBackground('Refresh link targets', () => refreshLinkTargets(session, block));
  }
}
