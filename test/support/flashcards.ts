import { getInitialSchedule } from '../../src/domain/flashcards/scheduleReview';
import { createRecord } from '../../src/domain/records/recordChanges';
import type { RecordFields } from '../../src/domain/records/recordTypes';
import type { Workspace } from '../../src/services/workspace/Workspace';
import { listCards } from '../../src/storage/flashcards/flashcardRepository';

type CardOverrides = Partial<RecordFields<'flashcard'>>;

/** Returns the changes that create `cards` in order. By default a card is new, overdue and in the deck "Batteries". */
export function buildCardChanges(cards: readonly CardOverrides[]) {
  return cards.map((overrides, index) =>
    createRecord('flashcard', {
      front: `Question ${index + 1}`,
      back: `Answer ${index + 1}`,
      deckName: 'Batteries',
      order: index,
      ...getInitialSchedule('2020-01-01'),
      ...overrides,
    }),
  );
}

export function storeCards({ store }: Workspace, cards: readonly CardOverrides[]) {
  return store.commitAction('test.seed', buildCardChanges(cards));
}

export function readCards({ database }: Workspace, searchText = '') {
  return listCards(database, null, { searchText, limit: 10_000 });
}
