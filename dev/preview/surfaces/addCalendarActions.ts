import dayjs from 'dayjs';
import type { FakeSurfacesPlatform } from '../../../test/fakes/surfaces/createFakeSurfacesPlatform';
import { addDeviceAction, addDeviceSwitch } from '../deviceControls';

const STORAGE_KEY = 'deviceCalendarEvents';

/** react-native-web reports this event as a return to the foreground. */
function simulateForeground(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Keeps the fake calendar across reloads, and simulates the user changing its newest event in the calendar app. */
export function addCalendarActions({ calendar }: FakeSurfacesPlatform): void {
  calendar.setEvents(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]'));
  calendar.contents.subscribe(({ events }) => localStorage.setItem(STORAGE_KEY, JSON.stringify(events)));

  addDeviceSwitch('Calendar accounts', true, { isPersisted: false }).subscribe(isOn => {
    calendar.contents.setState({ calendars: isOn ? calendar.contents.getInitialState().calendars : [] });
    simulateForeground();
  });

  addDeviceAction('Calendar add', async (title = 'Dentist') => {
    const start = dayjs().startOf('day').hour(15);
    const schedule = {
      text: String(title),
      isAllDay: false,
      start: start.toISOString(),
      end: start.hour(16).toISOString(),
    };
    await calendar.createEvent('work', schedule, '');
    simulateForeground();
  });

  addDeviceAction('Calendar edit', async (title = `Renamed at ${dayjs().format('HH:mm:ss')}`) => {
    const event = calendar.getEvents().at(-1);
    if (event) await calendar.updateEvent(event.id, { ...event.schedule, text: String(title) });
    simulateForeground();
  });

  addDeviceAction('Calendar repeat', () => {
    const events = calendar.getEvents();
    calendar.setEvents(events.map(event => (event === events.at(-1) ? { ...event, isRecurring: true } : event)));
    simulateForeground();
  });

  addDeviceAction('Calendar delete', () => {
    calendar.setEvents(calendar.getEvents().slice(0, -1));
    simulateForeground();
  });
}
