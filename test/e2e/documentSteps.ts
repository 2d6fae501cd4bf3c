import { expect } from '@playwright/test';
import type { Device } from './Device';
import { generateSheetPhoto } from './documentFiles';

export const OCR_TIMEOUT_MS = 60_000;

interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Presses the button that opens a picker, and picks `files`. */
export async function chooseFiles(device: Device, buttonName: string, ...files: ChosenFile[]) {
  const [chooser] = await Promise.all([device.page.waitForEvent('filechooser'), device.pressButton(buttonName)]);
  await chooser.setFiles(files);
}

export async function generatePhotoFile(device: Device, { isTilted }: { isTilted: boolean }) {
  const page = await device.page.context().newPage();
  const { png } = await generateSheetPhoto(page, { isTilted });
  await page.close();
  return { name: 'Field notes.png', mimeType: 'image/png', buffer: png };
}

export async function importPdfFile(device: Device, buffer: Buffer, name = 'Stack pressure.pdf') {
  await device.openScreen('PdfLibrary');
  await chooseFiles(device, 'Import a PDF', { name, mimeType: 'application/pdf', buffer });
}

export function getPdfFrame(device: Device) {
  return device.page.getByTitle('PDF pages').filter({ visible: true }).contentFrame();
}

/** Drags across the printed line that contains `text`. */
export async function selectPdfLine(device: Device, pageNumber: number, text: string) {
  const line = getPdfFrame(device).locator(`[data-page-number="${pageNumber}"]`).getByText(text);
  await line.hover({ position: { x: 0.5, y: 5 } });
  await device.page.mouse.down();
  await line.hover({ position: { x: Number((await line.boundingBox())?.width) - 1, y: 5 } });
  await device.page.mouse.up();
}

export async function goToPdfPage(device: Device, pageNumber: number) {
  await device.pressButton(/^Page \d+ of/);
  await device.getField('Page number').fill(String(pageNumber));
  await device.pressButton('Go');
  await expect(device.getButton(`Page ${pageNumber} of`)).toBeVisible();
}
