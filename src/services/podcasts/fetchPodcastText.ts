import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { createId } from '../../domain/records/recordIds';
import { downloadFile } from '../media/downloadFile';
import { getAccountTemporaryDirectory } from '../workspace/accountDirectories';
import type { Workspace } from '../workspace/Workspace';

const MAX_TEXT_BYTES = 20 * 1024 * 1024;

export function getPodcastDirectory(workspace: Workspace): string {
  return `${getAccountTemporaryDirectory(workspace)}/podcasts`;
}

/** Downloads a feed or a transcript. It goes through a file, because only that download stops at a size limit. */
export async function fetchPodcastText(workspace: Workspace, url: string, signal: AbortSignal): Promise<string> {
  const { files } = workspace.platform;
  const destinationPath = `${getPodcastDirectory(workspace)}/${createId()}.txt`;
  await downloadFile(files, { url, destinationPath, maxBytes: MAX_TEXT_BYTES, signal });
  const bytes = await files.readBytes(destinationPath);
  await files.deletePath(destinationPath);
  return utf8toStringLoose(bytes);
}
