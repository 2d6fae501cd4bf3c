import type { JobType } from '../../domain/jobs/jobStatus';
import type { Job, JobCheckpoint } from '../../domain/records/recordTypes';
import type { SqlDatabase } from '../../platform/storage';
import { queryRecords } from '../replica/recordQueries';

export interface JobFilter {
  type?: JobType;
  pageId?: string;
  limit?: number;
}

/** The `stepKey` of a checkpoint that holds the text of an unfinished step. The step's output overwrites it. */
export const PARTIAL_STEP_KEY = 'partial';

export type CompletedStep = Pick<JobCheckpoint, 'id' | 'stepKey' | 'label'>;

/** Returns the matching jobs of all devices, newest first. */
export function listJobs(database: SqlDatabase, { type, pageId, limit = -1 }: JobFilter = {}): Promise<Job[]> {
  return queryRecords(
    database,
    'job',
    `SELECT * FROM jobs WHERE deleted_at IS NULL ${type ? 'AND type = ?' : ''} ${pageId ? 'AND page_id = ?' : ''}
     ORDER BY created_at DESC, rowid DESC LIMIT ?`,
    [type, pageId, limit].filter(value => value !== undefined),
  );
}

/** Returns the queued, waiting and running jobs of all devices, oldest first. */
export function listActiveJobs(database: SqlDatabase): Promise<Job[]> {
  return queryRecords(
    database,
    'job',
    `SELECT * FROM jobs WHERE status IN ('queued', 'waiting', 'running') AND deleted_at IS NULL
     ORDER BY created_at, rowid`,
  );
}

/** Returns the overnight jobs of `deviceId` that failed because their provider could not be reached. */
export function listDisconnectedOvernightJobs(database: SqlDatabase, deviceId: string): Promise<Job[]> {
  return queryRecords(
    database,
    'job',
    `SELECT * FROM jobs
     WHERE status = 'failed' AND error_code = 'unreachable' AND overnight AND device_id = ? AND deleted_at IS NULL`,
    [deviceId],
  );
}

export function listCompletedSteps(database: SqlDatabase, jobId: string): Promise<CompletedStep[]> {
  return database.query<CompletedStep>(
    `SELECT id, step_key AS stepKey, label FROM job_checkpoints
     WHERE job_id = ? AND step_key <> ? AND deleted_at IS NULL ORDER BY "order"`,
    [jobId, PARTIAL_STEP_KEY],
  );
}

/** Returns the job's checkpoints with their outputs, in step order. */
export function listCheckpoints(database: SqlDatabase, jobId: string): Promise<JobCheckpoint[]> {
  return queryRecords(
    database,
    'jobCheckpoint',
    'SELECT * FROM job_checkpoints WHERE job_id = ? AND deleted_at IS NULL ORDER BY "order"',
    [jobId],
  );
}
