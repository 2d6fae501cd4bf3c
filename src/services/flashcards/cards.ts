import { formatCalendarDay } from '../../domain/dates/formatDates';
import { UserFacingError } from '../../domain/errors';
import { cardTextSchema, type CardFields } from '../../domain/flashcards/cardFields';
import { getInitialSchedule } from '../../domain/flashcards/scheduleReview';
import { createRecord, deleteRecord, updateRecord } from '../../domain/records/recordChanges';
import { commitUndoable, type UndoOperation } from '../workspace/commitUndoable';
import type { Workspace } from '../workspace/Workspace';

export function getToday({ platform }: Workspace): string {
  return formatCalendarDay(platform.getTime());
}

/** Adds cards that are due today, after the existing ones. A repeated call with the same ids adds nothing more. */
export async function addCards(workspace: Workspace, cards: readonly (CardFields & { id?: string })[]): Promise<void> {
  if (!cards.every(card => cardTextSchema.safeParse(card).success)) {
    throw new UserFacingError('Each card needs a question and an answer.');
  }
  const schedule = getInitialSchedule(getToday(workspace));
  const firstOrder = workspace.store.getTime();
  const changes = cards.map(({ id, ...fields }, index) =>
    createRecord('flashcard', { ...fields, ...schedule, order: firstOrder + index }, id),
  );
  await workspace.store.commitAction('flashcard.create', changes);
}

/** Changes the card and keeps its schedule. */
export function editCard({ store }: Workspace, cardId: string, fields: Partial<CardFields>): Promise<void> {
  return store.commitAction('flashcard.edit', [updateRecord('flashcard', cardId, fields)]);
}

export function deleteCard(workspace: Workspace, cardId: string): Promise<UndoOperation> {
  return commitUndoable(workspace, 'flashcard.delete', [deleteRecord('flashcard', cardId)]);
}
