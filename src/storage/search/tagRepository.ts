import type { PageSummary } from '../../domain/pages/flattenPageTree';
import { INBOX_PAGE_ID } from '../../domain/pages/inbox';
import { normalizeTag } from '../../domain/search/tagPaths';
import type { SqlDatabase } from '../../platform/storage';
import { queryPageSummaries } from '../pages/pageTreeRepository';
import { queryRecords } from '../replica/recordQueries';

export interface TagCount {
  tag: string;
  /** Includes the pages that have a descendant of the tag. */
  pageCount: number;
}

const HAS_TAG = 'id IN (SELECT page_id FROM page_tags WHERE tag = ?)';

/** Returns page tags, inline tags and their ancestors, most used first. */
export function listTags(database: SqlDatabase): Promise<TagCount[]> {
  return database.query<TagCount>(
    `SELECT tag, count(DISTINCT page_id) AS pageCount FROM page_tags WHERE page_id NOT IN trashed_page_ids
     GROUP BY tag ORDER BY pageCount DESC, tag`,
  );
}

/** Returns the pages that have `tag` or one of its descendants: the Inbox first, then by title. */
export async function listTaggedPages(database: SqlDatabase, tag: string): Promise<PageSummary[]> {
  const indexedTag = normalizeTag(tag);
  const [inboxPages, otherPages] = await Promise.all([
    queryRecords(database, 'page', `SELECT * FROM pages WHERE id = ? AND ${HAS_TAG}`, [INBOX_PAGE_ID, indexedTag]),
    queryPageSummaries(database, `${HAS_TAG} ORDER BY title COLLATE NOCASE`, [indexedTag]),
  ]);
  return [...inboxPages.map(page => ({ ...page, childCount: 0 })), ...otherPages];
}
