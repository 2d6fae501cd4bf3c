import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { cacheStatus } from '../../../test/support/market';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { renderInWorkspace } from '../../../test/support/renderInWorkspace';
import type { MarketSources, Quote } from '../../domain/trackers/marketTypes';
import { trackSecurity } from '../../services/trackers/watchlist';
import { TrackersScreen } from './TrackersScreen';

/** Renders a watchlist of one cryptocurrency, and returns the quote that the server stub answers with. */
async function renderWatchlist({ isConfigured = true } = {}) {
  const sources: MarketSources = { isConfigured, isSample: false, feeds: [] };
  const quote: Quote = {
    ...cacheStatus,
    symbol: 'BTC',
    assetClass: 'crypto',
    name: 'Bitcoin',
    currency: 'USD',
    price: 100,
    previousClose: null,
    change: null,
    changePercent: null,
    isDateOnly: true,
    sparkline: [100],
  };
  const workspace = await openTestWorkspace();
  jest
    .spyOn(workspace.api, 'get')
    .mockImplementation(async path => ({ data: path === '/market/sources' ? sources : quote }));
  await trackSecurity(workspace, quote);
  renderInWorkspace(workspace, <TrackersScreen />);
  return quote;
}

it('loads a new price on pull to refresh', async () => {
  const quote = await renderWatchlist();
  await screen.findByText('100.00');

  quote.price = 105;
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('105.00')).toBeOnTheScreen();
});

it('hides the securities of other asset classes than the selected one', async () => {
  await renderWatchlist();
  await screen.findByText('100.00');

  fireEvent.press(screen.getByText('Stocks'));

  expect(screen.queryByText('Bitcoin')).not.toBeOnTheScreen();
});

it('says when the server has no market sources', async () => {
  await renderWatchlist({ isConfigured: false });

  expect(await screen.findByText('Market data isn’t set up on this server')).toBeOnTheScreen();
});
