import { STUB_API_KEY } from '../../../dev/ai/stub/startAiStub';
import { enableFakeAi } from '../../../test/support/ai';
import { connectStubProvider } from '../../../test/support/aiProviders';
import { openTestWorkspace, type TestWorkspace } from '../../../test/support/openTestWorkspace';
import { AiError } from '../../agent/AiError';
import { findApprovedModel, getProviderEmbedder } from '../search/ProviderEmbedder';
import { getAccountDirectory } from '../workspace/accountDirectories';
import { readAiSettings } from './aiSettingsStore';
import { findAiClient } from './getAiClient';
import { importModelFile, removeModelFile } from './onDeviceSetup';
import { readApiKey } from './providerKeys';
import { removeProvider, saveProvider, testProvider } from './providerSetup';

describe('providers', () => {
  it('chooses a model of each kind from the live list', async () => {
    const { setup } = await connectStubProvider(await openTestWorkspace(), 'openai');

    expect(setup.settings).toMatchObject({
      modelId: 'stub-chat-large',
      embeddingModelId: 'stub-embedding',
      transcriptionModelId: 'stub-transcribe',
    });
  });

  it('keeps the saved key when only the model changes', async () => {
    const workspace = await openTestWorkspace();
    const { setup } = await connectStubProvider(workspace, 'openai');

    await saveProvider(workspace, { providerId: 'openai', settings: { ...setup.settings, modelId: 'other' } });

    expect(await readApiKey(workspace, 'openai', null)).toBe(STUB_API_KEY);
  });

  it('clears the key when the endpoint changes', async () => {
    const workspace = await openTestWorkspace();
    const { setup, stub } = await connectStubProvider(workspace, 'custom');

    await saveProvider(workspace, { providerId: 'custom', settings: { ...setup.settings, endpointUrl: stub.url } });
    await saveProvider(workspace, { providerId: 'custom', settings: setup.settings });

    expect(await readApiKey(workspace, 'custom', setup.settings.endpointUrl)).toBe('');
  });

  it('does not send the saved key when it tests another endpoint', async () => {
    const workspace = await openTestWorkspace();
    const { setup, stub } = await connectStubProvider(workspace, 'custom');
    const settings = { ...setup.settings, endpointUrl: `${stub.url}/openai/v1` };

    await expect(testProvider(workspace, { providerId: 'custom', settings })).rejects.toThrow('Key refused');
    expect(stub.requests[0]?.headers).not.toHaveProperty('authorization');
  });

  it('needs a new opt-in to embed the notebook at another endpoint', async () => {
    const workspace = await openTestWorkspace();
    const { setup, stub } = await connectStubProvider(workspace, 'custom');
    await getProviderEmbedder(workspace).setEnabled(true);

    await saveProvider(workspace, { providerId: 'custom', settings: { ...setup.settings, endpointUrl: stub.url } });

    expect(await findApprovedModel(workspace)).toBeNull();
  });

  it('erases the key of a removed provider', async () => {
    const workspace = await openTestWorkspace();
    await connectStubProvider(workspace, 'gemini');

    await removeProvider(workspace, 'gemini');

    expect(await workspace.secrets.listKeys()).toEqual([]);
  });
});

describe('model files', () => {
  async function pickModelFile(workspace: TestWorkspace, name: string, content: string) {
    await workspace.platform.pickers.selectFile(name, 'application/octet-stream', content);
    await importModelFile(workspace);
  }

  it('stores only the latest file', async () => {
    const workspace = await openTestWorkspace();

    await pickModelFile(workspace, 'old.gguf', 'GGUF');
    await pickModelFile(workspace, 'new.gguf', 'GGUF data');

    const files = await workspace.platform.files.listFiles(`${getAccountDirectory(workspace)}/models`);
    expect(files.map(({ byteCount }) => byteCount)).toEqual(['GGUF data'.length]);
  });

  it('refuses a file in another format', async () => {
    await expect(pickModelFile(await openTestWorkspace(), 'notes.pdf', '%PDF-1.7')).rejects.toThrow('GGUF format');
  });

  it('keeps the current file when the new one does not run', async () => {
    const workspace = await openTestWorkspace();
    await pickModelFile(workspace, 'small.gguf', 'GGUF');
    workspace.platform.aiClient.defaultResponder = new AiError('model_unavailable');

    await expect(pickModelFile(workspace, 'huge.gguf', 'GGUF')).rejects.toThrow('couldn’t run');
    expect((await readAiSettings(workspace)).modelFile?.name).toBe('small.gguf');
  });

  it('has no source once the file is removed from a device without a system model', async () => {
    const workspace = await openTestWorkspace();
    workspace.platform.onDeviceSupport.hasSystemModel = false;
    await pickModelFile(workspace, 'small.gguf', 'GGUF');
    await enableFakeAi(workspace);

    await removeModelFile(workspace);

    expect(await findAiClient(workspace)).toBeNull();
  });
});
