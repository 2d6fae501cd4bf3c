import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { AiError } from '../../agent/AiError';
import { getUserMessage, logUnexpectedError, UserFacingError } from '../../domain/errors';
import { updateRecord } from '../../domain/records/recordChanges';
import type { Job, RecordFields } from '../../domain/records/recordTypes';
import { listActiveJobs, listDisconnectedOvernightJobs } from '../../storage/jobs/jobRepository';
import { defineWorkspaceService, type Workspace } from '../workspace/Workspace';
import { createJobContext, type JobControl } from './createJobContext';
import type { JobDefinitionLoaders } from './JobDefinition';
import { jobDefinitions } from './jobDefinitions';

type JobFields = Partial<RecordFields<'job'>>;

interface Execution {
  control: JobControl;
  ended: Promise<void>;
}

const MAX_CONCURRENT_JOBS = 3;

/** Runs the jobs whose `deviceId` is this device. The job records are the source of truth for what should run. */
class JobRunner {
  /** True when the last status change could not be stored, so that a job record may show a run that has stopped. */
  readonly isStalled = createStore(() => false);
  /** Serializes every status change, so that none is based on a stale read. */
  private readonly mutex = new Mutex();
  private readonly executions = new Map<string, Execution>();

  constructor(
    private readonly workspace: Workspace,
    private readonly definitions: JobDefinitionLoaders,
  ) {
    const { platform, store } = workspace;
    const reconcileInBackground = (): void => workspace.runInBackground('Schedule jobs', () => this.changeJobs());
    const unsubscribeCallbacks = [
      platform.power.subscribe(reconcileInBackground),
      platform.network.subscribe(reconcileInBackground),
      platform.lifecycle.subscribe(() => workspace.runInBackground('Read power state', platform.power.refresh)),
      store.subscribe(({ origin, records, hasErasedRecords }) => {
        const hasChangedJobs = hasErasedRecords || records.some(({ entity }) => entity === 'job');
        if (origin === 'remote' && hasChangedJobs) reconcileInBackground();
      }),
    ];
    workspace.closeSignal.addEventListener('abort', () => {
      for (const unsubscribe of unsubscribeCallbacks) unsubscribe();
      for (const { control } of this.executions.values()) control.controller.abort();
    });
  }

  /** Runs `writeJobs`, then starts and stops executions to match the job records. */
  changeJobs(writeJobs?: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        await writeJobs?.();
        if (!this.workspace.closeSignal.aborted) await this.reconcileExecutions();
        this.isStalled.setState(false);
      } catch (error) {
        this.isStalled.setState(true);
        throw error;
      }
    });
  }

  /** Runs every job that can run now. Resolves when each has ended or is waiting. */
  async runUntilIdle(): Promise<void> {
    await this.workspace.platform.power.refresh();
    await this.changeJobs();
    while (this.executions.size > 0 || this.mutex.isLocked()) {
      await Promise.all([this.mutex.waitForUnlock(), ...[...this.executions.values()].map(({ ended }) => ended)]);
    }
  }

  private mustWait({ overnight }: Job): boolean {
    const { power, network } = this.workspace.platform;
    return overnight && !(power.getState().isPluggedIn && network.getState().isWifi);
  }

  private updateJob(jobId: string, fields: JobFields): Promise<void> {
    return this.workspace.store.commitAction('job.update', [updateRecord('job', jobId, fields)]);
  }

  private async reconcileExecutions(): Promise<void> {
    const { database, deviceId } = this.workspace;
    const ownJobs = (await listActiveJobs(database)).filter(job => job.deviceId === deviceId);

    for (const [jobId, { control }] of this.executions) {
      const job = ownJobs.find(({ id }) => id === jobId);
      if (job && !this.mustWait(job)) continue;
      control.isPaused = job !== undefined;
      control.controller.abort();
    }
    for (const job of ownJobs) {
      if (this.mustWait(job)) await this.updateJob(job.id, { status: 'waiting' });
      else if (!this.executions.has(job.id)) await this.startOrQueue(job);
    }
    // A request can fail on lost Wi-Fi before the network monitor reports the loss.
    for (const job of await listDisconnectedOvernightJobs(database, deviceId)) {
      if (this.mustWait(job)) await this.updateJob(job.id, { status: 'waiting', error: null, errorCode: null });
    }
  }

  private async startOrQueue(job: Job): Promise<void> {
    const canStart = this.executions.size < MAX_CONCURRENT_JOBS;
    await this.updateJob(job.id, { status: canStart ? 'running' : 'queued' });
    if (!canStart || this.workspace.closeSignal.aborted) return;

    const control = { controller: new AbortController(), isPaused: false };
    const ended = this.executeJob(job, control).then(outcome =>
      this.changeJobs(async () => {
        this.executions.delete(job.id);
        if (!control.controller.signal.aborted) await this.updateJob(job.id, outcome);
      }),
    );
    this.executions.set(job.id, { control, ended });
    this.workspace.runInBackground(`Finish ${job.type} job ${job.id}`, () => ended);
  }

  /** Runs the job's definition and returns the fields that record its outcome. */
  private async executeJob(job: Job, control: JobControl): Promise<JobFields> {
    try {
      const loadDefinition = this.definitions[job.type];
      if (!loadDefinition) throw new UserFacingError('Update Sheaf on this device to run this job.');
      const resultPageId = await loadDefinition()(createJobContext(this.workspace, job, control));
      return { status: 'done', progress: 100, stepLabel: null, resultPageId };
    } catch (error) {
      if (control.controller.signal.aborted || this.mustWait(job)) return { status: 'waiting' };
      logUnexpectedError(this.workspace.platform, `Run ${job.type} job ${job.id}`, error);
      return {
        status: 'failed',
        error: getUserMessage(error),
        errorCode: error instanceof AiError ? error.code : null,
      };
    }
  }
}

export const getJobRunner = defineWorkspaceService(workspace => new JobRunner(workspace, jobDefinitions));
