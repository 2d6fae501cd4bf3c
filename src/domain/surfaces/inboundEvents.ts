import { z } from 'zod';
import type { BlockDraft } from '../blocks/blockDrafts';
import { buildParagraphDrafts } from '../blocks/buildParagraphDrafts';
import { splitParagraphs } from '../documents/paragraphs';
import { escapeInline } from '../inline/parseInline';
import { createId } from '../records/recordIds';
import type { Schemas } from '../records/recordTypes';
import { splitLongText } from '../text/splitLongText';

const payloadSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('text'),
    text: z.string(),
    /** The title of the link in `text`. */
    title: z.string().optional(),
    /** Also saves the text of the article at that link. */
    savesArticle: z.boolean().optional(),
  }),
  z.object({ type: z.literal('todo'), blockId: z.string(), isChecked: z.boolean() }),
  z.object({ type: z.literal('file'), fileName: z.string(), mime: z.string() }),
]);

export const inboundEventSchema = payloadSchema.and(
  z.object({
    id: z.uuid(),
    createdAtMs: z.number(),
    /** The `Workspace.storageKey` of the account that the event was made for. Absent when nobody was signed in. */
    storageKey: z.string().optional(),
  }),
);

export type InboundPayload = z.infer<typeof payloadSchema>;

/** A capture, tick or share made outside the app. InboundEvent.swift and ShareActivity.kt write this format. */
export type InboundEvent = z.infer<typeof inboundEventSchema>;

const MAX_TITLE_LENGTH = 300;
const MAX_LINK_LENGTH = 8000;

export function buildInboundEvent(
  payload: InboundPayload,
  storageKey: string | undefined,
  nowMs: number,
): InboundEvent {
  return { ...payload, id: createId(), createdAtMs: nowMs, storageKey };
}

/** Returns the first web address in `text`, without the punctuation of the sentence around it. */
export function findSharedUrl(text: string): string | null {
  const candidate = /https?:\/\/[^\s<>"]+/.exec(text)?.[0];
  if (!candidate || candidate.length > MAX_LINK_LENGTH) return null;
  if (candidate === text.trim()) return candidate;
  return candidate.replace(candidate.includes('(') ? /[.,;:!?]+$/ : /[.,;:!?)]+$/, '');
}

function buildTextDrafts(text: string): BlockDraft[] {
  return splitLongText(text).map(part => ({ type: 'text', content: { text: part } }));
}

/** Text that is only a web address becomes a link card. */
export function buildSharedTextDrafts(text: string, title: string = ''): BlockDraft[] {
  const trimmedText = text.trim();
  if (trimmedText === '') return [];
  return findSharedUrl(trimmedText) === trimmedText
    ? [{ type: 'embed', content: { url: trimmedText, text: title.slice(0, MAX_TITLE_LENGTH) } }]
    : buildTextDrafts(trimmedText);
}

/** Returns a link card for the source, then the article's paragraphs as literal text. */
export function buildArticleDrafts({ url, title, siteName, text }: Schemas['WebArticle']): BlockDraft[] {
  return [
    { type: 'embed', content: { url, text: title.slice(0, MAX_TITLE_LENGTH), siteName } },
    ...buildParagraphDrafts(splitParagraphs(text)),
  ];
}

export function buildWarningDraft(message: string): BlockDraft {
  return { type: 'callout', content: { text: escapeInline(message), variant: 'warning' } };
}
