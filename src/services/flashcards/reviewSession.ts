import { pick } from 'es-toolkit';
import type { DeckScope } from '../../domain/flashcards/cardFields';
import { scheduleReview, type Grade } from '../../domain/flashcards/scheduleReview';
import { updateRecord } from '../../domain/records/recordChanges';
import type { Flashcard } from '../../domain/records/recordTypes';
import { countDueCards, findNextDueCard } from '../../storage/flashcards/flashcardRepository';
import type { Workspace } from '../workspace/Workspace';
import { getToday } from './cards';

export interface Review {
  /** The card as it was before the review. */
  card: Flashcard;
  grade: Grade;
}

/** An immutable value, so repeating an operation on the same session, as a double tap does, has no further effect. */
export interface ReviewSession {
  deckName: DeckScope;
  cardCount: number;
  reviews: Review[];
  /** Null when the session has ended. */
  currentCard: Flashcard | null;
}

export const MAX_SESSION_CARD_COUNT = 50;

export async function startReview(workspace: Workspace, deckName: DeckScope): Promise<ReviewSession> {
  const today = getToday(workspace);
  const cardCount = await countDueCards(workspace.database, deckName, today, MAX_SESSION_CARD_COUNT);
  return { deckName, cardCount, reviews: [], currentCard: await findNextDueCard(workspace.database, deckName, today) };
}

/** Saves the new schedule of the current card, and returns the session at the next card. */
export async function gradeCard(workspace: Workspace, session: ReviewSession, grade: Grade): Promise<ReviewSession> {
  const { currentCard: card, deckName, cardCount } = session;
  if (!card) return session;
  const today = getToday(workspace);
  const change = updateRecord('flashcard', card.id, scheduleReview(card, grade, today));
  await workspace.store.commitAction('flashcard.review', [change]);

  const reviews = [...session.reviews, { card, grade }];
  const currentCard = reviews.length < cardCount ? await findNextDueCard(workspace.database, deckName, today) : null;
  return { ...session, reviews, currentCard };
}

/** Restores the schedule of the last graded card, and returns the session at that card. */
export async function undoReview({ store }: Workspace, session: ReviewSession): Promise<ReviewSession> {
  const card = session.reviews.at(-1)?.card;
  if (!card) return session;
  const change = updateRecord('flashcard', card.id, pick(card, ['ease', 'interval', 'repetitions', 'due']));
  await store.commitAction('flashcard.review.undo', [change]);
  return { ...session, reviews: session.reviews.slice(0, -1), currentCard: card };
}
