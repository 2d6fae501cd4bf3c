import { addDatabase } from '../../../test/support/databases';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { listViews } from '../../storage/databases/schemaRepository';
import { readViewRows } from './rows';
import { deleteView, duplicateView, updateView } from './views';

async function openViews() {
  const workspace = await openTestWorkspace();
  const { databaseId, getProperty } = await addDatabase(workspace, { Pages: 'number' }, [
    ['A', '1'],
    ['B', '20'],
    ['C', '30'],
  ]);
  const readViews = () => listViews(workspace.database, databaseId);
  return { workspace, readViews, views: await readViews(), propertyId: getProperty('Pages').id };
}

it('refuses a fourth sort', async () => {
  const { workspace, views } = await openViews();
  const sorts = ['a', 'b', 'c', 'd'].map(propertyId => ({ propertyId, dir: 'asc' as const }));

  await expect(updateView(workspace, views[0].id, { sorts })).rejects.toThrow('A view can have up to 3 sorts.');
});

it('duplicates a view with its settings', async () => {
  const { workspace, views, propertyId, readViews } = await openViews();
  const filters = [{ propertyId, op: 'gt', value: 10 }];

  await duplicateView(workspace, { ...views[0], filters });

  expect((await readViews()).at(-1)).toMatchObject({ name: 'Table copy', kind: 'table', filters });
});

it('refuses to delete the last view', async () => {
  const { workspace, views } = await openViews();
  await deleteView(workspace, views[0]);
  await deleteView(workspace, views[1]);

  await expect(deleteView(workspace, views[2])).rejects.toThrow('at least one view');
});

it('reads the rows that a view shows', async () => {
  const { workspace, views, propertyId } = await openViews();

  const { rows } = await readViewRows(workspace, {
    ...views[0],
    filters: [{ propertyId, op: 'gt', value: 10 }],
    sorts: [{ propertyId, dir: 'desc' }],
  });

  expect(rows.map(row => row.title)).toEqual(['C', 'B']);
});
