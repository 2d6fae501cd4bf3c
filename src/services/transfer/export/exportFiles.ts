import { sanitizeFileName } from '../../../domain/media/fileNames';
import type { SkippedFile } from '../../../domain/transfer/importTypes';
import type { LocalFile } from '../../../platform/files';
import { getMediaFile } from '../../media/getMediaFile';
import type { Workspace } from '../../workspace/Workspace';
import { createTransferPath, runOrSkip, type TransferReport } from '../TransferContext';

export type OutputFormat = 'markdown' | 'backup';

export interface ExportReport extends TransferReport {
  file: LocalFile;
}

/** Returns a temporary file that does not exist yet. */
export function buildExportFile(workspace: Workspace, name: string, mime: string): LocalFile {
  return { path: createTransferPath(workspace), name: sanitizeFileName(name), mime };
}

/** Returns the file of `mediaId`, downloading it if needed. One that is out of reach is added to `skippedFiles`. */
export function findExportedMedia(
  workspace: Workspace,
  mediaId: string,
  fileName: string,
  skippedFiles: SkippedFile[],
): Promise<LocalFile | null> {
  return runOrSkip(fileName || 'Attachment', skippedFiles, () => getMediaFile(workspace, mediaId));
}
