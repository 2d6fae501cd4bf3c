import { z } from 'zod';
import { AiError, type AiErrorCode } from '../AiError';
import { parseJson } from '../modelOutput';

const MAX_DETAIL_LENGTH = 300;

/** The first rule that matches the status or the body wins. Errors inside a stream have only a body. */
const errorRules: { code: AiErrorCode; statuses?: number[]; bodyPattern?: RegExp }[] = [
  {
    code: 'no_credit',
    statuses: [402],
    bodyPattern: /insufficient_quota|credit[ _]balance|spend_limit_reached|billing_error|PerDay/,
  },
  // OpenRouter answers 403 when its moderation rejects the input.
  { code: 'content_refused', bodyPattern: /flagged_input/ },
  // Gemini answers 400 for an invalid key.
  { code: 'key_refused', statuses: [401, 403], bodyPattern: /API_KEY_INVALID|authentication_error/ },
  {
    code: 'input_too_long',
    statuses: [413],
    bodyPattern: /context_length_exceeded|exceed_context_size|prompt is too long|exceeds the maximum number of tokens/,
  },
  { code: 'model_not_found', statuses: [404] },
  { code: 'rate_limited', statuses: [429, 500, 502, 503, 504, 529], bodyPattern: /overloaded_error|rate_limit_error/ },
];

/** LM Studio sends `error` as a string. OpenRouter and Gemini repeat the status in `code`. */
export const errorBodySchema = z.object({
  error: z.union([
    z.string().transform(message => ({ message, code: undefined })),
    z.object({ message: z.string().default(''), code: z.unknown().optional() }),
  ]),
});

/** Job errors are synced, so `apiKey` is removed from any message that echoes it. */
export function convertProviderError(httpStatus: number, body: string, apiKey: string): AiError {
  const error = errorBodySchema.safeParse(parseJson(body)).data?.error;
  const status = httpStatus === 200 && typeof error?.code === 'number' ? error.code : httpStatus;
  const rule = errorRules.find(({ statuses, bodyPattern }) => statuses?.includes(status) || bodyPattern?.test(body));
  if (rule) return new AiError(rule.code);

  const detail = error?.message || `Error ${status}.`;
  const redactedDetail = apiKey === '' ? detail : detail.replaceAll(apiKey, '…');
  return new AiError('provider_error', redactedDetail.slice(0, MAX_DETAIL_LENGTH));
}

/** Returns the delay that a response asks for in its headers or in Gemini's `RetryInfo`, or null. */
export function getRequestedDelayMs(headers: Record<string, unknown>, body: string, nowMs: number): number | null {
  const retryAfter = String(headers['retry-after']);
  const delayMs = [
    Number(headers['retry-after-ms']),
    Number(retryAfter) * 1000,
    Date.parse(retryAfter) - nowMs,
    Number(/"retryDelay":\s*"([\d.]+)s"/.exec(body)?.[1]) * 1000,
  ].find(Number.isFinite);
  return delayMs === undefined ? null : Math.max(0, delayMs);
}
