import { formatCalendarDay } from '../../../domain/dates/formatDates';
import { entityNames } from '../../../domain/records/recordDefaults';
import { createId } from '../../../domain/records/recordIds';
import type { EntityName } from '../../../domain/records/recordTypes';
import {
  addBackupCounts,
  BACKUP_VERSION,
  getBackupMediaPath,
  MANIFEST_PATH,
  type BackupManifest,
} from '../../../domain/transfer/backupFormat';
import { listGroupStartIds, listRecordsInRange } from '../../../storage/transfer/transferRepository';
import type { Workspace } from '../../workspace/Workspace';
import { buildExportFile, findExportedMedia, type ExportReport } from '../export/exportFiles';
import { processInSlices, type TransferContext } from '../TransferContext';
import { ZipWriter } from '../zip/ZipWriter';

interface PlannedPart {
  entity: EntityName;
  path: string;
  startId: string;
  endId: string | null;
}

const RECORDS_PER_PART = 250;

async function planParts({ database }: Workspace): Promise<PlannedPart[]> {
  const parts: PlannedPart[] = [];
  for (const entity of entityNames) {
    const startIds = await listGroupStartIds(database, entity, RECORDS_PER_PART);
    startIds.forEach((startId, index) =>
      parts.push({ entity, path: `records/${entity}-${index + 1}.json`, startId, endId: startIds[index + 1] ?? null }),
    );
  }
  return parts;
}

/** Writes every record of the account, tombstones included, and every media file into one zip. */
export async function createBackup(workspace: Workspace, context: TransferContext = {}): Promise<ExportReport> {
  const { database, platform } = workspace;
  const nowMs = platform.getTime();
  const file = buildExportFile(workspace, `Sheaf backup ${formatCalendarDay(nowMs)}.zip`, 'application/zip');
  const zip = new ZipWriter(platform.files, file.path);
  const report: ExportReport = { file, counts: {}, skippedFiles: [] };

  const parts = await planParts(workspace);
  await processInSlices(context, 'Writing your notebook', parts, async ({ entity, path, startId, endId }) => {
    const records = await listRecordsInRange(database, entity, startId, endId);
    addBackupCounts(report.counts, entity, records);
    await zip.addText(path, JSON.stringify(records));
  });

  const media = (await listRecordsInRange(database, 'media', '', null)).filter(({ deletedAt }) => !deletedAt);
  await processInSlices(context, 'Adding attachments', media, async ({ id, fileName }) => {
    const mediaFile = await findExportedMedia(workspace, id, fileName, report.skippedFiles);
    if (mediaFile) await zip.addFile(getBackupMediaPath(id), mediaFile.path, context.signal);
  });
  report.counts.attachment = media.length - report.skippedFiles.length;

  const manifest: BackupManifest = {
    version: BACKUP_VERSION,
    id: createId(),
    createdAt: new Date(nowMs).toISOString(),
    parts: parts.map(({ entity, path }) => ({ entity, path })),
  };
  await zip.addText(MANIFEST_PATH, JSON.stringify(manifest, null, 2));
  await zip.close();
  return report;
}
