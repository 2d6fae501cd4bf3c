import { isEqual, union } from 'es-toolkit';
import { MAX_BLOCK_CONTENT_BYTES } from '../../constants/limits';
import { UserFacingError } from '../errors';
import type { RecordChange } from '../records/recordChanges';
import { createId } from '../records/recordIds';
import type { FieldValues, SyncedRecord } from '../records/recordTypes';
import { getByteLength } from '../text/getByteLength';
import { BLOCK_CONTENT_FIELDS, type Mutation } from './actionTypes';
import { sanitizeValue } from './sanitizeValue';

const EPOCH = new Date(0).toISOString();

/** Returns the sanitized entries of `fields` that are defined and differ from `storedRecord`. */
function getChangedValues(fields: FieldValues, storedRecord?: SyncedRecord): FieldValues {
  const changedValues: FieldValues = {};
  for (const field of Object.keys(fields)) {
    const value = sanitizeValue(fields[field]);
    if (value === undefined || field === 'id' || field === 'updatedAt') continue;
    if (!storedRecord || !isEqual(value, storedRecord[field])) changedValues[field] = value;
  }
  return changedValues;
}

function buildInitialRecord({ id, initialFields }: RecordChange): SyncedRecord {
  if (!initialFields) throw new UserFacingError('This item was deleted for good, so it can’t be changed.');
  return { ...getChangedValues(initialFields), id, updatedAt: EPOCH };
}

/**
 * Returns the mutation that applies `change` to `storedRecord` at `nowMs`, the server-corrected time.
 * Returns null when nothing would change.
 */
export function buildMutation(
  change: RecordChange,
  storedRecord: SyncedRecord | undefined,
  nowMs: number,
): Mutation | null {
  const { entity } = change;
  const baseRecord = storedRecord ?? buildInitialRecord(change);
  const changedValues = getChangedValues(change.fields, storedRecord);
  // Page history keeps nothing that is written to a tombstone, so new content restores a block that was deleted meanwhile.
  if (entity === 'block' && baseRecord.deletedAt && 'content' in changedValues && !change.fields.deletedAt)
    changedValues.deletedAt = null;
  let changedFields = Object.keys(changedValues);
  if (changedFields.length === 0) return storedRecord ? null : { entity, record: baseRecord };

  const earliestMs = Date.parse(baseRecord.updatedAt) + 1;
  const updatedAt = new Date(change.isBackdated ? earliestMs : Math.max(nowMs, earliestMs)).toISOString();
  const record: SyncedRecord = { ...baseRecord, ...changedValues, updatedAt };
  if (changedValues.deletedAt) record.deletedAt = updatedAt;
  const mutation: Mutation = { entity, record };

  if (entity === 'block' && changedFields.some(field => BLOCK_CONTENT_FIELDS.includes(field))) {
    if (getByteLength(JSON.stringify(record.content)) > MAX_BLOCK_CONTENT_BYTES) {
      throw new UserFacingError('This block is too long to save. Split it into smaller blocks.');
    }
    record.contentVersion = changedValues.contentVersion ?? createId();
    changedFields = union(changedFields, BLOCK_CONTENT_FIELDS);
    const { baseContentVersion = storedRecord?.contentVersion } = change;
    if (typeof baseContentVersion === 'string') mutation.baseContentVersion = baseContentVersion;
  }

  const fieldCount = Object.keys(record).length - ['id', 'updatedAt'].length;
  if (changedFields.length < fieldCount) mutation.changedFields = changedFields;
  return mutation;
}
