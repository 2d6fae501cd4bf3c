import { Mutex } from 'async-mutex';
import { z, type ZodType } from 'zod';
import { getByteLength } from '../../domain/text/getByteLength';
import type { KeyValueStore } from '../../platform/storage';
import { readPreference, type Preference } from '../preferences';

export interface ResponseCacheLimits {
  maxEntryBytes: number;
  maxTotalBytes: number;
  maxEntryCount: number;
}

/** AsyncStorage on Android cannot read a value of 2 MB. */
const DEFAULT_LIMITS: ResponseCacheLimits = { maxEntryBytes: 1_900_000, maxTotalBytes: 16_000_000, maxEntryCount: 600 };

/** Lists the entries, most recently written first. */
const indexPreference: Preference<{ key: string; byteCount: number }[]> = {
  key: 'market.index',
  schema: z.array(z.object({ key: z.string(), byteCount: z.number() })),
  defaultValue: [],
};

function getEntryKey(path: string): string {
  return `market.response:${path}`;
}

/** Keeps market responses for offline use, and evicts the least recently written ones beyond its limits. */
export class ResponseCache {
  private readonly writeMutex = new Mutex();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly limits: ResponseCacheLimits = DEFAULT_LIMITS,
  ) {}

  readResponse<Data>(path: string, schema: ZodType<Data>): Promise<Data | null> {
    return readPreference<Data | null>(this.storage, { key: getEntryKey(path), schema, defaultValue: null });
  }

  /** Does nothing for a response above `maxEntryBytes`. */
  async writeResponse(path: string, data: unknown): Promise<void> {
    const { maxEntryBytes, maxTotalBytes, maxEntryCount } = this.limits;
    const key = getEntryKey(path);
    const json = JSON.stringify(data);
    const byteCount = getByteLength(json);
    if (byteCount > maxEntryBytes) return;

    await this.writeMutex.runExclusive(async () => {
      const otherEntries = (await readPreference(this.storage, indexPreference)).filter(entry => entry.key !== key);
      const entries = [{ key, byteCount }, ...otherEntries];
      let totalBytes = 0;
      const keptEntries = entries
        .slice(0, maxEntryCount)
        .filter(entry => (totalBytes += entry.byteCount) <= maxTotalBytes);
      const evictedKeys = entries.slice(keptEntries.length).map(entry => entry.key);
      // Evicting first means that an interruption leaves no entry that the index does not list.
      if (evictedKeys.length > 0) await this.storage.removeMany(evictedKeys);
      await this.storage.setMany({ [key]: json, [indexPreference.key]: JSON.stringify(keptEntries) });
    });
  }
}
