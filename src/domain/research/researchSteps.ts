import { z, type ZodType } from 'zod';
import type { JobCheckpoint } from '../records/recordTypes';
import { webLinkSchema, webSearchSchema } from './webSources';

/** The checkpoint formats of a research job. */

export const researchInputSchema = z.object({
  question: z.string(),
  urls: z.array(z.string()),
  canSearch: z.boolean(),
});
export const researchPlanSchema = z.object({ questions: z.array(z.string()) });
export const searchOutputSchema = webSearchSchema.extend({ question: z.string() });
export const sourceReadingSchema = webLinkSchema.extend({
  passages: z.array(z.string()),
  failureMessage: z.string().nullable(),
});

export type SourceReading = z.infer<typeof sourceReadingSchema>;

export interface PlannedQuestion {
  question: string;
  /** True when the question came from the check for missing information. */
  isFollowUp: boolean;
  /** Null until its search has run. */
  resultCount: number | null;
}

export interface ResearchProgress {
  questions: PlannedQuestion[];
  readings: SourceReading[];
  suggestionsHtmls: string[];
}

/** `checkpoints` are in step order. */
export function summarizeResearch(checkpoints: readonly JobCheckpoint[]): ResearchProgress {
  function listOutputs<Output>(schema: ZodType<Output>): Output[] {
    return checkpoints.flatMap(({ output }) => schema.safeParse(output).data ?? []);
  }
  const searches = listOutputs(searchOutputSchema);
  return {
    questions: listOutputs(researchPlanSchema).flatMap(({ questions }, planIndex) =>
      questions.map(question => ({
        question,
        isFollowUp: planIndex > 0,
        resultCount: searches.find(search => search.question === question)?.links.length ?? null,
      })),
    ),
    readings: listOutputs(sourceReadingSchema),
    suggestionsHtmls: searches.flatMap(({ suggestionsHtml }) => suggestionsHtml ?? []),
  };
}
