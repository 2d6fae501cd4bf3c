import { omit } from 'es-toolkit';
import { AiError } from '../../agent/AiError';
import { ProviderClient } from '../../agent/providers/ProviderClient';
import { applyDefaultModels } from '../../agent/providers/providers';
import type { ProviderModel } from '../../agent/providers/WireFormat';
import { verifyClient } from '../../agent/verifyClient';
import type { ProviderId, ProviderSettings } from '../../domain/ai/aiSettings';
import type { Workspace } from '../workspace/Workspace';
import { readAiSettings, updateAiSettings } from './aiSettingsStore';
import { readApiKey, removeProviderKey, writeProviderKey } from './providerKeys';

export interface ProviderSetup {
  providerId: ProviderId;
  settings: ProviderSettings;
  /** When it is absent or empty, the key saved for `settings.endpointUrl` applies. */
  newApiKey?: string;
}

async function resolveApiKey(
  workspace: Workspace,
  { providerId, settings, newApiKey }: ProviderSetup,
): Promise<string> {
  return newApiKey || readApiKey(workspace, providerId, settings.endpointUrl);
}

export async function createProviderClient(workspace: Workspace, setup: ProviderSetup): Promise<ProviderClient> {
  const { providerId, settings } = setup;
  const baseUrl = providerId === 'custom' ? settings.endpointUrl : workspace.platform.getProviderUrl(providerId);
  if (baseUrl === null) throw new AiError('not_configured');
  const { timeoutSeconds } = await readAiSettings(workspace);
  const connection = { baseUrl, apiKey: await resolveApiKey(workspace, setup), idleTimeoutMs: timeoutSeconds * 1000 };
  return new ProviderClient(providerId, settings, connection, workspace.platform.files);
}

export async function listProviderModels(workspace: Workspace, setup: ProviderSetup): Promise<ProviderModel[]> {
  return (await createProviderClient(workspace, setup)).listModels(workspace.closeSignal);
}

/** Returns the settings of `setup`. When no model is chosen yet, it chooses them from the provider's list. */
export async function chooseDefaultModels(workspace: Workspace, setup: ProviderSetup): Promise<ProviderSettings> {
  if (setup.settings.modelId !== null) return setup.settings;
  return applyDefaultModels(setup.providerId, setup.settings, await listProviderModels(workspace, setup));
}

export async function testProvider(workspace: Workspace, setup: ProviderSetup): Promise<void> {
  await verifyClient(await createProviderClient(workspace, setup), workspace.closeSignal);
}

/** Saves `setup` and makes its provider this device's AI source. A changed endpoint does not keep the previous key. */
export async function saveProvider(workspace: Workspace, setup: ProviderSetup): Promise<void> {
  const { providerId, settings } = setup;
  const apiKey = await resolveApiKey(workspace, setup);
  await writeProviderKey(workspace, providerId, { endpointUrl: settings.endpointUrl, apiKey });
  await updateAiSettings(workspace, ({ providers }) => ({
    sourceId: providerId,
    providers: { ...providers, [providerId]: settings },
  }));
}

export async function removeProvider(workspace: Workspace, providerId: ProviderId): Promise<void> {
  await removeProviderKey(workspace, providerId);
  await updateAiSettings(workspace, ({ sourceId, providers }) => ({
    sourceId: sourceId === providerId ? null : sourceId,
    providers: omit(providers, [providerId]),
  }));
}
