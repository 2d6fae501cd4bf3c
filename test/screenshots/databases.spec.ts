import { range } from 'es-toolkit';
import { buildCellChange } from '../../src/domain/databases/databaseChanges';
import { viewKinds } from '../../src/domain/databases/views/viewSettings';
import { addDays } from '../../src/domain/dates/addDays';
import { formatCalendarDay } from '../../src/domain/dates/formatDates';
import { deleteRecord } from '../../src/domain/records/recordChanges';
import { deriveSampleId } from '../../src/domain/samples/samplePages';
import { tasksSample } from '../../src/domain/samples/tasksSample';
import { liftCard, openDatabase, selectTab } from '../e2e/databaseSteps';
import type { Device } from '../e2e/Device';
import { expect, test } from '../e2e/fixtures';
import { buildDatabase } from '../support/databases';
import { captureReadStates, captureScreen, captureScreenAtAllWidths } from './captureScreen';

async function openSampleTasks(device: Device) {
  await device.pressButton('Add sample workspace');
  await expect(device.getText('Samples added')).toBeVisible();
  await device.openScreen('Page', { pageId: tasksSample.rootPageId });
  await expect(device.getText('Samples added')).toBeHidden();
}

/** Presses each button in turn, waits for `expectedText` and captures the screen. */
async function captureAfter(device: Device, buttons: (string | RegExp)[], expectedText: string | RegExp, name: string) {
  for (const button of buttons) await device.pressButton(button);
  await expect(device.getText(expectedText)).toBeVisible();
  await captureScreen(device, `databases/${name}`);
}

test('database table and sample pages', async ({ device }) => {
  await openSampleTasks(device);
  await captureScreenAtAllWidths(device, 'databases/table');
  await captureAfter(device, ['Status of Size a reservoir:'], 'Edit options', 'cell-select');
  await captureAfter(device, ['Close', 'Due of Size a reservoir:'], 'Clear date', 'cell-date');
  await captureAfter(device, ['Close', 'Topics of Build the cost model:'], 'Edit options', 'cell-multi-select');
  await device.pressButton('Close');
  await device.pressButton('Hours of Size a reservoir:');
  await device.getField('Hours of Size a reservoir').fill('12 apples');
  await captureScreen(device, 'databases/cell-number-invalid');
  await device.getField('Hours of Size a reservoir').fill('3');
  await device.page.keyboard.press('Enter');
  await captureAfter(device, ['Total of Hours:'], 'Average', 'column-total');
  await captureAfter(device, ['Close', 'Add property'], 'New property', 'property-new');
  await captureAfter(device, ['Close', 'Column Status'], 'Group by this', 'column-menu');
  await captureAfter(device, ['Group by this', 'Group Doing,'], 'No value', 'table-grouped');
  await captureAfter(device, ['Draft the briefing'], 'Add property', 'row-page');
  await device.openScreen('Page', { pageId: deriveSampleId('Energy storage') });
  await captureAfter(device, [], 'The answer so far', 'sample-overview');
  await device.openScreen('Page', { pageId: deriveSampleId('Pumped hydro') });
  await captureAfter(device, [], 'How much water?', 'sample-research');
});

test('database board and calendar', async ({ device, page }) => {
  await openSampleTasks(device);
  await selectTab(device, 'Board');
  await captureScreenAtAllWidths(device, 'databases/board');
  await liftCard(device, 'Check the figures');
  await page.mouse.move(305, 400, { steps: 5 });
  await captureScreen(device, 'databases/board-dragging');
  await page.mouse.up();
  await liftCard(device, 'Draft the briefing');
  await page.mouse.move(150, 600, { steps: 5 });
  await captureScreen(device, 'databases/board-reordering');
  await page.mouse.up();
  await captureAfter(device, ['Actions for Draft the briefing'], 'Move to another column', 'row-menu');
  await captureAfter(device, ['Rename'], 'Rename row', 'row-rename');
  await captureAfter(device, ['Close', 'Add row'], 'New row', 'row-new');
  await device.pressButton('Close');
  await selectTab(device, 'Calendar');
  await captureScreenAtAllWidths(device, 'databases/calendar');
  await page.getByRole('checkbox', { name: 'No date' }).click();
  await captureAfter(device, [], 'Rows without a date', 'calendar-no-date');
  await captureAfter(device, ['Add view'], 'New view', 'view-new');
  await captureAfter(device, ['Close', 'Page actions'], 'Edit properties', 'database-menu');
});

test('database view settings and properties', async ({ device, page }) => {
  await openSampleTasks(device);
  await captureAfter(device, ['View settings', 'Add filter'], 'Filter by', 'filter-new');
  await device.pressButton('Hours');
  await selectTab(device, '>');
  await device.getField('Value').fill('2');
  await captureScreen(device, 'databases/filter-number');
  await captureAfter(device, ['Done', 'Add filter', 'Due'], 'Filter by Due', 'filter-date');
  await selectTab(device, 'within');
  await device.getField('Days from today').fill('7');
  await captureAfter(device, [], /Today through \w+ \d/, 'filter-within');
  await captureAfter(device, ['Done', 'Group by'], 'Group by', 'view-group');
  await page.getByRole('radio', { name: 'None' }).click();
  await captureAfter(device, ['Visible properties'], 'Edit properties', 'view-visibility');
  await captureAfter(device, ['Done', 'Add sort', 'Status', 'Add sort', 'Title', 'Add sort'], 'up to 3', 'sort-limit');
  await expect(device.getText('up to 3')).toBeHidden();
  await captureScreenAtAllWidths(device, 'databases/view-sheet');
  await captureAfter(device, ['Rename, export or delete'], 'Delete view', 'view-menu');
  await captureAfter(device, ['Rename'], 'Rename view', 'view-rename');
  await captureAfter(device, ['Close', 'Page actions', 'Edit properties'], 'in this order', 'properties');
  await captureAfter(device, ['Topics Multi-select'], 'Add option', 'property');
  await device.pressButton('Add option');
  await device.getField('Name').fill('hydro');
  await captureAfter(device, [/^Add$/], 'already exists', 'option-duplicate');
  await device.getField('Name').fill('');
  await captureAfter(device, ['Close', 'Name'], 'Rename property', 'property-rename');
  await captureAfter(device, ['Close', 'Hydro'], 'Delete option', 'option-menu');
  await captureAfter(device, ['Change colour'], 'Indigo', 'option-color');
  await captureAfter(device, ['Close', 'Type'], 'Property type', 'property-type');
  await page.getByRole('radio', { name: 'Select', exact: true }).click();
  await captureAfter(device, [], 'will be shortened', 'type-change');
});

test('database wizard and empty states', async ({ device }) => {
  const { pageId } = await device.addPage({ title: 'Papers' });
  for (const [order, pageCount] of ['12', '30', 'about twenty', '8', '41'].entries()) {
    await device.addPage({ title: `Paper ${order + 1}`, parentId: pageId, order }, [
      `Pages: ${pageCount}`,
      `Due: 0${order + 3}/04/2027`,
    ]);
  }
  await device.openScreen('ConvertDatabase', { pageId });
  await captureScreenAtAllWidths(device, 'databases/wizard');
  await device.getText('day first').scrollIntoViewIfNeeded();
  await captureScreen(device, 'databases/wizard-question');
  await device.getText('day first').click();
  await captureAfter(device, ['Back'], 'Discard your changes?', 'wizard-discard');
  await captureAfter(device, ['Keep editing', 'Create database'], '5 rows', 'wizard-result');

  await device.openScreen('ConvertDatabase', { pageId: (await device.addPage({ title: 'Suppliers' })).pageId });
  await captureAfter(device, [], 'an empty database', 'wizard-empty');
  await captureAfter(device, ['Create database'], 'No rows yet', 'table-empty');
  await selectTab(device, 'Calendar');
  await captureAfter(device, [], 'needs a date', 'calendar-no-property');
  await selectTab(device, 'Board');
  await captureAfter(device, [], 'needs a select', 'board-no-property');
  await captureAfter(device, ['Page actions', 'Edit properties'], 'No properties yet', 'properties-empty');
  await captureAfter(device, ['Back', 'Create a Status property'], 'In progress', 'board-empty');
});

test('database with long and non-Latin text', async ({ device }) => {
  const rows = [
    ['固体電池の界面安定性についての長い調査報告書', 'Waiting for a reply from the supplier', '电池, 材料, 成本'],
    ['ملاحظات عن تخزين الطاقة', 'تم', 'طاقة'],
    ['', 'تم'],
  ];
  const title = 'A reading list with a title that is much too long for one line';
  await openDatabase(
    device,
    buildDatabase({ 'Current stage of the review': 'select', Tags: 'multiSelect' }, rows, title),
  );
  await captureAfter(device, [], '3 rows', 'table-long-text');
  await selectTab(device, 'Board');
  await captureScreen(device, 'databases/board-long-text');
  await selectTab(device, 'Table');
  await captureAfter(device, [/^固体電池/], 'Add property', 'row-page-long-text');
  await device.pressButton('Back');
  await device.pressButton('Search this database');
  await device.getField('Search titles and cells').fill('graphene');
  await captureAfter(device, [], 'No matching rows', 'table-no-matches');
});

function buildSuppliers() {
  return buildDatabase(
    { Price: 'number', Note: 'text', Stage: 'select', Topics: 'multiSelect', Visited: 'checkbox', Site: 'url' },
    [
      [
        'Northvolt',
        '48',
        'Ships separator samples in March, if the order is placed before the end of January.',
        'Quoted',
        'Cells, Packs',
        'Yes',
        'https://example.com/cells',
      ],
      ['Ionworks', '10', '03/04/2027', 'Contacted', 'Cells'],
    ],
    'Suppliers',
  );
}

test('database filters of each type', async ({ device, page }) => {
  await openDatabase(device, buildSuppliers());
  await captureAfter(device, ['Note of Northvolt:'], 'Edit text', 'cell-long-text');
  await captureAfter(device, ['Done', 'View settings', 'Add filter', 'Note'], 'Filter by Note', 'filter-text');
  await captureAfter(device, ['Done', 'Add filter', 'Stage'], 'Filter by Stage', 'filter-select');
  await page.getByRole('radio', { name: 'Contacted' }).click();
  await captureAfter(device, ['Done', 'Add filter', 'Topics'], 'Filter by Topics', 'filter-multi-select');
  await captureAfter(device, ['Done', 'Add filter', 'Visited'], 'Filter by Visited', 'filter-checkbox');
  await captureAfter(device, ['Done'], 'Unfinished', 'filter-unfinished');
  await captureAfter(device, ['Close'], 'hide every row', 'table-filtered-out');
  await page.getByRole('checkbox', { name: 'Stage is Contacted' }).click();
  await captureAfter(device, [], 'Filter by Stage', 'filter-from-chip');
  await captureAfter(device, [/^Remove$/], '1 of 2 rows', 'table-filtered');
  await selectTab(device, 'Board');
  await captureAfter(device, ['View settings', 'Add sort'], 'Sort by', 'sort-new');
  await device.pressButton(/^Price$/);
  await device.pressButton('Close');
  await liftCard(device, 'Northvolt');
  await page.mouse.move(150, 600, { steps: 5 });
  await page.mouse.up();
  await captureAfter(device, [], 'Remove sort', 'board-sorted');
});

test('database loading and errors', async ({ device }) => {
  const { databaseId, changes, getProperty } = buildSuppliers();
  const otherDatabase = buildSuppliers();
  await device.commitChanges([...changes, ...otherDatabase.changes]);
  const { pageId } = await device.addPage({ title: 'Papers' });
  await captureReadStates(device, 'databases/wizard', () => device.openScreen('ConvertDatabase', { pageId }));
  await captureReadStates(device, 'databases/properties', () =>
    device.openScreen('DatabaseProperties', { databaseId: otherDatabase.databaseId }),
  );
  const propertyId = getProperty('Stage').id;
  await captureReadStates(device, 'databases/property', () =>
    device.openScreen('DatabaseProperty', { databaseId, propertyId }),
  );
  await device.commitChanges([deleteRecord('property', propertyId)]);
  await captureAfter(device, [], 'was deleted', 'property-deleted');

  // The first visit caches the page, so that the second one waits only for the rows.
  await device.openScreen('Page', { pageId: databaseId });
  await expect(device.getText('2 rows')).toBeVisible();
  await device.pressButton('Back');
  await captureReadStates(device, 'databases/table', () => device.openScreen('Page', { pageId: databaseId }));
  await expect(device.getText('2 rows')).toBeVisible();
});

test('database failed saves, offline and in the trash', async ({ device }) => {
  const database = buildSuppliers();
  await device.openScreen('ConvertDatabase', { pageId: (await device.addPage({ title: 'Papers' })).pageId });
  await device.setSwitch('Disk full', true);
  await captureAfter(device, ['Create database'], 'free space', 'wizard-failed-save');
  await device.setSwitch('Disk full', false);

  await openDatabase(device, database);
  const textProperty = { ...database.getProperty('Price'), type: 'text' as const };
  await device.commitChanges([buildCellChange(database.rowIds[1], textProperty, 'Ask Ada')]);
  await device.pressButton('Price of Northvolt:');
  await device.setSwitch('Disk full', true);
  await device.getField('Price of Northvolt').fill('52');
  await device.page.keyboard.press('Enter');
  await captureAfter(device, [], 'Not saved', 'cell-failed-save');
  await expect(device.getText('free space')).toBeHidden();
  await device.pressButton('New row');
  await device.getField('Title').fill('Cellforce');
  await captureAfter(device, [/^Add$/], 'free space', 'row-new-failed-save');
  await device.setSwitch('Disk full', false);

  await device.setSwitch('Airplane mode', true);
  await device.pressButton(/^Add$/);
  await expect(device.getText('Row added')).toBeVisible();
  await expect(device.getText('Row added')).toBeHidden();
  await captureAfter(device, [], '3 rows', 'table-offline');
  await device.setSwitch('Airplane mode', false);
  await device.commitChanges([deleteRecord('page', database.databaseId)]);
  await captureAfter(device, [], 'in the trash', 'table-in-trash');
  await device.pressButton('Restore');
  await device.commitChanges(viewKinds.map(kind => deleteRecord('view', database.getViewId(kind))));
  await captureAfter(device, [], 'No views yet', 'views-empty');
});

test('database with 1,200 rows', async ({ device }) => {
  const today = formatCalendarDay(Date.now());
  const rows = range(1200).map(index => [
    `Cell test ${index + 1}`,
    index % 10 === 9 ? 'Failed' : 'Passed',
    addDays(today, (index % 40) - 20),
  ]);
  await device.setSwitch('Airplane mode', true);
  await openDatabase(device, buildDatabase({ Result: 'select', Day: 'date' }, rows, 'Cell tests'));
  await captureAfter(device, [], /^Cell test 1$/, 'table-large');
  await selectTab(device, 'Board');
  await captureAfter(device, [], /^1,?080$/, 'board-large');
  await selectTab(device, 'Calendar');
  await captureAfter(device, [], /^Cell test 21$/, 'calendar-large');
});
