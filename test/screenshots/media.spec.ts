import type { Route } from '@playwright/test';
import { range } from 'es-toolkit';
import { createRecord } from '../../src/domain/records/recordChanges';
import { createId } from '../../src/domain/records/recordIds';
import type { Device } from '../e2e/Device';
import { generatePaddedPdf } from '../e2e/documentFiles';
import { chooseFiles, generatePhotoFile } from '../e2e/documentSteps';
import { expect, test } from '../e2e/fixtures';
import { generateAudioFile, generateVideoFile } from '../e2e/mediaFiles';
import { captureReadStates, captureScreen, captureScreenAtAllWidths, captureWhenShown } from './captureScreen';

async function addImage(device: Device, file: Parameters<typeof chooseFiles>[2]) {
  await device.pressButton('Add an image');
  await chooseFiles(device, 'Choose from library', file);
}

test('media blocks', async ({ device, openSecondDevice }) => {
  const { pageId } = await device.addPage({ title: 'Lab visit' }, [
    { type: 'pdf' },
    { type: 'audio' },
    { type: 'video' },
    { type: 'image' },
  ]);
  await device.openScreen('Page', { pageId });
  await expect(device.getButton('Add a video')).toBeVisible();
  await captureScreen(device, 'media/empty-blocks');
  await device.page.route('**/media', () => {});
  await device.pressButton('Add a video');
  await captureScreen(device, 'media/source-menu');
  await device.setSwitch('Deny permissions', true);
  await device.pressButton('Record a video');
  await captureWhenShown(device, 'Open settings', 'media/camera-denied');
  await chooseFiles(device, 'Choose from library', await generateVideoFile(device));
  await chooseFiles(device, 'Add audio', generateAudioFile(95));
  await chooseFiles(device, 'Add a PDF', {
    name: '固态电池 cost survey.pdf',
    mimeType: 'application/pdf',
    buffer: await generatePaddedPdf(6_000_000),
  });
  await addImage(device, await generatePhotoFile(device, { isTilted: true }));
  await expect(device.getButton('View image')).toBeVisible();
  await expect(device.getButton('Read the PDF')).toBeVisible();
  await device.getText('Uploading').scrollIntoViewIfNeeded();
  await captureScreen(device, 'media/uploading');

  const tablet = await openSecondDevice();
  await tablet.synchronize();
  await tablet.openScreen('Page', { pageId });
  await tablet.pressButton('Play');
  await expect(tablet.getButton('Retry')).toBeVisible();
  await captureScreen(tablet, 'media/not-uploaded');

  await device.page.unroute('**/media');
  await device.launch();
  await expect(tablet.getButton('View image')).toBeVisible();
  await tablet.setSwitch('Airplane mode', true);
  await tablet.pressButton(/cost survey/);
  await captureWhenShown(tablet, 'back online', 'media/offline');
  const heldRoutes: Route[] = [];
  await tablet.page.route('**/media/*', route => heldRoutes.push(route), { times: 1 });
  await tablet.setSwitch('Airplane mode', false);
  await captureWhenShown(tablet, 'Downloading', 'media/downloading');
  await heldRoutes[0]?.continue();
  await expect(tablet.getButton('Page 1 of')).toBeVisible();
  await tablet.pressButton('Back');
  await expect(tablet.getButton('Read the PDF')).toBeVisible();
  await tablet.pressButton('Download and play');
  await tablet.page.getByRole('slider').click();
  await expect
    .poll(() => tablet.page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
  await captureScreenAtAllWidths(tablet, 'media/blocks');

  const [audio] = await tablet.page.evaluate(() =>
    window.sheaf
      .getWorkspace()
      .database.query<{ mediaId: string }>("SELECT id AS mediaId FROM media WHERE kind = 'audio'"),
  );
  const waveform = range(40).map(index => Math.abs(Math.sin(index * 1.7) * Math.cos(index / 3)));
  await tablet.commitChanges([
    createRecord('recording', {
      ...audio,
      durationSec: 95,
      waveform,
      segments: [{ ...audio!, startSec: 0, durationSec: 95 }],
    }),
  ]);
  await captureScreen(tablet, 'media/waveform');

  await tablet.pressButton('View image');
  await captureScreen(tablet, 'media/image-viewer');
  await tablet.page.mouse.dblclick(150, 320, { delay: 40 });
  await captureScreen(tablet, 'media/image-viewer-zoomed');
});

test('image viewer before its file is read', async ({ device }) => {
  await captureReadStates(device, 'media/image-viewer', () =>
    device.openScreen('ImageViewer', { mediaId: createId() }),
  );
});

test('failed upload', async ({ device }) => {
  const json = { code: 'storage_full', message: 'The server is out of space.' };
  await device.page.route('**/media', route => route.fulfill({ status: 507, json }));
  const { pageId } = await device.addPage({ title: 'Lab visit' }, [{ type: 'image' }]);
  await device.openScreen('Page', { pageId });
  await addImage(device, { name: 'صورة المختبر.png', mimeType: 'image/png', buffer: Buffer.from('not an image') });

  await expect(device.getText('Upload failed')).toBeVisible({ timeout: 60_000 });
  await captureScreen(device, 'media/upload-failed');
  await device.openScreen('Queue');
  await captureScreenAtAllWidths(device, 'media/queue');
  await device.pressButton('Discard');
  await captureScreen(device, 'media/discard');
  await device.pressButton('Discard file');
  await device.pressButton('Back');
  await expect(device.getText('This file was removed')).toBeVisible();
  await captureScreen(device, 'media/removed');
});
