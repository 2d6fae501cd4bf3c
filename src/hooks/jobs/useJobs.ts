import type { UseQueryResult } from '@tanstack/react-query';
import { useWorkspace } from '../../context/WorkspaceContext';
import { isJobActive } from '../../domain/jobs/jobStatus';
import type { Job } from '../../domain/records/recordTypes';
import { getJobRunner } from '../../services/jobs/JobRunner';
import {
  listActiveJobs,
  listCompletedSteps,
  listJobs,
  type CompletedStep,
  type JobFilter,
} from '../../storage/jobs/jobRepository';
import { findRecord } from '../../storage/replica/recordQueries';
import { useObservable } from '../core/useObservable';
import { useReplicaQuery } from '../core/useReplicaQuery';

/** The data is null when `jobId` is null or the job was removed. */
export function useJob(jobId: string | null): UseQueryResult<Job | null> {
  return useReplicaQuery({
    queryKey: ['job', jobId],
    async read({ database }) {
      const job = jobId === null ? null : await findRecord(database, 'job', jobId);
      return job?.deletedAt === null ? job : null;
    },
    dependsOn: ({ record }) => record.id === jobId,
  });
}

export function useJobs(filter: JobFilter = {}): UseQueryResult<Job[]> {
  return useReplicaQuery({
    queryKey: ['jobs', filter],
    read: ({ database }) => listJobs(database, filter),
    dependsOn: ['job'],
  });
}

export function useActiveJobs(): UseQueryResult<Job[]> {
  return useReplicaQuery({
    queryKey: ['activeJobs'],
    read: ({ database }) => listActiveJobs(database),
    dependsOn: ['job'],
  });
}

export function useCompletedSteps(jobId: string): UseQueryResult<CompletedStep[]> {
  return useReplicaQuery({
    queryKey: ['completedSteps', jobId],
    read: ({ database }) => listCompletedSteps(database, jobId),
    dependsOn: change => change.entity === 'jobCheckpoint' && change.record.jobId === jobId,
  });
}

/** True when `job` is active on this device and its progress cannot be stored. */
export function useIsJobStalled(job: Job): boolean {
  const workspace = useWorkspace();
  const isRunnerStalled = useObservable(getJobRunner(workspace).isStalled, isStalled => isStalled);
  return isRunnerStalled && isJobActive(job) && job.deviceId === workspace.deviceId;
}
