import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { readWebUrl } from '../podcasts/podcastUrls';

const MAX_QUESTION_LENGTH = 1000;
const MAX_PASTED_URL_COUNT = 10;
/** The limit of `GET /web/article`. */
const MAX_URL_LENGTH = 4096;

export function splitUrls(text: string): string[] {
  return uniq(text.split(/\s+/).filter(Boolean));
}

const pastedUrlsSchema = z
  .string()
  .refine(text => splitUrls(text).length <= MAX_PASTED_URL_COUNT, {
    error: `Paste up to ${MAX_PASTED_URL_COUNT} links.`,
    abort: true,
  })
  .refine(
    text => splitUrls(text).every(url => url.length <= MAX_URL_LENGTH && readWebUrl(url) !== null),
    'Use whole web addresses, starting with https:// or http://.',
  );

export const researchFieldsSchema = z.object({
  question: z
    .string()
    .trim()
    .min(1, 'Ask a question to research.')
    .max(MAX_QUESTION_LENGTH, `Use up to ${MAX_QUESTION_LENGTH} characters.`),
  pastedUrls: pastedUrlsSchema,
});

export type ResearchFields = z.infer<typeof researchFieldsSchema>;
