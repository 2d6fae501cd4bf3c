import dayjs from 'dayjs';
import { createRecord } from '../../src/domain/records/recordChanges';
import type { Device } from '../e2e/Device';
import { expect, test } from '../e2e/fixtures';
import { captureScreen, captureScreenAtAllWidths } from './captureScreen';

function buildTodo(text: string, dayOffset: number, checked = false) {
  return {
    type: 'todo' as const,
    content: { text },
    checked,
    dueDate: dayjs().add(dayOffset, 'day').format('YYYY-MM-DD'),
  };
}

async function addNotebook(device: Device) {
  await device.addPage({ title: '机器学习笔记 and a very long title that has to be cut somewhere', order: 4 });
  await device.addPage({ title: 'ملاحظات عن الطاقة', order: 5 });
  await device.addPage({ title: 'Lab meeting', icon: 'account-voice', order: 3 }, [
    buildTodo('Send the draft outline', -2),
    buildTodo('Order separator samples', 0, true),
  ]);
  const storage = await device.addPage({ title: 'Energy storage', icon: 'book-open-page-variant-outline', order: 1 });
  const batteries = await device.addPage(
    { title: 'Solid-state batteries', icon: 'flask-outline', isPinned: true, parentId: storage.pageId },
    [buildTodo('Check the cycle-life figures', 0)],
  );
  await device.addPage({ title: 'Dendrite growth', parentId: batteries.pageId });
}

test('onboarding', async ({ newDevice: device, login }) => {
  await device.launch();
  await captureScreenAtAllWidths(device, 'onboarding/welcome');
  await device.pressButton('Sign in');
  await device.getField('Email').fill(login.email);
  await device.getField('Password').fill(login.password);
  await device.pressButton('Sign in');
  await expect(device.page.getByRole('alert')).toBeVisible();
  await captureScreen(device, 'onboarding/sign-in-error');
  await device.pressButton('I forgot my password');
  await captureScreen(device, 'onboarding/request-code');
  await device.pressButton('Send code');
  await expect(device.getField('Code')).toBeVisible();
  await captureScreen(device, 'onboarding/enter-code');

  await device.launch();
  await device.pressButton('Create an account');
  await device.pressButton('Use my own server');
  await device.getField('Email').fill(login.email);
  await device.getField('Password').fill('short');
  await device.pressButton('Create account');
  await expect(device.page.getByRole('alert')).toBeVisible();
  await captureScreen(device, 'onboarding/create-account-error');
  await device.getField('Password').fill(login.password);
  await device.pressButton('Create account');
  await expect(device.getButton('Skip for now')).toBeVisible();
  await captureScreen(device, 'onboarding/ai-source');
  await device.pressButton('Skip for now');
  await device.page.getByRole('radio', { name: 'Red panda' }).click();
  await captureScreenAtAllWidths(device, 'onboarding/mascot');
});

test('home and pages', async ({ device }) => {
  await expect(device.getText('A fresh notebook')).toBeVisible();
  await captureScreen(device, 'shell/home-empty');
  await device.openDestination('Pages');
  await captureScreen(device, 'shell/pages-empty');
  await addNotebook(device);
  await device.openDestination('Home');
  await captureScreenAtAllWidths(device, 'shell/home');
  await device.pressButton('Open menu');
  await captureScreen(device, 'shell/drawer');
  await device.pressButton('Pages');
  await device.setSwitch('Airplane mode', true);
  await device.pressButton('Expand Energy storage');
  await device.pressButton('Expand Solid-state batteries');
  await captureScreenAtAllWidths(device, 'shell/pages-offline');

  await device.pressButton('Actions for Lab meeting');
  await captureScreen(device, 'shell/page-menu');
  for (const [item, name] of [
    ['Change icon', 'page-icon'],
    ['Move to…', 'page-move'],
    ['Rename', 'page-rename'],
  ]) {
    await device.pressButton(item);
    await expect(device.getButton('Move to trash')).toBeHidden();
    await captureScreen(device, `shell/${name}`);
    await device.pressButton('Close');
    await device.pressButton('Actions for Lab meeting');
  }
  await device.pressButton('Move to trash');
  await device.pressButton('Trash');
  await captureScreen(device, 'shell/trash');
  await device.pressButton('Restore Lab meeting');
  await captureScreen(device, 'shell/trash-empty');
});

test('settings', async ({ device }) => {
  await device.openScreen('Queue');
  await captureScreen(device, 'settings/queue-empty');
  await device.commitChanges([
    createRecord('page', { title: 'A page that the server refuses', parentId: 'not-a-uuid' }),
  ]);
  await device.synchronize();
  await device.openDestination('Settings');
  await captureScreenAtAllWidths(device, 'settings/settings');
  for (const route of ['Account', 'ChangePassword', 'DeleteAccount', 'Appearance', 'Mascot']) {
    await device.openScreen(route);
    await captureScreen(device, `settings/${route.toLowerCase()}`);
  }
  await device.setSwitch('Airplane mode', true);
  await device.addPage({ title: 'Written on the train' });
  await device.openScreen('Queue');
  await captureScreen(device, 'settings/queue');
  await device.openDestination('Settings');
  await device.pressButton('Sign out');
  await captureScreen(device, 'settings/sign-out');
});
