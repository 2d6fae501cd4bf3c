import { signOut } from './accountSteps';
import { expect, test } from './fixtures';

test('a new account goes through onboarding to an empty Home', async ({ newDevice: device, login }) => {
  await device.launch();
  await device.pressButton('Create an account');
  await device.getField('Email').fill(login.email);
  await device.getField('Password').fill(login.password);
  await device.pressButton('Create account');
  await device.pressButton('Skip for now');
  await device.page.getByRole('radio', { name: 'Orca' }).click();
  await device.pressButton('Open my notebook');

  await expect(device.getText('A fresh notebook')).toBeVisible();
});

test('acceptance 8: a note captured offline survives a reload and reaches another device', async ({
  device,
  openSecondDevice,
}) => {
  const secondDevice = await openSecondDevice();
  await device.setSwitch('Airplane mode', true);
  await device.getField('Capture a thought').fill('Ask about separator prices');
  await device.pressButton('Save to Inbox');
  await expect(device.getText('Offline. 1 change is saved')).toBeVisible();

  await device.launch();
  await device.pressButton('View');
  await expect(device.page.getByTestId('queue-entry')).toHaveText([/Ask about separator prices/]);

  await device.setSwitch('Airplane mode', false);
  await expect(device.getText('Nothing is waiting')).toBeVisible();
  await secondDevice.pressButton('Inbox');
  await expect(secondDevice.getText('Ask about separator prices')).toBeVisible();
});

test('an emailed code resets the password and opens the notebook', async ({ device, login, request }) => {
  const serverUrl = await device.page.evaluate(() => window.sheaf.getWorkspace().account.serverUrl);
  await device.addPage({ title: 'Field notes' });
  await device.synchronize();
  await signOut(device);

  await device.pressButton('Sign in');
  await device.pressButton('I forgot my password');
  await device.getField('Email').fill(login.email);
  await device.pressButton('Send code');
  await device.getField('New password').fill('a new password');
  const mailResponse = await request.get(`${serverUrl}/dev/mail`, { params: { to: login.email } });
  await device.getField('Code').fill((await mailResponse.json()).code);
  await device.pressButton('Save password and sign in');
  await device.pressButton('Skip for now');

  await expect(device.getButton('Field notes')).toBeVisible();
});

test('a trashed page returns to the tree when it is restored', async ({ device }) => {
  await device.addPage({ title: 'Old ideas' });
  await device.pressButton('Open menu');
  await device.pressButton('Pages');
  await device.pressButton('Actions for Old ideas');
  await device.pressButton('Move to trash');
  await expect(device.getText('No pages yet')).toBeVisible();

  await device.pressButton('Trash');
  await expect(device.getText('30 days left')).toBeVisible();
  await device.pressButton('Restore Old ideas');
  await device.pressButton('Back');

  await expect(device.getButton('Old ideas')).toBeVisible();
});

test('a typed title survives a tap outside the rename sheet', async ({ device }) => {
  await device.addPage({ title: 'Old ideas' });
  await device.openDestination('Pages');
  await device.pressButton('Actions for Old ideas');
  await device.pressButton('Rename');
  await device.getField('Title').fill('New ideas');

  await device.page.mouse.click(195, 30);
  await device.page.waitForTimeout(500);
  await device.pressButton('Save');

  await expect(device.getButton('New ideas')).toBeVisible();
});
