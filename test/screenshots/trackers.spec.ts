import { range } from 'es-toolkit';
import { createRecord } from '../../src/domain/records/recordChanges';
import { enableOnDeviceAi } from '../e2e/aiFixtures';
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
import { captureTab } from './captureTab';

const SLOW_JOB_TIMEOUT_MS = 45_000;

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
  await device.pressButton('Remove from watchlist');
  await device.getField('Crypto').click();
  await captureWhenShown(device, 'None of this kind', 'trackers/watchlist-filter-empty');
});

test('long watchlist', async ({ device }) => {
  const names = [
    '宁德时代新能源科技股份有限公司',
    'شركة الزيت العربية السعودية',
    'International Consolidated Kiln and Tile Holdings',
    'Tile Coin',
  ];
  const prices = [251.3, 27.45, 742_310.5, 0.00001234];
  await device.page.route('**/market/quote?symbol=3007*', route => {
    const symbol = new URL(route.request().url()).searchParams.get('symbol') ?? '';
    const index = parseInt(symbol, 10) % prices.length;
    const price = prices[index];
    const sparkline = range(30).map(day => Math.sin(day / 3 + index));
    const freshness = { asOf: new Date().toISOString(), isStale: false, isDateOnly: false };
    const figures = { price, previousClose: price, change: 0, changePercent: [0, -12.5, 0.4, 148.2][index], sparkline };
    return route.fulfill({ json: { ...bitcoin, symbol, currency: 'CNY', ...freshness, ...figures } });
  });
  await openWatchlist(
    device,
    range(60).map(index => ({
      symbol: `${300_700 + index}.SZ`,
      assetClass: 'etf',
      name: names[index % names.length] ?? '',
    })),
  );
  await expect(getWatchlistRow(device, '\\S+')).toHaveCount(60);
  await captureScreenAtAllWidths(device, 'trackers/watchlist-long');
  await device.page.mouse.move(200, 500);
  await device.page.mouse.wheel(0, 10_000);
  await captureScreen(device, 'trackers/watchlist-long-end');
});

test('security', async ({ device }) => {
  await device.commitChanges([createRecord('page', { title: 'Supply chain thesis' })]);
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
  await device.page.getByRole('button', { name: NEWS_ROW_PATTERN }).first().click();
  await captureWhenShown(device, 'Save to Inbox', 'trackers/story');
  await device.pressButton('Save to another page');
  await captureWhenShown(device, 'Save to a page', 'trackers/story-page-picker');
  await device.pressButton('Close');
  await device.pressButton('More actions');
  await captureWhenShown(device, 'Remove from watchlist', 'trackers/security-menu');
  await device.pressButton('Close');
  await captureTab(device, 'Financials', 'Year ended', 'financials-annual', captureScreenAtAllWidths);
  await device.getField('Scale: Millions').click();
  await captureWhenShown(device, 'Thousands', 'trackers/financials-scale');
  await device.getText('Exact').click();
  await captureTab(device, 'Balance', 'Balance on', 'financials-balance-exact');
  await device.getField('Scale: Exact').click();
  await device.getText(/^Millions$/).click();
  await device.getField('Quarterly').click();
  await captureTab(device, 'Cash flow', 'Quarter ended', 'financials-quarterly');
  await captureTab(device, 'Analysts', /^Consensus/, 'analysts', captureScreenAtAllWidths);
  await captureTab(device, 'Filings', /^Annual report/, 'filings');
  await captureTab(device, 'Earnings', /^Q1 fiscal/, 'earnings');
  await device.pressButton('Notes');
  await expect(device.getText('Paste a transcript')).toBeHidden();
  await captureScreen(device, 'trackers/security-notes');
});

test('filing and call', async ({ device }) => {
  await openWatchlist(device, [apple]);
  await device.pressButton('AAPL annual report');
  await expect(device.getText('Risk Factors')).toBeVisible();
  await captureScreenAtAllWidths(device, 'trackers/filing-no-ai');
  await device.pressButton('Management’s Discussion');
  await captureWhenShown(device, 'Outlook', 'trackers/filing-section');
  await device.pressButton('Back');
  await device.pressButton('Financial Statements');
  await captureWhenShown(device, 'Gross profit', 'trackers/filing-table');

  await enableOnDeviceAi(device);
  await device.openDestination('Trackers');
  await device.pressButton('AAPL annual report');
  await captureWhenShown(device, 'Analyze filing', 'trackers/filing');
  await device.setSwitch('Slow AI', true);
  await device.pressButton('Analyze filing');
  await captureWhenShown(device, /^Writing “/, 'trackers/filing-running');
  await device.setSwitch('Slow AI', false);
  await device.getButton('Open page').click({ timeout: SLOW_JOB_TIMEOUT_MS });
  await captureWhenShown(device, /^Written by AI from sample data/, 'trackers/filing-analysis');

  await device.openDestination('Trackers');
  await device.pressButton('AAPL earnings call');
  await selectTab(device, 'Q&A');
  await expect(device.getText(/^Priya Nair$/)).toBeVisible();
  await captureScreenAtAllWidths(device, 'trackers/call');
  await device.pressButton('Analyze call');
  await captureWhenShown(device, 'Open page', 'trackers/call-analyzed');
  await device.pressButton('Open page');
  await captureWhenShown(device, /^Written by AI/, 'trackers/call-analysis');
});

test('pasted transcript', async ({ device }) => {
  await openSecurity(device, apple);
  await selectTab(device, 'Earnings');
  await device.pressButton('Paste a transcript');
  await captureWhenShown(device, 'Save transcript', 'trackers/paste');
  await device.pressButton('Save transcript');
  await captureWhenShown(device, 'Name the call.', 'trackers/paste-error');
  await device.getField('Call name').fill('Investor day in Shanghai, with a name long enough to wrap');
  await device.getField('Transcript').fill('李明：本季度收入增长了百分之八。\nسارة: شكرا لكم على الحضور.');
  await device.pressButton('Back');
  await captureWhenShown(device, 'Discard your changes?', 'trackers/paste-discard');
  await device.pressButton('Keep editing');
  await device.setSwitch('Disk full', true);
  await device.pressButton('Save transcript');
  await captureWhenShown(device, /free space/, 'trackers/paste-failed-save');
  await device.setSwitch('Disk full', false);
  await device.pressButton('Save transcript');
  await captureWhenShown(device, /^李明$/, 'trackers/call-pasted');
  await selectTab(device, 'Q&A');
  await captureWhenShown(device, 'No Q&A found', 'trackers/call-without-questions');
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
  await device.getField('All sources').click();
  await device.pressButton('Save topic');
  await captureWhenShown(device, /at least one source/, 'trackers/topic-form-no-sources');
  await device.getField('All sources').click();
  await device.getField('Sample Daily').click();
  await device.setSwitch('Disk full', true);
  await device.pressButton('Save topic');
  await captureWhenShown(device, /free space/, 'trackers/topic-form-failed-save');
  await device.setSwitch('Disk full', false);
  await device.pressButton('Save topic');
  await device.page.getByRole('button', { name: NEWS_ROW_PATTERN }).nth(1).click();
  await device.pressButton('Close');
  await expect(device.getText('Save to Inbox')).toBeHidden();
  await captureScreenAtAllWidths(device, 'trackers/topic');
  await device.pressButton('More actions');
  await captureWhenShown(device, 'Delete topic', 'trackers/topic-menu');
  await device.pressButton('Edit topic');
  await expect(device.getButton('Save topic')).toBeVisible();
  await captureScreenAtAllWidths(device, 'trackers/topic-edit');
  await device.pressButton('Back');
  await expect(device.getButton('Save topic')).toBeHidden();
  await device.pressButton('Back');
  await device.commitChanges(
    ['固态电池', 'الطاقة الشمسية', 'long-duration storage auctions in southern Europe'].map(keyword =>
      createRecord('topic', { keywords: [keyword], sources: ['digest'] }),
    ),
  );
  await captureWhenShown(device, '固态电池', 'trackers/topics');
  await device.pressButton('固态电池');
  await captureWhenShown(device, 'No news yet', 'trackers/topic-empty');
});
