import { expect } from '@playwright/test';
import type { Device } from '../e2e/Device';
import { captureWhenShown } from './captureScreen';

export function chooseOption(device: Device, name: string | RegExp) {
  return device.page.getByRole('radio', { name }).last().click();
}

/** Presses the button `buttonName` while the disk is full, and captures the error. */
export async function captureFailedSave(device: Device, buttonName: string, name: string) {
  await device.setSwitch('Disk full', true);
  await device.pressButton(buttonName);
  await captureWhenShown(device, /space/, name);
  await device.setSwitch('Disk full', false);
}

export function waitForToastToHide(device: Device) {
  return expect(device.getButton(/^Undo$/)).toBeHidden();
}
