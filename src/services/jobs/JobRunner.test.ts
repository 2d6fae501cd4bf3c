import { range } from 'es-toolkit';
import { waitForAbort } from '../../../test/fakes/ai/FakeAiClient';
import { enableFakeAi, readJob, waitForJob } from '../../../test/support/ai';
import { openTestWorkspace, type TestWorkspace } from '../../../test/support/openTestWorkspace';
import { addPage } from '../../../test/support/records';
import { waitUntil } from '../../../test/support/waitUntil';
import { AiError } from '../../agent/AiError';
import { condensePrompt } from '../../agent/prompts/condensePrompt';
import { listCompletedSteps } from '../../storage/jobs/jobRepository';
import { cancelJob, removeJob, retryJob, setJobOvernight, startJob } from './jobCommands';
import { getJobRunner } from './JobRunner';

const PART_COUNT = 3;
/** One call for each part and one for the summary. */
const CALL_COUNT = PART_COUNT + 1;

/** Starts a summary of a page whose paragraphs each fill one part. */
async function startLongJob(workspace: TestWorkspace, { overnight = false } = {}) {
  workspace.platform.aiClient.contextTokens = 4096;
  const paragraphs = range(PART_COUNT).map(index => `Part${index} `.repeat(1000));
  const { pageId, blockIds } = await addPage(workspace, { title: 'Report' }, [{ type: 'aiSummary' }, ...paragraphs]);
  return startJob(workspace, { type: 'summary', title: 'Report', input: { pageId, blockId: blockIds[0] }, overnight });
}

async function openWorkspaceWithAi() {
  const workspace = await openTestWorkspace();
  return { workspace, ai: await enableFakeAi(workspace) };
}

function setConditions({ platform }: TestWorkspace, { isPluggedIn = true, isWifi = true }) {
  platform.power.setState({ isPluggedIn });
  platform.network.setState({ isWifi });
}

/** Returns a job that has completed its first step and is blocked in its second. */
async function startBlockedJob({ overnight = false } = {}) {
  const { workspace, ai } = await openWorkspaceWithAi();
  setConditions(workspace, {});
  ai.respondTo(condensePrompt, 'Notes', waitForAbort, 'Notes');
  const jobId = await startLongJob(workspace, { overnight });
  await waitUntil(() => ai.calls.length === 2);
  return { workspace, ai, jobId };
}

function countCompletedCalls({ platform }: TestWorkspace) {
  return platform.aiClient.calls.filter(call => call.isCompleted).length;
}

it('saves a checkpoint for each step', async () => {
  const { workspace } = await openWorkspaceWithAi();

  const job = await waitForJob(workspace, await startLongJob(workspace));

  expect((await listCompletedSteps(workspace.database, job.id)).map(({ label }) => label)).toEqual([
    'Reading part 1 of 3',
    'Reading part 2 of 3',
    'Reading part 3 of 3',
    'Writing the summary',
    'Adding it to the page',
  ]);
});

it('creates one job when the same work is started twice at once', async () => {
  const { workspace } = await openWorkspaceWithAi();
  const newJob = { type: 'synthesis', title: 'Garnet', input: { concept: 'garnet' } } as const;

  const [firstId, secondId] = await Promise.all([startJob(workspace, newJob), startJob(workspace, newJob)]);

  expect(secondId).toBe(firstId);
});

it('reports the current step and progress', async () => {
  const { workspace, jobId } = await startBlockedJob();

  expect(await readJob(workspace, jobId)).toMatchObject({
    status: 'running',
    stepLabel: 'Reading part 2 of 3',
    progress: 27,
  });
});

it('fails without an AI source', async () => {
  const workspace = await openTestWorkspace();

  const job = await waitForJob(workspace, await startLongJob(workspace));

  expect(job).toMatchObject({ status: 'failed', errorCode: 'not_configured' });
});

it('retries from the failed step', async () => {
  const { workspace, ai } = await openWorkspaceWithAi();
  ai.respondTo(condensePrompt, 'Notes', new AiError('timeout'), 'Notes');
  const { id: jobId } = await waitForJob(workspace, await startLongJob(workspace));

  await retryJob(workspace, jobId);

  expect(await waitForJob(workspace, jobId)).toMatchObject({ status: 'done', progress: 100, error: null });
  expect(countCompletedCalls(workspace)).toBe(CALL_COUNT);
});

it('makes no further call after a cancel', async () => {
  const { workspace, ai, jobId } = await startBlockedJob();

  await cancelJob(workspace, jobId);

  expect((await waitForJob(workspace, jobId)).status).toBe('cancelled');
  expect(ai.calls).toHaveLength(2);
});

it('finishes a job that is cancelled and at once resumed', async () => {
  const { workspace, jobId } = await startBlockedJob();

  await Promise.all([cancelJob(workspace, jobId), retryJob(workspace, jobId)]);

  expect((await waitForJob(workspace, jobId)).status).toBe('done');
});

it('resumes from its checkpoint after a restart', async () => {
  const { workspace, jobId } = await startBlockedJob();

  await workspace.close();
  const restartedWorkspace = await openTestWorkspace(workspace.platform);

  expect((await waitForJob(restartedWorkspace, jobId)).status).toBe('done');
  expect(countCompletedCalls(workspace)).toBe(CALL_COUNT);
});

it('queues a fourth concurrent job', async () => {
  const { workspace, ai } = await openWorkspaceWithAi();
  ai.defaultResponder = waitForAbort;
  await Promise.all(range(3).map(() => startLongJob(workspace)));

  const jobId = await startLongJob(workspace);

  expect((await readJob(workspace, jobId)).status).toBe('queued');
});

it('deletes the checkpoints of a removed job', async () => {
  const { workspace, jobId } = await startBlockedJob();

  await removeJob(workspace, jobId);
  await waitForJob(workspace, jobId);

  expect(await listCompletedSteps(workspace.database, jobId)).toEqual([]);
});

describe('overnight', () => {
  const missingConditions = [{ isPluggedIn: false }, { isWifi: false }];

  it.each(missingConditions)('waits with %j', async conditions => {
    const { workspace, ai } = await openWorkspaceWithAi();
    setConditions(workspace, conditions);

    const job = await waitForJob(workspace, await startLongJob(workspace, { overnight: true }));

    expect(job.status).toBe('waiting');
    expect(ai.calls).toEqual([]);
  });

  it.each(missingConditions)('pauses at %j', async conditions => {
    const { workspace, jobId } = await startBlockedJob({ overnight: true });

    setConditions(workspace, conditions);

    expect((await waitForJob(workspace, jobId)).status).toBe('waiting');
  });

  it('resumes after a pause without repeating a completed call', async () => {
    const { workspace, jobId } = await startBlockedJob({ overnight: true });
    setConditions(workspace, { isPluggedIn: false });
    await waitForJob(workspace, jobId);

    setConditions(workspace, {});
    await waitUntil(async () => (await readJob(workspace, jobId)).status === 'done');

    expect(countCompletedCalls(workspace)).toBe(CALL_COUNT);
  });

  it('waits again when its request failed just before Wi-Fi was reported lost', async () => {
    const { workspace, ai } = await openWorkspaceWithAi();
    setConditions(workspace, {});
    ai.defaultResponder = new AiError('unreachable');
    const { id: jobId } = await waitForJob(workspace, await startLongJob(workspace, { overnight: true }));

    setConditions(workspace, { isWifi: false });

    expect(await waitForJob(workspace, jobId)).toMatchObject({ status: 'waiting', error: null });
  });

  it('repeats each request that a suspension broke', async () => {
    const { workspace, ai } = await openWorkspaceWithAi();
    setConditions(workspace, {});
    ai.respondTo(condensePrompt, new AiError('timeout'), 'Notes', new AiError('unreachable'), 'Notes');

    const job = await waitForJob(workspace, await startLongJob(workspace, { overnight: true }));

    expect(job.status).toBe('done');
  });

  it('runs on battery after "Run now"', async () => {
    const { workspace } = await openWorkspaceWithAi();
    const jobId = await startLongJob(workspace, { overnight: true });

    await setJobOvernight(workspace, jobId, false);

    expect((await waitForJob(workspace, jobId)).status).toBe('done');
  });
});

it('finishes a job that a full disk stalled, once there is space', async () => {
  const { workspace, ai } = await openWorkspaceWithAi();
  const runner = getJobRunner(workspace);
  const commitAction = jest.spyOn(workspace.store, 'commitAction');
  jest.spyOn(workspace.platform, 'logError').mockImplementation();
  function failWrites() {
    commitAction.mockRejectedValue(new Error('disk full'));
    return 'Notes';
  }
  ai.respondTo(condensePrompt, failWrites, 'Notes');
  const jobId = await startLongJob(workspace);
  await waitUntil(() => runner.isStalled.getState());
  commitAction.mockRestore();

  await runner.changeJobs();

  expect(await waitForJob(workspace, jobId)).toMatchObject({ status: 'done' });
});
