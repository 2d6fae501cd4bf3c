import { isEqual, pickBy, uniq } from 'es-toolkit';
import { deleteRecord, type RecordChange } from '../../domain/records/recordChanges';
import { getRecordKey } from '../../domain/records/recordIds';
import type { FieldValues } from '../../domain/records/recordTypes';
import { findRecords } from '../../storage/replica/recordQueries';
import type { Workspace } from './Workspace';

export type UndoOperation = () => Promise<void>;

async function readRecords(
  { database }: Workspace,
  changes: readonly RecordChange[],
): Promise<Map<string, FieldValues>> {
  const recordsByKey = new Map<string, FieldValues>();
  for (const entity of uniq(changes.map(change => change.entity))) {
    const ids = changes.filter(change => change.entity === entity).map(change => change.id);
    for (const record of await findRecords(database, entity, ids)) {
      recordsByKey.set(getRecordKey(entity, record.id), record);
    }
  }
  return recordsByKey;
}

/** Commits `changes` and returns the operation that reverts them. A field that was edited since keeps that edit. */
export async function commitUndoable(
  workspace: Workspace,
  kind: string,
  changes: readonly RecordChange[],
): Promise<UndoOperation> {
  const previousRecords = await readRecords(workspace, changes);
  await workspace.store.commitAction(kind, changes);

  return async () => {
    const currentRecords = await readRecords(workspace, changes);
    const revertingChanges = changes.flatMap(({ entity, id, fields, isBackdated }): RecordChange[] => {
      const previousRecord = previousRecords.get(getRecordKey(entity, id));
      const currentRecord = currentRecords.get(getRecordKey(entity, id));
      if (!currentRecord) return [];
      // The store replaces the value of `deletedAt`, so it never equals the requested one.
      const isUnchanged = (field: string): boolean =>
        field === 'deletedAt' || isEqual(currentRecord[field], fields[field]);
      // A cell's `valueType` describes its `value`, so they are reverted together or not at all.
      if (entity === 'rowValue' && !isUnchanged('value')) return [];
      if (!previousRecord) return [deleteRecord(entity, id)];
      const previousFields = pickBy(previousRecord, (_, field) => field in fields && isUnchanged(field));
      return [{ entity, id, fields: previousFields, isBackdated }];
    });
    await workspace.store.commitAction(`${kind}.undo`, revertingChanges);
  };
}
