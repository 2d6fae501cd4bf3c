import { getIndexer } from '../../src/services/search/Indexer';
import { searchPages } from '../../src/services/search/searchPages';
import type { Workspace } from '../../src/services/workspace/Workspace';
import { indexStages, type IndexStage } from '../../src/storage/search/indexQueue';

/** Runs the indexing stages up to and including `lastStage` until no page waits for them. */
export async function drainIndexQueue(workspace: Workspace, lastStage: IndexStage = 'extraction') {
  for (const stage of indexStages.slice(0, indexStages.indexOf(lastStage) + 1)) {
    await getIndexer(workspace).drainStage(stage);
  }
}

export async function searchTitles(...search: Parameters<typeof searchPages>) {
  return (await searchPages(...search)).map(hit => hit.page.title);
}

/** Returns a text block that links to each page of `links`, which maps titles to page ids. */
export function buildLinkBlock(links: Record<string, string>, text?: string) {
  const linkSources = Object.keys(links).map(title => `[[${title}]]`);
  return { content: { text: text ?? linkSources.join(' '), links } };
}
