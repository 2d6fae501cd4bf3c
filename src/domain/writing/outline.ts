import { clamp } from 'es-toolkit';
import { z } from 'zod';
import type { WritingProject } from '../records/recordTypes';

export const MAX_CHAPTER_COUNT = 50;
export const MAX_CHAPTER_TITLE_LENGTH = 200;
export const MAX_CHAPTER_PLAN_LENGTH = 1000;
const TYPICAL_CHAPTER_WORDS = 1500;
const MIN_SUGGESTED_CHAPTER_COUNT = 3;

/** `id` becomes the id of the chapter's page. */
export const outlineSchema = z.array(z.object({ id: z.string(), title: z.string(), plan: z.string() }));

export type OutlineChapter = z.infer<typeof outlineSchema>[number];

export const outlineFieldsSchema = z.object({
  /** The outline that the form started from. Another device can have changed it since. */
  baseChapters: outlineSchema,
  chapters: z
    .array(
      z.object({
        id: z.string(),
        title: z
          .string()
          .trim()
          .min(1, 'Give this chapter a title.')
          .max(MAX_CHAPTER_TITLE_LENGTH, `Use up to ${MAX_CHAPTER_TITLE_LENGTH} characters.`),
        plan: z.string().trim().max(MAX_CHAPTER_PLAN_LENGTH, `Use up to ${MAX_CHAPTER_PLAN_LENGTH} characters.`),
      }),
    )
    .min(1)
    .max(MAX_CHAPTER_COUNT),
});

export function readOutline({ outline }: Pick<WritingProject, 'outline'>): OutlineChapter[] {
  return outlineSchema.safeParse(outline).data ?? [];
}

export function suggestChapterCount(targetWordCount: number): number {
  return clamp(Math.round(targetWordCount / TYPICAL_CHAPTER_WORDS), MIN_SUGGESTED_CHAPTER_COUNT, MAX_CHAPTER_COUNT);
}
