import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { UserFacingError } from '../errors';
import { entityNames, recordDefaults } from '../records/recordDefaults';
import type { EntityName, SyncedRecord } from '../records/recordTypes';
import type { ContentCounts } from './planSummary';

/** Increment it when an older app could not restore a new backup whole. Every earlier version must stay readable. */
export const BACKUP_VERSION = 1;
export const MANIFEST_PATH = 'sheaf-backup.json';

const manifestSchema = z.object({
  version: z.number(),
  id: z.uuid(),
  createdAt: z.iso.datetime(),
  /** JSON arrays of records, in the order in which they are restored. */
  parts: z.array(z.object({ entity: z.enum(entityNames), path: z.string() })),
});
const recordsSchema = z.array(z.looseObject({ id: z.guid(), updatedAt: z.iso.datetime({ offset: true }) }));

export type BackupManifest = z.infer<typeof manifestSchema>;

export class DamagedBackupError extends UserFacingError {
  constructor(path: string) {
    super(`This backup is damaged: “${path}” is missing or can’t be read.`);
  }
}

function parseJson<Value>(schema: z.ZodType<Value>, path: string, text: string): Value {
  const [, value] = attempt(() => schema.parse(JSON.parse(text)));
  if (value === null) throw new DamagedBackupError(path);
  return value;
}

export function getBackupMediaPath(mediaId: string): string {
  return `media/${mediaId}`;
}

export function parseManifest(text: string): BackupManifest {
  if (parseJson(manifestSchema.pick({ version: true }), MANIFEST_PATH, text).version > BACKUP_VERSION) {
    throw new UserFacingError('A newer version of Sheaf made this backup. Update the app to restore it.');
  }
  return parseJson(manifestSchema, MANIFEST_PATH, text);
}

/** Fields that were added to `entity` after the backup was made get their defaults. */
export function parseBackupRecords(entity: EntityName, path: string, text: string): SyncedRecord[] {
  return parseJson(recordsSchema, path, text).map(record => ({ ...recordDefaults[entity], ...record }));
}

export function addBackupCounts(counts: ContentCounts, entity: EntityName, records: readonly SyncedRecord[]): void {
  if (entity !== 'page' && entity !== 'flashcard') return;
  counts[entity] = (counts[entity] ?? 0) + records.filter(record => !record.deletedAt).length;
}
