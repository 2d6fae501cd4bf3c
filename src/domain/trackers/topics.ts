import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import type { Topic } from '../records/recordTypes';
import { collapseWhitespace } from '../text/collapseWhitespace';
import type { NewsItem } from './marketTypes';

// These equal the limits of GET /market/topic-feed.
const MAX_KEYWORD_COUNT = 10;
const MAX_KEYWORD_LENGTH = 80;
const MAX_NAME_LENGTH = 100;

/** Splits `text` at commas and line breaks, and drops blank and repeated keywords. */
export function parseKeywords(text: string): string[] {
  const keywords = text.split(/[,，、،\n]/).map(keyword => collapseWhitespace(keyword));
  return uniqBy(keywords.filter(Boolean), keyword => keyword.toLowerCase());
}

export const topicFormSchema = z.object({
  keywordsText: z
    .string()
    .refine(text => parseKeywords(text).length > 0, 'Enter at least one keyword.')
    .refine(text => parseKeywords(text).length <= MAX_KEYWORD_COUNT, `Use up to ${MAX_KEYWORD_COUNT} keywords.`)
    .refine(
      text => parseKeywords(text).every(keyword => keyword.length <= MAX_KEYWORD_LENGTH),
      `Keep each keyword to ${MAX_KEYWORD_LENGTH} characters.`,
    ),
  name: z.string().max(MAX_NAME_LENGTH, `Keep the name to ${MAX_NAME_LENGTH} characters.`),
  /** Null selects every source, also those that the server adds later. */
  sourceIds: z.array(z.string()).min(1, 'Choose at least one source.').nullable(),
});

export type TopicFormValues = z.infer<typeof topicFormSchema>;

export function getTopicTitle({ name, keywords }: Topic): string {
  return name || keywords.join(', ');
}

export function listUnreadItems({ readItemIds }: Topic, items: readonly NewsItem[]): NewsItem[] {
  const readIds = new Set(readItemIds);
  return items.filter(item => !readIds.has(item.id));
}
