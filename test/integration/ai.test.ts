import { STUB_API_KEY, stubFormats } from '../../dev/ai/stub/startAiStub';
import { providerIds } from '../../src/domain/ai/aiSettings';
import { createId } from '../../src/domain/records/recordIds';
import { addQuestion } from '../../src/services/chat/chatCommands';
import { getChatResponder } from '../../src/services/chat/ChatResponder';
import { createServices } from '../../src/services/createServices';
import { takeOverJob } from '../../src/services/jobs/jobCommands';
import { signInWithPassword } from '../../src/services/session/authenticate';
import { summarizePage } from '../../src/services/summary/summaryCommands';
import { listChatMessages } from '../../src/storage/chat/chatRepository';
import { waitForAbort } from '../fakes/ai/FakeAiClient';
import { enableFakeAi, waitForJob } from '../support/ai';
import { connectStubProvider } from '../support/aiProviders';
import { addCleanup } from '../support/cleanup';
import type { TestWorkspace } from '../support/openTestWorkspace';
import { addPage } from '../support/records';
import { waitUntil } from '../support/waitUntil';
import { createOnlinePlatform, openDevice, openDevicePair, registerTestAccount, synchronizeDevices } from './devices';

async function startSummary(workspace: TestWorkspace) {
  const { pageId } = await addPage(workspace, { title: 'Cells' }, ['Garnet cells failed after 40 cycles.']);
  return summarizePage(workspace, pageId);
}

/** Runs a summary through each provider format, and returns every request that the providers received. */
async function summarizeWithEachProvider(workspace: TestWorkspace) {
  const requests = [];
  for (const providerId of providerIds) {
    const { stub } = await connectStubProvider(workspace, providerId);
    await waitForJob(workspace, await startSummary(workspace));
    requests.push(...stub.requests);
  }
  return requests;
}

describe('credentials', () => {
  it('never sends a provider key to the server', async () => {
    const workspace = await openDevice(await registerTestAccount());
    const serverRequests: unknown[] = [];
    workspace.api.interceptors.response.use(response => {
      const { url, params, headers, data } = response.config;
      serverRequests.push({ url, params, headers, data });
      return response;
    });

    await summarizeWithEachProvider(workspace);
    await synchronizeDevices(workspace);

    expect(JSON.stringify(serverRequests)).toContain('jobCheckpoint');
    expect(JSON.stringify(serverRequests)).not.toContain(STUB_API_KEY);
  });

  it('keeps a provider key out of the device’s preferences', async () => {
    const workspace = await openDevice(await registerTestAccount());

    await connectStubProvider(workspace, 'custom');

    const preferences = JSON.stringify(await workspace.preferences.getMany(await workspace.preferences.getAllKeys()));
    expect(preferences).toContain('stub-chat-large');
    expect(preferences).not.toContain(STUB_API_KEY);
  });

  it('never sends the session token to a provider', async () => {
    const workspace = await openDevice(await registerTestAccount());

    const providerRequests = await summarizeWithEachProvider(workspace);

    expect(providerRequests).toHaveLength(providerIds.length);
    expect(JSON.stringify(providerRequests)).not.toContain(workspace.sessionToken);
  });

  it('stays signed in after a provider answers 401', async () => {
    const services = createServices(createOnlinePlatform());
    await signInWithPassword(services, await registerTestAccount());
    const workspace = services.session.getWorkspace() as TestWorkspace;
    addCleanup(workspace.close);
    const { stub } = await connectStubProvider(workspace, 'openai');
    stub.queuedResponses.push(stubFormats.openai.errors.keyRefused);

    const job = await waitForJob(workspace, await startSummary(workspace));

    expect(job.error).toBe('Key refused by provider');
    expect(services.session.getWorkspace()).toBe(workspace);
  });
});

describe('two devices', () => {
  async function startJobOnPhone() {
    const { phone, tablet } = await openDevicePair();
    const phoneAi = await enableFakeAi(phone);
    const tabletAi = await enableFakeAi(tablet);
    phoneAi.defaultResponder = waitForAbort;
    const jobId = await startSummary(phone);
    await waitUntil(() => phoneAi.calls.length === 1);
    await synchronizeDevices(phone, tablet);
    return { phone, tablet, phoneAi, tabletAi, jobId };
  }

  it('does not run another device’s job', async () => {
    const { tablet, tabletAi, jobId } = await startJobOnPhone();

    expect((await waitForJob(tablet, jobId)).status).toBe('running');
    expect(tabletAi.calls).toEqual([]);
  });

  it('moves a job to the device that takes it over', async () => {
    const { phone, tablet, phoneAi, jobId } = await startJobOnPhone();

    await takeOverJob(tablet, jobId);
    await waitForJob(tablet, jobId);
    await synchronizeDevices(tablet, phone);

    expect(await waitForJob(phone, jobId)).toMatchObject({ status: 'done', deviceId: tablet.deviceId });
    expect(phoneAi.calls.map(call => call.signal?.aborted)).toEqual([true]);
  });

  it('syncs a chat with its citations', async () => {
    const { phone, tablet } = await openDevicePair();
    (await enableFakeAi(phone)).defaultResponder = 'After 40 cycles [1].';
    await addPage(phone, { title: 'Cells' }, ['Garnet cells failed after 40 cycles.']);
    const threadId = createId();
    await addQuestion(phone, threadId, { roleId: 'analyst', scopePageId: null, scopeTag: null }, 'Garnet cycles?');
    await getChatResponder(phone).answerLastQuestion(threadId);

    await synchronizeDevices(phone, tablet);

    expect((await listChatMessages(tablet.database, threadId)).map(({ citations }) => citations.length)).toEqual([
      0, 1,
    ]);
  });
});
