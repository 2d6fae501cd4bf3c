import dayjs from 'dayjs';
import { sortBy } from 'es-toolkit';
import type { Schedule } from '../../domain/blocks/blockContent';
import { readEventMarker } from '../../domain/calendar/eventMarkers';
import { isScheduledOnDay, normalizeSchedule } from '../../domain/calendar/schedules';
import { addDays } from '../../domain/dates/addDays';
import { listCalendarLinks, listScheduleBlocks } from '../../storage/surfaces/calendarRepository';
import type { Workspace } from '../workspace/Workspace';
import { getSyncedCalendar } from './CalendarSync';
import { hasCalendarPermission } from './readCalendarState';

export interface DayEvent {
  /** For a schedule block, its id. */
  id: string;
  schedule: Schedule;
  /** Set for a schedule block. */
  pageId?: string;
  /** Set for an event of the device's calendars. */
  calendarColor?: string;
}

async function listDeviceEvents(workspace: Workspace, day: string, listedBlockIds: string[]): Promise<DayEvent[]> {
  if (!(await getSyncedCalendar(workspace).read()) || !(await hasCalendarPermission(workspace))) return [];
  const { calendar } = workspace.platform;
  // The range has a day of margin, because Android stores all-day events in UTC.
  const events = await calendar.listOccurrences(
    dayjs(day).add(-1, 'day').valueOf(),
    dayjs(day).add(2, 'day').valueOf(),
  );
  const colorsByCalendarId = new Map((await calendar.listCalendars()).map(({ id, color }) => [id, color]));
  const blockIdsByEventId = new Map(
    (await listCalendarLinks(workspace.database)).map(link => [link.eventId, link.blockId]),
  );

  return events.flatMap(({ id, calendarId, schedule, notes }) => {
    const blockId = blockIdsByEventId.get(id) ?? readEventMarker(notes)?.blockId;
    if (!isScheduledOnDay(schedule, day) || (blockId && listedBlockIds.includes(blockId))) return [];
    return [{ id: `${id}/${schedule.start}`, schedule, calendarColor: colorsByCalendarId.get(calendarId) }];
  });
}

/** Returns the schedule blocks of `day` and, while sync is on, the device's other events. All-day events come first. */
export async function listDayEvents(workspace: Workspace, day: string): Promise<DayEvent[]> {
  // An instant that was written in another time zone can bear a date up to two days before its local one.
  const blockEvents = (await listScheduleBlocks(workspace.database, addDays(day, -2)))
    .filter(block => isScheduledOnDay(block.schedule, day))
    .map(({ id, schedule, pageId }): DayEvent => ({ id, schedule, pageId }));
  const blockIds = blockEvents.map(event => event.id);
  const deviceEvents = await listDeviceEvents(workspace, day, blockIds).catch((error: unknown) => {
    // Home still lists the blocks. The Calendar sync screen reports a calendar that cannot be read.
    workspace.platform.logError('List device events', error);
    return [];
  });

  const events = [...blockEvents, ...deviceEvents].map(event => ({
    ...event,
    schedule: normalizeSchedule(event.schedule),
  }));
  return sortBy(events, [({ schedule }) => (schedule.isAllDay ? '' : schedule.start)]);
}
