import { MAX_MEDIA_BYTES } from '../../constants/limits';
import { UserFacingError } from '../../domain/errors';
import { assertFileSize } from '../../domain/media/fileSizes';
import { getMediaKind, getMediaMime, getStoredName } from '../../domain/media/mediaTypes';
import { createRecord, type RecordChange } from '../../domain/records/recordChanges';
import { createId } from '../../domain/records/recordIds';
import type { Media } from '../../domain/records/recordTypes';
import type { LocalFile } from '../../platform/files';
import { saveStoredFile } from '../../storage/media/mediaFileRepository';
import type { Workspace } from '../workspace/Workspace';
import { getStoredPath } from './mediaCache';

export interface ImportedMedia {
  media: Omit<Media, 'updatedAt' | 'deletedAt'>;
  /** Creates the `media` record. The upload starts once it is committed. */
  change: RecordChange;
}

interface ImportOptions {
  /** The page whose purge erases the file. */
  pageId: string | null;
  id?: string;
  /** Copies the file instead of moving it, for a caller that may have to repeat the import. */
  keepsSource?: boolean;
}

/** Moves `file` into the account's persistent storage. The caller commits `change` in its own action. */
export async function importMedia(
  workspace: Workspace,
  file: LocalFile,
  { pageId, id = createId(), keepsSource }: ImportOptions,
): Promise<ImportedMedia> {
  const { database, platform } = workspace;
  const kind = getMediaKind(file);
  if (!kind) throw new UserFacingError('Only images, audio, video and PDFs can be added.');
  const byteCount = await platform.files.getByteCount(file.path);
  if (byteCount === 0) throw new UserFacingError('This file is empty.');
  assertFileSize(byteCount, MAX_MEDIA_BYTES);

  const fields = { kind, bytes: byteCount, mime: getMediaMime(file), fileName: file.name, storageKey: '', pageId };
  const storedName = getStoredName({ id, ...fields });
  const storedPath = getStoredPath(workspace, storedName);
  // The row comes first, so that a crash leaves no file that the orphan sweep cannot find.
  await saveStoredFile(database, { mediaId: id, storedName, byteCount, uploadState: 'unsent' }, platform.getTime());
  if (keepsSource) await platform.files.copyFile(file.path, storedPath);
  else await platform.files.moveFile(file.path, storedPath);
  return { media: { id, ...fields }, change: createRecord('media', fields, id) };
}
