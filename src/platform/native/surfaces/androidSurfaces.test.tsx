import { AppRegistry, AppState, Platform } from 'react-native';
import { TextWidget } from 'react-native-android-widget';
import notifee, { EventType, type Event } from 'react-native-notify-kit';
import type { LiveStatus } from '../../../domain/surfaces/liveStatus';
import type { WidgetSnapshot } from '../../../domain/surfaces/widgetSnapshot';
import { publishAndroidSnapshot } from './androidSurfaces';
import { presentOngoingNotifications } from './presentOngoingNotifications';
import { registerSurfaceHandlers } from './registerSurfaceHandlers';
import { systemLinks } from './systemLinks';

const mockFiles = new Map<string, string | undefined>();

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
jest.mock('react-native-audio-api', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/files',
  readFile: async (path: string) => mockFiles.get(path),
  writeFile: async (path: string, content: string) => mockFiles.set(path, content),
}));
jest.mock('../media/systemFileStore', () => ({
  systemFileStore: {
    exists: async (path: string) => mockFiles.has(path),
    deletePath: async (path: string) => mockFiles.delete(path),
    moveFile: async (source: string, destination: string) => mockFiles.set(destination, mockFiles.get(source)),
  },
}));

const job: LiveStatus = { kind: 'job', title: 'Summary', detail: 'Reading', url: 'sheaf://jobs', progress: 0.42 };
const snapshot: WidgetSnapshot = {
  storageKey: 'account',
  todos: [
    { id: 'todo', text: 'Check a<b', url: 'sheaf://home', isChecked: false, firstDay: '2020-01-01', lastDay: null },
  ],
  statuses: [job],
  showsQuickActions: true,
};

const receiveEvent = jest.fn(async () => {});
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
const getLastNotification = () => jest.mocked(notifee.displayNotification).mock.lastCall?.[0];
const sendNotificationEvent = (event: Event) => jest.mocked(notifee.onBackgroundEvent).mock.lastCall?.[0](event);
const runWidgetTask = (task: object) => registerHeadlessTask.mock.lastCall?.[1]()(task);

/** Draws a widget through the library's renderer and returns its texts. */
async function drawWidget(widgetName: string) {
  const convertProps = jest.spyOn(TextWidget, 'convertProps');
  await runWidgetTask({ widgetName, widgetAction: 'WIDGET_UPDATE' });
  return convertProps.mock.calls.map(([props]) => props.text);
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  registerSurfaceHandlers(receiveEvent, jest.fn());
  await presentOngoingNotifications([]);
  await publishAndroidSnapshot(snapshot);
});

it.each([
  ['TodayWidget', 'Check a<b'],
  ['CaptureWidget', 'Capture a thought'],
  ['StatusWidget', '42%'],
])('draws %s from the stored snapshot', async (widgetName, expectedText) => {
  expect(await drawWidget(widgetName)).toContain(expectedText);
});

it('draws a sign-in message after the snapshot is erased', async () => {
  await publishAndroidSnapshot(null);

  expect(await drawWidget('TodayWidget')).toContain('Sign in to see your todos');
});

it('addresses a widget tick to the account that the widget was drawn for', async () => {
  const clickActionData = JSON.stringify({ storageKey: 'earlier-account', blockId: 'todo', isChecked: true });

  await runWidgetTask({ widgetAction: 'WIDGET_CLICK', clickAction: 'checkTodo', clickActionData });

  expect(receiveEvent).toHaveBeenCalledWith({ type: 'todo', blockId: 'todo', isChecked: true }, 'earlier-account');
});

it.each([
  ['Add to Inbox', { type: 'text', text: 'Call the lab' }],
  ['Mark done', { type: 'todo', blockId: 'todo', isChecked: true }],
])('turns the quick action "%s" into an inbound event', async (title, expectedPayload) => {
  const notification = getLastNotification();
  const pressAction = notification?.android?.actions?.find(action => action.title === title)?.pressAction;

  await sendNotificationEvent({
    type: EventType.ACTION_PRESS,
    detail: { notification, pressAction, input: 'Call the lab' },
  });

  expect(receiveEvent).toHaveBeenCalledWith(expectedPayload, 'account');
});

it('escapes a todo in a notification, whose text Android parses as HTML', () => {
  expect(getLastNotification()?.body).toBe('Next: Check a&lt;b');
});

it('holds the URL of a pressed notification until the app subscribes', async () => {
  const listener = jest.fn();
  await sendNotificationEvent({ type: EventType.PRESS, detail: { notification: getLastNotification() } });

  systemLinks.subscribe(listener)();

  expect(listener).toHaveBeenCalledWith('sheaf://jobs');
});

it.each([
  ['active', true],
  ['background', false],
] as const)('for a job that starts in the %s state, sets asForegroundService to %s', async (state, expectedValue) => {
  AppState.currentState = state;

  await presentOngoingNotifications([job]);

  expect(getLastNotification()?.android?.asForegroundService).toBe(expectedValue);
});

it('starts a foreground service in the background when battery optimisation is off', async () => {
  AppState.currentState = 'background';
  jest.mocked(notifee.isBatteryOptimizationEnabled).mockResolvedValueOnce(false);

  await presentOngoingNotifications([job]);

  expect(getLastNotification()?.android?.asForegroundService).toBe(true);
});
