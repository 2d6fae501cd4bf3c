import { addCleanup } from '../../../test/support/cleanup';
import { addDatabase } from '../../../test/support/databases';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { addPage } from '../../../test/support/records';
import { buildViewQuery, listResultRows } from '../../domain/databases/views/viewResult';
import { readSchema } from '../../storage/databases/schemaRepository';
import { movePage } from '../pages/movePage';
import { trashPage } from '../pages/trash';
import { DatabaseModel } from './DatabaseModel';
import { createRow, setCellValue } from './rows';

async function openModel() {
  const workspace = await openTestWorkspace();
  const database = await addDatabase(workspace, { Pages: 'number' }, [
    ['A', '1'],
    ['B', '2'],
    ['C', '3'],
  ]);
  const property = database.getProperty('Pages');
  const schema = await readSchema(workspace.database, database.databaseId);
  const sorts = [{ propertyId: property.id, dir: 'asc' as const }];
  const query = buildViewQuery({ ...schema.views[0], sorts }, schema.properties, '2027-01-09');
  const model = new DatabaseModel(workspace, database.databaseId);
  addCleanup(model.start());

  async function readTitles() {
    await model.refresh();
    return listResultRows(model.getViewResult(query)).map(row => row.title);
  }
  await readTitles();
  return { ...database, workspace, model, schema, property, readTitles };
}

it('moves an edited row to its sorted position', async () => {
  const { workspace, rowIds, property, readTitles } = await openModel();

  await setCellValue(workspace, rowIds[0], property, 2.5);

  expect(await readTitles()).toEqual(['B', 'A', 'C']);
});

it('keeps the objects of the other rows, so that they do not render again', async () => {
  const { workspace, model, rowIds, property } = await openModel();
  const otherRow = model.findRow(rowIds[1]);

  await setCellValue(workspace, rowIds[0], property, 9);
  await model.refresh();

  expect(model.findRow(rowIds[1])).toBe(otherRow);
});

it('shows a new row with its values', async () => {
  const { workspace, schema, property, readTitles } = await openModel();

  await createRow(workspace, schema, { title: 'New', [property.id]: 0 });

  expect(await readTitles()).toEqual(['New', 'A', 'B', 'C']);
});

it('shows a page that is moved into the database', async () => {
  const { workspace, databaseId, readTitles } = await openModel();
  const { pageId } = await addPage(workspace, { title: 'Moved' });

  await movePage(workspace, pageId, databaseId);

  expect(await readTitles()).toEqual(['A', 'B', 'C', 'Moved']);
});

it('drops rows that are trashed or moved out', async () => {
  const { workspace, rowIds, readTitles } = await openModel();

  await trashPage(workspace, rowIds[0]);
  await movePage(workspace, rowIds[1], null);

  expect(await readTitles()).toEqual(['C']);
});

it('recovers from a failed read on the next refresh', async () => {
  const { workspace, databaseId } = await openModel();
  const model = new DatabaseModel(workspace, databaseId);
  jest.spyOn(workspace.platform, 'logError').mockImplementation(() => {});
  jest.spyOn(workspace.database, 'query').mockRejectedValueOnce(new Error('disk I/O error'));
  await model.refresh();
  expect(model.state.getState().error).toEqual(new Error('disk I/O error'));

  await model.refresh();

  expect(model.state.getState().content?.rows).toHaveLength(3);
});
