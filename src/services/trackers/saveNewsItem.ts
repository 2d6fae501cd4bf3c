import type { BlockDraft } from '../../domain/blocks/blockDrafts';
import { escapeInline } from '../../domain/inline/parseInline';
import { formatMarketTime } from '../../domain/trackers/formatMarketDates';
import type { NewsItem } from '../../domain/trackers/marketTypes';
import { appendBlocks } from '../pages/markdownPages';
import type { Workspace } from '../workspace/Workspace';

function buildNewsBlock({ title, summary, url, source, publishedAt }: NewsItem): BlockDraft {
  const attribution = `${source} · ${formatMarketTime({ asOf: publishedAt })}`;
  if (url) return { type: 'embed', content: { url, text: title, siteName: attribution, excerpt: summary } };
  return { type: 'quote', content: { text: escapeInline([title, summary, attribution].filter(Boolean).join('\n')) } };
}

/** Appends `item` to a page as a link card, or as a quotation when it has no address. */
export function saveNewsItem(workspace: Workspace, item: NewsItem, pageId: string): Promise<void> {
  return appendBlocks(workspace, pageId, [buildNewsBlock(item)]);
}
