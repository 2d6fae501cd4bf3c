import { clamp, once, retry } from 'es-toolkit';
import type { ZodType } from 'zod';
import { AiError } from '../../agent/AiError';
import { throwIfAborted } from '../../domain/async/abortSignals';
import { createRecord, updateRecord, type RecordChange } from '../../domain/records/recordChanges';
import { deriveId } from '../../domain/records/recordIds';
import type { Job, JobCheckpoint } from '../../domain/records/recordTypes';
import { PARTIAL_STEP_KEY } from '../../storage/jobs/jobRepository';
import { findRecord } from '../../storage/replica/recordQueries';
import { getAiClient } from '../ai/getAiClient';
import type { Workspace } from '../workspace/Workspace';
import type { JobContext, JobStep } from './JobDefinition';

export interface JobControl {
  controller: AbortController;
  /** True when the abort is a pause. A step that completes anyway then keeps its checkpoint. */
  isPaused: boolean;
}

/** Only a finished job shows 100. */
const MAX_RUNNING_PROGRESS = 99;

export function getCheckpointId(jobId: string, stepKey: string): string {
  return deriveId('jobCheckpoint', jobId, stepKey);
}

function isConnectionError(error: unknown): boolean {
  return error instanceof AiError && ['unreachable', 'timeout', 'interrupted'].includes(error.code);
}

export function createJobContext(workspace: Workspace, job: Job, control: JobControl): JobContext {
  const { database, store } = workspace;
  const { signal } = control.controller;
  let progress = job.progress;
  let stepCount = 0;

  async function attemptStep<Output>(
    { stepKey, label, order }: Pick<JobCheckpoint, 'stepKey' | 'label' | 'order'>,
    schema: ZodType<Output>,
    execute: (step: JobStep) => Promise<Output>,
  ): Promise<Output> {
    const checkpointId = getCheckpointId(job.id, stepKey);
    const checkpoint = await findRecord(database, 'jobCheckpoint', checkpointId);
    throwIfAborted(signal);
    const liveCheckpoint = checkpoint?.deletedAt === null ? checkpoint : null;
    const savedOutput = liveCheckpoint?.stepKey === stepKey ? schema.safeParse(liveCheckpoint.output) : null;
    if (savedOutput?.success) return savedOutput.data;

    async function commitCheckpoint(key: string, output: unknown, changes: RecordChange[]): Promise<void> {
      if (!control.isPaused) throwIfAborted(signal);
      const fields = { jobId: job.id, pageId: job.pageId, stepKey: key, label, order, output };
      await store.commitAction('job.step', [...changes, createRecord('jobCheckpoint', fields, checkpointId)]);
      throwIfAborted(signal);
    }

    await store.commitAction('job.progress', [updateRecord('job', job.id, { stepLabel: label, progress })]);
    let stepChanges: RecordChange[] = [];
    const stepOutput = await execute({
      addChanges: changes => (stepChanges = stepChanges.concat(changes)),
      partialOutput: {
        text: liveCheckpoint?.stepKey === PARTIAL_STEP_KEY ? String(liveCheckpoint.output) : '',
        saveText: text => commitCheckpoint(PARTIAL_STEP_KEY, text, []),
      },
    });
    await commitCheckpoint(stepKey, stepOutput ?? null, stepChanges);
    return stepOutput;
  }

  return {
    workspace,
    job,
    signal,
    getAiClient: once(() => getAiClient(workspace)),
    setProgress(fraction) {
      progress = clamp(Math.round(fraction * 100) || 0, 0, MAX_RUNNING_PROGRESS);
    },
    runStep(stepKey, label, schema, execute) {
      const order = (stepCount += 1);
      // The system suspends an overnight run between wake-ups, which breaks the request that was in progress.
      return retry(() => attemptStep({ stepKey, label, order }, schema, execute), {
        retries: job.overnight ? 1 : 0,
        shouldRetry: isConnectionError,
      });
    },
  };
}
