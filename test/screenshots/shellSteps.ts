import { expect } from '@playwright/test';
import type { Device } from '../e2e/Device';
import { captureScreen } from './captureScreen';

/** Presses `buttonName`, captures the sheet that opens, and closes it. */
export async function captureSheet(device: Device, buttonName: string | RegExp, name: string) {
  await device.pressButton(buttonName);
  await expect(device.getButton(/^Close$/)).toBeInViewport();
  await captureScreen(device, name);
  await closeSheet(device);
}

export async function closeSheet(device: Device) {
  await device.pressButton(/^Close$/);
  await expect(device.getButton(/^Close$/)).toBeHidden();
}

/** Holds the requests that match `urlPattern` until the returned function is called. */
export async function blockRequests({ page }: Device, urlPattern: RegExp) {
  let unblockRequests = () => {};
  const unblocked = new Promise<void>(resolve => (unblockRequests = resolve));
  await page.route(urlPattern, async route => {
    await unblocked;
    await route.fallback();
  });
  return unblockRequests;
}
