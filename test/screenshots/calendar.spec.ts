import { deleteRecord, updateRecord } from '../../src/domain/records/recordChanges';
import { expect, test } from '../e2e/fixtures';
import { buildTodaySchedule, turnOnCalendarSync } from '../e2e/surfaceSteps';
import { captureScreen, captureScreenAtAllWidths, captureWhenShown } from './captureScreen';
import { LONG_TITLE, RIGHT_TO_LEFT_TITLE } from './captureTitles';

test('calendar settings', async ({ device }) => {
  await device.addPage({ title: 'Plans' }, [buildTodaySchedule('Supplier call')]);
  await device.openDestination('Settings');
  await device.pressButton('Calendar sync');
  await captureScreen(device, 'calendar/off');

  const toggle = device.page.getByRole('switch', { name: 'Calendar sync' });
  await device.setSwitch('Deny permissions', true);
  await toggle.click();
  await expect(device.getButton('Open settings')).toBeVisible();
  await captureScreen(device, 'calendar/denied');
  await device.pressButton('Open settings');
  await device.setSwitch('Calendar accounts', false);
  await captureWhenShown(device, 'No calendar to write to', 'calendar/picker-empty');
  await device.setSwitch('Calendar accounts', true);
  await expect(device.getText('lab@example.com')).toBeVisible();
  await captureScreen(device, 'calendar/picker');
  await device.page.getByRole('radio', { name: /^Personal/ }).click();
  await expect(device.getText('1 event linked')).toBeVisible();
  await captureScreenAtAllWidths(device, 'calendar/on');

  await device.setSwitch('Deny permissions', true);
  await device.runDeviceAction('Calendar edit', 'Supplier lunch');
  await captureWhenShown(device, 'Calendar access is off', 'calendar/revoked');
  await device.setSwitch('Deny permissions', false);
  await device.setSwitch('Calendar accounts', false);
  await captureWhenShown(device, 'can no longer add events', 'calendar/missing');
  await device.setSwitch('Fail reads', true);
  await device.setSwitch('Calendar accounts', true);
  await captureWhenShown(device, 'didn’t finish', 'calendar/error');
  await device.setSwitch('Fail reads', false);

  await device.runDeviceAction('Calendar repeat');
  await captureWhenShown(device, 'Repeating events', 'calendar/recurring');
  await device.pressButton('Supplier lunch');
  await captureWhenShown(device, 'Repeats in your calendar', 'calendar/recurring-block');
});

test('calendar questions', async ({ device }) => {
  const trip = await device.addPage({ title: 'Trip' }, [
    buildTodaySchedule(LONG_TITLE),
    buildTodaySchedule(RIGHT_TO_LEFT_TITLE),
  ]);
  await turnOnCalendarSync(device);
  await device.commitChanges([deleteRecord('page', trip.pageId)]);
  await expect(device.getButton('Delete 2 calendar events')).toBeVisible();
  await captureScreen(device, 'calendar/block-deleted');
  const { blockIds } = await device.addPage({ title: 'Plans' }, [buildTodaySchedule('Supplier call')]);
  await device.pressButton('Delete 2 calendar events');
  await device.openScreen('CalendarSync');
  await expect(device.getText('1 event linked')).toBeVisible();

  await device.commitChanges([updateRecord('block', blockIds[0] ?? '', buildTodaySchedule('Supplier visit'))]);
  await device.runDeviceAction('Calendar edit', 'Supplier lunch');
  await expect(device.getText('Which version is right?')).toBeVisible();
  await captureScreenAtAllWidths(device, 'calendar/conflict');
  await device.pressButton('Close');
  await expect(device.getText('Which version is right?')).toBeHidden();
  await captureScreen(device, 'calendar/waiting');

  await device.runDeviceAction('Calendar delete');
  await expect(device.getButton('Keep the schedule block')).toBeVisible();
  await captureScreen(device, 'calendar/event-deleted');
  await device.pressButton('Keep the schedule block');
  await expect(device.getButton('Sync 1 unlinked block again')).toBeVisible();
  await captureScreen(device, 'calendar/unlinked');
});
