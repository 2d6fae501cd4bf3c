import { range } from 'es-toolkit';
import paraphrases from '../../bench/search/paraphraseQueries.json';
import { deleteRecord } from '../../src/domain/records/recordChanges';
import { expect, test } from '../e2e/fixtures';
import { addResearchNotebook, waitForIndex } from '../e2e/researchNotebook';
import { buildPageChanges } from '../support/records';
import { captureReadStates, captureScreen, captureScreenAtAllWidths, captureWhenShown } from './captureScreen';

test('graph', async ({ device }) => {
  await captureReadStates(device, 'graph/overview', () => device.openScreen('Graph'));
  await captureWhenShown(device, 'No pages to show', 'graph/empty');
  const pageIds = await addResearchNotebook(device);
  await waitForIndex(device);
  await expect(device.getButton('Recycling')).toBeVisible();
  await captureScreen(device, 'graph/overview');
  await device.pressButton('Any tag');
  await captureWhenShown(device, 'Filter by tag', 'graph/tag-sheet');
  await device.pressButton('Close');
  await device.pressButton('Find a page');
  await captureWhenShown(device, 'Find in graph', 'graph/find');
  await device.pressButton('Close');
  await expect(device.getText('Find in graph')).toBeHidden();
  await device.pressButton('Solid-state batteries');
  await captureScreenAtAllWidths(device, 'graph/selected');
  await device.pressButton('Show only connected pages');
  await captureWhenShown(device, 'Open page', 'graph/neighbourhood');
  await device.commitChanges([deleteRecord('page', pageIds['Solid-state batteries'])]);
  await captureWhenShown(device, 'Show all pages', 'graph/page-in-trash');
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
  await device.openScreen('Search', { query: 'the' });
  await captureWhenShown(device, 'Show more', 'search/results-large');
  await device.pressButton('Cancel');
  await expect(device.getText('Finding names and topics')).toBeVisible({ timeout: 90_000 });
  await device.openScreen('Graph');
  await expect(device.getText(/^Showing 50 of/)).toBeVisible();
  await captureScreen(device, 'graph/large');
  await device.openScreen('Synthesis');
  await captureWhenShown(device, 'Similar but not linked', 'synthesis/gaps-large');
});
