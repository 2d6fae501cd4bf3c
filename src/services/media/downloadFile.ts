import { ServerUnreachableError } from '../../api/apiErrors';
import { runWithAbortListener } from '../../domain/async/abortSignals';
import { UserFacingError } from '../../domain/errors';
import { assertFileSize, FileTooLargeError } from '../../domain/media/fileSizes';
import type { DownloadRequest, FileStore } from '../../platform/files';

interface DownloadOptions extends Omit<DownloadRequest, 'onProgress'> {
  maxBytes: number;
  /** Not called when the server sends no length. */
  onProgress?(fraction: number): void;
}

function describeStatus(statusCode: number): string {
  if ([404, 410].includes(statusCode)) return 'Nothing was found at that address. It may have moved.';
  if ([401, 403].includes(statusCode)) return 'Sheaf isn’t allowed to download this file.';
  return 'The file couldn’t be downloaded. Try again later.';
}

export class DownloadStatusError extends UserFacingError {
  constructor(readonly statusCode: number) {
    super(describeStatus(statusCode));
  }
}

async function sendRequest(
  files: FileStore,
  { maxBytes, signal, onProgress, ...request }: DownloadOptions,
): Promise<{ statusCode: number }> {
  const controller = new AbortController();

  function handleProgress(receivedBytes: number, totalBytes: number | null): void {
    if (Math.max(receivedBytes, totalBytes ?? 0) > maxBytes) controller.abort();
    else if (totalBytes) onProgress?.(receivedBytes / totalBytes);
  }

  try {
    return await runWithAbortListener(
      signal,
      () => controller.abort(),
      () => files.download({ ...request, signal: controller.signal, onProgress: handleProgress }),
    );
  } catch (error) {
    if (signal.aborted) throw error;
    throw controller.signal.aborted ? new FileTooLargeError(maxBytes) : new ServerUnreachableError();
  }
}

/** Downloads `url`, stopping as soon as it is known to exceed `maxBytes`. A failure leaves no file. */
export async function downloadFile(files: FileStore, options: DownloadOptions): Promise<void> {
  try {
    const { statusCode } = await sendRequest(files, options);
    if (statusCode >= 300) throw new DownloadStatusError(statusCode);
    assertFileSize(await files.getByteCount(options.destinationPath), options.maxBytes);
  } catch (error) {
    await files.deletePath(options.destinationPath);
    throw error;
  }
}
