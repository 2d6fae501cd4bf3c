import { expect } from '@playwright/test';
import type { Device } from '../e2e/Device';

const viewports = {
  phone: { width: 390, height: 844 },
  narrow: { width: 320, height: 640 },
  tablet: { width: 820, height: 1100 },
  desktop: { width: 1280, height: 820 },
};

const SETTLE_DELAY_MS = 200;
/** An open sheet moves only after the window's size has settled. */
const RESIZE_DELAY_MS = 500;

async function saveScreenshot({ page }: Device, fileName: string) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `screenshots/${fileName}.png` });
}

/** Saves `screenshots/<name>.light.png` and `screenshots/<name>.dark.png` at phone size. */
export async function captureScreen(device: Device, name: string) {
  await saveScreenshot(device, `${name}.light`);
  await device.page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(device, `${name}.dark`);
  await device.page.emulateMedia({ colorScheme: 'light' });
}

export async function captureWhenShown(device: Device, text: string | RegExp, name: string) {
  await expect(device.getText(text)).toBeVisible();
  await captureScreen(device, name);
}

/** Also saves the screen at 320 points and at tablet and desktop widths. */
export async function captureScreenAtAllWidths(device: Device, name: string) {
  await captureScreen(device, name);
  for (const size of ['narrow', 'tablet', 'desktop'] as const) {
    await device.page.setViewportSize(viewports[size]);
    await device.page.waitForTimeout(RESIZE_DELAY_MS);
    await saveScreenshot(device, `${name}.${size}`);
  }
  await device.page.setViewportSize(viewports.phone);
}

/**
 * Saves `<name>-loading` and `<name>-error` for the screen that `openScreen` shows, then loads it with Try again.
 * The screen must not have been open before, because its data would be cached.
 */
export async function captureReadStates(device: Device, name: string, openScreen: () => Promise<unknown>) {
  await device.setSwitch('Block reads', true);
  await openScreen();
  await captureScreen(device, `${name}-loading`);
  await device.setSwitch('Fail reads', true);
  await device.setSwitch('Block reads', false);
  await expect(device.getButton('Try again')).toBeVisible();
  await captureScreen(device, `${name}-error`);
  await device.setSwitch('Fail reads', false);
  await device.pressButton('Try again');
}
