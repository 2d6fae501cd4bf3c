import { signOut } from '../e2e/accountSteps';
import { expect, test } from '../e2e/fixtures';
import { captureScreen, captureScreenAtAllWidths, captureWhenShown } from './captureScreen';
import { blockRequests } from './shellSteps';

test('creating an account', async ({ newDevice: device, login }) => {
  await device.launch();
  await expect(device.getText('Welcome to Sheaf')).toBeVisible();
  await captureScreenAtAllWidths(device, 'onboarding/welcome');
  await device.pressButton('Create an account');
  await captureScreen(device, 'onboarding/create-account');
  await device.pressButton('Use my own server');
  await device.getField('Email').fill(login.email);
  await device.getField('Password').fill('short');
  await device.pressButton('Create account');
  await expect(device.page.getByRole('alert')).toBeVisible();
  await captureScreen(device, 'onboarding/create-account-error');
  await device.getField('Password').fill(login.password);
  const unblockRequests = await blockRequests(device, /auth\/register/);
  await device.pressButton('Create account');
  await captureScreen(device, 'onboarding/create-account-loading');
  unblockRequests();
  await captureWhenShown(device, 'Skip for now', 'onboarding/ai-source');
  await device.pressButton('Skip for now');
  await device.page.getByRole('radio', { name: 'Red panda' }).click();
  await captureScreenAtAllWidths(device, 'onboarding/mascot');
});

test('signing in', async ({ newDevice: device, login }) => {
  await device.launch();
  await device.pressButton('Sign in');
  await captureScreenAtAllWidths(device, 'onboarding/sign-in');
  await device.getField('Email').fill(login.email);
  await device.getField('Password').fill(login.password);
  await device.pressButton('Sign in');
  await expect(device.page.getByRole('alert')).toBeVisible();
  await captureScreen(device, 'onboarding/sign-in-error');
  await device.page.route(/auth\/login/, route => route.abort());
  await device.pressButton('Sign in');
  await captureWhenShown(device, /connection/, 'onboarding/sign-in-offline');
  await device.pressButton('I forgot my password');
  await captureScreen(device, 'onboarding/request-code');
  await device.pressButton('Send code');
  await captureWhenShown(device, 'Check your email', 'onboarding/enter-code');
  await device.getField('Code').fill('123456');
  await device.getField('New password').fill(login.password);
  await device.pressButton('Save password and sign in');
  await expect(device.page.getByRole('alert')).toBeVisible();
  await captureScreen(device, 'onboarding/enter-code-error');
});

test('an expired session', async ({ device, openSecondDevice }) => {
  const secondDevice = await openSecondDevice();
  await device.openScreen('Account');
  await device.pressButton('Remove');
  await device.pressButton('Remove device');
  await expect(device.getButton('Remove')).toBeHidden();
  await secondDevice.launch();
  await captureWhenShown(secondDevice, 'You were signed out.', 'onboarding/session-expired');
});

test('a first sign-in by code', async ({ device, login, request }) => {
  const serverUrl = await device.page.evaluate(() => window.sheaf.getWorkspace().account.serverUrl);
  await signOut(device);
  await device.pressButton('Sign in');
  await device.pressButton('Email me a sign-in code');
  await device.getField('Email').fill(login.email);
  await device.pressButton('Send code');
  await expect(device.getField('Code')).toBeVisible();
  const mailResponse = await request.get(`${serverUrl}/dev/mail`, { params: { to: login.email } });
  await device.getField('Code').fill((await mailResponse.json()).code);
  await device.pressButton('Sign in');
  await captureWhenShown(device, 'That code is right.', 'onboarding/enter-code-new-password');
});
