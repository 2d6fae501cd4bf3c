import { range } from 'es-toolkit';
import { enableFakeAi } from '../../../test/support/ai';
import { readCards, storeCards } from '../../../test/support/flashcards';
import { openTestWorkspace, type TestWorkspace } from '../../../test/support/openTestWorkspace';
import { addPage } from '../../../test/support/records';
import { AiError } from '../../agent/AiError';
import { flashcardsPrompt } from '../../agent/prompts/studyPrompts';
import type { CardText } from '../../domain/flashcards/cardFields';
import { listDecks } from '../../storage/flashcards/flashcardRepository';
import { listPageBlocks } from '../../storage/pages/blockRepository';
import { restorePage, trashPage } from '../pages/trash';
import { addCards, editCard } from './cards';
import { createQuiz, deleteDeck, renameDeck, saveDeckAsPage } from './decks';
import { generateCards } from './generateCards';
import { gradeCard, startReview } from './reviewSession';

let workspace: TestWorkspace;

beforeEach(async () => {
  workspace = await openTestWorkspace();
});

function readDecks() {
  return listDecks(workspace.database, '2027-01-09');
}

describe('decks', () => {
  it('counts the cards and the due cards of each deck', async () => {
    await storeCards(workspace, [{ due: '2027-01-09' }, { due: '2027-01-10' }, { deckName: '', due: '2027-02-01' }]);

    expect(await readDecks()).toEqual([
      { name: 'Batteries', cardCount: 2, dueCount: 1, firstDue: '2027-01-09' },
      { name: '', cardCount: 1, dueCount: 0, firstDue: '2027-02-01' },
    ]);
  });

  it('orders the numbers in deck names by value', async () => {
    await storeCards(workspace, [{ deckName: 'Lecture 10' }, { deckName: 'lecture 2' }]);

    expect(await readDecks()).toMatchObject([{ name: 'lecture 2' }, { name: 'Lecture 10' }]);
  });

  it('stops counting a graded card as due', async () => {
    await storeCards(workspace, [{ interval: 10_000, repetitions: 2 }, {}]);

    await gradeCard(workspace, await startReview(workspace, null), 4);

    expect(await readDecks()).toMatchObject([{ cardCount: 2, dueCount: 1 }]);
  });

  it('renames a deck that is larger than one action', async () => {
    await storeCards(
      workspace,
      range(501).map(() => ({})),
    );

    await renameDeck(workspace, 'Batteries', 'Cells');

    expect(await readDecks()).toMatchObject([{ name: 'Cells', cardCount: 501 }]);
  });

  it('separates merged decks again on undo', async () => {
    await storeCards(workspace, [{}, { deckName: 'Cells' }]);
    const undoRename = await renameDeck(workspace, 'Batteries', 'Cells');

    await undoRename();

    expect(await readDecks()).toMatchObject([{ name: 'Batteries' }, { name: 'Cells' }]);
  });

  it('deletes only the named deck', async () => {
    await storeCards(workspace, [{}, { deckName: 'Cells' }]);

    await deleteDeck(workspace, 'Batteries');

    expect(await readDecks()).toMatchObject([{ name: 'Cells' }]);
  });

  it('restores a deleted deck with its schedules on undo', async () => {
    await storeCards(workspace, [{ interval: 40 }]);
    const undoDeletion = await deleteDeck(workspace, 'Batteries');

    await undoDeletion();

    expect(await readCards(workspace)).toMatchObject([{ interval: 40 }]);
  });

  it('saves a deck as a page with one toggle a card', async () => {
    await storeCards(workspace, [{ front: 'Energy?', back: 'Einstein:\n\n$$\nE = mc^2\n$$' }]);

    const pageId = await saveDeckAsPage(workspace, 'Batteries');

    expect(await listPageBlocks(workspace.database, pageId)).toMatchObject([
      { type: 'toggle', indentLevel: 0, content: { text: 'Energy?' } },
      { type: 'text', indentLevel: 1, content: { text: 'Einstein:' } },
      { type: 'math', indentLevel: 1, content: { text: 'E = mc^2' } },
    ]);
  });

  it('takes quiz choices only from the deck', async () => {
    await storeCards(workspace, [{}, {}, { deckName: 'Cells' }]);

    const [question] = await createQuiz(workspace, 'Batteries');

    expect(question?.choices.sort()).toEqual(['Answer 1', 'Answer 2']);
  });

  it('refuses a card without an answer', async () => {
    const card = { front: 'Question', back: ' ', deckName: '', sourcePageId: null };

    await expect(addCards(workspace, [card])).rejects.toThrow('needs a question and an answer');
  });
});

describe('card search', () => {
  it.each([
    ['éLAN', ['Élan']],
    ['привет hello', ['Привет']],
    ['a*b[0]?', ['a*b[0]?']],
    ["100% '_", []],
    ['"hello OR', []],
    ['РИВЕ', ['Привет']],
    ['éL', ['Élan']],
    ['answer 0!', ['axb0!']],
  ])('for %s finds %j', async (searchText, expectedFronts) => {
    await storeCards(workspace, [
      { front: 'Élan' },
      { front: 'Привет', back: 'Hello' },
      { front: 'a*b[0]?' },
      { front: 'axb0!' },
    ]);

    expect((await readCards(workspace, searchText)).map(({ front }) => front)).toEqual(expectedFronts);
  });

  it('matches only the current text of an edited card', async () => {
    await storeCards(workspace, [{ front: 'Anode' }]);
    const [card] = await readCards(workspace);

    await editCard(workspace, card.id, { front: 'Cathode' });

    expect([await readCards(workspace, 'anode'), await readCards(workspace, 'cathode')]).toMatchObject([
      [],
      [{ id: card.id }],
    ]);
  });
});

describe('cards of a trashed page', () => {
  async function trashImport() {
    const root = await addPage(workspace, { title: 'Import' });
    const child = await addPage(workspace, { title: 'Deck', parentId: root.pageId });
    await storeCards(workspace, [{ front: 'Imported', sourcePageId: child.pageId }, { front: 'Typed' }]);
    await trashPage(workspace, root.pageId);
    return root.pageId;
  }

  it('are hidden', async () => {
    await trashImport();

    expect(await readCards(workspace)).toMatchObject([{ front: 'Typed' }]);
  });

  it('are not counted', async () => {
    await trashImport();

    expect(await readDecks()).toMatchObject([{ cardCount: 1 }]);
  });

  it('return with the page after the rest of their deck was deleted', async () => {
    const pageId = await trashImport();
    await deleteDeck(workspace, 'Batteries');

    await restorePage(workspace, pageId);

    expect(await readCards(workspace)).toMatchObject([{ front: 'Imported' }]);
  });

  it('return to their deck after it was renamed', async () => {
    const pageId = await trashImport();
    await renameDeck(workspace, 'Batteries', 'Cells');

    await restorePage(workspace, pageId);

    expect(await readDecks()).toMatchObject([{ name: 'Cells', cardCount: 2 }]);
  });
});

describe('generateCards', () => {
  const card = { front: 'Where do dendrites grow?', back: 'Along grain boundaries.' };

  async function prepareGeneration(blocks: string[]) {
    const ai = await enableFakeAi(workspace);
    const { pageId } = await addPage(workspace, { title: 'Dendrites' }, blocks);
    const proposedCards: CardText[] = [];
    const runGeneration = () => generateCards(workspace, pageId, { onCards: cards => proposedCards.push(...cards) });
    return { ai, pageId, proposedCards, runGeneration };
  }

  it('proposes cards without saving them', async () => {
    const { ai, proposedCards, runGeneration } = await prepareGeneration(['They follow grain boundaries.']);
    ai.respondTo(flashcardsPrompt, { cards: [card] });

    await runGeneration();

    expect(proposedCards).toEqual([card]);
    expect(await readCards(workspace)).toEqual([]);
  });

  it('leaves out blank cards, repeats and questions that the page already has', async () => {
    const { ai, pageId, proposedCards, runGeneration } = await prepareGeneration(['They follow grain boundaries.']);
    await storeCards(workspace, [{ front: 'Known?', sourcePageId: pageId }]);
    ai.respondTo(flashcardsPrompt, {
      cards: [card, card, { front: 'known?', back: 'Yes' }, { front: 'Blank?', back: '' }],
    });

    await runGeneration();

    expect(proposedCards).toEqual([card]);
  });

  it('keeps the cards of earlier parts when a later part fails', async () => {
    const { ai, proposedCards, runGeneration } = await prepareGeneration(['A long sentence on cells. '.repeat(400)]);
    ai.respondTo(flashcardsPrompt, { cards: [card] }, new AiError('key_refused'));

    await expect(runGeneration()).rejects.toThrow('Key refused by provider');

    expect(proposedCards).toEqual([card]);
  });

  it('refuses an empty page', async () => {
    const { runGeneration } = await prepareGeneration([]);

    await expect(runGeneration()).rejects.toThrow('no text');
  });
});
