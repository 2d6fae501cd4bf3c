import { sumBy } from 'es-toolkit';
import { UserFacingError } from '../../../domain/errors';
import { getFileExtension } from '../../../domain/media/fileNames';
import { assertFileSize, formatByteCount } from '../../../domain/media/fileSizes';
import { countSegments, normalizePath } from '../../../domain/transfer/archivePaths';
import { isSystemFile } from '../../../domain/transfer/fileKinds';
import {
  MAX_ARCHIVE_DEPTH,
  MAX_DIRECTORY_DEPTH,
  MAX_ENTRY_COUNT,
  MAX_PICKED_BYTES,
  MAX_UNPACKED_BYTES,
} from '../../../domain/transfer/importLimits';
import type { SkippedFile, SourceFile } from '../../../domain/transfer/importTypes';
import type { LocalFile } from '../../../platform/files';
import type { Workspace } from '../../workspace/Workspace';
import { createTransferPath, runOrSkip } from '../TransferContext';
import { openZip } from '../zip/openZip';
import { TooManyEntriesError } from '../zip/readZipDirectory';

function isZip(path: string): boolean {
  return getFileExtension(path) === 'zip';
}

/** Returns a function that adds an archive's entries to the import's totals, and throws when they pass a limit. */
function createLimitGuard(): (entries: readonly SourceFile[]) => void {
  let entryCount = 0;
  let byteCount = 0;
  return entries => {
    entryCount += entries.length;
    byteCount += sumBy(entries, entry => entry.byteCount);
    if (entryCount > MAX_ENTRY_COUNT) throw new TooManyEntriesError();
    if (byteCount > MAX_UNPACKED_BYTES) {
      throw new UserFacingError(
        `This zip unpacks to more than ${formatByteCount(MAX_UNPACKED_BYTES)}. Import it in parts.`,
      );
    }
    if (entries.some(({ path }) => countSegments(path) - 1 > MAX_DIRECTORY_DEPTH)) {
      throw new UserFacingError(`This zip has folders nested more than ${MAX_DIRECTORY_DEPTH} levels deep.`);
    }
  };
}

/** Lists `pickedFiles` with each zip replaced by its entries. A zip that cannot be opened is added to `skippedFiles`. */
export async function listSourceFiles(
  workspace: Workspace,
  pickedFiles: readonly LocalFile[],
  skippedFiles: SkippedFile[],
  signal?: AbortSignal,
): Promise<SourceFile[]> {
  const { files } = workspace.platform;
  const assertWithinLimits = createLimitGuard();
  const fileGroups: SourceFile[][] = [];

  async function addArchive(name: string, path: string, depth: number): Promise<void> {
    const allEntries = (await runOrSkip(name, skippedFiles, () => openZip(files, path, signal))) ?? [];
    assertWithinLimits(allEntries);
    const entries = allEntries.filter(entry => !isSystemFile(entry.path));
    // Notion wraps the parts of an export in one more zip. A zip among notes is only an attachment.
    if (!entries.every(entry => isZip(entry.path))) return void fileGroups.push(entries);

    for (const entry of entries) {
      if (depth === MAX_ARCHIVE_DEPTH) {
        throw new UserFacingError(`This file has zips nested more than ${MAX_ARCHIVE_DEPTH} deep. Unzip it first.`);
      }
      const unpackedPath = createTransferPath(workspace);
      const result = await runOrSkip(entry.path, skippedFiles, () => entry.copyTo(unpackedPath));
      if (result !== null) await addArchive(entry.path, unpackedPath, depth + 1);
    }
  }

  for (const { name, path } of pickedFiles) {
    const byteCount = await files.getByteCount(path);
    assertFileSize(byteCount, MAX_PICKED_BYTES);
    if (isZip(name)) {
      await addArchive(name, path, 1);
    } else {
      const copyTo = (destinationPath: string): Promise<void> => files.copyFile(path, destinationPath);
      fileGroups.push([{ path: normalizePath(name), byteCount, readBytes: () => files.readBytes(path), copyTo }]);
    }
  }
  return fileGroups.flat();
}
