import { createRecord } from '../../src/domain/records/recordChanges';
import type { SecurityReference } from '../../src/domain/trackers/marketTypes';
import type { Device } from './Device';
import { expect } from './fixtures';

export const apple: SecurityReference = { symbol: 'AAPL', assetClass: 'stock', name: 'Apple Inc.' };
export const microsoft: SecurityReference = { symbol: 'MSFT', assetClass: 'stock', name: 'Microsoft Corp' };
export const bitcoin: SecurityReference = { symbol: 'BTC', assetClass: 'crypto', name: 'Bitcoin' };

export const PRICE_PATTERN = /^\$[\d,]+\.\d\d$/;
export const NEWS_ROW_PATTERN = /Sample \w+ ·/;
const LONG_PRESS_DURATION_MS = 600;

export async function openWatchlist(device: Device, securities: SecurityReference[]) {
  const addedAt = new Date().toISOString();
  await device.commitChanges(
    securities.map((security, order) => createRecord('tracked', { ...security, addedAt, order })),
  );
  await device.openDestination('Trackers');
}

/** Matches a row once its quote has loaded. */
export function getWatchlistRow(device: Device, symbolPattern: string) {
  return device.page.getByRole('button', { name: new RegExp(`^${symbolPattern} .*%$`) });
}

export async function openSecurity(device: Device, security: SecurityReference) {
  await openWatchlist(device, [security]);
  await getWatchlistRow(device, security.symbol).click();
  await expect(device.getText(PRICE_PATTERN)).toBeVisible();
}

export function selectTab(device: Device, name: string) {
  return device.page.getByRole('tab', { name, exact: true }).click();
}

/** Leaves the pointer down on the lifted row, `rowOffset` rows from where it started. */
export async function liftRow(device: Device, symbol: string, rowOffset: number) {
  const row = getWatchlistRow(device, symbol);
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error(`The watchlist row of ${symbol} has no bounding box`);
  await device.page.mouse.down();
  await device.page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await device.page.mouse.move(box.x + box.width / 2, box.y + box.height * (0.5 + rowOffset), { steps: 12 });
}
