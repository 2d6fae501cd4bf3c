import type { FakePlatform } from '../../fakes/createFakePlatform';

export class StorageFault extends Error {}

/** Makes a device's SQLite and key-value writes fail from a chosen write on, as a crash or a full disk does. */
export class FaultyStorage {
  private remainingWriteCount = Infinity;

  failAfterWrites(writeCount: number) {
    this.remainingWriteCount = writeCount;
  }

  allowWrites() {
    this.remainingWriteCount = Infinity;
  }

  wrapPlatform(platform: FakePlatform): FakePlatform {
    const { databases, openKeyValueStore } = platform;
    return {
      ...platform,
      databases: { ...databases, open: async name => this.wrapWrites(await databases.open(name), ['executeBatch']) },
      openKeyValueStore: name =>
        this.wrapWrites(openKeyValueStore(name), ['setItem', 'setMany', 'removeItem', 'removeMany']),
    };
  }

  private wrapWrites(store, methodNames: string[]) {
    const wrappedStore = { ...store };
    for (const methodName of methodNames) {
      wrappedStore[methodName] = async (...parameters) => {
        if (this.remainingWriteCount === 0) throw new StorageFault(`${methodName} failed`);
        this.remainingWriteCount -= 1;
        return store[methodName](...parameters);
      };
    }
    return wrappedStore;
  }
}
