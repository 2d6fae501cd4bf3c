import { z } from 'zod';
import type { ChatMessage, ChatThread } from '../records/recordTypes';

export type ChatSettings = Pick<ChatThread, 'roleId' | 'scopePageId' | 'scopeTag'>;

export const noteSourceSchema = z.object({
  pageId: z.string(),
  pageTitle: z.string(),
  blockId: z.string().nullable(),
  pdfPageNumber: z.number().nullable(),
  excerpt: z.string(),
});

/** A retrieved passage, as an answer refers to it. */
export type NoteSource = z.infer<typeof noteSourceSchema>;

const answerMetadataSchema = z.object({
  /** `partial` was stopped or failed while streaming. `notFound` means that the notes hold no answer. */
  outcome: z.enum(['complete', 'partial', 'notFound']).catch('complete'),
  /** Every passage that the model was given. */
  readSources: z.array(noteSourceSchema).catch([]),
});

export interface ChatAnswer extends z.infer<typeof answerMetadataSchema> {
  text: string;
  /** The source of marker n is at index n - 1. */
  citedSources: NoteSource[];
}

type AnswerFields = Pick<ChatMessage, 'text' | 'citations' | 'metadata'>;

export function encodeAnswer({ text, citedSources, ...metadata }: ChatAnswer): AnswerFields {
  return {
    text,
    citations: citedSources.map(({ pageId, blockId, excerpt }, index) => ({
      marker: index + 1,
      pageId,
      blockId,
      excerpt,
    })),
    metadata: answerMetadataSchema.parse(metadata),
  };
}

export function decodeAnswer({ text, citations, metadata }: AnswerFields): ChatAnswer {
  const { outcome, readSources } = answerMetadataSchema.parse(metadata);
  const citedSources = citations.map(({ pageId, blockId, excerpt }) => {
    const source = readSources.find(candidate => candidate.pageId === pageId && candidate.blockId === blockId);
    return source ?? { pageId, blockId, excerpt, pageTitle: 'Source', pdfPageNumber: null };
  });
  return { text, outcome, readSources, citedSources };
}
