import type { AxiosRequestConfig } from 'axios';
import { debounce } from 'es-toolkit';
import { z } from 'zod';
import { runWithAbortListener } from '../domain/async/abortSignals';
import { hasErrorCode, ServerUnreachableError } from './apiErrors';
import { parseResponse, type ApiClient } from './createApiClient';

/** A large file may take an hour, so the timeout limits only the time without progress. */
const IDLE_TIMEOUT_MS = 120_000;

const storedMediaSchema = z.object({ storageKey: z.string() });

interface UploadOptions {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export function getMediaPath(mediaId: string): string {
  return `/media/${mediaId}`;
}

/** Sends a `MediaUpload` form and returns the file's storage key. */
export async function uploadMedia(
  api: ApiClient,
  form: FormData,
  { signal, onProgress }: UploadOptions,
): Promise<string> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const restartIdleTimeout = debounce(abortRequest, IDLE_TIMEOUT_MS, { signal: controller.signal });
  const config: AxiosRequestConfig = {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: 0,
    signal: controller.signal,
    onUploadProgress({ progress = 0 }) {
      restartIdleTimeout();
      onProgress(progress);
    },
  };

  try {
    restartIdleTimeout();
    const { data } = await runWithAbortListener(signal, abortRequest, () => api.post<unknown>('/media', form, config));
    return parseResponse(storedMediaSchema, data).storageKey;
  } catch (error) {
    throw controller.signal.aborted ? new ServerUnreachableError() : error;
  } finally {
    // This also cancels the timeout, which a late progress event could otherwise restart.
    abortRequest();
  }
}

export async function isMediaOnServer(api: ApiClient, mediaId: string): Promise<boolean> {
  try {
    await api.get(getMediaPath(mediaId), { headers: { Range: 'bytes=0-0' } });
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'media_not_found')) return false;
    throw error;
  }
}
