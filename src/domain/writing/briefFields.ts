import { z } from 'zod';
import type { Project } from './project';

const MIN_WORD_COUNT = 300;
const MAX_WORD_COUNT = 100_000;

function defineText(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use up to ${maxLength} characters.`);
}

/** Parses "9000", "9,000" or "9 000". Returns NaN for anything else. */
export function parseWordCount(text: string): number {
  return /^\d+([,. ]\d{3})?$/.test(text.trim()) ? Number(text.replace(/\D/g, '')) : NaN;
}

export const briefFieldsSchema = z.object({
  title: defineText(200).min(1, 'Give the project a title.'),
  brief: defineText(2000).min(1, 'Say what it is about.'),
  audience: defineText(200),
  tone: defineText(200),
  wordCountText: z
    .string()
    .refine(
      text => parseWordCount(text) >= MIN_WORD_COUNT && parseWordCount(text) <= MAX_WORD_COUNT,
      'Enter a number from 300 to 100,000.',
    ),
  mode: z.enum(['quick', 'balanced', 'thorough']),
  roleId: z.string().nullable(),
  sourcePageIds: z.array(z.string()),
  sourceTags: z.array(z.string()),
});

export type BriefFields = z.infer<typeof briefFieldsSchema>;

export const emptyBriefFields: BriefFields = {
  title: '',
  brief: '',
  audience: '',
  tone: '',
  wordCountText: '6000',
  mode: 'balanced',
  roleId: null,
  sourcePageIds: [],
  sourceTags: [],
};

export function readBriefFields(project: Project): BriefFields {
  const { title, brief, audience, tone, targetWordCount, mode, roleId, sourcePageIds, sourceTags } = project;
  const wordCountText = String(targetWordCount);
  return { title, brief, audience, tone, wordCountText, mode, roleId, sourcePageIds, sourceTags };
}
