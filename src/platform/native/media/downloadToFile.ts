import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';
import type { DownloadRequest } from '../../files';

const IDLE_TIMEOUT_MS = 30_000;
const PROGRESS_INTERVAL_MS = 200;

export function downloadToFile(request: DownloadRequest): Promise<{ statusCode: number }> {
  const { url, headers, destinationPath, signal, onProgress } = request;
  const reportProgress = (receivedBytes: number, contentLength: number): void =>
    onProgress(receivedBytes, contentLength > 0 ? contentLength : null);

  // On iOS the library's promise never settles after an interruption that could be resumed.
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void => reject(new Error(`Download to ${destinationPath} was aborted`));
    if (signal.aborted) return rejectAsAborted();

    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: destinationPath,
      headers,
      cacheable: false,
      connectionTimeout: IDLE_TIMEOUT_MS,
      readTimeout: IDLE_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      begin: ({ contentLength }) => reportProgress(0, contentLength),
      progress: ({ bytesWritten, contentLength }) => reportProgress(bytesWritten, contentLength),
      resumable: () => reject(new Error(`Download to ${destinationPath} was interrupted`)),
    });

    function handleAbort(): void {
      stopDownload(jobId);
      rejectAsAborted();
    }
    signal.addEventListener('abort', handleAbort);
    promise.finally(() => signal.removeEventListener('abort', handleAbort)).then(resolve, reject);
  });
}
