import { createRecord } from '../../src/domain/records/recordChanges';
import { enableOnDeviceAi } from '../e2e/aiFixtures';
import type { Device } from '../e2e/Device';
import { expect, test } from '../e2e/fixtures';
import {
  apple,
  bitcoin,
  getWatchlistRow,
  liftRow,
  microsoft,
  NEWS_ROW_PATTERN,
  openSecurity,
  openWatchlist,
  selectTab,
} from '../e2e/trackerSteps';
import { captureScreen, captureScreenAtAllWidths, captureWhenShown } from './captureScreen';

const SLOW_JOB_TIMEOUT_MS = 45_000;

async function captureTab(device: Device, tabName: string, text: string | RegExp, name: string) {
  await selectTab(device, tabName);
  await expect(device.getText(text)).toBeVisible();
  await device.page.getByRole('tab', { name: '1W' }).evaluate(element => element.scrollIntoView());
  await captureScreen(device, `trackers/${name}`);
}

test('watchlist', async ({ device }) => {
  await device.openDestination('Trackers');
  await captureWhenShown(device, 'Your watchlist is empty', 'trackers/watchlist-empty');
  await device.pressButton('Add symbol');
  await captureWhenShown(device, 'Find something to follow', 'trackers/search-empty');
  await device.getField('Symbol or name').fill('btc');
  await captureWhenShown(device, 'Bitcoin · Crypto', 'trackers/search-results');
  await device.getField('Symbol or name').fill('zzzz');
  await captureWhenShown(device, 'Symbol not found', 'trackers/search-not-found');
  await device.pressButton('Close');

  await openWatchlist(device, [
    apple,
    microsoft,
    { symbol: 'QQQ', assetClass: 'etf', name: 'Nasdaq-100 ETF' },
    bitcoin,
    { symbol: 'SPX', assetClass: 'index', name: 'S&P 500' },
  ]);
  await expect(getWatchlistRow(device, '\\w+')).toHaveCount(5);
  await captureScreenAtAllWidths(device, 'trackers/watchlist');
  await liftRow(device, 'MSFT', 1.3);
  await captureScreen(device, 'trackers/watchlist-drag');
  await device.page.mouse.up();
  await liftRow(device, 'BTC', 0);
  await device.page.mouse.up();
  await captureWhenShown(device, 'Move to top', 'trackers/watchlist-menu');
});

test('security', async ({ device }) => {
  await openSecurity(device, apple);
  await expect(device.getText('Sentiment, 30 days')).toBeVisible();
  await captureScreenAtAllWidths(device, 'trackers/security');
  await device.page.getByRole('slider').hover();
  await device.page.mouse.down();
  await captureScreen(device, 'trackers/security-scrubbing');
  await device.page.mouse.up();
  await device.pressButton('Sentiment,');
  await captureWhenShown(device, 'Sentiment trend', 'trackers/sentiment');
  await device.pressButton('Close');
  await device.pressButton(/Sample \w+ ·/);
  await captureWhenShown(device, 'Save to Inbox', 'trackers/story');
  await device.pressButton('Close');
  await captureTab(device, 'Financials', 'Year ended', 'financials-annual');
  await device.getField('Quarterly').click();
  await captureTab(device, 'Cash flow', 'Quarter ended', 'financials-quarterly');
  await captureTab(device, 'Analysts', /^Consensus/, 'analysts');
  await captureTab(device, 'Filings', /^Annual report/, 'filings');
  await captureTab(device, 'Earnings', /^Q1 fiscal/, 'earnings');
});

test('filing and call', async ({ device }) => {
  await openWatchlist(device, [apple]);
  await device.pressButton('AAPL annual report');
  await captureWhenShown(device, 'Risk Factors', 'trackers/filing-no-ai');
  await device.pressButton('Management’s Discussion');
  await captureWhenShown(device, 'Outlook', 'trackers/filing-section');
  await device.pressButton('Back');
  await device.pressButton('Financial Statements');
  await captureWhenShown(device, 'Gross profit', 'trackers/filing-table');

  await enableOnDeviceAi(device);
  await device.openDestination('Trackers');
  await device.pressButton('AAPL annual report');
  await device.setSwitch('Slow AI', true);
  await device.pressButton('Analyze filing');
  await captureWhenShown(device, /^Writing “/, 'trackers/filing-running');
  await device.setSwitch('Slow AI', false);
  await device.getButton('Open page').click({ timeout: SLOW_JOB_TIMEOUT_MS });
  await captureWhenShown(device, /^Written by AI from sample data/, 'trackers/filing-analysis');

  await device.openDestination('Trackers');
  await device.pressButton('AAPL earnings call');
  await selectTab(device, 'Q&A');
  await captureWhenShown(device, /^Priya Nair$/, 'trackers/call');
  await device.pressButton('Analyze call');
  await captureWhenShown(device, 'Open page', 'trackers/call-analyzed');
  await device.pressButton('Open page');
  await captureWhenShown(device, /^Written by AI/, 'trackers/call-analysis');
});

test('pasted transcript', async ({ device }) => {
  await openSecurity(device, apple);
  await selectTab(device, 'Earnings');
  await device.pressButton('Paste a transcript');
  await device.pressButton('Save transcript');
  await captureWhenShown(device, 'Name the call.', 'trackers/paste-error');
  await device.getField('Call name').fill('Investor day in Shanghai, with a name long enough to wrap');
  await device.getField('Transcript').fill('李明：本季度收入增长了百分之八。\nسارة: شكرا لكم على الحضور.');
  await device.pressButton('Back');
  await captureWhenShown(device, 'Discard your changes?', 'trackers/paste-discard');
  await device.pressButton('Keep editing');
  await device.pressButton('Save transcript');
  await captureWhenShown(device, /^李明$/, 'trackers/call-pasted');
  await selectTab(device, 'Q&A');
  await captureWhenShown(device, 'Nothing here', 'trackers/call-without-questions');
});

test('topics', async ({ device }) => {
  await device.openDestination('Trackers');
  await selectTab(device, 'Topics');
  await captureWhenShown(device, 'No topics yet', 'trackers/topics-empty');
  await device.pressButton('New topic');
  await device.pressButton('Save topic');
  await captureWhenShown(device, 'Enter at least one keyword.', 'trackers/topic-form');
  await device.getField('Keywords').fill('heat pumps, grid batteries');
  await device.getField('Name (optional)').fill('Energy');
  await device.getField('Sample Daily').click();
  await device.pressButton('Save topic');
  await device.page.getByRole('button', { name: NEWS_ROW_PATTERN }).nth(1).click();
  await device.pressButton('Close');
  await expect(device.getText('Save to Inbox')).toBeHidden();
  await captureScreenAtAllWidths(device, 'trackers/topic');
  await device.pressButton('Back');
  await device.commitChanges(
    ['固态电池', 'الطاقة الشمسية'].map(keyword => createRecord('topic', { keywords: [keyword], sources: ['digest'] })),
  );
  await captureWhenShown(device, '固态电池', 'trackers/topics');
  await device.pressButton('固态电池');
  await captureWhenShown(device, 'No news yet', 'trackers/topic-empty');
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
