import { recordDefaults, type NewRecordFields } from './recordDefaults';
import { createId } from './recordIds';
import type { EntityName, FieldValues, RecordFields } from './recordTypes';

/** A requested change to one record. `RecordStore.commitAction` turns it into a mutation. */
export interface RecordChange {
  entity: EntityName;
  id: string;
  fields: FieldValues;
  /** The state to start from when the record does not exist. Without it, a missing record is an error. */
  initialFields?: FieldValues;
  /** For a block, the `contentVersion` that the edited text came from. Defaults to the stored version. */
  baseContentVersion?: string | null;
  /** Dates the change 1 ms after the stored record, so that any concurrent edit on another device wins over it. */
  isBackdated?: boolean;
}

/** Creates a record. With the `id` of an existing record, it overwrites every field. */
export function createRecord<Entity extends EntityName>(
  entity: Entity,
  fields: NewRecordFields<Entity>,
  id: string = createId(),
): RecordChange {
  const initialFields = { deletedAt: null, ...recordDefaults[entity] };
  return { entity, id, initialFields, fields: { ...initialFields, ...fields } };
}

export function updateRecord<Entity extends EntityName>(
  entity: Entity,
  id: string,
  fields: Partial<RecordFields<Entity>>,
): RecordChange {
  return { entity, id, fields };
}

/**
 * Sets `fields` on a record that may not exist yet. `initialFields` are written at the epoch, so they never overwrite
 * another device's edits.
 */
export function upsertRecord<Entity extends EntityName>(
  entity: Entity,
  id: string,
  initialFields: NewRecordFields<Entity>,
  fields: Partial<RecordFields<Entity>> = {},
): RecordChange {
  return { entity, id, fields, initialFields: { deletedAt: null, ...recordDefaults[entity], ...initialFields } };
}

/** Turns a record into a tombstone. The store replaces the `deletedAt` value with the corrected commit time. */
export function deleteRecord(entity: EntityName, id: string): RecordChange {
  return { entity, id, fields: { deletedAt: new Date().toISOString() } };
}

export function restoreRecord(entity: EntityName, id: string): RecordChange {
  return { entity, id, fields: { deletedAt: null } };
}
