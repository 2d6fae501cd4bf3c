import { INBOX_PAGE_ID } from '../../domain/pages/inbox';
import { entityNames } from '../../domain/records/recordDefaults';
import type { EntityName, Page, RecordOf } from '../../domain/records/recordTypes';
import type { SqlDatabase } from '../../platform/storage';
import { queryRecords } from '../replica/recordQueries';
import { recordTables } from '../replica/recordTables';

export function listLivePages(database: SqlDatabase): Promise<Page[]> {
  return queryRecords(database, 'page', 'SELECT * FROM live_pages');
}

/** Returns the first id of each group of `groupSize` records in id order, tombstones included. */
export async function listGroupStartIds(
  database: SqlDatabase,
  entity: EntityName,
  groupSize: number,
): Promise<string[]> {
  const rows = await database.query<{ id: string }>(
    `SELECT id FROM (SELECT id, row_number() OVER (ORDER BY id) - 1 AS position FROM ${recordTables[entity].name})
     WHERE position % ? = 0 ORDER BY id`,
    [groupSize],
  );
  return rows.map(row => row.id);
}

/** Returns the records from `startId` up to, but without, `endId`. A null `endId` is the end of the table. */
export function listRecordsInRange<Entity extends EntityName>(
  database: SqlDatabase,
  entity: Entity,
  startId: string,
  endId: string | null,
): Promise<RecordOf<Entity>[]> {
  // A tilde sorts after every character of a UUID.
  const sql = `SELECT * FROM ${recordTables[entity].name} WHERE id >= ? AND id < ? ORDER BY id`;
  return queryRecords(database, entity, sql, [startId, endId ?? '~']);
}

/** True when the account has more than its settings and an empty Inbox. Pages in the trash count. */
export async function hasAccountContent(database: SqlDatabase): Promise<boolean> {
  const liveRecordQueries = entityNames
    .filter(entity => entity !== 'settings' && entity !== 'page')
    .map(entity => `SELECT 1 FROM ${recordTables[entity].name} WHERE deleted_at IS NULL`);
  const sql = `${['SELECT 1 FROM pages WHERE id <> ?', ...liveRecordQueries].join(' UNION ALL ')} LIMIT 1`;
  return (await database.query(sql, [INBOX_PAGE_ID])).length > 0;
}
