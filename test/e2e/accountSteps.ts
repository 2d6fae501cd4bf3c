import type { Device } from './Device';

export async function signOut(device: Device) {
  await device.openDestination('Settings');
  await device.pressButton('Sign out');
  await device.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}
