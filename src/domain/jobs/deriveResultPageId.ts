import { deriveId } from '../records/recordIds';

/** The id is the same for every run of a job, so a retry or another device never creates a second page. */
export function deriveResultPageId(jobId: string): string {
  return deriveId('jobResult', jobId);
}
