import { partition } from 'es-toolkit';
import { UserFacingError } from '../../../domain/errors';
import { INBOX_PAGE_ID } from '../../../domain/pages/inbox';
import type { EntityName, SyncedRecord } from '../../../domain/records/recordTypes';
import { findRecords } from '../../../storage/replica/recordQueries';
import type { RecordEntry } from '../../../storage/replica/recordStatements';
import { hasAccountContent } from '../../../storage/transfer/transferRepository';
import { importMedia } from '../../media/importMedia';
import type { Workspace } from '../../workspace/Workspace';
import {
  createTransferPath,
  processInSlices,
  runOrSkip,
  type TransferContext,
  type TransferReport,
} from '../TransferContext';
import { readBackupPart, type OpenedBackup } from './openBackup';

const ACTION_KIND = 'backup.restore';
const MIN_BATCH_SIZE = 200;
/** Holds the id of a backup whose restore has started and not ended. */
const UNFINISHED_RESTORE_KEY = 'transfer.unfinishedRestoreId';

/** The account must be empty, unless its content comes from an interrupted restore of the same backup. */
export async function assertCanRestore(
  { database, preferences }: Workspace,
  { manifest }: OpenedBackup,
): Promise<void> {
  const isResumed = (await preferences.getItem(UNFINISHED_RESTORE_KEY)) === manifest.id;
  if (!isResumed && (await hasAccountContent(database))) {
    throw new UserFacingError(
      'A backup restores only into an empty account, and this one has content. Sign in to a new account and restore it there.',
    );
  }
}

/**
 * Returns those of `records` that are not stored yet. The settings, the Inbox and tombstones can exist in an empty
 * account, so they are overwritten. Any other stored record is from an interrupted restore, and may have been edited.
 */
async function mergeStoredRecords(
  { database, store }: Workspace,
  entity: EntityName,
  records: SyncedRecord[],
): Promise<RecordEntry[]> {
  const storedRecords = await findRecords(
    database,
    entity,
    records.map(record => record.id),
  );
  const storedRecordsById = new Map(storedRecords.map(record => [record.id, record]));
  const [existingRecords, newRecords] = partition(records, record => storedRecordsById.has(record.id));
  const overwrites = existingRecords
    .filter(({ id }) => entity === 'settings' || id === INBOX_PAGE_ID || storedRecordsById.get(id)?.deletedAt)
    .map(record => ({ entity, id: record.id, fields: record }));
  if (overwrites.length > 0) await store.commitAction(ACTION_KIND, overwrites);
  return newRecords.map(record => ({ entity, record }));
}

/** Small parts share a commit, because each commit starts a sync cycle and refreshes the open screens. */
async function restoreRecords(workspace: Workspace, backup: OpenedBackup, context: TransferContext): Promise<void> {
  const entries: RecordEntry[] = [];
  await processInSlices(context, 'Restoring your notebook', backup.manifest.parts, async part => {
    entries.push(...(await mergeStoredRecords(workspace, part.entity, await readBackupPart(backup, part))));
    if (entries.length >= MIN_BATCH_SIZE) await workspace.store.commitRecords(ACTION_KIND, entries.splice(0));
  });
  await workspace.store.commitRecords(ACTION_KIND, entries);
}

export async function restoreBackup(
  workspace: Workspace,
  backup: OpenedBackup,
  context: TransferContext = {},
): Promise<TransferReport> {
  await assertCanRestore(workspace, backup);
  await workspace.preferences.setItem(UNFINISHED_RESTORE_KEY, backup.manifest.id);
  const failedFiles: TransferReport['skippedFiles'] = [];

  // Files come first, because an upload starts when its record is committed.
  await processInSlices(context, 'Restoring attachments', backup.mediaFiles, async ({ id, name, mime, file }) => {
    const path = createTransferPath(workspace);
    await runOrSkip(name, failedFiles, async () => {
      await file.copyTo(path);
      await importMedia(workspace, { path, name, mime }, { id, pageId: null });
    });
  });
  await restoreRecords(workspace, backup, context);

  await workspace.preferences.removeItem(UNFINISHED_RESTORE_KEY);
  return {
    counts: { ...backup.counts, attachment: backup.mediaFiles.length - failedFiles.length },
    skippedFiles: [...backup.skippedFiles, ...failedFiles],
  };
}
