import type { PropertyType } from '../../src/domain/databases/databaseTypes';
import { parseCell } from '../../src/domain/databases/values/convertValue';
import { researchSample } from '../../src/domain/samples/researchSample';
import { tasksSample } from '../../src/domain/samples/tasksSample';
import { DatabaseModel } from '../../src/services/databases/DatabaseModel';
import { changePropertyType } from '../../src/services/databases/properties';
import { setCellValue } from '../../src/services/databases/rows';
import { purgePages } from '../../src/services/pages/trash';
import { addSampleWorkspace, removeSampleWorkspace } from '../../src/services/samples/sampleWorkspace';
import { listPageBlocks } from '../../src/storage/pages/blockRepository';
import { addDatabase, readColumnTexts } from '../support/databases';
import type { TestWorkspace } from '../support/openTestWorkspace';
import { editBlockText, readBlockTexts } from '../support/records';
import { openDevicePair, synchronizeDevices } from './devices';

function countRecords({ database }: TestWorkspace) {
  const tables = [
    'pages',
    'blocks',
    'footnotes',
    'properties',
    'property_options',
    'row_values',
    'views',
    'block_conflicts',
  ];
  return Promise.all(
    tables.map(table => database.query(`SELECT count(*) AS ${table} FROM ${table} WHERE deleted_at IS NULL`)),
  );
}

it.each<[PropertyType, PropertyType, string]>([
  ['text', 'number', '42'],
  ['text', 'select', 'Brand new'],
  ['select', 'text', '2'],
  ['select', 'multiSelect', '2'],
])('converts a %s value that arrives after the property became %s', async (oldType, type, lateText) => {
  const { phone, tablet } = await openDevicePair();
  const { databaseId, rowIds, getProperty } = await addDatabase(phone, { Value: oldType }, [
    ['A', '1'],
    ['B', '2'],
  ]);
  const property = getProperty('Value');
  await synchronizeDevices(phone, tablet);
  await changePropertyType(phone, { databaseId, propertyId: property.id, type });
  await synchronizeDevices(phone);

  jest.spyOn(tablet.platform, 'getTime').mockReturnValueOnce(Date.now() + 60_000);
  await setCellValue(tablet, rowIds[0], property, parseCell(lateText, property));
  await synchronizeDevices(tablet, phone);
  await new DatabaseModel(phone, databaseId).refresh();

  expect(await readColumnTexts(phone, databaseId, 'Value')).toEqual([lateText, '2']);
});

it.each<[PropertyType, PropertyType, string, string]>([
  ['text', 'number', '1', '1234.5'],
  ['text', 'number', 'unknown', '12'],
  ['text', 'select', '1', 'Brand new'],
  ['select', 'text', '1', '2'],
  ['select', 'multiSelect', '1', '2'],
])('keeps an offline edit that precedes a change from %s to %s of "%s"', async (oldType, type, oldText, editedText) => {
  const { phone, tablet } = await openDevicePair();
  const { databaseId, rowIds, getProperty } = await addDatabase(phone, { Value: oldType }, [
    ['A', oldText],
    ['B', '2'],
  ]);
  const property = getProperty('Value');
  await synchronizeDevices(phone, tablet);

  await setCellValue(tablet, rowIds[0], property, parseCell(editedText, property));
  await changePropertyType(phone, { databaseId, propertyId: property.id, type });
  await synchronizeDevices(phone, tablet, phone);
  await new DatabaseModel(phone, databaseId).refresh();

  expect(await readColumnTexts(phone, databaseId, 'Value')).toEqual([editedText, '2']);
});

it('keeps an offline edit that precedes an undone type change', async () => {
  const { phone, tablet } = await openDevicePair();
  const { databaseId, rowIds, getProperty } = await addDatabase(phone, { Value: 'text' }, [['A', 'Old']]);
  const property = getProperty('Value');
  await synchronizeDevices(phone, tablet);

  await setCellValue(tablet, rowIds[0], property, 'New');
  const undoChange = await changePropertyType(phone, { databaseId, propertyId: property.id, type: 'select' });
  await undoChange();
  await synchronizeDevices(phone, tablet, phone);

  expect(await readColumnTexts(phone, databaseId, 'Value')).toEqual(['New']);
});

it('changes nothing when a second device also adds the samples offline', async () => {
  const { phone, tablet } = await openDevicePair();
  await addSampleWorkspace(phone);
  const [block] = await listPageBlocks(phone.database, researchSample.rootPageId);
  await editBlockText(phone, block.id, 'My own words');
  const expectedCounts = await countRecords(phone);

  await addSampleWorkspace(tablet);
  await synchronizeDevices(phone, tablet);

  expect(await countRecords(tablet)).toEqual(expectedCounts);
  expect(await readBlockTexts(tablet, researchSample.rootPageId)).toContain('My own words');
});

it('adds the samples again after they were deleted for good', async () => {
  const { phone, tablet } = await openDevicePair();
  await addSampleWorkspace(phone);
  const expectedCounts = await countRecords(phone);
  await removeSampleWorkspace(phone);
  await purgePages(phone, [tasksSample.rootPageId, researchSample.rootPageId]);

  await addSampleWorkspace(phone);
  await synchronizeDevices(phone, tablet);

  expect(await countRecords(tablet)).toEqual(expectedCounts);
});
