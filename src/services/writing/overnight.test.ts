import { waitForAbort } from '../../../test/fakes/ai/FakeAiClient';
import { readJob, waitForJob } from '../../../test/support/ai';
import { openTestWorkspace, type TestWorkspace } from '../../../test/support/openTestWorkspace';
import { closeAtStep, describeCall, openProject, readChapterTexts } from '../../../test/support/writing';
import { AiError } from '../../agent/AiError';
import { cancelJob } from '../jobs/jobCommands';
import { startWritingTask } from './projectRuns';
import { getRunMonitor } from './RunMonitor';
import { startWriting } from './startWriting';

const THOROUGH_CALLS = ['Draft 1', 'Critique 1', 'Revision 1', 'Draft 2', 'Critique 2', 'Revision 2'];
const THOROUGH_STEPS = [1, 2].flatMap(number =>
  ['Drafting', 'Critiquing', 'Revising', 'Saving'].map(verb => `${verb} chapter ${number}`),
);

function setConditions({ platform }: TestWorkspace, { isPluggedIn = true, isWifi = true } = {}) {
  platform.power.setState({ isPluggedIn });
  platform.network.setState({ isWifi });
}

/** Starts an overnight run of two thorough chapters, on battery and without Wi-Fi. */
async function startOvernightRun() {
  const { workspace, ai, projectId } = await openProject({ mode: 'thorough' });
  startWriting(workspace);
  const jobId = await startWritingTask(workspace, projectId, { type: 'draft' }, { overnight: true });
  await getRunMonitor(workspace).refresh();
  const listCompletedCalls = () => ai.calls.filter(({ isCompleted }) => isCompleted).map(describeCall);
  return { workspace, ai, projectId, jobId, listCompletedCalls };
}

async function readNotifications(workspace: TestWorkspace) {
  await getRunMonitor(workspace).refresh();
  return [...workspace.platform.notifications.shown.values()];
}

it.each([{ isPluggedIn: false }, { isWifi: false }])('waits without an AI call while %o', async conditions => {
  const { workspace, ai, jobId } = await startOvernightRun();

  setConditions(workspace, conditions);

  expect(await waitForJob(workspace, jobId)).toMatchObject({ status: 'waiting' });
  expect(ai.calls).toEqual([]);
});

it.each(THOROUGH_CALLS)('resumes with nothing lost or repeated after an unplug during %s', async interruptedCall => {
  const { workspace, ai, projectId, jobId, listCompletedCalls } = await startOvernightRun();
  ai.defaultResponder = call => {
    if (describeCall(call) !== interruptedCall) return describeCall(call);
    ai.defaultResponder = describeCall;
    setConditions(workspace, { isPluggedIn: false });
    return waitForAbort(call);
  };
  setConditions(workspace);
  expect(await waitForJob(workspace, jobId)).toMatchObject({ status: 'waiting' });

  setConditions(workspace);
  await waitForJob(workspace, jobId);

  expect(listCompletedCalls()).toEqual(THOROUGH_CALLS);
  expect(await readChapterTexts(workspace, projectId)).toEqual(['Revision 1', 'Revision 2']);
});

it.each(THOROUGH_STEPS)('resumes with nothing lost or repeated after a kill at "%s"', async stepLabel => {
  const { workspace, projectId, jobId, listCompletedCalls } = await startOvernightRun();
  const closed = closeAtStep(workspace, stepLabel);
  setConditions(workspace);
  await closed;

  const restartedWorkspace = await openTestWorkspace(workspace.platform);
  expect(await readJob(restartedWorkspace, jobId)).toMatchObject({ status: 'running', stepLabel });
  await waitForJob(restartedWorkspace, jobId);

  expect(listCompletedCalls()).toEqual(THOROUGH_CALLS);
  expect(await readChapterTexts(restartedWorkspace, projectId)).toEqual(['Revision 1', 'Revision 2']);
});

describe('the background task', () => {
  it('shows the notification of a finished run before it ends', async () => {
    const { workspace, projectId } = await startOvernightRun();
    setConditions(workspace);

    await workspace.platform.overnightTask.runJobs?.();

    expect([...workspace.platform.notifications.shown.values()]).toMatchObject([
      { title: 'Storage', body: 'All chapters are written.', url: `sheaf://writing/${projectId}` },
    ]);
  });

  it('is cancelled when no overnight job remains', async () => {
    const { workspace, jobId } = await startOvernightRun();
    expect(workspace.platform.overnightTask.runJobs).not.toBeNull();

    await cancelJob(workspace, jobId);
    await getRunMonitor(workspace).refresh();

    expect(workspace.platform.overnightTask.runJobs).toBeNull();
  });
});

it('notifies of the reason when an overnight run fails', async () => {
  const { workspace, ai, jobId } = await startOvernightRun();
  ai.defaultResponder = new AiError('key_refused');

  setConditions(workspace);
  await waitForJob(workspace, jobId);

  expect(await readNotifications(workspace)).toMatchObject([{ body: 'Writing stopped. Key refused by provider' }]);
});

it.each([
  [true, 0],
  [false, 1],
])('after "Run now" with isForeground %s, shows %i notifications', async (isForeground, expectedCount) => {
  const { workspace, runTask } = await openProject();
  startWriting(workspace);
  workspace.platform.lifecycle.setState({ isForeground });

  await runTask({ type: 'draft' });

  expect(await readNotifications(workspace)).toHaveLength(expectedCount);
});
