import { readFileSync } from 'node:fs';
import { createMemoryDatabases } from '../../test/fakes/core/createMemoryDatabases';
import { createFakePlatform } from '../../test/fakes/createFakePlatform';
import { openTestWorkspace } from '../../test/support/openTestWorkspace';
import { createId } from '../domain/records/recordIds';
import { queryRecords } from './replica/recordQueries';
import { recordTables } from './replica/recordTables';
import storedQueue from './testdata/version1/queue.json';
import expectedRecords from './testdata/version1/records.json';

/** Opens the version 1 replica and queue. The last queued action has not reached the replica. */
async function openStoredWorkspace() {
  const fileName = `/${createId()}.sqlite`;
  globalThis.sqlite.capi.sqlite3_js_posix_create_file(
    fileName,
    new Uint8Array(readFileSync(`${__dirname}/testdata/version1/replica.sqlite`)),
  );
  const platform = { ...createFakePlatform(), databases: createMemoryDatabases(fileName) };
  await platform.openKeyValueStore(storedQueue.storeName).setMany(storedQueue.entries);
  return openTestWorkspace(platform);
}

it('reads every record of a version 1 replica and queue', async () => {
  const { database } = await openStoredWorkspace();

  const records = {};
  for (const entity of Object.keys(expectedRecords)) {
    records[entity] = await queryRecords(database, entity, `SELECT * FROM ${recordTables[entity].name} ORDER BY id`);
  }

  expect(records).toMatchObject(expectedRecords);
});

it('keeps every action of a version 1 queue, with its attempts', async () => {
  const { queue } = await openStoredWorkspace();

  expect(queue.entries.getState()).toMatchObject([
    { excerpt: 'Edited offline 😀', attempts: 5 },
    { excerpt: 'Only in the queue', attempts: 0 },
  ]);
});
