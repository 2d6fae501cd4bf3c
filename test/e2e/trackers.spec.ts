import { enableOnDeviceAi } from './aiFixtures';
import { expect, test } from './fixtures';
import {
  apple,
  bitcoin,
  getWatchlistRow,
  liftRow,
  microsoft,
  NEWS_ROW_PATTERN,
  openSecurity,
  openWatchlist,
  PRICE_PATTERN,
  selectTab,
} from './trackerSteps';

test('acceptance 10: adding AAPL shows a detail with a price and a news list', async ({ device }) => {
  await device.pressButton('Open menu');
  await device.getText(/^Trackers$/).click();
  await device.pressButton('Add symbol');
  await device.getField('Symbol or name').fill('AAPL');
  await device.pressButton('AAPL Apple Inc.');

  await expect(device.getText(PRICE_PATTERN)).toBeVisible();
  await expect(device.getButton(NEWS_ROW_PATTERN)).toBeVisible();
  await expect(device.getText('Sample data')).toBeVisible();
});

test('a security opens from the cache after an offline restart, and says how old it is', async ({ device }) => {
  await openSecurity(device, apple);
  await expect(device.getText('Sentiment, 30 days')).toBeVisible();
  const priceText = await device.getText(PRICE_PATTERN).innerText();

  await device.page.route('**/market/**', route => route.abort());
  await device.launch();
  await expect(device.getField('Capture a thought')).toBeVisible();
  await device.openScreen('Security', apple);

  await expect(device.getText(PRICE_PATTERN)).toHaveText(priceText);
  await expect(device.getButton(NEWS_ROW_PATTERN)).toBeVisible();
  await expect(device.getText(/^as of \w+ \d\d:\d\d$/)).toBeVisible();
});

test('scrubbing to the start of the chart shows no change until the touch ends', async ({ device }) => {
  await openSecurity(device, bitcoin);
  const chart = device.page.getByRole('slider', { name: 'Price chart' });

  await chart.hover({ position: { x: 100, y: 50 } });
  await device.page.mouse.down();
  await chart.hover({ position: { x: 50, y: 50 } });
  await chart.hover({ position: { x: 1, y: 50 } });
  await expect(device.getText('0.00 (0.00%)')).toBeVisible();
  await device.page.mouse.up();

  await expect(device.getText(/^as of/)).toBeVisible();
});

test('dragging a watchlist row reorders the list', async ({ device }) => {
  await openWatchlist(device, [apple, microsoft, bitcoin]);

  await liftRow(device, 'AAPL', 2);
  await device.page.mouse.up();

  await expect(getWatchlistRow(device, '\\w+')).toHaveText([/MSFT/, /BTC/, /AAPL/]);
});

test('a security removed from its long-press menu comes back with Undo', async ({ device }) => {
  await openWatchlist(device, [apple]);

  await liftRow(device, 'AAPL', 0);
  await device.page.mouse.up();
  await device.pressButton('Remove from watchlist');
  await expect(device.getText('Your watchlist is empty')).toBeVisible();
  await device.pressButton('Undo');

  await expect(getWatchlistRow(device, 'AAPL')).toBeVisible();
});

test('a new filing is analyzed into a page that cites its items', async ({ device }) => {
  await enableOnDeviceAi(device);
  await openWatchlist(device, [apple]);

  await device.pressButton('AAPL annual report');
  await device.pressButton('Analyze filing');
  await device.pressButton('Open page');

  await expect(device.getText('Drawn from: Part I, Item 1; Part II, Item 7')).toBeVisible();
});

test('a story from a new topic is saved to the Inbox', async ({ device }) => {
  await device.openDestination('Trackers');
  await selectTab(device, 'Topics');
  await device.pressButton('New topic');
  await device.getField('Keywords').fill('heat pumps');
  await device.pressButton('Save topic');

  await device.pressButton(NEWS_ROW_PATTERN);
  await device.pressButton('Save to Inbox');
  await device.pressButton(/^Open$/);

  await expect(device.getText(/Sample \w+ · \w+ \d+, \d{4}/)).toBeVisible();
});
