import { getBlockPlainText } from '../../domain/blocks/blockText';
import { formatLinkTarget, renameMarkers } from '../../domain/inline/bindings';
import { parseBracketSpans } from '../../domain/inline/parseInline';
import { getBlockText } from '../../domain/pages/pageText';
import type { Block } from '../../domain/records/recordTypes';
import { foldText } from '../../domain/search/searchTerms';
import { buildSnippet } from '../../domain/search/snippets';
import { findRecord } from '../../storage/replica/recordQueries';
import { listLinkingBlocks } from '../../storage/search/linkRepository';
import { findPageLabelsById, type PageLabel } from '../../storage/search/pageSearchRepository';
import type { Workspace } from '../workspace/Workspace';
import { getIndexer } from './Indexer';

export interface Backlinks {
  /** The number of linking pages, which may exceed the length of `links`. */
  pageCount: number;
  links: { page: PageLabel; blockId: string; context: string }[];
}

/** Returns the text around the link to `target`, which reads as `currentTarget` in case the page was renamed. */
function buildLinkContext(block: Block, target: string, currentTarget: string): string {
  const text = renameMarkers(getBlockText(block), (kind, key) =>
    kind === 'links' && key === target ? currentTarget : null,
  );
  const linkSpan = parseBracketSpans(text).find(span => span.kind === 'pageLink' && span.target === currentTarget);
  const plainText = getBlockPlainText({ type: block.type, content: { ...block.content, text } });
  return buildSnippet(plainText, [foldText(linkSpan?.text ?? target)].filter(Boolean));
}

export async function readBacklinks(workspace: Workspace, pageId: string, limit: number): Promise<Backlinks> {
  const { database } = workspace;
  await getIndexer(workspace).flushText();
  const { pageCount, links } = await listLinkingBlocks(database, pageId, limit);
  const targetPage = pageCount > 0 ? await findRecord(database, 'page', pageId) : null;
  if (!targetPage) return { pageCount: 0, links: [] };

  const pagesById = await findPageLabelsById(
    database,
    links.map(({ block }) => block.pageId),
  );
  const currentTarget = formatLinkTarget(targetPage.title);
  return {
    pageCount,
    links: links.flatMap(({ block, target }) => {
      const page = pagesById[block.pageId];
      return page ? { page, blockId: block.id, context: buildLinkContext(block, target, currentTarget) } : [];
    }),
  };
}
