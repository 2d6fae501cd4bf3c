import { enableFakeAi, waitForJob } from '../../../test/support/ai';
import { acme, buildFilingDocument, cacheMarketData, cacheStatus } from '../../../test/support/market';
import { openTestWorkspace, type TestWorkspace } from '../../../test/support/openTestWorkspace';
import { AiError } from '../../agent/AiError';
import { condensePrompt } from '../../agent/prompts/condensePrompt';
import { callPartPrompt, callSynthesisPrompt, filingSectionPrompt } from '../../agent/prompts/marketPrompts';
import { buildCallTranscriptRequest, buildFilingDocumentRequest } from '../../api/marketApi';
import { getBlockPlainText } from '../../domain/blocks/blockText';
import type { SpeakerTurn } from '../../domain/trackers/marketTypes';
import { listCompletedSteps } from '../../storage/jobs/jobRepository';
import { listPageBlocks } from '../../storage/pages/blockRepository';
import { retryJob } from '../jobs/jobCommands';
import { startEarningsAnalysis, startFilingAnalysis } from './startAnalysis';
import { trackSecurity } from './watchlist';

let workspace: TestWorkspace;
let ai: Awaited<ReturnType<typeof enableFakeAi>>;

beforeEach(async () => {
  workspace = await openTestWorkspace();
  ai = await enableFakeAi(workspace);
  await trackSecurity(workspace, acme);
});

/** Returns the texts under each heading of the job's result page. */
async function readSections(jobId: string) {
  const { resultPageId } = await waitForJob(workspace, jobId);
  const sections: Record<string, string[]> = {};
  let texts: string[] = [];
  for (const block of await listPageBlocks(workspace.database, String(resultPageId))) {
    if (block.type === 'h2') sections[getBlockPlainText(block)] = texts = [];
    else texts.push(getBlockPlainText(block));
  }
  return sections;
}

describe('filing analysis', () => {
  const annualReport = { 'I.1': 'Acme sells anvils.', 'II.7': 'Revenue was $120 million.', 'II.8': 'See the tables.' };
  const noPoints = { points: [] };

  async function analyzeFiling(textsByItem: Record<string, string> = annualReport) {
    const filingDocument = buildFilingDocument('10-K', textsByItem);
    await cacheMarketData(
      workspace,
      buildFilingDocumentRequest(acme, filingDocument.filing.accessionNumber),
      filingDocument,
    );
    return startFilingAnalysis(workspace, acme, filingDocument.filing);
  }

  it('writes seven sections', async () => {
    ai.respondTo(filingSectionPrompt, noPoints);

    expect(Object.keys(await readSections(await analyzeFiling()))).toEqual([
      'Summary',
      'Business',
      'Financial results',
      'Liquidity and capital',
      'Risks',
      'Outlook',
      'Red flags and questions',
    ]);
  });

  it('names the items that a section drew on', async () => {
    ai.respondTo(filingSectionPrompt, { points: [{ text: 'Revenue was $120 million.', source: 'Item 7' }] });

    const sections = await readSections(await analyzeFiling());

    expect(sections['Financial results']).toEqual(['Revenue was $120 million.', 'Drawn from: Part II, Item 7']);
  });

  it('marks a figure that the filing lacks', async () => {
    ai.respondTo(filingSectionPrompt, { points: [{ text: 'Revenue was $150 million.', source: 'Item 7' }] });

    expect((await readSections(await analyzeFiling())).Summary).toContain('Revenue was $150 million (unverified).');
  });

  it('says that the filing has nothing on a section whose items are missing, whatever the model would say', async () => {
    ai.respondTo(filingSectionPrompt, { points: [{ text: 'Invented.', source: '' }] });

    expect((await readSections(await analyzeFiling())).Risks).toEqual(['The filing has nothing on this.']);
  });

  it('reads a long item to its end once, although several sections draw on it', async () => {
    ai.contextTokens = 4096;
    ai.respondTo(condensePrompt, 'Notes.');
    ai.respondTo(filingSectionPrompt, noPoints);

    await waitForJob(workspace, await analyzeFiling({ 'II.7': `${'Sales grew. '.repeat(2000)}The last sentence.` }));

    expect(ai.getCalls(condensePrompt).filter(call => call.input.includes('The last sentence.'))).toHaveLength(1);
  });

  it('resumes after a failure without rewriting finished sections', async () => {
    ai.respondTo(
      filingSectionPrompt,
      { points: [{ text: 'First run.', source: '' }] },
      new AiError('timeout'),
      noPoints,
    );
    const failedJob = await waitForJob(workspace, await analyzeFiling());

    await retryJob(workspace, failedJob.id);

    expect(failedJob.status).toBe('failed');
    expect((await readSections(failedJob.id)).Summary).toContain('First run.');
  });
});

describe('earnings analysis', () => {
  async function analyzeCall(questionsAndAnswers: SpeakerTurn[] = [{ speaker: 'Cy', text: 'How are margins?' }]) {
    ai.respondTo(callPartPrompt, { points: ['A point.'] });
    ai.respondTo(callSynthesisPrompt, {
      takeaways: [],
      guidance: ['Growth of 5%.'],
      tone: 'Cautious',
      toneEvidence: 'It hedged.',
    });
    await cacheMarketData(workspace, buildCallTranscriptRequest(acme, 'q1'), {
      ...cacheStatus,
      call: { id: 'q1', title: 'Q1', publishedAt: null },
      transcript: { presentation: [{ speaker: 'Ada', text: 'We expect 5% growth.' }], questionsAndAnswers },
    });
    return startEarningsAnalysis(workspace, { security: acme, documentId: 'q1', title: 'Q1', isPasted: false });
  }

  it('runs the presentation, the Q&A and the synthesis in that order', async () => {
    const job = await waitForJob(workspace, await analyzeCall());

    const steps = await listCompletedSteps(workspace.database, job.id);

    expect(steps.map(step => step.stepKey)).toEqual(['presentation', 'questionsAndAnswers', 'synthesis']);
  });

  it('writes the guidance and the tone', async () => {
    expect(await readSections(await analyzeCall())).toMatchObject({
      Guidance: ['Growth of 5%.'],
      Tone: ['Cautious. It hedged.'],
    });
  });

  it('says when the call has no Q&A', async () => {
    expect((await readSections(await analyzeCall([])))['Q&A']).toEqual(['The transcript has no Q&A.']);
  });
});
