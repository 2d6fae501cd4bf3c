import { createRecord } from '../../src/domain/records/recordChanges';
import type { Device } from '../e2e/Device';
import { enableOnDeviceAi } from '../e2e/aiFixtures';
import { expect, test } from '../e2e/fixtures';
import {
  apple,
  bitcoin,
  getWatchlistRow,
  microsoft,
  openSecurity,
  openWatchlist,
  selectTab,
} from '../e2e/trackerSteps';
import { captureReadStates, captureScreen, captureScreenAtAllWidths, captureWhenShown } from './captureScreen';
import { captureTab } from './captureTab';

/** Overrides `fields` in the server's responses from `/market/<routeName>`. */
function patchResponses({ page }: Device, routeName: string, fields: object) {
  return page.route(`**/market/${routeName}?*`, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}

function buildTopic() {
  return createRecord('topic', { name: 'Energy', keywords: ['heat pumps'], sources: [] });
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('storage faults', async ({ device }) => {
  const topic = buildTopic();
  await device.commitChanges([topic]);
  await captureReadStates(device, 'trackers/watchlist', () => device.openDestination('Trackers'));
  await device.pressButton('Add symbol');
  await device.getField('Symbol or name').fill('aapl');
  await device.setSwitch('Disk full', true);
  await device.pressButton('AAPL');
  await captureWhenShown(device, /free space/, 'trackers/search-failed-save');
  await device.setSwitch('Disk full', false);
  await device.pressButton('Close');
  await expect(device.getText(/free space/)).toBeHidden();
  await captureReadStates(device, 'trackers/topics', () => selectTab(device, 'Topics'));
  await captureReadStates(device, 'trackers/topic', () => device.openScreen('Topic', { topicId: topic.id }));
  await device.commitChanges([{ entity: 'topic', id: topic.id, fields: { deletedAt: new Date().toISOString() } }]);
  await captureWhenShown(device, 'This topic was deleted', 'trackers/topic-deleted');
});

test('a security without data', async ({ device }) => {
  await patchResponses(device, 'history', { points: [] });
  await patchResponses(device, 'news', { items: [] });
  await patchResponses(device, 'statements', { statements: [] });
  await patchResponses(device, 'ratings', { ratings: [], consensus: undefined });
  await patchResponses(device, 'filings', { filings: [] });
  await patchResponses(device, 'calls', { calls: [] });
  await openSecurity(device, apple);
  await captureWhenShown(device, 'No news yet', 'trackers/security-empty');
  await captureTab(device, 'Financials', 'Not available', 'financials-empty');
  await captureTab(device, 'Analysts', 'No analyst ratings', 'analysts-empty');
  await captureTab(device, 'Filings', 'No filings', 'filings-empty');
  await captureTab(device, 'Earnings', 'No earnings calls', 'earnings-empty');
});

test('a filing with its own headings and a wide table', async ({ device }) => {
  const text = [
    'Sales by region were as follows (in millions):',
    ' | 2026 | Change | 2025 | Change | 2024',
    'Americas | $123,600 | 3% | $120,000 | (4)% | $125,000',
    'Rest of the world | 20,800 | 4% | 20,000 |  | ',
    'Three things drove the change:',
    '• | Prices rose in the second half of the year, after two years without an increase.',
    '• | A new plant opened in March.',
    '• | The dollar weakened.',
  ].join('\n');
  const labels = [
    'Opening pages',
    'About the company',
    'Segment operations',
    'RISK FACTORS',
    'Note 1 Basis of presentation',
  ];
  await patchResponses(device, 'filings/*/sections', {
    sections: labels.map(label => ({ part: '', item: '', title: '', label, text })),
  });
  await openWatchlist(device, [apple]);
  await device.pressButton('AAPL annual report');
  await captureWhenShown(device, 'Segment operations', 'trackers/filing-own-headings');
  await device.pressButton('Segment operations');
  await expect(device.getText('Americas')).toBeVisible();
  await captureScreenAtAllWidths(device, 'trackers/filing-wide-table');
});

test('failing sources', async ({ device }) => {
  await patchResponses(device, 'news', { failedSources: ['Sample Wire', 'Sample Daily'] });
  await patchResponses(device, 'statements', { isStale: true });
  await device.page.route('**/market/ratings?*', route =>
    route.fulfill({
      status: 502,
      json: { code: 'market_source_failed', message: 'The market data source isn’t answering. Try again in a moment.' },
    }),
  );
  await openSecurity(device, apple);
  await captureTab(device, 'News', /^Not up to date/, 'news-partial');
  await captureTab(device, 'Financials', 'Couldn’t be updated', 'financials-stale');
  await captureTab(device, 'Analysts', /^Try again$/, 'analysts-error');
});

test('documents without a connection', async ({ device }) => {
  await enableOnDeviceAi(device);
  await openWatchlist(device, [apple]);
  await expect(device.getButton('AAPL earnings call')).toBeVisible();
  await expect(device.getButton('AAPL annual report')).toBeVisible();
  await device.setSwitch('Airplane mode', true);
  await device.pressButton('AAPL earnings call');
  await captureWhenShown(device, 'This needs a connection', 'trackers/call-offline');
  await device.pressButton('Back');
  await device.pressButton('AAPL annual report');
  await captureWhenShown(device, 'This needs a connection', 'trackers/filing-offline');
  await device.pressButton('Analyze filing');
  await expect(device.getButton('Analyze filing')).toBeHidden();
  await captureScreen(device, 'trackers/filing-analysis-offline');
  await device.pressButton('Back');
  await device.pressButton('Add symbol');
  await device.getField('Symbol or name').fill('msft');
  await captureWhenShown(device, 'This needs a connection', 'trackers/search-offline');

  await device.page.route('**/market/**', () => {});
  await device.setSwitch('Airplane mode', false);
  await device.getField('Symbol or name').fill('nvda');
  await captureScreen(device, 'trackers/search-loading');
  await device.pressButton('Close');
  await device.pressButton('AAPL earnings call');
  await captureScreen(device, 'trackers/call-loading');
});

test('slow responses', async ({ device }) => {
  const topic = buildTopic();
  await device.commitChanges([topic]);
  await openWatchlist(device, [apple]);
  await expect(device.getButton('AAPL annual report')).toBeVisible();
  await device.page.route('**/market/**', () => {});
  await openWatchlist(device, [microsoft, bitcoin]);
  await captureWhenShown(device, 'Bitcoin', 'trackers/watchlist-prices-loading');
  await device.pressButton('AAPL annual report');
  await captureWhenShown(device, /^Filed/, 'trackers/filing-loading');
  await device.openScreen('Topic', { topicId: topic.id });
  await captureWhenShown(device, 'All sources', 'trackers/topic-feed-loading');
});

test('topics without a connection', async ({ device }) => {
  await device.setSwitch('Airplane mode', true);
  await device.openScreen('TopicForm', {});
  await captureWhenShown(device, /^The sources didn’t load/, 'trackers/topic-form-offline');
  await device.getField('Keywords').fill('heat pumps');
  await device.pressButton('Save topic');
  await captureWhenShown(device, 'This needs a connection', 'trackers/topic-offline');
});

test('loading, failure and offline states', async ({ device }) => {
  const unknownSecurity = { ...apple, symbol: 'GONE', name: 'A delisted company with a very long name' };
  await openWatchlist(device, [unknownSecurity]);
  await device.pressButton('GONE');
  await captureWhenShown(device, 'Symbol not found', 'trackers/security-not-found');

  await openSecurity(device, bitcoin);
  await captureWhenShown(device, 'Sentiment, 30 days', 'trackers/security-crypto');
  await device.page.route('**/market/**', route => route.abort());
  await device.launch();
  await expect(device.getField('Capture a thought')).toBeVisible();
  await device.setSwitch('Airplane mode', true);
  await device.openDestination('Trackers');
  await captureWhenShown(device, /^as of/, 'trackers/watchlist-offline');
  await getWatchlistRow(device, 'BTC').click();
  await captureWhenShown(device, 'Couldn’t be updated', 'trackers/security-offline');
  await device.openScreen('Security', microsoft);
  await captureWhenShown(device, 'This needs a connection', 'trackers/security-offline-uncached');

  await device.page.route('**/market/**', () => {});
  await device.setSwitch('Airplane mode', false);
  await device.openScreen('Security', apple);
  await captureWhenShown(device, 'Apple Inc. · Stock', 'trackers/security-loading');
});

test('server without sources', async ({ device }) => {
  await device.page.route('**/market/sources', route =>
    route.fulfill({ json: { isConfigured: false, isSample: false, feeds: [] } }),
  );
  await device.openDestination('Trackers');
  await captureWhenShown(device, 'Market data isn’t set up on this server', 'trackers/not-configured');
});
