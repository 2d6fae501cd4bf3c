import { expect, test } from '../e2e/fixtures';
import { buildTodaySchedule, buildTodayTodo, setClockAhead, turnOnCalendarSync } from '../e2e/surfaceSteps';
import { captureReadStates, captureScreen, captureScreenAtAllWidths, captureWhenShown } from './captureScreen';
import { LONG_TITLE, RIGHT_TO_LEFT_TITLE } from './captureTitles';

test('focus timer', async ({ device }) => {
  await device.openScreen('FocusTimer');
  await captureScreenAtAllWidths(device, 'focus/idle');
  await captureReadStates(device, 'focus/todos', () => device.pressButton('Choose a todo'));
  await captureWhenShown(device, 'No open todos', 'focus/todos-empty');
  const todos = ['Check the cycle-life figures', LONG_TITLE, RIGHT_TO_LEFT_TITLE].map(buildTodayTodo);
  await device.addPage({ title: 'Solid-state batteries' }, [buildTodaySchedule('Supplier call'), ...todos]);
  await captureScreen(device, 'focus/todos');
  await device.page.getByRole('radio', { name: /^Check the cycle/ }).click();
  await device.pressButton('Short break');
  await captureScreen(device, 'focus/length');
  await device.pressButton('Close');

  await device.setSwitch('Deny permissions', true);
  await device.pressButton('Start focusing');
  await captureScreen(device, 'focus/notifications-denied');
  await device.pressButton('Open settings');
  await setClockAhead(device, 8.3);
  await device.pressButton('Pause');
  await captureScreen(device, 'focus/paused');
  await device.pressButton('Resume');
  await captureScreen(device, 'focus/running');

  await turnOnCalendarSync(device);
  await device.runDeviceAction('Calendar add');
  await captureScreenAtAllWidths(device, 'surfaces/home');
  await device.pressButton('Focus Check the cycle-life figures');
  await setClockAhead(device, 30);
  await expect(device.getButton('Start break')).toBeVisible();
  await captureScreen(device, 'focus/break');
});

test('capture', async ({ newDevice: device, login }) => {
  await device.launch();
  await device.runDeviceAction('Share text', LONG_TITLE);
  await device.runDeviceAction('Share image');
  await device.signIn(login, { isNewAccount: true });
  await expect(device.getButton('Add to my Inbox')).toBeVisible();
  await captureScreen(device, 'surfaces/unclaimed-events');
  await device.pressButton('Add to my Inbox');
  await expect(device.getText('Saved while signed out')).toBeHidden();

  await device.openScreen('Capture');
  await captureScreen(device, 'surfaces/capture-empty');
  await device.getField('Note').fill(`${LONG_TITLE}\n\n${RIGHT_TO_LEFT_TITLE}`);
  await captureScreen(device, 'surfaces/capture-text');
  await device.getField('Note').fill('https://example.com/grid-batteries');
  await captureScreenAtAllWidths(device, 'surfaces/capture-link');
  await device.setSwitch('Airplane mode', true);
  await device.pressButton('Save the article’s text');
  await captureWhenShown(device, 'Link saved', 'surfaces/capture-offline');
  await device.setSwitch('Disk full', true);
  await device.openScreen('Capture', { text: RIGHT_TO_LEFT_TITLE });
  await device.pressButton('Save to Inbox');
  await captureWhenShown(device, 'couldn’t be saved yet', 'surfaces/capture-unsaved');
});

test('reminders and shortcuts', async ({ device }) => {
  await device.openDestination('Settings');
  await device.openScreen('Reminders');
  await captureScreen(device, 'surfaces/reminders-off');
  await device.setSwitch('Deny permissions', true);
  await device.page.getByRole('switch', { name: 'Remind me of due todos' }).click();
  await captureScreenAtAllWidths(device, 'surfaces/reminders-denied');
  await device.pressButton('Open settings');
  await captureScreen(device, 'surfaces/reminders-on');
  await device.page.keyboard.press('Control+/');
  await captureScreenAtAllWidths(device, 'surfaces/shortcuts');
});

test('reminders on Android without exact alarms', async ({ device }) => {
  await device.setSwitch('Exact alarms', false);
  await device.openScreen('Reminders');
  await device.page.getByRole('switch', { name: 'Remind me of due todos' }).click();
  await captureWhenShown(device, 'Alerts can be late', 'surfaces/reminders-inexact');
});

test('reminders on iOS', async ({ device }) => {
  await device.setSwitch('Apple Watch', true);
  await device.launch();
  await expect(device.getField('Capture a thought')).toBeVisible();
  await device.openScreen('Reminders');
  await captureWhenShown(device, 'Sheaf on your wrist', 'surfaces/reminders-ios');
});
