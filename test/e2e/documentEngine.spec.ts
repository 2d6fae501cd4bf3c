import { expect, test } from '@playwright/test';
import { cornerNames, WHOLE_PHOTO_CORNERS } from '../../src/domain/documents/cropCorners';
import {
  generatePaddedPdf,
  generateSheetPhoto,
  generateTextPdf,
  PRINTED_PARAGRAPHS,
  PRINTED_TITLE,
} from './documentFiles';
import { openPdfInEngine, openScannerEngine } from './openEngine';

test('the scanner finds the corners of a sheet in perspective', async ({ page }) => {
  const { png, corners } = await generateSheetPhoto(page, { isTilted: true });
  const engine = await openScannerEngine(page);

  const photo = await engine.call('preparePhoto', png.toString('base64'));

  const expectedCorners = corners.map(({ x, y }) => ({ x: expect.closeTo(x, 1.5), y: expect.closeTo(y, 1.5) }));
  expect(cornerNames.map(name => photo?.corners?.[name])).toEqual(expectedCorners);
});

test('the scanner reads a sheet in perspective, offline', async ({ page }) => {
  const base64 = (await generateSheetPhoto(page, { isTilted: true })).png.toString('base64');
  const engine = await openScannerEngine(page);
  const corners = (await engine.call('preparePhoto', base64))?.corners ?? WHOLE_PHOTO_CORNERS;

  const paragraphs = await engine.call(
    'recognizeParagraphs',
    await engine.call('cropPhoto', { base64, corners, quarterTurns: 0 }),
  );

  expect(paragraphs).toEqual([PRINTED_TITLE, ...PRINTED_PARAGRAPHS.map(lines => lines.join(' '))]);
});

test('a PDF of 500 pages draws only the pages near the viewport', async ({ page }) => {
  const { engine } = await openPdfInEngine(page, await generateTextPdf(500));

  await engine.call('scrollToPage', { pageNumber: 400 });

  await expect(page.getByText('Section 400')).toBeInViewport();
  expect(await page.locator('.page canvas').count()).toBeLessThan(10);
});

test('a large PDF opens without being read in full', async ({ page }) => {
  const pdf = await generatePaddedPdf(20_000_000);
  let readByteCount = 0;

  await openPdfInEngine(page, pdf, length => (readByteCount += length));

  await expect(page.getByText('Section 1')).toBeVisible();
  expect(readByteCount).toBeLessThan(pdf.length / 4);
});

test('a pinch redraws the PDF at a larger size', async ({ page }) => {
  await openPdfInEngine(page, await generateTextPdf(1));
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (radius: number) => [
    { x: 195 - radius, y: 300 },
    { x: 195 + radius, y: 300 },
  ];

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(50) });
  await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(100) });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect
    .poll(async () => Number(await page.locator('.page canvas').first().getAttribute('width')))
    .toBeGreaterThan(750);
});

test('the text of a PDF page is read as paragraphs', async ({ page }) => {
  const { engine } = await openPdfInEngine(page, await generateTextPdf(2));

  expect(await engine.call('readParagraphs', 2)).toEqual([
    'Section 2',
    expect.stringMatching(/^Lithium .* is high\. Raising .* the interface during .* circuit\.$/),
    expect.stringMatching(/^Dry rooms .* temperature\.$/),
  ]);
});

test('a truncated PDF is reported as damaged', async ({ page }) => {
  const { result } = await openPdfInEngine(page, (await generateTextPdf(3)).subarray(0, 600));

  expect(result).toEqual({ status: 'damaged' });
});
