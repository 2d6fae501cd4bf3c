import type { AiClient } from '../../agent/AiClient';
import { AiError } from '../../agent/AiError';
import type { Workspace } from '../workspace/Workspace';
import { readAiSettings } from './aiSettingsStore';
import { getModelPath } from './onDeviceSetup';
import { createProviderClient } from './providerSetup';

/** Returns a client for this device's AI source, or null when none is set. */
export async function findAiClient(workspace: Workspace): Promise<AiClient | null> {
  const { sourceId, providers, modelFile } = await readAiSettings(workspace);
  if (sourceId === null) return null;
  if (sourceId === 'onDevice') {
    return workspace.platform.onDeviceModel.createClient(modelFile && getModelPath(workspace, modelFile));
  }
  const settings = providers[sourceId];
  return settings ? createProviderClient(workspace, { providerId: sourceId, settings }) : null;
}

/** Like `findAiClient`, but rejects with the `not_configured` error when no source is set. */
export async function getAiClient(workspace: Workspace): Promise<AiClient> {
  const client = await findAiClient(workspace);
  if (!client) throw new AiError('not_configured');
  return client;
}
