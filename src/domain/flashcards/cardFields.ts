import { z } from 'zod';

const MAX_SIDE_LENGTH = 50_000;
export const MAX_DECK_NAME_LENGTH = 200;

function defineSide(emptyMessage: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .max(MAX_SIDE_LENGTH, `Use at most ${MAX_SIDE_LENGTH.toLocaleString('en-US')} characters.`);
}

export const cardTextSchema = z.object({
  front: defineSide('Write a question.'),
  back: defineSide('Write an answer.'),
});

/** Both sides are Markdown. */
export type CardText = z.infer<typeof cardTextSchema>;

export const cardFieldsSchema = cardTextSchema.extend({ deckName: z.string(), sourcePageId: z.string().nullable() });

export type CardFields = z.infer<typeof cardFieldsSchema>;

/** The name of one deck, or null for the cards of every deck. */
export type DeckScope = string | null;
