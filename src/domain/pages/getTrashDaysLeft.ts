import { TRASH_RETENTION_DAYS } from '../../constants/limits';

const MS_PER_DAY = 86_400_000;

/** Returns the days, rounded up, until the server may purge a page that was trashed at `deletedAt`. */
export function getTrashDaysLeft(deletedAt: string, nowMs: number): number {
  const elapsedDays = Math.max(0, nowMs - Date.parse(deletedAt)) / MS_PER_DAY;
  return Math.max(0, Math.ceil(TRASH_RETENTION_DAYS - elapsedDays));
}
