import dayjs from 'dayjs';
import { range } from 'es-toolkit';
import { createRecord, deleteRecord } from '../../src/domain/records/recordChanges';
import { signOut } from '../e2e/accountSteps';
import type { Device } from '../e2e/Device';
import { expect, test } from '../e2e/fixtures';
import { captureReadStates, captureScreen, captureScreenAtAllWidths, captureWhenShown } from './captureScreen';
import { captureSheet, closeSheet } from './shellSteps';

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
  await device.addPage({ title: 'Lab meeting', icon: 'account-voice', tags: ['meetings'], order: 3 }, [
    buildTodo('Send the draft outline', -2),
    buildTodo('Order separator samples', 0, true),
  ]);
  const storage = await device.addPage({ title: 'Energy storage', icon: 'book-open-page-variant-outline', order: 1 });
  const batteries = await device.addPage(
    {
      title: 'Solid-state batteries',
      icon: 'flask-outline',
      tags: ['energy/storage', 'thesis'],
      isPinned: true,
      parentId: storage.pageId,
    },
    [buildTodo('Check the cycle-life figures', 0)],
  );
  await device.addPage({ title: 'Dendrite growth', parentId: batteries.pageId });
}

test('home', async ({ device }) => {
  await expect(device.getText('A fresh notebook')).toBeVisible();
  await captureScreenAtAllWidths(device, 'home/empty');
  await addNotebook(device);
  await expect(device.getText('1 of 3 done')).toBeVisible();
  await captureScreenAtAllWidths(device, 'home/filled');
  await device.pressButton('Open menu');
  await captureScreen(device, 'home/drawer');
  await device.pressButton('Home');
  await device.setSwitch('Airplane mode', true);
  await device.getField('Capture a thought').fill('Ask about separator prices');
  await captureWhenShown(device, 'Offline', 'home/offline');
  await device.setSwitch('Disk full', true);
  await device.pressButton('Save to Inbox');
  await captureWhenShown(device, 'free space', 'home/failed-save');
});

test('home with samples, and while reads are blocked or fail', async ({ device, login }) => {
  await device.pressButton('Add sample workspace');
  await captureWhenShown(device, 'Samples added', 'home/samples');
  await device.synchronize();
  await signOut(device);
  await device.pressButton('Sign in');
  await device.getField('Email').fill(login.email);
  await device.getField('Password').fill(login.password);
  await device.pressButton('Sign in');
  await expect(device.getButton('Skip for now')).toBeVisible();

  await captureReadStates(device, 'home/recent', () => device.pressButton('Skip for now'));
});

test('page tree', async ({ device }) => {
  await captureReadStates(device, 'pages/tree', () => device.openDestination('Pages'));
  await captureWhenShown(device, 'No pages yet', 'pages/tree-empty');
  await addNotebook(device);
  await device.pressButton('Expand Energy storage');
  await device.pressButton('Expand Solid-state batteries');
  await expect(device.getText('#thesis')).toBeVisible();
  await captureScreenAtAllWidths(device, 'pages/tree');
  await device.setSwitch('Airplane mode', true);
  await device.addPage({ title: 'Written on the train', order: 6 });
  await captureWhenShown(device, 'Offline', 'pages/tree-offline');
  await device.getText('#energy').click();
  await captureScreen(device, 'pages/tree-filtered');
});

test('page menu', async ({ device }) => {
  async function chooseMenuItem(title: string) {
    await device.pressButton('Actions for Lab meeting');
    await device.pressButton(title);
    await expect(device.getButton('Move to trash')).toBeHidden();
    await expect(device.getButton(/^Close$/)).toBeInViewport();
  }
  await addNotebook(device);
  await device.openDestination('Pages');
  await captureSheet(device, 'Actions for Lab meeting', 'pages/menu');
  await chooseMenuItem('Change icon');
  await captureScreen(device, 'pages/icon');
  await closeSheet(device);
  await captureReadStates(device, 'pages/move', () => chooseMenuItem('Move to…'));
  await captureWhenShown(device, 'Dendrite growth', 'pages/move');
  await device.getField('Search pages').fill('zeolite');
  await captureWhenShown(device, 'No pages found', 'pages/move-empty');
  await closeSheet(device);
  await chooseMenuItem('Rename');
  await captureScreen(device, 'pages/rename');
  await device.setSwitch('Disk full', true);
  await device.getField('Title').fill('Weekly lab meeting');
  await device.pressButton('Save');
  await captureWhenShown(device, 'free space', 'pages/rename-failed-save');
});

test('trash', async ({ device }) => {
  await device.openDestination('Pages');
  await expect(device.getText('No pages yet')).toBeVisible();
  await captureReadStates(device, 'pages/trash', () => device.pressButton('Trash'));
  await captureWhenShown(device, 'The trash is empty', 'pages/trash-empty');
  for (const title of ['Old ideas', 'ملاحظات عن الطاقة', '机器学习笔记 and a very long title that has to be cut']) {
    await device.commitChanges([deleteRecord('page', (await device.addPage({ title })).pageId)]);
  }
  await captureScreenAtAllWidths(device, 'pages/trash');
  await device.pressButton('Empty trash');
  await captureScreen(device, 'pages/trash-confirm');
  await device.setSwitch('Airplane mode', true);
  await device.pressButton('Delete forever');
  await captureWhenShown(device, /connection/, 'pages/trash-offline');
});

test('a large workspace', async ({ device }) => {
  const projects = range(30).map(order =>
    createRecord('page', { title: `Project ${order + 1}`, order, isPinned: order < 8 }),
  );
  const notes = range(2000).map(order =>
    createRecord('page', {
      title: `Experiment ${order + 1}`,
      order,
      parentId: projects[order < 1200 ? 1 : order % 30]?.id,
    }),
  );
  await device.commitChanges([...projects, ...notes]);
  await device.addPage(
    { title: 'Backlog', order: 30 },
    range(30).map(index => buildTodo(`Review sample ${index + 1}`, -index)),
  );
  await captureWhenShown(device, '0 of 30 done', 'home/large');
  await device.openDestination('Pages');
  await device.pressButton('Expand Project 4');
  await captureScreenAtAllWidths(device, 'pages/tree-large');
});

test('the Inbox, and a voice note without permission', async ({ device }) => {
  await device.getField('Capture a thought').fill('Ask about separator prices');
  await device.pressButton('Save to Inbox');
  await captureWhenShown(device, 'Saved to your Inbox', 'home/captured');
  await device.pressButton(/^Open$/);
  await captureWhenShown(device, 'prices', 'home/inbox');
  await device.pressButton('Back');
  await device.setSwitch('Deny permissions', true);
  await device.pressButton('Record a voice note');
  await captureWhenShown(device, 'Open settings', 'home/permission-denied');
});

test('a render error and a notebook that does not open', async ({ device, appErrors }) => {
  // The Page route throws without its parameters.
  await device.openScreen('Page');
  await captureWhenShown(device, 'Sheaf ran into a problem', 'home/crash');
  expect(appErrors.splice(0)).toEqual([expect.stringContaining('Render failed')]);
  await device.pressButton('Restart');
  await expect(device.getText('A fresh notebook')).toBeVisible();

  await device.page.evaluate(() =>
    window.sheaf.getWorkspace().database.query("INSERT INTO schema_migrations VALUES ('newer')"),
  );
  await device.launch();
  await captureWhenShown(device, 'Your notebook didn’t open', 'home/launch-error');
  expect(appErrors.splice(0)).toEqual([expect.stringContaining('newer version')]);
});
