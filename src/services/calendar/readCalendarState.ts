import type { CalendarInfo } from '../../domain/calendar/calendarTypes';
import { MARKER_PREFIX } from '../../domain/calendar/eventMarkers';
import type { ReconciliationInput } from '../../domain/calendar/planReconciliation';
import {
  listCalendarLinks,
  listDeletedLinkedBlockIds,
  listScheduleBlocks,
} from '../../storage/surfaces/calendarRepository';
import type { Workspace } from '../workspace/Workspace';

export async function hasCalendarPermission({ platform }: Workspace): Promise<boolean> {
  return (await platform.permissions.check('calendar')) === 'granted';
}

/** Reads both sides. Returns null unless the permission is held before and after, so a revocation deletes nothing. */
export async function readCalendarState(
  workspace: Workspace,
): Promise<(ReconciliationInput & { calendars: CalendarInfo[] }) | null> {
  const { database, deviceId, platform, sync } = workspace;
  if (!(await hasCalendarPermission(workspace))) return null;
  const links = await listCalendarLinks(database);
  const eventIds = links.map(link => link.eventId);
  const events = await platform.calendar.listLinkedEvents(eventIds, MARKER_PREFIX);
  const calendars = await platform.calendar.listCalendars();
  if (!(await hasCalendarPermission(workspace))) return null;

  return {
    deviceId,
    links,
    events,
    calendars,
    readableCalendarIds: new Set(calendars.map(calendar => calendar.id)),
    blocks: await listScheduleBlocks(database),
    deletedBlockIds: new Set(await listDeletedLinkedBlockIds(database, sync.status.getState().hasPulled)),
  };
}
