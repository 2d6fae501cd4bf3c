import { groupBy, keyBy, union } from 'es-toolkit';
import { countMatchedWords } from '../../domain/search/findMatches';
import { listQueryWords } from '../../domain/search/matchExpressions';
import type { Passage, PassageKind } from '../../domain/search/passageTypes';
import { buildSnippet, findBestSegment, listSegments, type PassageSegment } from '../../domain/search/snippets';
import type { SqlDatabase } from '../../platform/storage';
import { findRecords } from '../../storage/replica/recordQueries';
import {
  findPageIdsByText,
  findRecentPageIds,
  listPageLabels,
  type PageLabel,
} from '../../storage/search/pageSearchRepository';
import { listMatchingPassages } from '../../storage/search/passageRepository';
import type { Workspace } from '../workspace/Workspace';
import { getIndexer } from './Indexer';
import { matchPageTitles } from './suggestPages';

/** `pages` matches only titles and aliases. */
export type SearchFilter = 'all' | 'pages' | 'todos' | 'pdfs';

export interface SearchHit {
  page: PageLabel;
  /** The block to scroll to. */
  blockId: string | null;
  /** Empty when the title alone matches. */
  snippet: string;
  pdfPageNumber: number | null;
  /** Set only for a hit of the `todos` filter, whose snippet is the todo. */
  isChecked?: boolean;
}

interface SearchRequest {
  text: string;
  words: string[];
  limit: number;
}

export const DEFAULT_HIT_LIMIT = 20;

export function buildSearchHit(page: PageLabel, passage: Passage | undefined, words: readonly string[]): SearchHit {
  if (!passage) return { page, blockId: null, snippet: '', pdfPageNumber: null };
  const { blockId, text: segmentText } = findBestSegment(passage, words);
  // Without a match the first segment is chosen, and it is often only a heading.
  const text = countMatchedWords(segmentText, words) > 0 ? segmentText : passage.text;
  const matchedText = passage.kind === 'title' ? text.slice(page.title.trim().length).trim() : text;
  return { page, blockId, snippet: buildSnippet(matchedText, words), pdfPageNumber: passage.pdfPageNumber };
}

async function buildPageHits(
  database: SqlDatabase,
  pageIds: readonly string[],
  { words, kinds }: { words: string[]; kinds: PassageKind[] },
): Promise<SearchHit[]> {
  const pages = await listPageLabels(database, pageIds);
  const bodyMatchIds = pages.filter(page => countMatchedWords(page.title, words) < words.length).map(page => page.id);
  const passages = await listMatchingPassages(database, bodyMatchIds, { words, kinds, limit: 1 });
  const passagesByPage = keyBy(passages, passage => passage.pageId);
  return pages.map(page => buildSearchHit(page, passagesByPage[page.id], words));
}

async function searchTitles(database: SqlDatabase, { text, words, limit }: SearchRequest): Promise<SearchHit[]> {
  return buildPageHits(database, await matchPageTitles(database, text, limit), { words, kinds: ['title'] });
}

async function searchAllText(database: SqlDatabase, { text, words, limit }: SearchRequest): Promise<SearchHit[]> {
  const titleMatchIds = await matchPageTitles(database, text, limit);
  const needsTextMatches = words.length > 0 && titleMatchIds.length < limit;
  const textMatchIds = needsTextMatches ? await findPageIdsByText(database, { words, limit }) : [];
  const pageIds = union(titleMatchIds, textMatchIds).slice(0, limit);
  return buildPageHits(database, pageIds, { words, kinds: ['title', 'text', 'todo', 'pdf'] });
}

function findPageIdsOfKind(
  database: SqlDatabase,
  kind: PassageKind,
  { words, limit }: SearchRequest,
): Promise<string[]> {
  return words.length > 0
    ? findPageIdsByText(database, { words, kind, limit })
    : findRecentPageIds(database, kind, limit);
}

async function searchPdfs(database: SqlDatabase, request: SearchRequest): Promise<SearchHit[]> {
  const pageIds = await findPageIdsOfKind(database, 'pdf', request);
  return buildPageHits(database, pageIds, { words: request.words, kinds: ['pdf'] });
}

/** Returns a hit for each matching todo, open ones first. */
async function searchTodos(database: SqlDatabase, request: SearchRequest): Promise<SearchHit[]> {
  const { words, limit } = request;
  const pageIds = await findPageIdsOfKind(database, 'todo', request);
  const passages = await listMatchingPassages(database, pageIds, { words, kinds: ['todo'], limit });
  const passagesByPage = groupBy(passages, passage => passage.pageId);
  const isMatch = ({ text }: PassageSegment): boolean => countMatchedWords(text, words) === words.length;
  const todos = (await listPageLabels(database, pageIds)).flatMap(page =>
    (passagesByPage[page.id] ?? [])
      .flatMap(listSegments)
      .filter(isMatch)
      .map(segment => ({ page, ...segment })),
  );

  const blocks = await findRecords(
    database,
    'block',
    todos.flatMap(todo => todo.blockId ?? []),
  );
  const checkedIds = new Set<string | null>(blocks.filter(block => block.checked).map(block => block.id));
  return todos
    .sort((left, right) => Number(checkedIds.has(left.blockId)) - Number(checkedIds.has(right.blockId)))
    .slice(0, limit)
    .map(({ page, blockId, text }) => ({
      page,
      blockId,
      snippet: buildSnippet(text, words),
      pdfPageNumber: null,
      isChecked: checkedIds.has(blockId),
    }));
}

const searchFunctions = { all: searchAllText, pages: searchTitles, todos: searchTodos, pdfs: searchPdfs };

/** Keyword search: each word of `query` must start a word on the page. An empty query lists recently edited items. */
export async function searchPages(
  workspace: Workspace,
  query: string,
  { filter = 'all', limit = DEFAULT_HIT_LIMIT }: { filter?: SearchFilter; limit?: number } = {},
): Promise<SearchHit[]> {
  await getIndexer(workspace).flushText();
  return searchFunctions[filter](workspace.database, { text: query.trim(), words: listQueryWords(query), limit });
}
