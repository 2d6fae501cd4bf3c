import {
  deleteStoredFileRow,
  listEvictableFiles,
  listOrphanedFiles,
  type StoredFile,
} from '../../storage/media/mediaFileRepository';
import { getAccountDirectory } from '../workspace/accountDirectories';
import type { Workspace } from '../workspace/Workspace';

const MAX_CACHE_BYTES = 500 * 1024 * 1024;
/** How long an imported file is kept for its caller to commit the record. */
const UNCOMMITTED_RETENTION_MS = 24 * 60 * 60 * 1000;

export function getStoredPath(workspace: Workspace, storedName: string): string {
  return `${getAccountDirectory(workspace)}/media/${storedName}`;
}

export async function deleteStoredFiles(workspace: Workspace, storedFiles: readonly StoredFile[]): Promise<void> {
  for (const { mediaId, storedName } of storedFiles) {
    await workspace.platform.files.deletePath(getStoredPath(workspace, storedName));
    await deleteStoredFileRow(workspace.database, mediaId);
  }
}

/** Unsent files are never evicted and do not count towards `maxBytes`. */
export async function evictCachedFiles(workspace: Workspace, maxBytes: number = MAX_CACHE_BYTES): Promise<void> {
  await deleteStoredFiles(workspace, await listEvictableFiles(workspace.database, maxBytes));
}

/** Deletes files that have no record. The replica must be complete, because a rebuild also erases records. */
export async function deleteOrphanedFiles(workspace: Workspace): Promise<void> {
  const importedBeforeMs = workspace.platform.getTime() - UNCOMMITTED_RETENTION_MS;
  await deleteStoredFiles(workspace, await listOrphanedFiles(workspace.database, importedBeforeMs));
}
