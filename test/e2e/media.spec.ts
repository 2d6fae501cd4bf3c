import { truncate, writeFile } from 'node:fs/promises';
import { MAX_MEDIA_BYTES } from '../../src/constants/limits';
import type { MediaKind } from '../../src/domain/media/mediaTypes';
import { createRecord } from '../../src/domain/records/recordChanges';
import type { Device } from './Device';
import { chooseFiles, generatePhotoFile } from './documentSteps';
import { expect, test } from './fixtures';
import { generateAudioFile } from './mediaFiles';

async function openEmptyBlock(device: Device, type: MediaKind) {
  const { pageId } = await device.addPage({ title: 'Lab visit' }, [{ type }]);
  await device.openScreen('Page', { pageId });
  return pageId;
}

test('an image added offline survives a restart and reaches a second device', async ({ device, openSecondDevice }) => {
  const pageId = await openEmptyBlock(device, 'image');
  await device.page.route('**/media', route => route.abort());
  await device.pressButton('Add an image');
  await chooseFiles(device, 'Choose from library', await generatePhotoFile(device, { isTilted: false }));
  await expect(device.getButton('View image')).toBeVisible();

  const tablet = await openSecondDevice();
  await tablet.synchronize();
  await tablet.openScreen('Page', { pageId });
  await expect(tablet.getText('This file isn’t uploaded yet')).toBeVisible();
  await device.page.unroute('**/media');
  await device.launch();

  await expect(tablet.getButton('View image')).toBeVisible();
});

test('a recording’s segments play as one and can be sought', async ({ device }) => {
  await openEmptyBlock(device, 'audio');
  await chooseFiles(device, 'Add audio', generateAudioFile(1), generateAudioFile(100));
  await expect(device.getText('782 KB')).toBeVisible();
  const [first, second] = await device.page.evaluate(() =>
    window.sheaf.getWorkspace().database.query<{ mediaId: string }>('SELECT id AS mediaId FROM media ORDER BY bytes'),
  );
  const segments = [
    { ...first!, startSec: 0, durationSec: 1 },
    { ...second!, startSec: 1, durationSec: 100 },
  ];
  await device.commitChanges([createRecord('recording', { ...first, durationSec: 101, segments })]);
  const slider = device.page.getByRole('slider').first();
  await expect(slider).toHaveAttribute('aria-valuemax', '101');

  await device.page.getByRole('button', { name: 'Play' }).first().click();
  await expect(slider).toHaveAttribute('aria-valuenow', /^[2-9]$/);
  await slider.click();

  await expect(slider).toHaveAttribute('aria-valuenow', /^5[2-9]$/);
});

test('a video over 200 MB is refused with a message', async ({ device }, testInfo) => {
  const path = testInfo.outputPath('long.mp4');
  await writeFile(path, '');
  await truncate(path, MAX_MEDIA_BYTES + 1);
  await openEmptyBlock(device, 'video');

  await device.pressButton('Add a video');
  const [chooser] = await Promise.all([device.page.waitForEvent('filechooser'), device.pressButton('Browse files')]);
  await chooser.setFiles(path);

  await expect(device.getText('This file is too large. The limit is 200 MB.')).toBeVisible();
});
