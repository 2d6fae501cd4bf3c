import type { ZodType } from 'zod';
import type { AiClient } from '../../agent/AiClient';
import type { PartialOutput } from '../../agent/chains';
import type { JobType } from '../../domain/jobs/jobStatus';
import type { RecordChange } from '../../domain/records/recordChanges';
import type { Job } from '../../domain/records/recordTypes';
import type { Workspace } from '../workspace/Workspace';

export interface JobStep {
  /** Adds changes to the commit of the step's checkpoint, so that a resumed job does not make them again. */
  addChanges(changes: readonly RecordChange[]): void;
  /** For `generateText`, so that a resumed step repeats no completed call. */
  partialOutput: PartialOutput;
}

export interface JobContext {
  workspace: Workspace;
  /** The job as it was when this run started. */
  job: Job;
  /** Aborts when the job is cancelled, paused or taken over, or the workspace closes. */
  signal: AbortSignal;
  getAiClient(): Promise<AiClient>;
  /**
   * Returns the checkpoint of `key`, or runs `execute` and saves its output, which must be JSON, as that checkpoint.
   * `label` is shown to the user.
   */
  runStep<Output>(
    key: string,
    label: string,
    schema: ZodType<Output>,
    execute: (step: JobStep) => Promise<NoInfer<Output>>,
  ): Promise<Output>;
  /** Sets the progress, from 0 to 1, that is saved when the next step starts. */
  setProgress(fraction: number): void;
}

/** Runs from the top after every interruption, and returns the id of the result page or null. */
export type JobDefinition = (context: JobContext) => Promise<string | null>;

/** Metro inlines imports at their first use, so a definition's modules load when its function is first called. */
export type JobDefinitionLoaders = Partial<Record<JobType, () => JobDefinition>>;

export function defineJob<Input>(
  inputSchema: ZodType<Input>,
  runJob: (context: JobContext, input: Input) => Promise<string | null>,
): JobDefinition {
  return context => runJob(context, inputSchema.parse(context.job.inputParameters));
}
