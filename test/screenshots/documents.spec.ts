import { connectProvider, enableOnDeviceAi, expect, test } from '../e2e/aiFixtures';
import { generateEncryptedPdf, generateImageOnlyPdf, generateTextPdf } from '../e2e/documentFiles';
import {
  chooseFiles,
  generatePhotoFile,
  getPdfFrame,
  importPdfFile,
  OCR_TIMEOUT_MS,
  selectPdfLine,
} from '../e2e/documentSteps';
import { captureReadStates, captureScreen, captureScreenAtAllWidths, captureWhenShown } from './captureScreen';
import { LONG_TITLE, RIGHT_TO_LEFT_TITLE } from './captureTitles';

test('scanner', async ({ device, aiStub }) => {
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
  await device.pressButton('Remove');
  await captureWhenShown(device, 'Remove this page?', 'scanner/remove-page');
  await device.pressButton('Cancel');
  await device.pressButton('Add a page');
  await captureWhenShown(device, 'Take a photo', 'scanner/add-page');
  await device.pressButton('Close');
  await device.pressButton('Recognise text');
  await captureScreen(device, 'scanner/recognizing');

  await expect(device.getButton('Save as page')).toBeVisible({ timeout: OCR_TIMEOUT_MS });
  await captureScreen(device, 'scanner/text-without-ai');
  await connectProvider(device, aiStub, 'openai', 'invalid-key');
  await device.pressButton('Clean up with AI');
  await captureWhenShown(device, 'Key refused by provider', 'scanner/cleanup-error');
  await enableOnDeviceAi(device);
  await device.getField('Recognised text').fill('The garnet ce1ls failed | after f0rty cycles.');
  await device.setSwitch('Slow AI', true);
  await device.pressButton('Clean up with AI');
  await captureWhenShown(device, 'Cleaning up', 'scanner/cleaning');
  await device.setSwitch('Slow AI', false);
  await expect(device.getField('AI cleanup')).toHaveValue('The garnet cells failed after forty cycles.');
  await captureScreenAtAllWidths(device, 'scanner/cleanup');
  await device.setSwitch('Disk full', true);
  await device.pressButton('Save as page');
  await captureWhenShown(device, 'free space', 'scanner/unsaved');
});

test('unreadable photo', async ({ device }) => {
  await device.openScreen('Scanner');
  await chooseFiles(device, 'Choose from library', {
    name: 'Notes.png',
    mimeType: 'image/png',
    buffer: Buffer.from('text'),
  });
  await captureWhenShown(device, 'isn’t an image', 'scanner/unreadable-photo');
});

test('PDF reader', async ({ device }) => {
  await captureReadStates(device, 'pdf/library', () => device.openScreen('PdfLibrary'));
  await captureWhenShown(device, 'No PDFs yet', 'pdf/library-empty');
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
});

test('PDF library, block and search', async ({ device }) => {
  await importPdfFile(device, await generateTextPdf(1), `${RIGHT_TO_LEFT_TITLE}.pdf`);
  await expect(device.getButton('Page 1 of 1')).toBeVisible();
  await importPdfFile(device, await generateTextPdf(24), `${LONG_TITLE}.pdf`);
  await selectPdfLine(device, 1, 'Lithium filaments');
  await device.pressButton('Yellow highlight');
  await device.pressButton('PDF actions');
  await device.pressButton('Open its page');
  await expect(device.getButton('Read the PDF')).toBeVisible();
  await captureScreenAtAllWidths(device, 'pdf/block');
  await device.openScreen('Search', { query: 'sintering' });
  await captureWhenShown(device, LONG_TITLE, 'pdf/search');

  await device.launch();
  await expect(device.getField('Capture a thought')).toBeVisible();
  await device.openScreen('PdfLibrary');
  await expect(device.getText('1 highlight')).toBeVisible();
  await captureScreenAtAllWidths(device, 'pdf/library');
  await captureReadStates(device, 'pdf/file', () => device.pressButton(/1 highlight/));
  await expect(device.getButton('Page 1 of 24')).toBeVisible();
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
