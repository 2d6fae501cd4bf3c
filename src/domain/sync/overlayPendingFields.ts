import { isEqual } from 'es-toolkit';
import type { FieldValues, SyncedRecord } from '../records/recordTypes';
import { BLOCK_CONTENT_FIELDS } from './actionTypes';

/** What the replica remembers of a mutation that is still in the queue. */
export interface PendingMutation {
  updatedAt: string;
  /** The value of each changed field before the mutation, or null when all fields changed. */
  previousValues: FieldValues | null;
  isFailed: boolean;
}

function getProtectedFields(
  mutation: PendingMutation,
  pulledRecord: SyncedRecord,
  localRecord: SyncedRecord,
): string[] {
  const { previousValues } = mutation;
  const changedFields = Object.keys(previousValues ?? localRecord);
  if (!mutation.isFailed || pulledRecord.updatedAt <= mutation.updatedAt) return changedFields;
  if (!previousValues) return [];

  // A failed mutation can stay queued indefinitely, so it yields each field that has changed on the server since.
  return changedFields.filter(field => {
    const isContentField = 'contentVersion' in previousValues && BLOCK_CONTENT_FIELDS.includes(field);
    const comparedField = isContentField ? 'contentVersion' : field;
    return isEqual(pulledRecord[comparedField], previousValues[comparedField]);
  });
}

/** Returns `pulledRecord` with the local value of every field that `pendingMutations` changed. */
export function overlayPendingFields(
  pulledRecord: SyncedRecord,
  localRecord: SyncedRecord,
  pendingMutations: readonly PendingMutation[],
): SyncedRecord {
  const record = { ...pulledRecord };
  for (const mutation of pendingMutations) {
    for (const field of getProtectedFields(mutation, pulledRecord, localRecord)) record[field] = localRecord[field];
  }
  record.updatedAt = localRecord.updatedAt > pulledRecord.updatedAt ? localRecord.updatedAt : pulledRecord.updatedAt;
  return record;
}
