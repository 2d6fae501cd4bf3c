import { enableOnDeviceAi } from '../e2e/aiFixtures';
import { generateEncryptedPdf, generateImageOnlyPdf, generateTextPdf } from '../e2e/documentFiles';
import {
  chooseFiles,
  generatePhotoFile,
  getPdfFrame,
  importPdfFile,
  OCR_TIMEOUT_MS,
  selectPdfLine,
} from '../e2e/documentSteps';
import { expect, test } from '../e2e/fixtures';
import { captureScreen, captureScreenAtAllWidths } from './captureScreen';

test('scanner', async ({ device }) => {
  const photo = await generatePhotoFile(device, { isTilted: true });
  await device.openScreen('Scanner');
  await captureScreen(device, 'scanner/empty');
  await device.setSwitch('Deny permissions', true);
  await device.pressButton('Take a photo');
  await expect(device.getButton('Open settings')).toBeVisible();
  await captureScreen(device, 'scanner/camera-denied');

  await chooseFiles(device, 'Choose from library', photo, photo);
  await expect(device.getButton('Crop')).toBeEnabled();
  await captureScreenAtAllWidths(device, 'scanner/crop');
  await device.getButton('Top left corner').hover();
  await device.page.mouse.down();
  await device.page.mouse.move(84, 232, { steps: 4 });
  await captureScreen(device, 'scanner/crop-drag');
  await device.page.mouse.up();
  await device.pressButton('Crop');
  await expect(device.getText('Crop page 2')).toBeVisible();
  await device.pressButton('Crop');

  await expect(device.getButton('Recognise text')).toBeVisible();
  await captureScreenAtAllWidths(device, 'scanner/pages');
  await device.pressButton('Discard scan');
  await captureScreen(device, 'scanner/discard');
  await device.pressButton('Cancel');
  await device.pressButton('Page 2');
  await captureScreen(device, 'scanner/page-menu');
  await device.pressButton('Move earlier');
  await device.pressButton('Recognise text');
  await captureScreen(device, 'scanner/recognizing');

  await expect(device.getButton('Save as page')).toBeVisible({ timeout: OCR_TIMEOUT_MS });
  await captureScreen(device, 'scanner/text-without-ai');
  await enableOnDeviceAi(device);
  await device.getField('Recognised text').fill('The garnet ce1ls failed | after f0rty cycles.');
  await device.pressButton('Clean up with AI');
  await expect(device.getField('AI cleanup')).toHaveValue('The garnet cells failed after forty cycles.');
  await captureScreenAtAllWidths(device, 'scanner/cleanup');
});

test('PDF reader', async ({ device }) => {
  await device.openScreen('PdfLibrary');
  await captureScreen(device, 'pdf/library-empty');
  await importPdfFile(
    device,
    await generateTextPdf(24),
    'Stack pressure and void growth in 固态电池, a long survey.pdf',
  );
  await device.pressButton('Highlights');
  await captureScreen(device, 'pdf/highlights-empty');
  await device.pressButton('Close');

  await selectPdfLine(device, 1, 'Lithium filaments');
  await device.pressButton('Yellow highlight');
  await selectPdfLine(device, 2, 'Dry rooms');
  await expect(device.getButton('Copy')).toBeVisible();
  await captureScreen(device, 'pdf/selection');
  await device.pressButton('Green highlight');
  await captureScreenAtAllWidths(device, 'pdf/reader');

  await getPdfFrame(device).getByText('Lithium filaments').first().click();
  await captureScreen(device, 'pdf/highlight');
  await device.pressButton('Close');
  await device.pressButton('Zoom in');
  await device.pressButton('Highlights');
  await captureScreen(device, 'pdf/highlights');
  await device.pressButton('Close');
  await device.pressButton('Page 1 of');
  await device.getField('Page number').fill('99');
  await device.pressButton('Go');
  await captureScreen(device, 'pdf/page-jump-error');
  await device.pressButton('Close');
  await device.pressButton('PDF actions');
  await captureScreen(device, 'pdf/menu');
  await device.pressButton('Extract all text');
  await device.pressButton(/^Open$/);
  await expect(device.getText('Section 1')).toBeVisible();
  await captureScreen(device, 'pdf/extracted-text');
  await device.pressButton('Back');
  await device.pressButton('Highlights');
  await device.pressButton('Extract to a page');
  await expect(device.getText('Oxide cells (p. 2)')).toBeVisible();
  await captureScreen(device, 'pdf/extracted-highlights');
  await device.openScreen('PdfLibrary');
  await captureScreen(device, 'pdf/library');
});

test('unreadable PDFs', async ({ device }) => {
  await importPdfFile(device, await generateEncryptedPdf('garnet'), 'عقد التوريد.pdf');
  await expect(device.getText('This PDF is encrypted')).toBeVisible();
  await captureScreen(device, 'pdf/encrypted');
  await device.pressButton('Enter password');
  await device.getField('PDF password').fill('sulfide');
  await device.pressButton('Unlock');
  await expect(device.getText('That password doesn’t open')).toBeVisible();
  await captureScreen(device, 'pdf/wrong-password');
  await device.pressButton('Close');

  await importPdfFile(device, Buffer.from('%PDF-1.7 and nothing else'));
  await expect(device.getText('This PDF is damaged')).toBeVisible();
  await captureScreen(device, 'pdf/damaged');

  const photo = await generatePhotoFile(device, { isTilted: false });
  await importPdfFile(device, await generateImageOnlyPdf(photo.buffer));
  await expect(device.getText('This PDF has only images')).toBeVisible();
  await captureScreen(device, 'pdf/image-only');

  await device.page.route('**/documentEngine/*.js', () => {});
  await device.pressButton('Recognise text');
  await captureScreen(device, 'pdf/recognizing');
  await device.pressButton('Cancel');
  await importPdfFile(device, await generateTextPdf(1));
  await expect(device.getField('Opening the PDF')).toBeVisible();
  await captureScreen(device, 'pdf/loading');
});
