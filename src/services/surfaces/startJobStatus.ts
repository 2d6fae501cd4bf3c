import { coalesceRuns } from '../../domain/async/coalesceRuns';
import { buildAppUrl } from '../../domain/surfaces/appLinks';
import { listActiveJobs } from '../../storage/jobs/jobRepository';
import { scheduleRefreshes } from '../workspace/scheduleRefreshes';
import type { Workspace } from '../workspace/Workspace';
import { setLiveStatus } from './liveStatuses';

async function refreshJobStatus(workspace: Workspace): Promise<void> {
  const activeJobs = await listActiveJobs(workspace.database);
  const [job, ...otherJobs] = activeJobs.filter(
    ({ status, deviceId }) => status === 'running' && deviceId === workspace.deviceId,
  );
  if (!job) return setLiveStatus(workspace, 'job', null);
  setLiveStatus(workspace, 'job', {
    title: (job.title || 'AI task') + (otherJobs.length > 0 ? ` and ${otherJobs.length} more` : ''),
    detail: job.stepLabel ?? 'Starting',
    url: buildAppUrl({ type: 'jobs' }),
    progress: job.progress / 100,
  });
}

/** Keeps a live status for the oldest job that runs on this device. */
export function startJobStatus(workspace: Workspace): void {
  scheduleRefreshes(workspace, {
    operation: 'Refresh job status',
    refresh: coalesceRuns(() => refreshJobStatus(workspace)),
    isAffectedBy: ({ entity }) => entity === 'job',
  });
}
