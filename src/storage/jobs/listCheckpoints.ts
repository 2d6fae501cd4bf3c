import type { JobCheckpoint } from '../../domain/records/recordTypes';
import type { SqlDatabase } from '../../platform/storage';
import { queryRecords } from '../replica/recordQueries';

/** Returns the job's checkpoints with their outputs, in step order. */
export function listCheckpoints(database: SqlDatabase, jobId: string): Promise<JobCheckpoint[]> {
  return queryRecords(
    database,
    'jobCheckpoint',
    'SELECT * FROM job_checkpoints WHERE job_id = ? AND deleted_at IS NULL ORDER BY "order"',
    [jobId],
  );
}
