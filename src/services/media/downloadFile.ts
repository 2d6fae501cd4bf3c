import { ServerUnreachableError } from '../../api/apiErrors';
import { UserFacingError } from '../../domain/errors';
import { assertFileSize, FileTooLargeError } from '../../domain/media/fileSizes';
import type { DownloadRequest, FileStore } from '../../platform/files';

interface DownloadOptions extends Omit<DownloadRequest, 'onProgress'> {
  maxBytes: number;
  /** Not called when the server sends no length. */
  onProgress?(fraction: number): void;
}

export class DownloadStatusError extends UserFacingError {
  constructor(readonly statusCode: number) {
    super(`The file couldn’t be downloaded (error ${statusCode}).`);
  }
}

/** Downloads `url`, stopping as soon as it is known to exceed `maxBytes`. A failure leaves no file. */
export async function downloadFile(files: FileStore, options: DownloadOptions): Promise<void> {
  const { url, headers, destinationPath, maxBytes, signal, onProgress } = options;
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  signal.addEventListener('abort', abortRequest);
  if (signal.aborted) abortRequest();

  function handleProgress(receivedBytes: number, totalBytes: number | null): void {
    if (Math.max(receivedBytes, totalBytes ?? 0) > maxBytes) abortRequest();
    else if (totalBytes) onProgress?.(receivedBytes / totalBytes);
  }

  function convertError(error: unknown): never {
    if (signal.aborted) throw error;
    throw controller.signal.aborted ? new FileTooLargeError(maxBytes) : new ServerUnreachableError();
  }

  try {
    const request = { url, headers, destinationPath, signal: controller.signal, onProgress: handleProgress };
    const { statusCode } = await files.download(request).catch(convertError);
    if (statusCode >= 300) throw new DownloadStatusError(statusCode);
    assertFileSize(await files.getByteCount(destinationPath), maxBytes);
  } catch (error) {
    await files.deletePath(destinationPath);
    throw error;
  } finally {
    signal.removeEventListener('abort', abortRequest);
  }
}
