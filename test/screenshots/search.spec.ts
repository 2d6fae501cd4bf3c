import { connectProvider, expect, test } from '../e2e/aiFixtures';
import type { Device } from '../e2e/Device';
import { addResearchNotebook, waitForIndex } from '../e2e/researchNotebook';
import { captureReadStates, captureScreen, captureScreenAtAllWidths, captureWhenShown } from './captureScreen';

function pressChip(device: Device, name: string) {
  return device.page.getByRole('checkbox', { name, exact: true }).click();
}

test('quick switcher', async ({ device }) => {
  await device.pressButton('Search');
  await captureScreen(device, 'search/empty');
  await addResearchNotebook(device);
  await waitForIndex(device);
  await captureScreen(device, 'search/recent');
  await device.getField('Search your notes').fill('dendri');
  await expect(device.getText('Related by meaning')).toBeVisible();
  await captureScreenAtAllWidths(device, 'search/results');
  await device.getField('Search your notes').fill('机器');
  await captureScreen(device, 'search/chinese');
  await device.getField('Search your notes').fill('الطاقة');
  await captureWhenShown(device, 'ملاحظات', 'search/arabic');
  await device.getField('Search your notes').fill('zzyzx');
  await expect(device.getText('No pages match')).toBeVisible();
  await captureScreen(device, 'search/no-results');
  await device.pressButton('Clear');
  for (const filter of ['Pages', 'Todos', 'PDFs']) {
    await pressChip(device, filter);
    await captureScreen(device, `search/${filter.toLowerCase()}`);
  }
  await pressChip(device, 'Actions');
  await captureScreenAtAllWidths(device, 'search/actions');
  await device.getField('Search actions').fill('zzyzx');
  await captureWhenShown(device, 'No actions match', 'search/actions-no-results');
});

test('tags and backlinks', async ({ device }) => {
  const pageIds = await addResearchNotebook(device);
  await device.openScreen('Page', { pageId: pageIds['Solid-state batteries'] });
  await device.getText('2 pages link here').scrollIntoViewIfNeeded();
  await captureScreen(device, 'search/backlinks');

  await device.openDestination('Pages');
  await captureScreenAtAllWidths(device, 'search/tag-chips');
  await pressChip(device, '#energy');
  await captureScreen(device, 'search/tag-filter');
  await pressChip(device, '#energy');
  await device.page.getByRole('radio', { name: 'All pages' }).hover();
  await captureScreen(device, 'search/tag-sheet');
});

test('search loading and errors', async ({ device }) => {
  await addResearchNotebook(device);
  await captureReadStates(device, 'search/results', () => device.openScreen('Search', { query: 'lithium' }));
  await expect(device.getText('Best matches')).toBeVisible();
  await device.pressButton('Cancel');
  await captureReadStates(device, 'search/settings', () => device.openScreen('SearchSettings'));
  await captureWhenShown(device, 'On this device', 'search/settings-no-ai');
});

test('search settings', async ({ device, aiStub }) => {
  await addResearchNotebook(device);
  await connectProvider(device, aiStub, 'openai');
  await device.openScreen('SearchSettings');
  await device.page.getByRole('switch', { name: 'Sharper search by meaning' }).click();
  await device.getButton('Send my pages').hover();
  await captureScreen(device, 'search/settings-opt-in');
  await device.pressButton('Send my pages');
  await expect(device.getText('Every page is ready')).toBeVisible();
  await captureScreen(device, 'search/settings');
  await device.pressButton('Rebuild index');
  await device.getButton('Cancel').hover();
  await captureScreen(device, 'search/settings-rebuild');
  await device.setSwitch('Airplane mode', true);
  await device.pressButton(/^Rebuild$/);
  await captureWhenShown(device, 'Waiting for a connection', 'search/settings-offline');
});
