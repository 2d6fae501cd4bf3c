import { generateEncryptedPdf, generateImageOnlyPdf, generateTextPdf } from './documentFiles';
import {
  chooseFiles,
  generatePhotoFile,
  getPdfFrame,
  goToPdfPage,
  importPdfFile,
  OCR_TIMEOUT_MS,
  selectPdfLine,
} from './documentSteps';
import { expect, test } from './fixtures';

test('a photo is scanned into a page with its image and text, offline', async ({ device }) => {
  await device.setSwitch('Airplane mode', true);
  await device.openScreen('Scanner');

  await chooseFiles(device, 'Take a photo', await generatePhotoFile(device, { isTilted: true }));
  await device.pressButton('Crop');
  await device.pressButton('Recognise text');
  await device.getButton('Save as page').click({ timeout: OCR_TIMEOUT_MS });

  await expect(device.getButton('View image')).toBeVisible();
  await expect(device.getText('The garnet cells failed after forty cycles, so the group')).toBeVisible();
});

test('a highlight reaches a second device and leads back to its place', async ({ device, openSecondDevice }) => {
  await importPdfFile(device, await generateTextPdf(12));
  await goToPdfPage(device, 9);
  await selectPdfLine(device, 9, 'Section');
  await device.pressButton('Green highlight');

  const tablet = await openSecondDevice();
  await tablet.openScreen('PdfLibrary');
  await tablet.pressButton(/1 highlight/);
  await tablet.pressButton('Highlights');
  await tablet.pressButton('Section 9');

  await expect(getPdfFrame(tablet).locator('[data-highlight-id]')).toBeInViewport();
});

test('search finds the text of an imported PDF and opens it at that page', async ({ device }) => {
  await importPdfFile(device, await generateTextPdf(12));
  await expect(device.getButton('Page 1 of 12')).toBeVisible();

  await device.openScreen('Search', { query: 'Section 9' });
  await device.getText('PDF · page 9').click();

  await expect(device.getButton('Page 9 of 12')).toBeVisible();
});

test('an image-only PDF offers OCR, whose text is searchable', async ({ device }) => {
  const photo = await generatePhotoFile(device, { isTilted: false });
  await importPdfFile(device, await generateImageOnlyPdf(photo.buffer));

  await expect(device.getText('This PDF has only images')).toBeVisible();
  await device.pressButton('Recognise text');
  await expect(device.getText('Text saved as a page')).toBeVisible({ timeout: OCR_TIMEOUT_MS });
  await device.openScreen('Search', { query: 'electrolytes' });

  await expect(device.getText('Text of Stack pressure')).toBeVisible();
});

test('an encrypted PDF opens with its password', async ({ device }) => {
  await importPdfFile(device, await generateEncryptedPdf('garnet'));

  await expect(device.getText('This PDF is encrypted')).toBeVisible();
  await device.pressButton('Enter password');
  await device.getField('PDF password').fill('garnet');
  await device.pressButton('Unlock');

  await expect(getPdfFrame(device).getByText('Section 1')).toBeVisible();
});
