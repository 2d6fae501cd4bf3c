import { clamp, once } from 'es-toolkit';
import { throwIfAborted } from '../../domain/async/abortSignals';
import { createRecord, updateRecord, type RecordChange } from '../../domain/records/recordChanges';
import { deriveId } from '../../domain/records/recordIds';
import type { Job } from '../../domain/records/recordTypes';
import { findRecord } from '../../storage/replica/recordQueries';
import { getAiClient } from '../ai/getAiClient';
import type { Workspace } from '../workspace/Workspace';
import type { JobContext } from './JobDefinition';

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

export function createJobContext(workspace: Workspace, job: Job, control: JobControl): JobContext {
  const { database, store } = workspace;
  const { signal } = control.controller;
  let progress = job.progress;
  let stepCount = 0;

  return {
    workspace,
    job,
    signal,
    getAiClient: once(() => getAiClient(workspace)),
    setProgress(fraction) {
      progress = clamp(Math.round(fraction * 100) || 0, 0, MAX_RUNNING_PROGRESS);
    },
    async runStep(stepKey, label, schema, execute) {
      const order = (stepCount += 1);
      const checkpointId = getCheckpointId(job.id, stepKey);
      const checkpoint = await findRecord(database, 'jobCheckpoint', checkpointId);
      throwIfAborted(signal);
      const savedOutput = checkpoint?.deletedAt === null ? schema.safeParse(checkpoint.output) : null;
      if (savedOutput?.success) return savedOutput.data;

      await store.commitAction('job.progress', [updateRecord('job', job.id, { stepLabel: label, progress })]);
      let changes: RecordChange[] = [];
      const output = await execute({ addChanges: stepChanges => (changes = changes.concat(stepChanges)) });
      if (!control.isPaused) throwIfAborted(signal);

      const fields = { jobId: job.id, pageId: job.pageId, stepKey, label, order, output: output ?? null };
      await store.commitAction('job.step', [...changes, createRecord('jobCheckpoint', fields, checkpointId)]);
      throwIfAborted(signal);
      return output;
    },
  };
}
