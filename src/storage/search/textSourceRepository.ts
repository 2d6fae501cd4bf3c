import type { TextSource } from '../../domain/search/passageTypes';
import type { SqlDatabase } from '../../platform/storage';

const UUID_PATTERN = '________-____-____-____-____________';

/** Selects "Property: value" for each cell. Option ids become option names, and checkboxes have no text. */
const CELL_TEXTS = `
  SELECT row_values.id, properties.name || ': ' || group_concat(coalesce(options.name, item.value), ', ') AS text
  FROM row_values
  JOIN properties ON properties.id = row_values.property_id AND properties.deleted_at IS NULL
  JOIN pages ON pages.id = row_page_id AND pages.parent_id = properties.database_id
  JOIN json_each(row_values.value) AS item ON item.type IN ('text', 'integer', 'real') AND item.value <> ''
  LEFT JOIN property_options AS options ON options.id = item.value AND options.deleted_at IS NULL
  WHERE row_page_id = (SELECT id FROM page) AND row_values.deleted_at IS NULL
    AND (options.id IS NOT NULL OR coalesce(value_type, properties.type) NOT IN ('select', 'multiSelect')
      OR item.value NOT LIKE '${UUID_PATTERN}')
  GROUP BY row_values.id`;

const TEXT_SOURCES = `
  WITH page AS (
    SELECT id, tags, concat_ws(char(10), title, (SELECT group_concat(value, char(10)) FROM json_each(aliases))) AS titles
    FROM pages WHERE id = ?
  ),
  page_blocks AS (
    SELECT *, content ->> 'pdfPageNumber' AS pdf_page_number FROM blocks
    WHERE page_id = (SELECT id FROM page) AND deleted_at IS NULL
  ),
  sources (section, id, kind, format, content, version, blockId, position, pdfPageNumber) AS (
    SELECT 1, id, 'title', 'plain', titles, titles, NULL, NULL, NULL FROM page
    UNION ALL SELECT 2, id, 'text', 'plain', text, text, NULL, NULL, NULL FROM (${CELL_TEXTS})
    UNION ALL SELECT 3, id,
        CASE WHEN type = 'todo' THEN 'todo' WHEN type = 'pdf' OR pdf_page_number NOTNULL THEN 'pdf' ELSE 'text' END,
        type, content, coalesce(content_version || updated_at, id || content), id, "order", pdf_page_number
      FROM page_blocks
    UNION ALL SELECT 4, id, 'text', 'plain', concat_ws(' ', text, source_url), concat(block_id, text, source_url),
        block_id, NULL, NULL
      FROM footnotes WHERE block_id IN (SELECT id FROM page_blocks) AND deleted_at IS NULL
    UNION ALL SELECT 5, id, 'text', 'tags', tags, tags, NULL, NULL, NULL FROM page WHERE tags <> '[]'
    UNION ALL SELECT 6, id, 'text', 'plain', transcript, concat(id, updated_at, length(transcript)), NULL, NULL, NULL
      FROM recordings WHERE page_id = (SELECT id FROM page) AND deleted_at IS NULL
    UNION ALL SELECT 7, id, 'pdf', 'plain', text, id || updated_at,
        (SELECT id FROM page_blocks WHERE media_id = highlights.media_id), NULL, page_number
      FROM highlights WHERE page_id = (SELECT id FROM page) AND deleted_at IS NULL
    UNION ALL SELECT 8, format('%s %06d', id, page_number), 'pdf', 'plain', text, concat(id, media_id, page_number),
        id, NULL, page_number
      FROM page_blocks CROSS JOIN pdf_page_texts USING (media_id) WHERE type = 'pdf'
  )
  SELECT kind, format, content, version, blockId, position, pdfPageNumber FROM sources ORDER BY section, position, id`;

/** Returns all the text of a page in reading order. Empty when the page does not exist. */
export function listTextSources(database: SqlDatabase, pageId: string): Promise<TextSource[]> {
  return database.query<TextSource>(TEXT_SOURCES, [pageId]);
}
