import { groupBy } from 'es-toolkit';
import type { TextSource } from '../../domain/search/passageTypes';
import type { SqlDatabase } from '../../platform/storage';

const UUID_PATTERN = '________-____-____-____-____________';

/** Selects "Property: value" for each cell. Option ids become option names, and checkboxes have no text. */
const CELL_TEXTS = `
  SELECT row_values.id, row_page_id,
    properties.name || ': ' || group_concat(coalesce(options.name, item.value), ', ') AS text
  FROM row_values
  JOIN properties ON properties.id = row_values.property_id AND properties.deleted_at IS NULL
  JOIN pages ON pages.id = row_page_id AND pages.parent_id = properties.database_id
  JOIN json_each(row_values.value) AS item ON item.type IN ('text', 'integer', 'real') AND item.value <> ''
  LEFT JOIN property_options AS options ON options.id = item.value AND options.deleted_at IS NULL
  WHERE row_page_id IN page_ids AND row_values.deleted_at IS NULL
    AND (options.id IS NOT NULL OR coalesce(value_type, properties.type) NOT IN ('select', 'multiSelect')
      OR item.value NOT LIKE '${UUID_PATTERN}')
  GROUP BY row_values.id`;

const TEXT_SOURCES = `
  WITH page_ids AS (SELECT id FROM pages WHERE id IN (SELECT value FROM json_each(?))),
  page AS (
    SELECT id, tags, concat_ws(char(10), title, (SELECT group_concat(value, char(10)) FROM json_each(aliases))) AS titles
    FROM pages WHERE id IN page_ids
  ),
  page_blocks AS NOT MATERIALIZED (
    SELECT *, content ->> 'pdfPageNumber' AS pdf_page_number FROM blocks WHERE page_id IN page_ids AND deleted_at IS NULL
  ),
  sources (section, pageId, id, kind, format, content, version, blockId, position, pdfPageNumber) AS (
    SELECT 1, id, id, 'title', 'plain', titles, titles, NULL, NULL, NULL FROM page
    UNION ALL SELECT 2, row_page_id, id, 'text', 'plain', text, text, NULL, NULL, NULL FROM (${CELL_TEXTS})
    UNION ALL SELECT 3, page_id, id,
        CASE WHEN type = 'todo' THEN 'todo' WHEN type = 'pdf' OR pdf_page_number NOTNULL THEN 'pdf' ELSE 'text' END,
        type, content, coalesce(content_version || updated_at, id || content), id, "order", pdf_page_number
      FROM page_blocks
    UNION ALL SELECT 4, page_blocks.page_id, footnotes.id, 'text', 'plain', concat_ws(' ', text, source_url),
        concat(block_id, text, source_url), block_id, NULL, NULL
      FROM page_blocks CROSS JOIN footnotes ON block_id = page_blocks.id AND footnotes.deleted_at IS NULL
    UNION ALL SELECT 5, id, id, 'text', 'tags', tags, tags, NULL, NULL, NULL FROM page WHERE tags <> '[]'
    UNION ALL SELECT 6, page_id, id, 'text', 'plain', transcript, concat(id, updated_at, length(transcript)), NULL, NULL, NULL
      FROM recordings WHERE page_id IN page_ids AND deleted_at IS NULL
    UNION ALL SELECT 7, page_id, id, 'pdf', 'plain', text, id || updated_at,
        (SELECT id FROM page_blocks WHERE page_id = highlights.page_id AND media_id = highlights.media_id), NULL, page_number
      FROM highlights WHERE page_id IN page_ids AND deleted_at IS NULL
    UNION ALL SELECT 8, page_id, format('%s %06d', id, page_number), 'pdf', 'pdfPage', '',
        concat(id, media_id, page_number), id, NULL, page_number
      FROM page_blocks CROSS JOIN pdf_page_texts USING (media_id) WHERE type = 'pdf'
  )
  SELECT pageId, kind, format, content, version, blockId, position, pdfPageNumber FROM sources
  ORDER BY section, position, id`;

/** Returns all the text of each of `pageIds` in reading order. A page that does not exist has no entry. */
export async function listTextSources(
  database: SqlDatabase,
  pageIds: readonly string[],
): Promise<Partial<Record<string, TextSource[]>>> {
  const sources = await database.query<TextSource & { pageId: string }>(TEXT_SOURCES, [JSON.stringify(pageIds)]);
  return groupBy(sources, ({ pageId }) => pageId);
}

/** Returns a `pdfPage` source as a plain one with its text. */
export async function loadPdfPageSource(database: SqlDatabase, source: TextSource): Promise<TextSource> {
  const [row] = await database.query<{ text: string }>(
    'SELECT text FROM blocks CROSS JOIN pdf_page_texts USING (media_id) WHERE id = ? AND page_number = ?',
    [source.blockId, source.pdfPageNumber],
  );
  return { ...source, format: 'plain', content: row?.text ?? '' };
}

/** Counts the leading `pageIds` whose blocks together hold at most `maxByteCount` bytes. */
export async function countPagesWithinSize(
  database: SqlDatabase,
  pageIds: readonly string[],
  maxByteCount: number,
): Promise<number> {
  const [row] = await database.query<{ pageCount: number }>(
    `SELECT count(*) AS pageCount FROM (
       SELECT total((SELECT sum(octet_length(content)) FROM blocks WHERE page_id = page.value AND deleted_at IS NULL))
         OVER (ORDER BY page.key) AS byte_count
       FROM json_each(?) AS page
     ) WHERE byte_count <= ?`,
    [JSON.stringify(pageIds), maxByteCount],
  );
  return row?.pageCount ?? 0;
}
