import { buildDatabase } from '../support/databases';
import { getBoardColumn, getBounds, liftCard, openDatabase, readCellLabels, selectTab } from './databaseSteps';
import { expect, test } from './fixtures';

function buildReadingList() {
  return buildDatabase({ Pages: 'number', Status: 'select', Reviewed: 'checkbox', Due: 'date' }, [
    ['Cost survey', '48', 'Todo', 'Yes'],
    ['Dry coating', '10', 'Done', 'Yes'],
    ['Stack pressure', '19', 'Todo'],
  ]);
}

test('acceptance 1: a fresh account has no samples until they are added', async ({ device }) => {
  await expect(device.getText('A fresh notebook')).toBeVisible();
  await device.openDestination('Pages');
  await expect(device.getText('No pages yet')).toBeVisible();

  await device.openDestination('Home');
  await device.pressButton('Add sample workspace');
  await device.openDestination('Pages');
  await device.pressButton('Tasks');

  await expect(device.getButton('Status of Draft the briefing: Todo')).toBeVisible();
});

test('acceptance 2: the wizard proposes a date property and the table shows 3 rows', async ({ device }) => {
  const { pageId } = await device.addPage({ title: 'Papers' });
  for (const [order, day] of ['2031-03-04', '5 March 2031', 'Mar 6, 2031'].entries()) {
    await device.addPage({ title: `Paper ${order + 1}`, parentId: pageId, order }, [`Due: ${day}`]);
  }
  await device.openScreen('Page', { pageId });

  await device.pressButton('Page actions');
  await device.pressButton('Convert to database');
  await expect(device.getButton('Type of Due: Date')).toBeVisible();
  await device.pressButton('Create database');

  await expect
    .poll(() => readCellLabels(device, 'Due'))
    .toEqual(['Due of Paper 1: Mar 4, 2031', 'Due of Paper 2: Mar 5, 2031', 'Due of Paper 3: Mar 6, 2031']);
});

test('acceptance 3: dragging a card from Todo to Done sets its status', async ({ device, page }) => {
  await openDatabase(device, buildReadingList());
  await selectTab(device, 'Board');

  await liftCard(device, 'Cost survey');
  const target = await getBounds(getBoardColumn(device, 'Done'));
  await page.mouse.move(target.x + 25, target.y + 80, { steps: 5 });
  await page.mouse.up();

  await expect(getBoardColumn(device, 'Done')).toContainText('Cost survey');
  await selectTab(device, 'Table');
  await expect(device.getButton('Status of Cost survey: Done')).toBeVisible();
});

test('acceptance 4: a fourth sort is refused', async ({ device }) => {
  await openDatabase(device, buildReadingList());
  await device.pressButton('View settings');
  for (const propertyName of ['Status', 'Pages', 'Title']) {
    await device.pressButton('Add sort');
    await device.pressButton(propertyName);
  }

  await device.pressButton('Add sort');

  await expect(device.getText('A view can have up to 3 sorts.')).toBeVisible();
  await expect(device.getText('Sort · 3 of 3')).toBeVisible();
});

test('acceptance 5: number and checkbox filters show only the rows that meet both', async ({ device }) => {
  await openDatabase(device, buildReadingList());
  await device.pressButton('View settings');

  await device.pressButton('Add filter');
  await device.pressButton('Pages');
  await selectTab(device, '>');
  await device.getField('Value').fill('10');
  await device.pressButton('Done');
  await device.pressButton('Add filter');
  await device.pressButton('Reviewed');
  await device.pressButton('Close');

  await expect.poll(() => readCellLabels(device, 'Pages')).toEqual(['Pages of Cost survey: 48']);
});

test('the board scrolls while a card is held at its edge', async ({ device, page }) => {
  await openDatabase(device, buildReadingList());
  await selectTab(device, 'Board');

  await liftCard(device, 'Cost survey');
  await page.mouse.move(385, 400, { steps: 5 });
  await expect(getBoardColumn(device, 'No value')).toBeInViewport({ ratio: 0.9 });
  await page.mouse.up();

  await expect(getBoardColumn(device, 'No value')).toContainText('Cost survey');
});

test('a row keeps its position until its edit ends', async ({ device }) => {
  const database = buildDatabase({ Note: 'text' }, [
    ['First', 'a'],
    ['Second', 'b'],
  ]);
  const propertyId = database.getProperty('Note').id;
  await openDatabase(device, database, { filters: [{ propertyId, op: 'equals', value: 'a' }] });

  await device.pressButton('Note of First: a');
  await device.getField('Note of First').fill('z');
  await expect(device.getText('0 of 2 rows')).toBeVisible();
  await expect(device.getField('Note of First')).toBeFocused();
  await device.getField('Note of First').press('Enter');

  await expect(device.getText('No matching rows')).toBeVisible();
});

test('a new row is prefilled to pass the filters, and opens with its properties', async ({ device }) => {
  const database = buildReadingList();
  await openDatabase(device, database, {
    filters: [{ propertyId: database.getProperty('Pages').id, op: 'gte', value: 40 }],
  });

  await device.pressButton('New row');
  await device.getField('Title').fill('Sodium outlook');
  await device.getField('Title').press('Enter');
  await device.pressButton('Sodium outlook');

  await expect(device.getButton('Edit property Pages')).toBeVisible();
  await expect(device.getButton('Pages of Sodium outlook: 40')).toBeVisible();
});

test.describe('in UTC+13', () => {
  test.use({ timezoneId: 'Pacific/Tongatapu' });

  test('a row without a date is moved to a calendar day', async ({ device, page }) => {
    await openDatabase(device, buildReadingList());
    await selectTab(device, 'Calendar');

    await page.getByRole('checkbox', { name: 'No date · 3' }).click();
    await device.pressButton('Actions for Dry coating');
    await device.pressButton('Move to another day');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /day, 15 / })
      .click();

    await expect(device.getButton(/day, 15 .*, 1 row/)).toBeVisible();
  });
});
