import type { StoreApi } from 'zustand/vanilla';
import type { KeyValueStore, SqlDatabaseFactory } from '../../../src/platform/storage';
import { addDeviceSwitch } from '../deviceControls';

interface Stores {
  databases: SqlDatabaseFactory;
  openKeyValueStore(name: string): KeyValueStore;
}

function waitUntilOff(deviceSwitch: StoreApi<boolean>): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = deviceSwitch.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** Adds switches that block or fail the stores. The errors start with "Simulated", so that tests can expect them. */
export function addStorageFaults({ databases, openKeyValueStore }: Stores): Stores {
  const blocksReads = addDeviceSwitch('Block reads', false, { isPersisted: false });
  const failsReads = addDeviceSwitch('Fail reads', false, { isPersisted: false });
  const isDiskFull = addDeviceSwitch('Disk full', false, { isPersisted: false });

  async function runWrite(write: () => Promise<void>): Promise<void> {
    if (isDiskFull.getState()) throw new Error('Simulated fault: database or disk is full');
    await write();
  }

  return {
    databases: {
      ...databases,
      async open(name) {
        const database = await databases.open(name);
        return {
          ...database,
          async query(sql, parameters) {
            if (blocksReads.getState()) await waitUntilOff(blocksReads);
            if (failsReads.getState()) throw new Error('Simulated fault: disk I/O error');
            return database.query(sql, parameters);
          },
          executeBatch: statements => runWrite(() => database.executeBatch(statements)),
        };
      },
    },
    openKeyValueStore(name) {
      const store = openKeyValueStore(name);
      return {
        getItem: key => store.getItem(key),
        getMany: keys => store.getMany(keys),
        getAllKeys: () => store.getAllKeys(),
        setItem: (key, value) => runWrite(() => store.setItem(key, value)),
        setMany: entries => runWrite(() => store.setMany(entries)),
        removeItem: key => store.removeItem(key),
        removeMany: keys => store.removeMany(keys),
        clear: () => store.clear(),
      };
    },
  };
}
