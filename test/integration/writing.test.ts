import { chapterRevisionPrompt } from '../../src/agent/prompts/writingPrompts';
import { takeOverJob } from '../../src/services/jobs/jobCommands';
import { readProject } from '../../src/services/writing/projectCommands';
import { startWritingTask } from '../../src/services/writing/projectRuns';
import { waitForAbort } from '../fakes/ai/FakeAiClient';
import { enableFakeAi, waitForJob } from '../support/ai';
import { waitUntil } from '../support/waitUntil';
import { addProject, describeCall, editFirstPlan, readChapterTexts, readConflictingEdits } from '../support/writing';
import { openDevicePair, synchronizeDevices } from './devices';

it('continues a writing run on another device from its synced checkpoints', async () => {
  const { phone, tablet } = await openDevicePair();
  const [phoneAi, tabletAi] = [await enableFakeAi(phone), await enableFakeAi(tablet)];
  phoneAi.respondTo(chapterRevisionPrompt, 'From the phone', waitForAbort);
  tabletAi.respondTo(chapterRevisionPrompt, 'From the tablet');
  const { projectId } = await addProject(phone, { mode: 'balanced' });
  const jobId = await startWritingTask(phone, projectId, { type: 'draft' });
  await waitUntil(() => phoneAi.getCalls(chapterRevisionPrompt).length === 2);
  await synchronizeDevices(phone, tablet);

  await takeOverJob(tablet, jobId);
  await waitForJob(tablet, jobId);

  expect(tabletAi.calls.map(describeCall)).toEqual(['Revision 2']);
  expect(await readChapterTexts(tablet, projectId)).toEqual(['From the phone', 'From the tablet']);
});

it('keeps both texts when two offline devices edit one chapter of an outline', async () => {
  const { phone, tablet } = await openDevicePair();
  const { projectId } = await addProject(phone, { chapterCount: 1 });
  await synchronizeDevices(phone, tablet);
  for (const device of [phone, tablet]) device.platform.network.setState({ isConnected: false });
  await editFirstPlan(phone, projectId, 'From the phone');
  await editFirstPlan(tablet, projectId, 'From the tablet');

  for (const device of [phone, tablet]) device.platform.network.setState({ isConnected: true });
  await synchronizeDevices(phone, tablet, phone);

  const versions = [
    ...(await readProject(phone, projectId)).chapters,
    ...(await readConflictingEdits(phone, projectId)),
  ];
  expect(versions.map(({ plan }) => plan).sort()).toEqual(['From the phone', 'From the tablet']);
});
