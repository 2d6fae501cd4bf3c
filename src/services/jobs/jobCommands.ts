import { isEqual } from 'es-toolkit';
import { canRetryJob, isJobActive, type JobType } from '../../domain/jobs/jobStatus';
import { createRecord, deleteRecord, updateRecord } from '../../domain/records/recordChanges';
import type { Job, RecordFields } from '../../domain/records/recordTypes';
import { listActiveJobs, listCompletedSteps } from '../../storage/jobs/jobRepository';
import { findRecord } from '../../storage/replica/recordQueries';
import type { Workspace } from '../workspace/Workspace';
import { getJobRunner } from './JobRunner';

export interface NewJob {
  type: JobType;
  title: string;
  /** JSON that matches the input schema of the type's definition. */
  input: Record<string, unknown>;
  /** The page whose purge also erases the job and its checkpoints. */
  pageId?: string | null;
  overnight?: boolean;
  /** For a caller that stores the id before the job starts. */
  id?: string;
}

async function findActiveDuplicate(
  { database, deviceId }: Workspace,
  { type, input }: NewJob,
): Promise<Job | undefined> {
  // A stored input has no undefined properties.
  const storedInput: unknown = JSON.parse(JSON.stringify(input));
  return (await listActiveJobs(database)).find(
    job => job.deviceId === deviceId && job.type === type && isEqual(job.inputParameters, storedInput),
  );
}

/**
 * Creates a job on this device and returns its id without waiting for it to end. Unless `id` is given, an active job
 * of this device with the same `type` and `input` is reused, so that a double tap pays for one run.
 */
export async function startJob(workspace: Workspace, newJob: NewJob): Promise<string> {
  const { store, deviceId } = workspace;
  const { type, title, input, pageId = null, overnight = false, id } = newJob;
  const createdAt = store.getTimestamp();
  const change = createRecord(
    'job',
    { type, title, inputParameters: input, pageId, overnight, status: 'queued', deviceId, createdAt },
    id,
  );
  let jobId = change.id;
  await getJobRunner(workspace).changeJobs(async () => {
    const duplicateJob = id ? undefined : await findActiveDuplicate(workspace, newJob);
    if (duplicateJob) jobId = duplicateJob.id;
    else await store.commitAction('job.start', [change]);
  });
  return jobId;
}

function updateJobIf(
  workspace: Workspace,
  jobId: string,
  isAllowed: (job: Job) => boolean,
  fields: Partial<RecordFields<'job'>>,
): Promise<void> {
  return getJobRunner(workspace).changeJobs(async () => {
    const job = await findRecord(workspace.database, 'job', jobId);
    if (job && isAllowed(job)) await workspace.store.commitAction('job.update', [updateRecord('job', jobId, fields)]);
  });
}

/** Stops a job on whichever device owns it. Its checkpoints stay, so it can be retried. */
export function cancelJob(workspace: Workspace, jobId: string): Promise<void> {
  return updateJobIf(workspace, jobId, isJobActive, { status: 'cancelled' });
}

/** Continues a failed or cancelled job on this device, from its first step without a checkpoint. */
export function retryJob(workspace: Workspace, jobId: string): Promise<void> {
  const { deviceId } = workspace;
  return updateJobIf(workspace, jobId, canRetryJob, { status: 'queued', error: null, errorCode: null, deviceId });
}

/** Moves an active job to this device. The previous owner stops when it pulls the change. */
export function takeOverJob(workspace: Workspace, jobId: string): Promise<void> {
  return updateJobIf(workspace, jobId, isJobActive, { deviceId: workspace.deviceId });
}

export function setJobOvernight(workspace: Workspace, jobId: string, overnight: boolean): Promise<void> {
  return updateJobIf(workspace, jobId, job => job.status !== 'done', { overnight });
}

/** Removes a job and its checkpoints. Its result page stays. */
export function removeJob(workspace: Workspace, jobId: string): Promise<void> {
  return getJobRunner(workspace).changeJobs(async () => {
    const steps = await listCompletedSteps(workspace.database, jobId);
    const deletedAt = workspace.store.getTimestamp();
    await workspace.store.commitAction('job.remove', [
      deleteRecord('job', jobId),
      ...steps.map(({ id }) => updateRecord('jobCheckpoint', id, { output: null, deletedAt })),
    ]);
  });
}
