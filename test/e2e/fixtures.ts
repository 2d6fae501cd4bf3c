import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { Device, type Login } from './Device';

interface Fixtures {
  /** Uncaught app errors, and logged ones other than simulated faults. Any entry fails the test. */
  appErrors: string[];
  login: Login;
  /** A device on which the app is not yet launched. */
  newDevice: Device;
  /** A device that is signed in to a fresh account and shows Home. */
  device: Device;
  /** Signs another browser context in to the account of `login`. */
  openSecondDevice(): Promise<Device>;
}

function createDevice(page: Page, appErrors: string[]) {
  page.on('pageerror', error => appErrors.push(error.stack ?? error.message));
  page.on('console', message => {
    const text = message.text();
    if (text.startsWith('[Sheaf]') && !text.includes('Simulated fault')) appErrors.push(text);
  });
  return new Device(page);
}

export const test = baseTest.extend<Fixtures>({
  appErrors: async ({}, provide) => {
    const appErrors: string[] = [];
    await provide(appErrors);
    expect(appErrors).toEqual([]);
  },
  login: ({}, provide) => provide({ email: `${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() }),
  newDevice: ({ page, appErrors }, provide) => provide(createDevice(page, appErrors)),
  device: async ({ newDevice, login }, provide) => {
    await newDevice.signIn(login, { isNewAccount: true });
    await provide(newDevice);
  },
  openSecondDevice: async ({ browser, login, appErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      const device = createDevice(await context.newPage(), appErrors);
      await device.signIn(login, { isNewAccount: false });
      return device;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export { expect };
