import { xor } from 'es-toolkit';
import { UserFacingError } from '../../../domain/errors';
import type { SyncedRecord } from '../../../domain/records/recordTypes';
import { getBaseName } from '../../../domain/transfer/archivePaths';
import {
  addBackupCounts,
  DamagedBackupError,
  getBackupMediaPath,
  MANIFEST_PATH,
  parseBackupRecords,
  parseManifest,
  type BackupManifest,
} from '../../../domain/transfer/backupFormat';
import { decodeText } from '../../../domain/transfer/decodeText';
import type { SourceFile } from '../../../domain/transfer/importTypes';
import type { LocalFile } from '../../../platform/files';
import { findInvalidField } from '../../../storage/replica/findInvalidField';
import { recordTables } from '../../../storage/replica/recordTables';
import type { Workspace } from '../../workspace/Workspace';
import { processInSlices, type TransferContext, type TransferReport } from '../TransferContext';
import { openZip } from '../zip/openZip';

export interface OpenedBackup extends TransferReport {
  manifest: BackupManifest;
  /** Keyed by the path relative to the manifest. */
  filesByPath: Map<string, SourceFile>;
  mediaFiles: { id: string; name: string; mime: string; file: SourceFile }[];
}

/** A part has about 250 records of at most 1 MB. */
const MAX_PART_BYTES = 300 * 1024 * 1024;

async function readBackupText(path: string, file: SourceFile | undefined): Promise<string> {
  if (!file || file.byteCount > MAX_PART_BYTES) throw new DamagedBackupError(path);
  return decodeText(await file.readBytes());
}

export async function readBackupPart(
  { filesByPath }: OpenedBackup,
  { entity, path }: BackupManifest['parts'][number],
): Promise<SyncedRecord[]> {
  const records = parseBackupRecords(entity, path, await readBackupText(path, filesByPath.get(path)));
  const fields = recordTables[entity].columns.map(column => column.field);
  if (records.some(record => xor(Object.keys(record), fields).length > 0)) throw new DamagedBackupError(path);
  return records;
}

/** Reads every record of the backup in `pickedFile`, so that a damaged one is refused before anything is written. */
export async function openBackup(
  { database, platform }: Workspace,
  pickedFile: LocalFile,
  context: TransferContext = {},
): Promise<OpenedBackup> {
  const files = await openZip(platform.files, pickedFile.path, context.signal);
  const manifestFile = files.find(file => getBaseName(file.path) === MANIFEST_PATH);
  if (!manifestFile) throw new UserFacingError('This zip isn’t a Sheaf backup. To add its notes, import it instead.');

  // A backup that was unpacked and zipped again has one more directory level.
  const prefixLength = manifestFile.path.length - MANIFEST_PATH.length;
  const backup: OpenedBackup = {
    manifest: parseManifest(await readBackupText(MANIFEST_PATH, manifestFile)),
    filesByPath: new Map(files.map(file => [file.path.slice(prefixLength), file])),
    mediaFiles: [],
    counts: {},
    skippedFiles: [],
  };

  await processInSlices(context, 'Checking the backup', backup.manifest.parts, async part => {
    const records = await readBackupPart(backup, part);
    if (await findInvalidField(database, part.entity, records)) throw new DamagedBackupError(part.path);
    addBackupCounts(backup.counts, part.entity, records);
    if (part.entity !== 'media') return;
    for (const { id, fileName, mime } of records.filter(({ deletedAt }) => !deletedAt)) {
      const file = backup.filesByPath.get(getBackupMediaPath(id));
      const name = String(fileName);
      if (file) backup.mediaFiles.push({ id, name, mime: String(mime), file });
      else backup.skippedFiles.push({ path: name || 'Attachment', reason: 'This file isn’t in the backup.' });
    }
  });
  backup.counts.attachment = backup.mediaFiles.length;
  return backup;
}
