import { expect, test } from './fixtures';

const DESKTOP_VIEWPORT = { width: 1280, height: 820 };

test.beforeEach(async ({ device }) => {
  await device.addPage({ title: 'Field notes' }, ['First line']);
  await device.openDestination('Pages');
  await expect(device.getButton('Actions for Field notes')).toBeVisible();
  await device.pressButton('Field notes');
});

test('widening the window keeps the block that is being typed in', async ({ device }) => {
  await device.getText('First line').click();
  await device.getField('Block text').fill('Typed before');

  await device.page.setViewportSize(DESKTOP_VIEWPORT);
  await expect(device.getButton('Actions for Field notes')).toBeVisible();
  await device.page.keyboard.type(' and after');

  await expect(device.getField('Block text')).toHaveValue('Typed before and after');
});

test('the page can cover the list on a wide window', async ({ device }) => {
  await device.page.setViewportSize(DESKTOP_VIEWPORT);
  await expect(device.getButton('Actions for Field notes')).toBeVisible();

  await device.pressButton('Hide the list');

  await expect(device.getButton('Actions for Field notes')).toBeHidden();
});

test('an open sheet stays inside a window that gets shorter', async ({ device }) => {
  await device.pressButton('Page actions');
  await device.pressButton('Rename');
  await expect(device.getButton('Save')).toBeInViewport();

  await device.page.setViewportSize({ width: 390, height: 500 });

  await expect(device.getButton('Save')).toBeInViewport({ ratio: 1 });
});
