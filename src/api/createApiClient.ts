import axios, { isAxiosError, isCancel, type AxiosInstance } from 'axios';
import { z, type ZodType } from 'zod';
import { UserFacingError } from '../domain/errors';
import { ApiError, ServerUnreachableError } from './apiErrors';

export type ApiClient = AxiosInstance;

interface ApiClientOptions {
  serverUrl: string;
  token?: string;
  /** Cancels every request that has no signal of its own. */
  signal?: AbortSignal;
  onUnauthorized?(): void;
}

const REQUEST_TIMEOUT_MS = 30_000;

const errorBodySchema = z.object({ code: z.string(), message: z.string(), field: z.string().optional() });

function convertError(error: unknown): unknown {
  if (!isAxiosError(error) || isCancel(error)) return error;
  const { response } = error as { response?: { status: number; data: unknown } };
  if (!response) return new ServerUnreachableError();

  const { data: body } = errorBodySchema.safeParse(response.data);
  return body
    ? new ApiError(body.message, response.status, body.code, body.field)
    : new ApiError(
        `The server had a problem (error ${response.status}). Try again in a moment.`,
        response.status,
        'unexpected_response',
      );
}

/** Creates the axios instance for Sheaf's server. It rejects with `ApiError` or `ServerUnreachableError`. */
export function createApiClient({ serverUrl, token, signal, onUnauthorized }: ApiClientOptions): ApiClient {
  const client = axios.create({
    baseURL: serverUrl,
    // The token must never travel to another origin.
    allowAbsoluteUrls: false,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    timeout: REQUEST_TIMEOUT_MS,
    signal,
  });
  client.interceptors.response.use(undefined, (cause: unknown) => {
    const error = convertError(cause);
    if (error instanceof ApiError && error.status === 401) onUnauthorized?.();
    throw error;
  });
  return client;
}

/** Parses a response `body`. A captive portal or another website can answer 200 with anything. */
export function parseResponse<Body>(schema: ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success)
    throw new UserFacingError('The reply didn’t come from a Sheaf server. Check the server address and your network.');
  return result.data;
}
