import { createMemoryDatabases } from '../../../test/fakes/core/createMemoryDatabases';
import { runMigrations } from './runMigrations';

const createTable = {
  name: 'notes-1',
  statements: ['CREATE TABLE notes (text TEXT)', "INSERT INTO notes VALUES ('kept')"],
};
const addColumn = { name: 'notes-2', statements: ['ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 0'] };

it('applies only the migrations that the database lacks', async () => {
  const database = await createMemoryDatabases().open('test');
  await runMigrations(database, [createTable]);

  await runMigrations(database, [createTable, addColumn]);

  expect(await database.query('SELECT * FROM notes')).toEqual([{ text: 'kept', rank: 0 }]);
});

it('refuses a database that a newer version migrated', async () => {
  const database = await createMemoryDatabases().open('test');
  await runMigrations(database, [createTable, addColumn]);

  await expect(runMigrations(database, [createTable])).rejects.toThrow('newer version');
});
