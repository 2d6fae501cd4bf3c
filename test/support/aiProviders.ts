import { startAiStub, STUB_API_KEY } from '../../dev/ai/stub/startAiStub';
import { getDefaultProviderSettings } from '../../src/agent/providers/providers';
import type { ProviderId } from '../../src/domain/ai/aiSettings';
import { getAiClient } from '../../src/services/ai/getAiClient';
import { chooseDefaultModels, saveProvider } from '../../src/services/ai/providerSetup';
import { addCleanup } from './cleanup';
import type { TestWorkspace } from './openTestWorkspace';

/** Starts a stub and makes it the workspace's AI source, in the wire format of `providerId`. */
export async function connectStubProvider(workspace: TestWorkspace, providerId: ProviderId) {
  const stub = await startAiStub();
  addCleanup(stub.stop);
  workspace.platform.getProviderUrl = hostedId => `${stub.url}/${hostedId}/v1`;

  const endpointUrl = providerId === 'custom' ? `${stub.url}/custom/v1` : null;
  const setup = { providerId, settings: getDefaultProviderSettings(providerId, endpointUrl), newApiKey: STUB_API_KEY };
  setup.settings = await chooseDefaultModels(workspace, setup);
  await saveProvider(workspace, setup);
  stub.requests.length = 0;
  return { stub, setup, client: await getAiClient(workspace) };
}
