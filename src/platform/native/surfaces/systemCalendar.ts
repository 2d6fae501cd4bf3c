import { Platform, TurboModuleRegistry, type TurboModule } from 'react-native';
import type { CalendarEvent, CalendarInfo } from '../../../domain/calendar/calendarTypes';
import {
  decodeEventFields,
  encodeEventFields,
  type AllDayZone,
  type EventFields,
} from '../../../domain/calendar/eventFields';
import type { DeviceCalendar } from '../../surfacesPlatform';

type SystemEvent = EventFields & Omit<CalendarEvent, 'schedule'>;

interface CalendarModule extends TurboModule {
  listCalendars(): Promise<CalendarInfo[]>;
  listOccurrences(startMs: number, endMs: number): Promise<SystemEvent[]>;
  listLinkedEvents(eventIds: string[], notesText: string): Promise<SystemEvent[]>;
  createEvent(calendarId: string, fields: EventFields, notes: string): Promise<string>;
  updateEvent(eventId: string, fields: EventFields): Promise<void>;
  deleteEvent(eventId: string): Promise<void>;
}

const ALL_DAY_ZONE: AllDayZone = Platform.OS === 'ios' ? 'local' : 'utc';

/** Loads on first use, because an EventKit store that is created before access is granted sees no calendars. */
function getModule(): CalendarModule {
  return TurboModuleRegistry.getEnforcing<CalendarModule>('SheafCalendar');
}

function decodeEvent({ id, calendarId, notes, isRecurring, ...fields }: SystemEvent): CalendarEvent {
  return { id, calendarId, notes, isRecurring, schedule: decodeEventFields(fields, ALL_DAY_ZONE) };
}

export const systemCalendar: DeviceCalendar = {
  listCalendars: () => getModule().listCalendars(),
  listOccurrences: async (startMs, endMs) => (await getModule().listOccurrences(startMs, endMs)).map(decodeEvent),
  listLinkedEvents: async (eventIds, notesText) =>
    (await getModule().listLinkedEvents(eventIds, notesText)).map(decodeEvent),
  createEvent: (calendarId, schedule, notes) =>
    getModule().createEvent(calendarId, encodeEventFields(schedule, ALL_DAY_ZONE), notes),
  updateEvent: (eventId, schedule) => getModule().updateEvent(eventId, encodeEventFields(schedule, ALL_DAY_ZONE)),
  deleteEvent: eventId => getModule().deleteEvent(eventId),
};
