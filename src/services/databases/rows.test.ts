import { addDatabase, readColumnTexts } from '../../../test/support/databases';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { listRows } from '../../storage/databases/rowRepository';
import { moveRow } from './rows';

async function openBoard() {
  const workspace = await openTestWorkspace();
  const { databaseId, getProperty } = await addDatabase(workspace, { Status: 'select' }, [
    ['A', 'Todo'],
    ['B', 'Todo'],
    ['C', 'Todo'],
    ['D', 'Done'],
  ]);
  const property = getProperty('Status');
  const readRows = () => listRows(workspace.database, { databaseId, properties: [property] });
  const rows = await readRows();
  const readTitles = async () => (await readRows()).map(row => row.title).join('');
  return { workspace, databaseId, property, rows, todoRows: rows.slice(0, 3), readTitles };
}

it.each([
  [0, 'BACD'],
  [1, 'ABCD'],
  [2, 'ABCD'],
])('moves the second card of a column to gap %d', async (gapIndex, expected) => {
  const { workspace, todoRows, readTitles } = await openBoard();

  await moveRow(workspace, todoRows[1], { position: { groupRows: todoRows, gapIndex } });

  expect(await readTitles()).toBe(expected);
});

it('moves a card below a later one', async () => {
  const { workspace, todoRows, readTitles } = await openBoard();

  await moveRow(workspace, todoRows[0], { position: { groupRows: todoRows, gapIndex: 2 } });

  expect(await readTitles()).toBe('BACD');
});

it('inserts a card between the cards of another column', async () => {
  const { workspace, databaseId, property, rows, todoRows, readTitles } = await openBoard();

  await moveRow(workspace, rows[3], {
    cell: { property, value: property.options[0].id },
    position: { groupRows: todoRows, gapIndex: 1 },
  });

  expect(await readTitles()).toBe('ADBC');
  expect(await readColumnTexts(workspace, databaseId, 'Status')).toEqual(['Todo', 'Todo', 'Todo', 'Todo']);
});

it('keeps the page order of a card that is dropped in an empty column', async () => {
  const { workspace, property, rows, readTitles } = await openBoard();

  await moveRow(workspace, rows[0], { cell: { property, value: null }, position: { groupRows: [], gapIndex: 0 } });

  expect(await readTitles()).toBe('ABCD');
});
