import { AiError } from '../../src/agent/AiError';
import {
  claimCheckPrompt,
  researchGapsPrompt,
  researchPlanPrompt,
  researchReportPrompt,
  sourceReadingPrompt,
} from '../../src/agent/prompts/researchPrompts';
import { searchWeb } from '../../src/api/webApi';
import { summarizeResearch } from '../../src/domain/research/researchSteps';
import { cancelJob, retryJob } from '../../src/services/jobs/jobCommands';
import { readPageMarkdown } from '../../src/services/pages/markdownPages';
import { checkSource, searchForClaim } from '../../src/services/research/groundClaim';
import { startResearch } from '../../src/services/research/startResearch';
import { listCheckpoints } from '../../src/storage/jobs/jobRepository';
import { waitForAbort } from '../fakes/ai/FakeAiClient';
import { enableFakeAi, waitForJob } from '../support/ai';
import type { TestWorkspace } from '../support/openTestWorkspace';
import { waitUntil } from '../support/waitUntil';
import { openDevice, registerTestAccount } from './devices';

// Every URL that is read here belongs to the development server's loopback search stub.

const HYDRO_TITLE = "Pumped hydro still holds most of the world's stored energy";
const HYDRO_QUOTE = 'Its round-trip efficiency is usually between 70 and 80 percent.';
const BATTERY_TITLE = 'How grid batteries move solar energy into the evening';
const BATTERY_QUOTE = 'Battery pack prices have fallen by about 90 percent since 2010.';
const INVENTED_QUOTE = 'Pumped hydro is always the cheapest storage on earth.';

let credentials: Awaited<ReturnType<typeof registerTestAccount>>;

beforeAll(async () => {
  credentials = await registerTestAccount();
});

/** The search "reservoirs" finds only the hydro article, and "inverters" only the battery article. */
async function openResearchDevice() {
  const workspace = await openDevice(credentials);
  const ai = await enableFakeAi(workspace);
  ai.respondTo(researchPlanPrompt, { questions: ['reservoirs'] });
  ai.respondTo(researchGapsPrompt, { questions: ['inverters'] });
  ai.respondTo(sourceReadingPrompt, { quotes: [HYDRO_QUOTE, BATTERY_QUOTE, INVENTED_QUOTE] });
  ai.respondTo(researchReportPrompt, 'Hydro is efficient.[1] Batteries got cheaper.[2]');
  const [{ url: hydroUrl }] = await searchWeb(workspace.api, 'reservoirs');
  const [{ url: batteryUrl }] = await searchWeb(workspace.api, 'inverters');
  const startJob = (pastedUrls = '') => startResearch(workspace, { question: 'Which storage is best?', pastedUrls });
  const runJob = async (pastedUrls?: string) => waitForJob(workspace, await startJob(pastedUrls));
  return { workspace, ai, hydroUrl, batteryUrl, startJob, runJob };
}

function disableServerSearch({ api }: TestWorkspace) {
  api.interceptors.response.use(response =>
    response.config.url === '/web/capabilities' ? { ...response, data: { isSearchConfigured: false } } : response,
  );
}

describe('a research job', () => {
  it('plans, searches, reads, looks for gaps, searches again and writes', async () => {
    const { workspace, runJob } = await openResearchDevice();

    const job = await runJob();

    expect((await listCheckpoints(workspace.database, job.id)).map(({ label }) => label)).toEqual([
      'Planning the research',
      'Searching “reservoirs”',
      `Reading “${HYDRO_TITLE}”`,
      'Looking for what is missing',
      'Searching “inverters”',
      `Reading “${BATTERY_TITLE}”`,
      'Writing the report',
    ]);
  });

  it('cites only passages that occur in their pages, with the URLs of the search results', async () => {
    const { workspace, ai, hydroUrl, batteryUrl, runJob } = await openResearchDevice();
    ai.respondTo(
      researchReportPrompt,
      'Cheaper.[2] Efficient.[1] [Best](https://invented.example).[3]\n\n[^1]: Mine <https://invented.example>',
    );

    const job = await runJob();

    expect((await readPageMarkdown(workspace, String(job.resultPageId))).split('\n')).toEqual([
      'Cheaper.[^1] Efficient.[^2] Best.',
      '',
      `[^1]: ${BATTERY_TITLE}: “${BATTERY_QUOTE}” <${batteryUrl}>`,
      `[^2]: ${HYDRO_TITLE}: “${HYDRO_QUOTE}” <${hydroUrl}>`,
    ]);
  });

  it('skips an unreadable source and finishes', async () => {
    const { workspace, hydroUrl, runJob } = await openResearchDevice();

    const job = await runJob(`${hydroUrl}-missing`);

    const { readings } = summarizeResearch(await listCheckpoints(workspace.database, job.id));
    expect(job).toMatchObject({ status: 'done', resultPageId: expect.any(String) });
    expect(readings.map(({ failureMessage }) => failureMessage)).toEqual([expect.any(String), null, null]);
  });

  it('writes no report when no quote occurs in a page', async () => {
    const { ai, runJob } = await openResearchDevice();
    ai.respondTo(sourceReadingPrompt, { quotes: [INVENTED_QUOTE] });

    expect(await runJob()).toMatchObject({ status: 'done', resultPageId: null });
  });

  it('uses the provider’s own search when it has one', async () => {
    const { ai, hydroUrl, runJob } = await openResearchDevice();
    ai.capabilities.webSearch = true;
    ai.getWebResult = () => ({ text: '', citations: [{ url: hydroUrl, title: 'Hydro' }], suggestionsHtml: null });

    await runJob();

    expect(ai.webQueries).toEqual(['reservoirs', 'inverters']);
    expect(ai.getCalls(sourceReadingPrompt)).toMatchObject([{ input: expect.stringContaining(HYDRO_QUOTE) }]);
  });

  it('reads only the pasted links when no search is available', async () => {
    const { workspace, batteryUrl, runJob } = await openResearchDevice();
    disableServerSearch(workspace);

    const job = await runJob(batteryUrl);

    const { readings } = summarizeResearch(await listCheckpoints(workspace.database, job.id));
    expect(readings).toMatchObject([{ url: batteryUrl, passages: [BATTERY_QUOTE] }]);
  });

  it('does not start with neither a search nor a link', async () => {
    const { workspace, startJob } = await openResearchDevice();
    disableServerSearch(workspace);

    await expect(startJob()).rejects.toThrow('Paste at least one link to read.');
  });

  it('repeats no completed call on a retry', async () => {
    const { workspace, ai, runJob } = await openResearchDevice();
    ai.respondTo(researchReportPrompt, new AiError('timeout'), 'Efficient.[1]');
    const job = await runJob();

    await retryJob(workspace, job.id);

    expect(await waitForJob(workspace, job.id)).toMatchObject({ status: 'done' });
    expect(ai.calls.filter(({ isCompleted }) => isCompleted)).toHaveLength(5);
  });

  it('repeats no completed call when it resumes after a cancellation', async () => {
    const { workspace, ai, startJob } = await openResearchDevice();
    ai.respondTo(sourceReadingPrompt, { quotes: [HYDRO_QUOTE] }, waitForAbort, { quotes: [BATTERY_QUOTE] });
    const jobId = await startJob();
    await waitUntil(() => ai.getCalls(sourceReadingPrompt).length === 2);
    await cancelJob(workspace, jobId);

    await retryJob(workspace, jobId);

    expect(await waitForJob(workspace, jobId)).toMatchObject({ status: 'done' });
    expect(ai.calls.filter(({ isCompleted }) => isCompleted)).toHaveLength(5);
  });
});

describe('grounding a claim', () => {
  const CLAIM = 'Pumped hydro loses no energy.';

  it('returns the passage, its stance and its URL', async () => {
    const { workspace, ai, hydroUrl } = await openResearchDevice();
    ai.respondTo(claimCheckPrompt, { quote: HYDRO_QUOTE, stance: 'disputes' });

    const { evidence } = await checkSource(workspace, CLAIM, hydroUrl);

    expect(evidence).toEqual({ url: hydroUrl, title: HYDRO_TITLE, passage: HYDRO_QUOTE, stance: 'disputes' });
  });

  it('returns no passage that is missing from the fetched page', async () => {
    const { workspace, ai, hydroUrl } = await openResearchDevice();
    ai.respondTo(claimCheckPrompt, { quote: INVENTED_QUOTE, stance: 'supports' });

    expect(await checkSource(workspace, CLAIM, hydroUrl)).toEqual({ evidence: null, isUnreadable: false });
  });

  it('marks a page that cannot be fetched as unreadable', async () => {
    const { workspace, hydroUrl } = await openResearchDevice();

    expect(await checkSource(workspace, CLAIM, `${hydroUrl}-missing`)).toEqual({ evidence: null, isUnreadable: true });
  });

  it('reports a refused key as an error and not as an empty result', async () => {
    const { workspace, ai, hydroUrl } = await openResearchDevice();
    ai.respondTo(claimCheckPrompt, new AiError('key_refused'));

    await expect(checkSource(workspace, CLAIM, hydroUrl)).rejects.toThrow('Key refused by provider');
  });

  it('returns no search when none is available', async () => {
    const { workspace } = await openResearchDevice();
    disableServerSearch(workspace);

    expect(await searchForClaim(workspace, CLAIM)).toBeNull();
  });
});
