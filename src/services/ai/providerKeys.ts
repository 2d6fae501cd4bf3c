import { z } from 'zod';
import type { ProviderId } from '../../domain/ai/aiSettings';
import type { Workspace } from '../workspace/Workspace';

/** A key is stored with its endpoint in one keychain item, so it can never be read for another address. */
const providerKeySchema = z.object({ endpointUrl: z.string().nullable(), apiKey: z.string() });

export type ProviderKey = z.infer<typeof providerKeySchema>;

function getSecretName(providerId: ProviderId): string {
  return `providerKey.${providerId}`;
}

/** Returns the key that was saved for `endpointUrl`, or an empty string. */
export async function readApiKey(
  { secrets }: Workspace,
  providerId: ProviderId,
  endpointUrl: string | null,
): Promise<string> {
  const json = await secrets.getSecret(getSecretName(providerId));
  const providerKey = json === null ? null : providerKeySchema.parse(JSON.parse(json));
  return providerKey?.endpointUrl === endpointUrl ? providerKey.apiKey : '';
}

export function writeProviderKey({ secrets }: Workspace, providerId: ProviderId, key: ProviderKey): Promise<void> {
  return secrets.setSecret(getSecretName(providerId), JSON.stringify(key));
}

export function removeProviderKey({ secrets }: Workspace, providerId: ProviderId): Promise<void> {
  return secrets.removeSecret(getSecretName(providerId));
}
