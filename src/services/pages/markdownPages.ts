import { uniq } from 'es-toolkit';
import { buildBlockChanges, type BlockDraft, type BlockFields } from '../../domain/blocks/blockDrafts';
import { listBlockFootnoteIds, listBlockLinks } from '../../domain/blocks/blockText';
import { formatMarkdown, type FormatOptions } from '../../domain/markdown/formatMarkdown';
import { parseMarkdown } from '../../domain/markdown/parseMarkdown';
import type { MarkdownResolvers } from '../../domain/markdown/resolveReferences';
import { ensureInbox, INBOX_PAGE_ID } from '../../domain/pages/inbox';
import type { RecordChange } from '../../domain/records/recordChanges';
import type { NewRecordFields } from '../../domain/records/recordDefaults';
import { getLastBlockOrder, listPageBlocks } from '../../storage/pages/blockRepository';
import { findPagesByTitles } from '../../storage/pages/linkedPageRepository';
import { findRecords } from '../../storage/replica/recordQueries';
import type { Workspace } from '../workspace/Workspace';
import { buildNewPage } from './createPage';

interface MarkdownPageOptions extends MarkdownResolvers {
  /** Also seeds the block ids, so that a repeated call writes the same records. */
  pageId?: string;
}

/** Parses `markdown`. Without a `resolveLink`, each `[[Title]]` binds to the existing page of that title. */
export async function parseLinkedMarkdown(
  { database }: Workspace,
  markdown: string,
  resolvers: MarkdownResolvers = {},
): Promise<BlockDraft[]> {
  const drafts = parseMarkdown(markdown, resolvers);
  if (resolvers.resolveLink) return drafts;
  const pagesByTitle = await findPagesByTitles(database, uniq(drafts.flatMap(listBlockLinks).map(link => link.target)));
  if (pagesByTitle.size === 0) return drafts;
  return parseMarkdown(markdown, { ...resolvers, resolveLink: target => pagesByTitle.get(target) ?? null });
}

/** Returns the changes that create a page with `markdown` as its blocks. */
export async function buildMarkdownPage(
  workspace: Workspace,
  fields: NewRecordFields<'page'>,
  markdown: string,
  { pageId, ...resolvers }: MarkdownPageOptions = {},
): Promise<{ pageId: string; changes: RecordChange[] }> {
  const page = await buildNewPage(workspace, fields, pageId);
  const drafts = await parseLinkedMarkdown(workspace, markdown, resolvers);
  return { pageId: page.id, changes: [page, ...buildBlockChanges(page.id, drafts, { idSeed: pageId })] };
}

/** Creates a page with `markdown` as its blocks and returns its id. */
export async function createMarkdownPage(
  workspace: Workspace,
  fields: NewRecordFields<'page'>,
  markdown: string,
  options?: MarkdownPageOptions,
): Promise<string> {
  const { pageId, changes } = await buildMarkdownPage(workspace, fields, markdown, options);
  await workspace.store.commitAction('page.create', changes);
  return pageId;
}

export async function appendBlocks(
  { database, store }: Workspace,
  pageId: string,
  drafts: readonly BlockDraft[],
  idSeed?: string,
): Promise<void> {
  const changes = buildBlockChanges(pageId, drafts, { afterOrder: await getLastBlockOrder(database, pageId), idSeed });
  await store.commitAction('page.append', pageId === INBOX_PAGE_ID ? [ensureInbox(), ...changes] : changes);
}

export async function appendMarkdown(
  workspace: Workspace,
  pageId: string,
  markdown: string,
  { idSeed, ...resolvers }: MarkdownResolvers & { idSeed?: string } = {},
): Promise<void> {
  await appendBlocks(workspace, pageId, await parseLinkedMarkdown(workspace, markdown, resolvers), idSeed);
}

/** Formats `blocks` with their footnotes and the current titles of the pages that they link to. */
export async function formatBlocksAsMarkdown(
  { database }: Workspace,
  blocks: readonly BlockFields[],
  options?: FormatOptions,
): Promise<string> {
  const pageIds = blocks.flatMap(listBlockLinks).flatMap(link => link.pageId ?? []);
  const titlesById = new Map((await findRecords(database, 'page', pageIds)).map(page => [page.id, page.title]));
  const footnotes = await findRecords(database, 'footnote', blocks.flatMap(listBlockFootnoteIds));
  return formatMarkdown(blocks, { footnotes, getLinkTarget: pageId => titlesById.get(pageId), ...options });
}

/** Returns the page's blocks as Markdown, without its title. */
export async function readPageMarkdown(workspace: Workspace, pageId: string): Promise<string> {
  return formatBlocksAsMarkdown(workspace, await listPageBlocks(workspace.database, pageId));
}
