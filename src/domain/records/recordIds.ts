import { v5 as uuidV5, v7 as uuidV7 } from 'uuid';
import type { EntityName } from './recordTypes';

/** Stored ids depend on this value, so it never changes. */
const NATURAL_KEY_NAMESPACE = '6f1d7c52-3b0e-4a8f-9d41-5c2e8a7b9f10';

/** Ids are ordered by time, so that a bulk write appends to each index instead of touching all of its pages. */
export function createId(): string {
  return uuidV7();
}

/** Returns the same id on every device for the same `naturalKey`. */
export function deriveId(...naturalKey: string[]): string {
  return uuidV5(JSON.stringify(naturalKey), NATURAL_KEY_NAMESPACE);
}

/** Returns a map key that is unique across entities. */
export function getRecordKey(entity: EntityName, id: string): string {
  return `${entity}/${id}`;
}
