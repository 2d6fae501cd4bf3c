import { expect, type Locator } from '@playwright/test';
import type { ViewSettings } from '../../src/domain/databases/databaseTypes';
import { updateRecord } from '../../src/domain/records/recordChanges';
import type { buildDatabase } from '../support/databases';
import type { Device } from './Device';

/** Stores a database, with `tableSettings` on its table view, and opens it. */
export async function openDatabase(
  device: Device,
  database: ReturnType<typeof buildDatabase>,
  tableSettings: ViewSettings = {},
) {
  await device.commitChanges([...database.changes, updateRecord('view', database.getViewId('table'), tableSettings)]);
  await device.openScreen('Page', { pageId: database.databaseId });
}

export function selectTab({ page }: Device, name: string) {
  return page.getByRole('tab', { name, exact: true }).last().click();
}

/** Returns the accessibility label of each cell of a table column, from top to bottom. */
export function readCellLabels({ page }: Device, propertyName: string) {
  return page
    .getByRole('button', { name: new RegExp(`^${propertyName} of `) })
    .evaluateAll(cells =>
      cells
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map(cell => cell.getAttribute('aria-label')),
    );
}

export function getBoardColumn({ page }: Device, name: string) {
  return page.getByRole('group', { name: `${name} column` });
}

export async function getBounds(locator: Locator) {
  const bounds = await locator.boundingBox();
  if (!bounds) throw new Error(`${locator} is not visible`);
  return bounds;
}

/** Holds the mouse on a card until the board shows its lifted copy. */
export async function liftCard({ page }: Device, title: string) {
  const titles = page.getByText(title, { exact: true });
  await page.getByRole('group').locator(titles).hover();
  const titleCount = await titles.count();
  await page.mouse.down();
  await expect(titles).toHaveCount(titleCount + 1);
}
