import { expect } from '@playwright/test';
import type { Device } from './Device';
import { generateTextPdf } from './documentFiles';
import { generateAudioFile, generateVideoFile } from './mediaFiles';

export function getBlockInput(device: Device) {
  return device.getField('Block text');
}

export async function openSeededPage(device: Device, ...page: Parameters<Device['addPage']>) {
  const ids = await device.addPage(...page);
  await device.openScreen('Page', { pageId: ids.pageId });
  await expect(device.getField('Page title')).toBeVisible();
  return ids;
}

/** Opens an empty page with the caret in its first block. */
export async function startWriting(device: Device, title = 'Notes') {
  const { pageId } = await openSeededPage(device, { title });
  await device.pressButton('Start writing');
  await expect(getBlockInput(device)).toBeFocused();
  return pageId;
}

/** Waits until the stored blocks are `expectedLines`: one "type: text" for each, indented by two spaces a level. */
export async function expectOutline(device: Device, pageId: string, expectedLines: string[]) {
  const sql = `SELECT printf('%*s%s: %s', indent_level * 2, '', type, content ->> 'text') AS line FROM blocks
    WHERE page_id = ? AND deleted_at IS NULL ORDER BY "order", id`;
  const readLines = async () => {
    const rows = await device.page.evaluate(
      query => window.sheaf.getWorkspace().database.query(query.sql, [query.pageId]),
      { sql, pageId },
    );
    return rows.map(row => row.line);
  };
  await expect.poll(readLines).toEqual(expectedLines);
}

/** Presses the block with `text` until it lifts, and keeps the pointer down. */
export async function liftBlock(device: Device, text: string) {
  await device.getText(text).hover();
  await device.page.mouse.down();
  await expect(device.page.getByRole('checkbox', { name: `Select ${text}` })).toBeVisible();
}

/** Adds a block at the end of the page through the block menu. */
export async function addBlock(device: Device, kindLabel: string) {
  await device.pressButton(/^(Start|Continue) writing/);
  await device.pressButton('Add a block');
  await device.page.getByRole('dialog').getByRole('button', { name: kindLabel, exact: true }).click();
  await expect(device.getField('Search blocks')).toBeHidden();
}

async function addMediaBlock(
  device: Device,
  kindLabel: string,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const fileChooser = device.page.waitForEvent('filechooser');
  await addBlock(device, kindLabel);
  if (kindLabel === 'Image' || kindLabel === 'Video') await device.pressButton('Choose from library');
  await (await fileChooser).setFiles(file);
  await device.pressButton('Add a caption');
  await device.getField('Caption').fill(`${kindLabel} of the cell`);
}

async function generateChartImage({ page }: Device) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 700, height: 300 });
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    context.fillStyle = '#DDF4F6';
    context.fillRect(0, 0, 700, 300);
    context.fillStyle = '#0B7280';
    [240, 220, 190, 170, 120, 90].forEach((height, index) => context.fillRect(65 + index * 100, 300, 70, -height));
    return canvas.toDataURL();
  });
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
}

/** Adds an image, a PDF, an audio and a video block, each with the caption "<kind> of the cell". */
export async function addMediaBlocks(device: Device) {
  const png = await generateChartImage(device);
  await addMediaBlock(device, 'Image', { name: 'cell.png', mimeType: 'image/png', buffer: png });
  await addMediaBlock(device, 'PDF', {
    name: 'survey.pdf',
    mimeType: 'application/pdf',
    buffer: await generateTextPdf(1),
  });
  await addMediaBlock(device, 'Audio', generateAudioFile(2));
  await addMediaBlock(device, 'Video', await generateVideoFile(device));
}
