import { range } from 'es-toolkit';
import { createRecord } from '../../src/domain/records/recordChanges';
import { expect, test } from '../e2e/fixtures';
import { captureScreen, captureScreenAtAllWidths, captureWhenShown } from './captureScreen';
import { blockRequests, captureSheet } from './shellSteps';

test('settings, theme and mascot', async ({ device }) => {
  await device.openDestination('Settings');
  await captureScreenAtAllWidths(device, 'settings/settings');
  await captureSheet(device, 'Sign out', 'settings/sign-out');
  await device.pressButton('Theme');
  await captureScreenAtAllWidths(device, 'settings/theme');
  await device.openScreen('Mascot');
  await captureScreen(device, 'settings/mascot');
  await device.setSwitch('Disk full', true);
  await device.page.getByRole('radio', { name: 'Orca' }).click();
  await captureWhenShown(device, 'free space', 'settings/mascot-failed-save');
});

test('account', async ({ device, openSecondDevice }) => {
  await openSecondDevice();
  await device.setSwitch('Airplane mode', true);
  await device.openScreen('Account');
  await captureWhenShown(device, 'Retry', 'settings/account-offline');
  await device.setSwitch('Airplane mode', false);
  const unblockRequests = await blockRequests(device, /auth\/sessions/);
  await device.pressButton('Retry');
  await captureScreen(device, 'settings/account-loading');
  unblockRequests();
  await captureWhenShown(device, 'This device', 'settings/account');
  await captureSheet(device, 'Remove', 'settings/remove-device');

  await device.pressButton('Change password');
  await captureScreen(device, 'settings/change-password');
  await device.getField('Current password').fill('an incorrect password');
  await device.getField('New password').fill('a new password');
  await device.pressButton('Save password');
  await expect(device.page.getByRole('alert')).toBeVisible();
  await captureScreen(device, 'settings/change-password-error');
  await device.pressButton('Back');

  await device.pressButton('Delete account');
  await captureScreen(device, 'settings/delete-account');
  await device.getField('Password').fill('an incorrect password');
  await device.pressButton('Delete my account');
  await expect(device.page.getByRole('alert')).toBeVisible();
  await captureScreen(device, 'settings/delete-account-error');
});

test('offline queue', async ({ device }) => {
  await device.openDestination('Settings');
  await device.pressButton('Offline queue');
  await captureWhenShown(device, 'Nothing is waiting', 'settings/queue-empty');
  await device.commitChanges([
    createRecord('page', { title: 'A page that the server refuses', parentId: 'not-a-uuid' }),
  ]);
  await device.synchronize();
  await device.setSwitch('Airplane mode', true);
  await device.addPage({ title: 'Written on the train' });
  await device.addPage({ title: '机器学习笔记 and a very long title that has to be cut somewhere on the second line' });
  await captureScreenAtAllWidths(device, 'settings/queue');
  await captureSheet(device, 'Discard', 'settings/queue-discard');
  await device.openDestination('Settings');
  await captureSheet(device, 'Sign out', 'settings/sign-out-unsent');
});

test('a long queue while it is sent', async ({ device }) => {
  await device.setSwitch('Airplane mode', true);
  for (const index of range(12))
    await device.addPage(
      { title: `Field note ${index + 1}` },
      range(250).map(number => `Reading ${number + 1}`),
    );
  const unblockUploads = await blockRequests(device, /queue\/replay/);
  const unblockDownloads = await blockRequests(device, /\/changes\?/);
  // A download's progress is known after its first response.
  await device.page.route(/\/changes\?/, route => route.continue(), { times: 1 });
  await device.setSwitch('Airplane mode', false);
  await device.openScreen('Queue');
  await captureWhenShown(device, '12 items to send', 'settings/queue-sending');
  unblockUploads();
  await captureWhenShown(device, 'Downloading', 'settings/queue-downloading');
  unblockDownloads();
});
