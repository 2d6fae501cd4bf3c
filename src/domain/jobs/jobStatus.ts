import type { Job } from '../records/recordTypes';

export type JobType = Job['type'];
export type JobStatus = Job['status'];

/** Returns true for a job that will make progress without the user. */
export function isJobActive({ status }: Pick<Job, 'status'>): boolean {
  return status === 'queued' || status === 'waiting' || status === 'running';
}

export function canRetryJob({ status }: Pick<Job, 'status'>): boolean {
  return status === 'failed' || status === 'cancelled';
}
