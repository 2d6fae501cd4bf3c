import { z } from 'zod';
import { normalizeServerUrl } from '../account/accountFields';
import type { ProviderId } from './aiSettings';

/** Whitespace, quotes and zero-width characters that come along with a pasted value. */
const PASTE_ARTIFACTS = /[\s"'`“”‘’<>\u200b]/g;
const LOCAL_HOST_PATTERN = /^(localhost|(10|127|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+|[^/:]+\.local)([:/]|$)/i;

/** Returns the base address of an OpenAI-compatible API, with a version segment. Null when `input` is invalid. */
export function normalizeEndpointUrl(input: string): string | null {
  const address = input.replace(PASTE_ARTIFACTS, '');
  const url = normalizeServerUrl(LOCAL_HOST_PATTERN.test(address) ? `http://${address}` : address);
  if (url === null) return null;
  const baseUrl = url.replace(/([^/])\/(chat\/completions|models)$/, '$1');
  return /\/v\d+[a-z]*(\/|$)/.test(new URL(baseUrl).pathname) ? baseUrl : `${baseUrl}/v1`;
}

export interface ProviderFields {
  endpointUrl: string;
  /** Empty keeps the saved key. */
  apiKey: string;
}

const endpointUrlSchema = z
  .string()
  .transform(normalizeEndpointUrl)
  .pipe(z.string('Enter the endpoint’s address, like 192.168.1.20:11434.'));

const apiKeySchema = z
  .string()
  .overwrite(key => key.replace(PASTE_ARTIFACTS, ''))
  .regex(/^[!-~]*$/, 'This key has characters that keys never contain. Copy it again.');

export function getProviderFieldsSchema(
  providerId: ProviderId,
  hasSavedKey: boolean,
): z.ZodType<ProviderFields, ProviderFields> {
  if (providerId === 'custom') return z.object({ endpointUrl: endpointUrlSchema, apiKey: apiKeySchema });
  return z.object({
    endpointUrl: z.string(),
    apiKey: hasSavedKey ? apiKeySchema : apiKeySchema.min(1, 'Paste your API key.'),
  });
}

const MIN_PARTLY_VISIBLE_KEY_LENGTH = 12;

/** Shows the last four characters, unless the key is so short that they would reveal much of it. */
export function maskApiKey(apiKey: string): string {
  return `••••••••${apiKey.length >= MIN_PARTLY_VISIBLE_KEY_LENGTH ? apiKey.slice(-4) : ''}`;
}
