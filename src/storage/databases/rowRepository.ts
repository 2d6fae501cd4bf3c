import { buildRow } from '../../domain/databases/buildRow';
import type { DatabaseRow, DatabaseSchema, RowPage, StoredRow } from '../../domain/databases/databaseTypes';
import type { RowValue } from '../../domain/records/recordTypes';
import type { SqlDatabase } from '../../platform/storage';
import { queryRecords } from '../replica/recordQueries';

export interface SubPageText extends RowPage {
  /** The page's lines that can hold a `Key: value` pair. */
  text: string;
}

/** One result row a page, with its cells as one JSON object, which keeps the transfer from SQLite small. */
const ROW_COLUMNS = `pages.id, title, "order", (
  SELECT json_group_object(property_id, json_object('value', json(row_values.value), 'valueType', value_type))
  FROM row_values WHERE row_page_id = pages.id AND row_values.deleted_at IS NULL
) AS cellsJson`;

/** Returns the rows of a database in page order, or only those among `rowIds`. */
export async function listRows(
  database: SqlDatabase,
  { databaseId, properties }: Pick<DatabaseSchema, 'databaseId' | 'properties'>,
  rowIds?: readonly string[],
): Promise<DatabaseRow[]> {
  // CROSS JOIN makes SQLite look up `rowIds`, instead of scanning the database's pages for them.
  const source = rowIds ? 'json_each(?) AS row_ids CROSS JOIN pages ON pages.id = row_ids.value' : 'pages';
  const rows = await database.query<RowPage & { cellsJson: string }>(
    `SELECT ${ROW_COLUMNS} FROM ${source} WHERE parent_id = ? AND deleted_at IS NULL ORDER BY "order", pages.id`,
    rowIds ? [JSON.stringify(rowIds), databaseId] : [databaseId],
  );
  return rows.map(({ id, title, order, cellsJson }) =>
    buildRow({ id, title, order, storedValues: JSON.parse(cellsJson) as StoredRow['storedValues'] }, properties),
  );
}

/** Returns the filled cells of a property, for the rows that are in the database now. */
export function listPropertyCells(database: SqlDatabase, databaseId: string, propertyId: string): Promise<RowValue[]> {
  return queryRecords(
    database,
    'rowValue',
    `SELECT row_values.* FROM row_values CROSS JOIN pages ON pages.id = row_page_id
     WHERE property_id = ? AND value <> 'null' AND row_values.deleted_at IS NULL
       AND parent_id = ? AND pages.deleted_at IS NULL
     ORDER BY "order", pages.id`,
    [propertyId, databaseId],
  );
}

/** Returns the filled cells of a select or multi-select property that hold no option id. */
export function listCellsWithoutOptions(database: SqlDatabase, propertyId: string): Promise<RowValue[]> {
  return queryRecords(
    database,
    'rowValue',
    `SELECT * FROM row_values
     WHERE property_id = ? AND deleted_at IS NULL AND json_type(value) NOT IN ('null', 'array')
       AND value ->> '$' NOT IN (SELECT id FROM property_options WHERE property_id = ?)
     ORDER BY id`,
    [propertyId, propertyId],
  );
}

export function listSubPageTexts(database: SqlDatabase, pageId: string): Promise<SubPageText[]> {
  return database.query<SubPageText>(
    `SELECT id, title, "order", coalesce((
       SELECT group_concat(content ->> 'text', char(10) ORDER BY blocks."order", blocks.id) FROM blocks
       WHERE page_id = pages.id AND blocks.deleted_at IS NULL AND type NOT IN ('code', 'math')
         AND content ->> 'text' GLOB '*[:：]*'
     ), '') AS text
     FROM pages WHERE parent_id = ? AND deleted_at IS NULL ORDER BY "order", id`,
    [pageId],
  );
}
