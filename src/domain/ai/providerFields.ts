import { z } from 'zod';
import { normalizeServerUrl } from '../account/accountFields';
import { canSendCredentials, hasPrivateHost, PLAIN_HTTP_MESSAGE } from '../account/transportSecurity';
import type { ProviderId } from './aiSettings';

/** Whitespace, quotes and zero-width characters that come along with a pasted value. */
const PASTE_ARTIFACTS = /[\s"'`“”‘’<>\u200b]/g;

/** A model server on the user's own network rarely has a certificate, so its default scheme is `http://`. */
function normalizeAddress(address: string): string | null {
  const url = normalizeServerUrl(address);
  return url !== null && !address.includes('://') && hasPrivateHost(url)
    ? normalizeServerUrl(`http://${address}`)
    : url;
}

/** Returns the base address of an OpenAI-compatible API, with a version segment. Null when `input` is invalid. */
export function normalizeEndpointUrl(input: string): string | null {
  const url = normalizeAddress(input.replace(PASTE_ARTIFACTS, ''));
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
  .pipe(
    z.string('Enter the endpoint’s address, like 192.168.1.20:11434.').refine(canSendCredentials, PLAIN_HTTP_MESSAGE),
  );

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
