import { acme } from '../../../test/support/market';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { getTrackedId } from '../../domain/trackers/securities';
import { listTracked } from '../../storage/trackers/trackerRepository';
import { trashPage } from '../pages/trash';
import { ensureNotesPage } from './securityPages';
import { moveTracked, removeTracked, trackSecurity } from './watchlist';

async function openWatchlist(...symbols: string[]) {
  const workspace = await openTestWorkspace();
  for (const symbol of symbols) await trackSecurity(workspace, { ...acme, symbol });
  return workspace;
}

it('lists a security once when it is added twice', async () => {
  const { database } = await openWatchlist('ACME', 'ACME');

  expect(await listTracked(database)).toHaveLength(1);
});

it('tracks one symbol in two asset classes', async () => {
  const workspace = await openWatchlist('BTC');

  await trackSecurity(workspace, { symbol: 'BTC', assetClass: 'crypto', name: 'Bitcoin' });

  expect(await listTracked(workspace.database)).toMatchObject([{ assetClass: 'stock' }, { assetClass: 'crypto' }]);
});

it.each([
  ['A', 'C', 'BCA'],
  ['C', 'A', 'CAB'],
  ['A', 'B', 'BAC'],
])('moves %s to the position of %s', async (symbol, targetSymbol, expectedOrder) => {
  const workspace = await openWatchlist('A', 'B', 'C');

  await moveTracked(workspace, getTrackedId({ ...acme, symbol }), getTrackedId({ ...acme, symbol: targetSymbol }));

  expect((await listTracked(workspace.database)).map(tracked => tracked.symbol).join('')).toBe(expectedOrder);
});

it('keeps the notes page of a security that is removed and added again', async () => {
  const workspace = await openWatchlist('ACME');
  const notesPageId = await ensureNotesPage(workspace, acme);

  await removeTracked(workspace, getTrackedId(acme));
  await trackSecurity(workspace, acme);

  expect(await ensureNotesPage(workspace, acme)).toBe(notesPageId);
});

it('creates one notes page for concurrent requests', async () => {
  const workspace = await openWatchlist('ACME');

  const pageIds = await Promise.all([ensureNotesPage(workspace, acme), ensureNotesPage(workspace, acme)]);

  expect(new Set(pageIds).size).toBe(1);
});

it('replaces a trashed notes page', async () => {
  const workspace = await openWatchlist('ACME');
  const trashedPageId = await ensureNotesPage(workspace, acme);

  await trashPage(workspace, trashedPageId);

  expect(await ensureNotesPage(workspace, acme)).not.toBe(trashedPageId);
});
