import dayjs from 'dayjs';
import { upperFirst } from 'es-toolkit';
import { formatCount } from '../text/formatCount';
import type { CardSchedule } from './scheduleReview';

/** The cards that share a `deckName`. `firstDue` is their earliest due day. */
export type Deck = { name: string; cardCount: number; dueCount: number; firstDue: string };

export function getDeckTitle(deckName: string): string {
  return deckName || 'Unsorted';
}

function formatFutureDay(day: string, today: string): string {
  const dayCount = dayjs(day).diff(today, 'day');
  return dayCount === 1 ? 'tomorrow' : `in ${formatCount(dayCount, 'day')}`;
}

/** Returns "New", "Due", "Tomorrow" or "In 15 days". */
export function formatDueStatus({ due, interval }: CardSchedule, today: string): string {
  if (due > today) return upperFirst(formatFutureDay(due, today));
  return interval === 0 ? 'New' : 'Due';
}

/** Describes `decks` that have nothing due on `today`. */
export function describeNextReview(decks: readonly Deck[], today: string): string {
  const [nextDue] = decks.map(({ firstDue }) => firstDue).sort();
  return nextDue ? `Your next review is ${formatFutureDay(nextDue, today)}.` : 'Add a card to start studying.';
}
