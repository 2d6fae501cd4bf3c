import { buildBlockChanges } from '../../domain/blocks/blockDrafts';
import { UserFacingError } from '../../domain/errors';
import { buildCardDrafts } from '../../domain/flashcards/buildCardDrafts';
import { buildQuiz, type QuizQuestion } from '../../domain/flashcards/buildQuiz';
import { getDeckTitle } from '../../domain/flashcards/describeCards';
import { deleteRecord, updateRecord } from '../../domain/records/recordChanges';
import { formatCount } from '../../domain/text/formatCount';
import { listCards, listDeckCardIds, sampleCards } from '../../storage/flashcards/flashcardRepository';
import { buildNewPage } from '../pages/createPage';
import { commitUndoable, type UndoOperation } from '../workspace/commitUndoable';
import type { Workspace } from '../workspace/Workspace';

const MAX_PAGE_CARD_COUNT = 2000;
const QUIZ_SAMPLE_SIZE = 40;

/** Renaming to the name of another deck merges the two. Cards in the trash follow, so that they return to the deck. */
export async function renameDeck(workspace: Workspace, deckName: string, newName: string): Promise<UndoOperation> {
  if (newName === '') throw new UserFacingError('Enter a name for the deck.');
  const cardIds = await listDeckCardIds(workspace.database, deckName, { includesTrashed: true });
  const changes = cardIds.map(id => updateRecord('flashcard', id, { deckName: newName }));
  return commitUndoable(workspace, 'deck.rename', changes);
}

export async function deleteDeck(workspace: Workspace, deckName: string): Promise<UndoOperation> {
  const cardIds = await listDeckCardIds(workspace.database, deckName, { includesTrashed: false });
  const changes = cardIds.map(id => deleteRecord('flashcard', id));
  return commitUndoable(workspace, 'deck.delete', changes);
}

/** Copies the deck's text into a new page, one toggle a card, and returns the page's id. */
export async function saveDeckAsPage(workspace: Workspace, deckName: string): Promise<string> {
  const cards = await listCards(workspace.database, deckName, { limit: MAX_PAGE_CARD_COUNT + 1 });
  if (cards.length > MAX_PAGE_CARD_COUNT) {
    throw new UserFacingError(`A page holds up to ${formatCount(MAX_PAGE_CARD_COUNT, 'card')}. This deck has more.`);
  }
  const page = await buildNewPage(workspace, { title: getDeckTitle(deckName), icon: 'cards-outline' });
  const blockChanges = buildBlockChanges(page.id, cards.flatMap(buildCardDrafts));
  await workspace.store.commitAction('page.create', [page, ...blockChanges]);
  return page.id;
}

export async function createQuiz({ database }: Workspace, deckName: string): Promise<QuizQuestion[]> {
  return buildQuiz(await sampleCards(database, deckName, QUIZ_SAMPLE_SIZE));
}
