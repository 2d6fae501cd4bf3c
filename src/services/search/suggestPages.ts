import { listQueryWords } from '../../domain/search/matchExpressions';
import { foldText } from '../../domain/search/searchTerms';
import type { SqlDatabase } from '../../platform/storage';
import { listRecentPages } from '../../storage/pages/pageRepository';
import { listPagesByTitle } from '../../storage/pages/pageTreeRepository';
import { findPageIdsByTitle, listPageLabels, type PageLabel } from '../../storage/search/pageSearchRepository';
import type { Workspace } from '../workspace/Workspace';
import { getIndexer } from './Indexer';

const SUGGESTION_COUNT = 12;

export interface PageSuggestion extends PageLabel {
  /** True when the title equals the text, ignoring case and accents. */
  isExactMatch: boolean;
}

/** Returns recent pages for an empty `text`. Text without letters or digits, such as an emoji, matches literally. */
export async function matchPageTitles(database: SqlDatabase, text: string, limit: number): Promise<string[]> {
  const words = listQueryWords(text);
  if (words.length > 0) return findPageIdsByTitle(database, { text, words, limit });
  const pages = await (text === '' ? listRecentPages(database, limit) : listPagesByTitle(database, text, limit));
  return pages.map(page => page.id);
}

/** Returns the pages whose title or aliases match `text`, best first. */
export async function suggestPages(workspace: Workspace, text: string): Promise<PageSuggestion[]> {
  await getIndexer(workspace).flushText();
  const { database } = workspace;
  const pages = await listPageLabels(database, await matchPageTitles(database, text.trim(), SUGGESTION_COUNT));
  const foldedText = foldText(text.trim());
  return pages.map(page => ({ ...page, isExactMatch: foldText(page.title.trim()) === foldedText }));
}
