import type { KeyValueStore, SecureStore } from '../../../src/platform/storage';

export function createFakeKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries => Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
    clear: async () => values.clear(),
  };
}

export function createFakeSecureStore(storage: KeyValueStore = createFakeKeyValueStore()): SecureStore {
  return {
    getSecret: key => storage.getItem(key),
    setSecret: (key, value) => storage.setItem(key, value),
    removeSecret: key => storage.removeItem(key),
    listKeys: () => storage.getAllKeys(),
  };
}
