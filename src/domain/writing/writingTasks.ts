import { z } from 'zod';
import type { Job } from '../records/recordTypes';
import { outlineSchema } from './outline';
import type { ChapterStep } from './project';

const writingTaskSchema = z.union([
  z.object({ type: z.literal('outline') }),
  z.object({ type: z.literal('draft') }),
  z.object({ type: z.literal('edit') }),
  z.object({ type: z.literal('redo'), chapterId: z.string(), instruction: z.string() }),
]);

/** What one job does for a project. */
export type WritingTask = z.infer<typeof writingTaskSchema>;

export const writingInputSchema = z.object({ projectId: z.string(), task: writingTaskSchema });

/** AI output that would replace the user's text. It stays in the job's checkpoint until the user accepts it. */
export const proposalSchema = z.union([
  z.object({ type: z.literal('outline'), chapters: outlineSchema }),
  z.object({ type: z.literal('chapter'), chapterId: z.string(), markdown: z.string() }),
]);

export type Proposal = z.infer<typeof proposalSchema>;

export const PROPOSAL_STEP_KEY = 'proposal';

export function readWritingInput({ inputParameters }: Job): z.infer<typeof writingInputSchema> | null {
  return writingInputSchema.safeParse(inputParameters).data ?? null;
}

/** The step of a part of a long chapter has this key as its prefix. */
export function getChapterStepKey(chapterId: string, step: ChapterStep | 'save' | 'edit'): string {
  return `${chapterId}:${step}`;
}
