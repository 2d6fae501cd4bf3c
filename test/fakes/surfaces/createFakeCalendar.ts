import { createStore } from 'zustand/vanilla';
import type { CalendarEvent, CalendarInfo } from '../../../src/domain/calendar/calendarTypes';
import { decodeEventFields, encodeEventFields } from '../../../src/domain/calendar/eventFields';
import { createId } from '../../../src/domain/records/recordIds';
import type { DeviceCalendar } from '../../../src/platform/surfacesPlatform';

const initialCalendars: CalendarInfo[] = [
  { id: 'personal', title: 'Personal', accountName: 'On this device', color: '#1D62C9', isWritable: true },
  { id: 'work', title: 'Work', accountName: 'lab@example.com', color: '#E2683C', isWritable: true },
  { id: 'holidays', title: 'Holidays', accountName: 'Subscribed', color: '#087A55', isWritable: false },
];

/** Passes `schedule` through the system's representation, as a real calendar does. */
function storeSchedule(schedule: CalendarEvent['schedule']) {
  return decodeEventFields(encodeEventFields(schedule, 'utc'), 'utc');
}

export function createFakeCalendar() {
  const contents = createStore(() => ({ calendars: initialCalendars, events: [] as CalendarEvent[] }));
  const getEvents = () => contents.getState().events;
  const setEvents = (events: CalendarEvent[]) => contents.setState({ events });

  const calendar: DeviceCalendar = {
    listCalendars: async () => contents.getState().calendars,
    listOccurrences: async (rangeStartMs, rangeEndMs) =>
      getEvents().filter(({ schedule }) => {
        const { startMs, endMs } = encodeEventFields(schedule, 'utc');
        return startMs <= rangeEndMs && endMs >= rangeStartMs;
      }),
    async listLinkedEvents(eventIds, notesText) {
      const idSet = new Set(eventIds);
      return getEvents().filter(event => idSet.has(event.id) || event.notes.includes(notesText));
    },
    async createEvent(calendarId, schedule, notes) {
      const event = { id: createId(), calendarId, notes, schedule: storeSchedule(schedule), isRecurring: false };
      setEvents([...getEvents(), event]);
      return event.id;
    },
    updateEvent: async (eventId, schedule) =>
      setEvents(
        getEvents().map(event => (event.id === eventId ? { ...event, schedule: storeSchedule(schedule) } : event)),
      ),
    deleteEvent: async eventId => setEvents(getEvents().filter(event => event.id !== eventId)),
  };
  return { ...calendar, contents, getEvents, setEvents };
}
