import { range } from 'es-toolkit';
import paraphrases from '../../bench/search/paraphraseQueries.json';
import { connectProvider, expect, test } from '../e2e/aiFixtures';
import type { Device } from '../e2e/Device';
import { addResearchNotebook, waitForIndex } from '../e2e/researchNotebook';
import { buildPageChanges } from '../support/records';
import { captureScreen, captureScreenAtAllWidths } from './captureScreen';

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
  await device.getField('Search your notes').fill('zzyzx');
  await expect(device.getText('No pages match')).toBeVisible();
  await captureScreen(device, 'search/no-results');
  await device.pressButton('Clear');
  for (const filter of ['Todos', 'PDFs', 'Actions']) {
    await pressChip(device, filter);
    await captureScreen(device, `search/${filter.toLowerCase()}`);
  }
});

test('tags, graph and knowledge gaps', async ({ device }) => {
  await device.openScreen('Graph');
  await expect(device.getText('No pages to show')).toBeVisible();
  await captureScreen(device, 'graph/empty');
  const pageIds = await addResearchNotebook(device);
  await waitForIndex(device);
  await expect(device.getButton('Recycling')).toBeVisible();
  await captureScreen(device, 'graph/overview');
  await device.pressButton('Solid-state batteries');
  await captureScreenAtAllWidths(device, 'graph/selected');
  await device.pressButton('Show only connected pages');
  await expect(device.getButton('Open page')).toBeVisible();
  await captureScreen(device, 'graph/neighbourhood');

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
  await device.pressButton('Close');

  await device.openScreen('Synthesis');
  await device.getText('Pages without links').scrollIntoViewIfNeeded();
  await captureScreen(device, 'graph/knowledge-gaps');
});

test('a large notebook', async ({ device }) => {
  const pageIds: string[] = [];
  const changes = range(2)
    .flatMap(() => paraphrases.cases)
    .flatMap(({ title, text }, index) => {
      const links = { Earlier: pageIds[Math.floor(index / 5)] };
      const page = buildPageChanges({ title: `${title} ${index}` }, [
        text,
        { content: { text: '[[Earlier]]', links } },
      ]);
      pageIds.push(page.pageId);
      return page.changes;
    });
  await device.commitChanges(changes);
  await device.openScreen('SearchSettings');
  await expect(device.getText(/to go$/)).toBeVisible();
  await captureScreen(device, 'search/settings-indexing');
  await expect(device.getText('Finding names and topics')).toBeVisible({ timeout: 90_000 });
  await device.openScreen('Graph');
  await expect(device.getText(/^Showing 50 of/)).toBeVisible();
  await captureScreen(device, 'graph/large');
});

test('search settings', async ({ device, aiStub }) => {
  await addResearchNotebook(device);
  await connectProvider(device, aiStub, 'openai');
  await device.openScreen('SearchSettings');
  await device.page.getByRole('switch', { name: 'Provider embeddings' }).click();
  await device.getButton('Send my pages').hover();
  await captureScreen(device, 'search/settings-opt-in');
  await device.pressButton('Send my pages');
  await expect(device.getText('Every page is ready')).toBeVisible();
  await captureScreen(device, 'search/settings');
  await device.pressButton('Rebuild index');
  await device.getButton('Cancel').hover();
  await captureScreen(device, 'search/settings-rebuild');
});
