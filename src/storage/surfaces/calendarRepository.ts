import { readSchedule } from '../../domain/blocks/blockContent';
import type { CalendarLink, ScheduleBlock } from '../../domain/calendar/calendarTypes';
import type { SqlDatabase } from '../../platform/storage';
import { buildInsertStatements } from '../buildInsertStatements';
import { queryRecords } from '../replica/recordQueries';

/** Returns the schedule blocks outside the trash that have valid times and, as written, end on or after `firstDay`. */
export async function listScheduleBlocks(database: SqlDatabase, firstDay: string = ''): Promise<ScheduleBlock[]> {
  const blocks = await queryRecords(
    database,
    'block',
    `SELECT * FROM blocks WHERE type = 'schedule' AND deleted_at IS NULL AND page_id NOT IN trashed_page_ids
       AND max(content ->> 'start', content ->> 'end') >= ?`,
    [firstDay],
  );
  return blocks.flatMap(block => {
    const schedule = readSchedule(block.content);
    return schedule ? [{ ...block, schedule }] : [];
  });
}

export function listCalendarLinks(database: SqlDatabase): Promise<CalendarLink[]> {
  return database.query<CalendarLink>(
    `SELECT block_id AS blockId, event_id AS eventId, calendar_id AS calendarId, synced_key AS syncedKey
     FROM calendar_links`,
  );
}

/** A missing row means a purged block only when `isReplicaComplete`; during a rebuild it is not pulled yet. */
export async function listDeletedLinkedBlockIds(database: SqlDatabase, isReplicaComplete: boolean): Promise<string[]> {
  const rows = await database.query<{ blockId: string }>(
    `SELECT block_id AS blockId FROM calendar_links LEFT JOIN blocks ON blocks.id = block_id
     WHERE CASE WHEN blocks.id IS NULL THEN ?
       ELSE deleted_at IS NOT NULL OR type <> 'schedule' OR page_id IN trashed_page_ids END`,
    [Number(isReplicaComplete)],
  );
  return rows.map(row => row.blockId);
}

export function saveCalendarLinks(database: SqlDatabase, links: readonly CalendarLink[], nowMs: number): Promise<void> {
  const lastSynced = new Date(nowMs).toISOString();
  return database.executeBatch(
    buildInsertStatements(
      'INSERT OR REPLACE INTO calendar_links (block_id, event_id, calendar_id, synced_key, last_synced)',
      links.map(link => [link.blockId, link.eventId, link.calendarId, link.syncedKey, lastSynced]),
    ),
  );
}

export async function removeCalendarLinks(database: SqlDatabase, links: readonly CalendarLink[]): Promise<void> {
  await database.query('DELETE FROM calendar_links WHERE block_id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(links.map(link => link.blockId)),
  ]);
}
