import { expect, test } from './fixtures';
import { buildTodaySchedule, buildTodayTodo, setClockAhead, turnOnCalendarSync } from './surfaceSteps';

test('a calendar edit updates the schedule block', async ({ device }) => {
  await device.addPage({ title: 'Plans' }, [buildTodaySchedule('Supplier call')]);
  await turnOnCalendarSync(device);

  await device.runDeviceAction('Calendar edit', 'Supplier visit');

  await expect(device.getButton('Supplier visit')).toBeVisible();
});

test('a deleted event removes its block after a question', async ({ device }) => {
  await device.addPage({ title: 'Plans' }, [buildTodaySchedule('Supplier call')]);
  await turnOnCalendarSync(device);

  await device.runDeviceAction('Calendar delete');
  await device.pressButton('Delete the schedule block');

  await expect(device.getText('Nothing is due today')).toBeVisible();
});

test('the focus timer survives a restart and then offers a break', async ({ device }) => {
  await device.openDestination('Studio');
  await device.pressButton(/^Focus timer/i);
  await device.pressButton('Start focusing');
  await expect(device.getButton('Pause')).toBeVisible();

  await device.restart();
  await device.pressButton('Focus Session 1 of 4');
  await setClockAhead(device, 26);

  await expect(device.getButton('Start break')).toBeVisible();
});

test('a widget tick checks the todo on Home', async ({ device }) => {
  await device.addPage({ title: 'Lab' }, [buildTodayTodo('Order samples')]);

  await expect.poll(() => device.runDeviceAction('Widget tick')).toBe('Order samples');

  await expect(device.page.getByRole('checkbox', { name: 'Order samples' })).toBeChecked();
});

test('a watch capture made while signed out reaches the Inbox with consent', async ({ newDevice: device, login }) => {
  await device.launch();
  await device.runDeviceAction('Watch capture', 'Call the lab');

  await device.signIn(login, { isNewAccount: true });
  await device.pressButton('Add to my Inbox');
  await device.pressButton(/^Inbox/);

  await expect(device.getText('Call the lab')).toBeVisible();
});

test('a capture link opened before sign-in writes nothing without a tap', async ({ newDevice: device, login }) => {
  await device.launch();
  await device.runDeviceAction('Open link', 'sheaf://capture?text=From%20a%20link');
  await device.page.evaluate(options => window.sheaf.signIn(options), { ...login, isNewAccount: true });
  await expect(device.getField('Note')).toHaveValue('From a link');

  await device.pressButton('Close');

  await expect(device.getText('A fresh notebook')).toBeVisible();
});

test('a record link waits for a tap before recording', async ({ device }) => {
  await device.runDeviceAction('Open link', 'sheaf://record');

  await expect(device.getButton('Start recording')).toBeVisible();
});

test('a capture is opened and saved from the keyboard', async ({ device }) => {
  await device.page.keyboard.press('Control+Shift+C');
  await device.getField('Note').fill('Typed on a keyboard');
  await expect(device.getButton('Save to Inbox')).toBeEnabled();
  await device.page.keyboard.press('Control+Enter');
  await device.pressButton(/^Open$/);

  await expect(device.getText('Typed on a keyboard')).toBeVisible();
});

test('arrow keys choose a menu item', async ({ device }) => {
  await device.openScreen('FocusTimer');
  await device.pressButton('Focus 25 min');
  await expect(device.getText('15 minutes')).toBeVisible();

  for (const key of ['ArrowDown', 'ArrowDown', 'Enter']) await device.page.keyboard.press(key);

  await expect(device.page.getByRole('timer')).toHaveText('15:00');
});

test('resizing keeps the open detail and its unsaved text', async ({ device }) => {
  await device.page.setViewportSize({ width: 1280, height: 820 });
  await device.page.keyboard.press('Control+6');
  await device.pressButton(/Account and devices/);
  await device.pressButton('Change password');
  await device.getField('New password').fill('half typed');

  for (const width of [820, 390, 1280]) {
    await device.page.setViewportSize({ width, height: 820 });
    await expect(device.getButton('Sign out')).toBeVisible({ visible: width === 1280 });
    await expect(device.getField('New password')).toHaveValue('half typed');
  }
});
