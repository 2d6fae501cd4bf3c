import { difference } from 'es-toolkit';
import { coalesceRuns } from '../../domain/async/coalesceRuns';
import { listActiveJobs } from '../../storage/jobs/jobRepository';
import { findRecord } from '../../storage/replica/recordQueries';
import { getJobRunner } from '../jobs/JobRunner';
import { defineWorkspaceService, type Workspace } from '../workspace/Workspace';
import { buildJobNotification } from './buildJobNotification';

/** Keeps the background task scheduled while this device has an overnight job, and notifies when a run ends. */
class RunMonitor {
  readonly refresh = coalesceRuns(() => this.applyJobChanges());
  private activeJobIds: string[] = [];
  /** Null at launch, when a task of an earlier process may still be scheduled. */
  private isTaskScheduled: boolean | null = null;

  constructor(private readonly workspace: Workspace) {}

  /** The work of the background task. The system may stop the process once it resolves. */
  async runPendingJobs(): Promise<void> {
    const { workspace } = this;
    try {
      await getJobRunner(workspace).runUntilIdle();
      await Promise.all([this.refresh(), workspace.sync.synchronize()]);
    } catch (error) {
      workspace.platform.logError('Run jobs in the background', error);
    }
  }

  private async applyJobChanges(): Promise<void> {
    const { database, deviceId } = this.workspace;
    const jobs = (await listActiveJobs(database)).filter(
      job => job.deviceId === deviceId && (job.type === 'writing' || job.type === 'research'),
    );
    const previousJobIds = this.activeJobIds;
    this.activeJobIds = jobs.map(({ id }) => id);
    // Cancelling the task ends the background time, so notifications come first.
    for (const jobId of difference(previousJobIds, this.activeJobIds)) await this.notifyOfEnd(jobId);
    await this.setTaskScheduled(jobs.some(({ overnight }) => overnight));
  }

  private async notifyOfEnd(jobId: string): Promise<void> {
    const { database, platform } = this.workspace;
    const job = await findRecord(database, 'job', jobId);
    if (job?.status !== 'done' && job?.status !== 'failed') return;
    if (job.overnight || !platform.lifecycle.getState().isForeground) {
      await platform.notifications.show(buildJobNotification(job));
    }
  }

  private async setTaskScheduled(isScheduled: boolean): Promise<void> {
    if (isScheduled === this.isTaskScheduled) return;
    const { overnightTask } = this.workspace.platform;
    if (isScheduled) {
      this.isTaskScheduled = await overnightTask.schedule(() => this.runPendingJobs());
    } else {
      await overnightTask.cancel();
      this.isTaskScheduled = false;
    }
  }
}

export const getRunMonitor = defineWorkspaceService(workspace => new RunMonitor(workspace));
