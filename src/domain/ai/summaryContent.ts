import { z } from 'zod';
import { deriveId } from '../records/recordIds';
import type { FieldValues } from '../records/recordTypes';

const generatedSummarySchema = z.object({ text: z.string(), sourceFingerprint: z.string() });

export type GeneratedSummary = z.infer<typeof generatedSummarySchema>;

const summaryContentSchema = z.object({
  text: z.string().catch(''),
  /** The fingerprint of the page when `text` was generated. */
  sourceFingerprint: z.string().nullable().catch(null),
  /** The fingerprint of `text` as it was generated. Without a match, the text is the user's. */
  textFingerprint: z.string().nullable().catch(null),
  /** A new summary that waits for the user to accept it. */
  suggestion: generatedSummarySchema.nullable().catch(null),
});

export function readSummaryContent(content: FieldValues): z.infer<typeof summaryContentSchema> {
  return summaryContentSchema.parse(content);
}

export function getFingerprint(text: string): string {
  return `${text.length}:${deriveId('fingerprint', text)}`;
}

/** Compares the lengths first, so that typing on a long page seldom needs a hash. */
export function matchesFingerprint(text: string, fingerprint: string | null): boolean {
  return fingerprint !== null && fingerprint.startsWith(`${text.length}:`) && fingerprint === getFingerprint(text);
}

export function replaceSummary(content: FieldValues, summary: GeneratedSummary): FieldValues {
  return { ...content, ...summary, textFingerprint: getFingerprint(summary.text), suggestion: null };
}

/** Returns the block's content with `summary` as its text, or as a suggestion when the current text is the user's. */
export function applyGeneratedSummary(content: FieldValues, summary: GeneratedSummary): FieldValues {
  const { text, textFingerprint } = readSummaryContent(content);
  const hasUserText = text.trim() !== '' && !matchesFingerprint(text, textFingerprint);
  return hasUserText ? { ...content, suggestion: summary } : replaceSummary(content, summary);
}
