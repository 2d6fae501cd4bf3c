import type { SecureStore } from '../platform/storage';

/** Returns a view of `secureStore` that holds only the keys of `scope`. */
export function scopeSecureStore(secureStore: SecureStore, scope: string): SecureStore {
  const prefix = `${scope}.`;
  return {
    getSecret: key => secureStore.getSecret(prefix + key),
    setSecret: (key, value) => secureStore.setSecret(prefix + key, value),
    removeSecret: key => secureStore.removeSecret(prefix + key),
    async listKeys() {
      const keys = await secureStore.listKeys();
      return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
    },
  };
}
