import { z } from 'zod';
import type { FootnoteBody } from '../blocks/blockDrafts';
import { escapeInline } from '../inline/parseInline';

export const webLinkSchema = z.object({ url: z.string(), title: z.string() });
export const webSearchSchema = z.object({ links: z.array(webLinkSchema), suggestionsHtml: z.string().nullable() });

export type WebLink = z.infer<typeof webLinkSchema>;
export type WebSearch = z.infer<typeof webSearchSchema>;

/** `passage` occurs in the page that was fetched from `url`. */
export interface WebPassage extends WebLink {
  passage: string;
}

export function buildSourceFootnote({ url, title, passage }: WebPassage): FootnoteBody {
  return { text: escapeInline(`${title}: “${passage}”`), sourceUrl: url };
}
