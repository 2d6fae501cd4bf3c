import { normalizeTag } from '../../domain/search/tagPaths';
import type { SqlValue } from '../../platform/storage';

/** The `pageIds` with their descendants, plus the pages that have one of the `tags`. With neither, every page. */
export interface PageScope {
  pageIds?: readonly string[];
  tags?: readonly string[];
}

export function isScopeRestricted({ pageIds = [], tags = [] }: PageScope): boolean {
  return pageIds.length + tags.length > 0;
}

/** Returns a condition on the column `page_id` that holds for pages inside `scope` and outside the trash. */
export function buildScopeCondition(scope: PageScope): { sql: string; parameters: SqlValue[] } {
  if (!isScopeRestricted(scope)) return { sql: 'page_id NOT IN trashed_page_ids', parameters: [] };
  const { pageIds = [], tags = [] } = scope;
  return {
    sql: `page_id NOT IN trashed_page_ids AND page_id IN (
      WITH RECURSIVE subtree (id) AS (
        SELECT value FROM json_each(?) UNION SELECT pages.id FROM subtree JOIN pages ON pages.parent_id = subtree.id
      )
      SELECT id FROM subtree UNION ALL SELECT page_id FROM page_tags WHERE tag IN (SELECT value FROM json_each(?))
    )`,
    parameters: [JSON.stringify(pageIds), JSON.stringify(tags.map(normalizeTag))],
  };
}
