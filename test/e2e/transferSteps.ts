import { mapValues } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';
import { readFile } from 'node:fs/promises';
import type { Device } from './Device';

export function buildTextFile(name: string, text: string) {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}

export function buildZipFile(name: string, textsByPath: Record<string, string>) {
  return {
    name,
    mimeType: 'application/zip',
    buffer: Buffer.from(zipSync(mapValues(textsByPath, text => strToU8(text)))),
  };
}

export function chooseFormat({ page }: Device, label: string) {
  return page.getByRole('radio', { name: label }).last().click();
}

/** Presses a button that opens the share sheet, and returns the shared file. */
export async function receiveSharedFile(device: Device, buttonName: string) {
  const [download] = await Promise.all([device.page.waitForEvent('download'), device.pressButton(buttonName)]);
  return {
    name: download.suggestedFilename(),
    mimeType: 'application/octet-stream',
    buffer: await readFile(await download.path()),
  };
}
