import { addBlock, addMediaBlocks, getBlockInput, openSeededPage } from './editorSteps';
import { expect, test } from './fixtures';

const TEXT_KINDS = [
  'Text',
  'Heading 1',
  'Heading 2',
  'Heading 3',
  'Bullet list',
  'Numbered list',
  'Todo',
  'Toggle',
  'Quote',
  'Callout',
  'Code',
];
const MEDIA_KINDS = ['Image', 'PDF', 'Audio', 'Video'];

test('each of the 21 block kinds is created from the block menu and shows on a second device', async ({
  device,
  openSecondDevice,
}) => {
  test.slow();
  await device.addPage({ title: 'Embedded notes' }, ['Preview text']);
  const { pageId } = await openSeededPage(device, { title: 'Every kind' });

  for (const label of TEXT_KINDS) {
    await addBlock(device, label);
    await getBlockInput(device).fill(`${label} of the cell`);
  }
  await addBlock(device, 'Math');
  await getBlockInput(device).fill('E = mc^2');
  await addBlock(device, 'Divider');
  await addBlock(device, 'Table');
  await device.getField('Row 1, column 1').fill('Electrolyte');
  await addBlock(device, 'Schedule');
  await device.getField('Event title').fill('Supplier call');
  await device.pressButton('Done');
  await addBlock(device, 'Embed');
  await device.pressButton('A page');
  await device.pressButton('Embedded notes');
  await addBlock(device, 'AI summary');
  await addMediaBlocks(device);
  await device.pressButton('Hide keyboard');

  const secondDevice = await openSecondDevice();
  await secondDevice.page.setViewportSize({ width: 390, height: 2600 });
  await secondDevice.openScreen('Page', { pageId });

  const typedTexts = [...TEXT_KINDS, ...MEDIA_KINDS].map(label => `${label} of the cell`);
  for (const text of [...typedTexts, 'Electrolyte', 'Supplier call', 'Preview text', 'AI summary']) {
    await expect(secondDevice.getText(text)).toBeVisible();
  }
  await expect(secondDevice.getButton('Divider')).toBeVisible();
  await expect(secondDevice.page.getByRole('img', { name: 'E = mc^2' })).toBeVisible();
  await expect(secondDevice.page.locator('img[src^="blob:"]').first()).toBeAttached();
});
