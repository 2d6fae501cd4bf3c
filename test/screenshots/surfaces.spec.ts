import { deleteRecord, updateRecord } from '../../src/domain/records/recordChanges';
import { expect, test } from '../e2e/fixtures';
import { buildTodaySchedule, buildTodayTodo, setClockAhead, turnOnCalendarSync } from '../e2e/surfaceSteps';
import { captureScreen, captureScreenAtAllWidths } from './captureScreen';

const LONG_TITLE = '机器学习 reading group with a very long title that has to be cut somewhere sensible';

test('calendar settings', async ({ device }) => {
  await device.addPage({ title: 'Plans' }, [buildTodaySchedule('Supplier call')]);
  await device.openDestination('Settings');
  await device.pressButton('Calendar sync');
  await captureScreen(device, 'surfaces/calendar-off');

  const toggle = device.page.getByRole('switch', { name: 'Calendar sync' });
  await device.setSwitch('Deny permissions', true);
  await toggle.click();
  await expect(device.getButton('Open settings')).toBeVisible();
  await captureScreen(device, 'surfaces/calendar-denied');
  await device.pressButton('Open settings');
  await device.runDeviceAction('Calendar add');
  await captureScreen(device, 'surfaces/calendar-picker');
  await device.page.getByRole('radio', { name: /^Personal/ }).click();
  await expect(device.getText('1 event linked')).toBeVisible();
  await captureScreenAtAllWidths(device, 'surfaces/calendar-on');

  await device.setSwitch('Deny permissions', true);
  await device.runDeviceAction('Calendar edit');
  await captureScreen(device, 'surfaces/calendar-revoked');
});

test('calendar questions', async ({ device }) => {
  const trip = await device.addPage({ title: 'Trip' }, [
    buildTodaySchedule(LONG_TITLE),
    buildTodaySchedule('اجتماع المختبر'),
  ]);
  await turnOnCalendarSync(device);
  await device.commitChanges([deleteRecord('page', trip.pageId)]);
  await expect(device.getButton('Delete 2 calendar events')).toBeVisible();
  await captureScreen(device, 'surfaces/calendar-block-deleted');
  const { blockIds } = await device.addPage({ title: 'Plans' }, [buildTodaySchedule('Supplier call')]);
  await device.pressButton('Delete 2 calendar events');
  await device.openScreen('CalendarSync');
  await expect(device.getText('1 event linked')).toBeVisible();

  await device.commitChanges([updateRecord('block', blockIds[0] ?? '', buildTodaySchedule('Supplier visit'))]);
  await device.runDeviceAction('Calendar edit', 'Supplier lunch');
  await expect(device.getText('Which version is right?')).toBeVisible();
  await captureScreenAtAllWidths(device, 'surfaces/calendar-conflict');
  await device.pressButton('Close');
  await expect(device.getText('Which version is right?')).toBeHidden();
  await captureScreen(device, 'surfaces/calendar-waiting');

  await device.runDeviceAction('Calendar delete');
  await expect(device.getButton('Keep the schedule block')).toBeVisible();
  await captureScreen(device, 'surfaces/calendar-event-deleted');
  await device.pressButton('Keep the schedule block');
  await expect(device.getButton('Sync 1 unlinked block again')).toBeVisible();
  await captureScreen(device, 'surfaces/calendar-unlinked');
});

test('focus timer', async ({ device }) => {
  await device.openScreen('FocusTimer');
  await captureScreenAtAllWidths(device, 'surfaces/focus-idle');
  await device.pressButton('Choose a todo');
  await captureScreen(device, 'surfaces/focus-todos-empty');
  const todos = ['Check the cycle-life figures', LONG_TITLE, 'مراجعة الفصل الثالث'].map(buildTodayTodo);
  await device.addPage({ title: 'Solid-state batteries' }, [buildTodaySchedule('Supplier call'), ...todos]);
  await captureScreen(device, 'surfaces/focus-todos');
  await device.page.getByRole('radio', { name: /^Check the cycle/ }).click();
  await device.pressButton('Short break');
  await captureScreen(device, 'surfaces/focus-length');
  await device.pressButton('Close');

  await device.setSwitch('Deny permissions', true);
  await device.pressButton('Start focusing');
  await captureScreen(device, 'surfaces/focus-notifications-denied');
  await device.pressButton('Open settings');
  await setClockAhead(device, 8.3);
  await device.pressButton('Pause');
  await captureScreen(device, 'surfaces/focus-paused');
  await device.pressButton('Resume');
  await captureScreen(device, 'surfaces/focus-running');

  await turnOnCalendarSync(device);
  await device.runDeviceAction('Calendar add');
  await captureScreenAtAllWidths(device, 'surfaces/home');
  await device.pressButton('Focus Check the cycle-life figures');
  await setClockAhead(device, 30);
  await expect(device.getButton('Start break')).toBeVisible();
  await captureScreen(device, 'surfaces/focus-break');
});

test('capture, reminders and shortcuts', async ({ newDevice: device, login }) => {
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
  await device.getField('Note').fill('https://example.com/grid-batteries');
  await captureScreenAtAllWidths(device, 'surfaces/capture-link');
  await device.setSwitch('Airplane mode', true);
  await device.pressButton('Save the article’s text');
  await captureScreen(device, 'surfaces/capture-offline');

  await device.openScreen('Reminders');
  await captureScreen(device, 'surfaces/reminders-off');
  await device.setSwitch('Deny permissions', true);
  await device.page.getByRole('switch', { name: 'Remind me of due todos' }).click();
  await captureScreenAtAllWidths(device, 'surfaces/reminders-denied');
  await device.page.keyboard.press('Control+/');
  await captureScreenAtAllWidths(device, 'surfaces/shortcuts');
});
