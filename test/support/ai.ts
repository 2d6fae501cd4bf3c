import { updateAiSettings } from '../../src/services/ai/aiSettingsStore';
import { getJobRunner } from '../../src/services/jobs/JobRunner';
import type { Workspace } from '../../src/services/workspace/Workspace';
import { findRecord } from '../../src/storage/replica/recordQueries';
import type { TestWorkspace } from './openTestWorkspace';

/** Selects the on-device source, for which the fake platform supplies its `FakeAiClient`, and returns that client. */
export async function enableFakeAi(workspace: TestWorkspace) {
  await updateAiSettings(workspace, () => ({ sourceId: 'onDevice' }));
  return workspace.platform.aiClient;
}

export async function readJob({ database }: Workspace, jobId: string) {
  const job = await findRecord(database, 'job', jobId);
  if (!job) throw new Error(`No job has id ${jobId}`);
  return job;
}

/** Returns the job once it has ended or is waiting. */
export async function waitForJob(workspace: Workspace, jobId: string) {
  await getJobRunner(workspace).runUntilIdle();
  return readJob(workspace, jobId);
}
