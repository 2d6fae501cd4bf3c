import { expect } from '@playwright/test';
import type { Device } from '../e2e/Device';
import { selectTab } from '../e2e/trackerSteps';
import { captureScreen } from './captureScreen';

export function scrollToTabs({ page }: Device) {
  return page.getByRole('tab', { name: '1W' }).evaluate(element => element.scrollIntoView());
}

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
  await scrollToTabs(device);
  await capture(device, `trackers/${name}`);
}
