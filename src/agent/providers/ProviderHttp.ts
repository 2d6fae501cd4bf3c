import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { debounce, delay } from 'es-toolkit';
import { createParser } from 'eventsource-parser';
import type { ZodType } from 'zod';
import { runWithAbortListener, throwIfAborted } from '../../domain/async/abortSignals';
import { AiError } from '../AiError';
import { parseJson } from '../modelOutput';
import { convertProviderError, errorBodySchema, getRequestedDelayMs } from './providerErrors';

export interface ProviderConnection {
  baseUrl: string;
  apiKey: string;
  /** The longest time without a byte sent or received. */
  idleTimeoutMs: number;
}

const MAX_RETRY_COUNT = 3;
const BASE_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Requests to one provider. It shares no headers or interceptors with the axios instance of Sheaf's server. */
export class ProviderHttp {
  constructor(
    private readonly connection: ProviderConnection,
    private readonly headers: Record<string, string>,
    private readonly signal?: AbortSignal,
  ) {}

  async getJson<Body>(url: string, schema: ZodType<Body>): Promise<Body> {
    return this.parseBody(await this.sendWithRetries({ method: 'GET', url }), schema);
  }

  async postJson<Body>(url: string, data: object, schema: ZodType<Body>): Promise<Body> {
    return this.parseBody(await this.sendWithRetries({ method: 'POST', url, data }), schema);
  }

  async postForm<Body>(url: string, data: FormData, schema: ZodType<Body>): Promise<Body> {
    const headers = { 'Content-Type': 'multipart/form-data' };
    return this.parseBody(await this.sendWithRetries({ method: 'POST', url, data, headers }), schema);
  }

  /** Calls `onEvent` for each server-sent event. An error that it throws aborts the request and is rethrown. */
  async postStream<Event>(
    url: string,
    data: object,
    schema: ZodType<Event>,
    onEvent: (event: Event) => void,
  ): Promise<void> {
    const parser = createParser({
      onEvent: event => {
        if (event.data !== '[DONE]') onEvent(this.parseBody(event.data, schema));
      },
    });
    let parsedLength = 0;
    function parseNewEvents(responseText: string): void {
      parser.feed(responseText.slice(parsedLength));
      parsedLength = responseText.length;
    }

    const body = await this.sendWithRetries({ method: 'POST', url, data }, parseNewEvents);
    this.throwIfErrorBody(body, parseJson(body));
    parseNewEvents(`${body}\n\n`);
  }

  /** A provider can report an error after it has answered 200. */
  private throwIfErrorBody(body: string, value: unknown): void {
    if (errorBodySchema.safeParse(value).success) throw convertProviderError(200, body, this.connection.apiKey);
  }

  private parseBody<Body>(body: string, schema: ZodType<Body>): Body {
    const value = parseJson(body);
    this.throwIfErrorBody(body, value);
    const result = schema.safeParse(value);
    if (!result.success) throw new AiError('invalid_response');
    return result.data;
  }

  private async sendWithRetries(config: AxiosRequestConfig, onText?: (responseText: string) => void): Promise<string> {
    for (let retryCount = 0; ; retryCount += 1) {
      const { status, headers, data: body } = await this.sendOnce(config, onText);
      if (status === 200) return body;

      const error = convertProviderError(status, body, this.connection.apiKey);
      const delayMs = getRequestedDelayMs(headers, body, Date.now()) ?? BASE_RETRY_DELAY_MS * 2 ** retryCount;
      if (error.code !== 'rate_limited' || retryCount === MAX_RETRY_COUNT || delayMs > MAX_RETRY_DELAY_MS) throw error;
      await delay(delayMs, { signal: this.signal });
    }
  }

  /** Android applies axios's `timeout` to the whole call, which would end a long stream, so this uses an idle timer. */
  private async sendOnce(
    config: AxiosRequestConfig,
    onText?: (responseText: string) => void,
  ): Promise<AxiosResponse<string>> {
    const controller = new AbortController();
    let abortCause: unknown;
    let isSettled = false;
    function abortRequest(cause?: unknown): void {
      abortCause = cause;
      controller.abort();
    }
    const restartIdleTimer = debounce(() => abortRequest(new AiError('timeout')), this.connection.idleTimeoutMs);

    function handleProgress(request?: Partial<XMLHttpRequest>): void {
      // axios throttles these calls, so the last one can follow the response.
      if (isSettled || controller.signal.aborted) return;
      restartIdleTimer();
      try {
        if (request?.status === 200 && request.responseText) onText?.(request.responseText);
      } catch (error) {
        abortRequest(error);
      }
    }

    restartIdleTimer();
    try {
      return await runWithAbortListener(this.signal, abortRequest, () =>
        axios.create({ baseURL: this.connection.baseUrl, headers: this.headers }).request<string>({
          ...config,
          allowAbsoluteUrls: false,
          withCredentials: false,
          responseType: 'text',
          validateStatus: null,
          signal: controller.signal,
          onUploadProgress: () => handleProgress(),
          onDownloadProgress: ({ event }) => handleProgress(event?.target),
        }),
      );
    } catch (error) {
      throwIfAborted(this.signal);
      throw abortCause ?? (isAxiosError(error) ? new AiError('unreachable') : error);
    } finally {
      isSettled = true;
      restartIdleTimer.cancel();
    }
  }
}
