import { expect } from '@playwright/test';
import type { Device } from '../e2e/Device';
import { selectTab } from '../e2e/trackerSteps';
import { captureScreen } from './captureScreen';

/** Saves `trackers/<name>` once the security's tab `tabName` shows `text`. */
export async function captureTab(
  device: Device,
  tabName: string,
  text: string | RegExp,
  name: string,
  capture = captureScreen,
) {
  await selectTab(device, tabName);
  await expect(device.getText(text)).toBeVisible();
  await device.page.getByRole('tab', { name: '1W' }).evaluate(element => element.scrollIntoView());
  await capture(device, `trackers/${name}`);
}
