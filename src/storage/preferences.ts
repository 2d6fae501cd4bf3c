import type { ZodType } from 'zod';
import type { KeyValueStore } from '../platform/storage';

/** A JSON value that stays on this device. */
export interface Preference<Value> {
  key: string;
  schema: ZodType<Value>;
  defaultValue: Value;
}

/** Returns `defaultValue` when the stored value is missing or does not match `schema`. */
export async function readPreference<Value>(
  storage: KeyValueStore,
  { key, schema, defaultValue }: Preference<Value>,
): Promise<Value> {
  const json = await storage.getItem(key);
  if (json === null) return defaultValue;
  const result = schema.safeParse(JSON.parse(json));
  return result.success ? result.data : defaultValue;
}

export function writePreference<Value>(
  storage: KeyValueStore,
  { key }: Preference<Value>,
  value: Value,
): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}
