import { range } from 'es-toolkit';
import { addDays } from '../../src/domain/dates/addDays';
import { formatCalendarDay } from '../../src/domain/dates/formatDates';
import { connectProvider, enableOnDeviceAi, expect, test } from '../e2e/aiFixtures';
import type { Device } from '../e2e/Device';
import { buildCardChanges } from '../support/flashcards';
import { captureFailedSave, chooseOption, waitForToastToHide } from './aiSteps';
import { captureReadStates, captureScreen, captureScreenAtAllWidths, captureWhenShown } from './captureScreen';

const NOTES = [
  'Dendrites grow along grain boundaries during fast charging.',
  'The garnet cells was tested at 5 MPa in order to close teh surface cracks.',
  'We obviously utilize dry rooms due to the fact that sulfides react with water.',
];
const LONG_ANSWER = String.raw`The **Nernst equation** gives the potential away from standard conditions:

$$
E = E^\circ - \frac{RT}{zF} \ln Q
$$

- $R$ is the gas constant and $T$ the temperature in kelvin
- $z$ is the number of electrons that the reaction moves
- $Q$ is the reaction quotient

At room temperature, each tenfold change of $Q$ moves the potential by $59/z$ mV.
It assumes equilibrium, so it says nothing about a cell under load.`;

async function captureAllWidthsWhenShown(device: Device, text: string | RegExp, name: string) {
  await expect(device.getText(text)).toBeVisible();
  await captureScreenAtAllWidths(device, name);
}

async function addNotes(device: Device) {
  const { pageId } = await device.addPage({ title: 'Dendrite growth' }, NOTES);
  return { pageId };
}

async function addDecks(device: Device) {
  const { pageId } = await addNotes(device);
  const trashedPage = await device.addPage({ title: 'Old import', deletedAt: new Date().toISOString() });
  const learned = { interval: 6, repetitions: 2 };
  const scheduled = { ...learned, due: addDays(formatCalendarDay(Date.now()), 4) };
  await device.commitChanges(
    buildCardChanges([
      {
        ...learned,
        front: 'Where do dendrites grow in a ceramic electrolyte?',
        back: 'Along grain boundaries and surface cracks.',
        sourcePageId: pageId,
      },
      { front: 'How does the potential $E$ depend on concentration?', back: LONG_ANSWER },
      { ...scheduled, front: 'Why do sulfides need dry rooms?', back: 'They release $H_2S$ in moist air.' },
      { ...scheduled, front: 'What limits garnet cells?', back: 'Poor contact with the lithium anode.' },
      { ...scheduled, deckName: 'مفردات عربية', front: 'ما معنى بطارية؟', back: 'Battery' },
      { deckName: '日本語の語彙 and a deck name that is much too long for one line', front: '電池', back: 'Battery' },
      { sourcePageId: trashedPage.pageId },
    ]),
  );
}

test.beforeEach(({ device }) => device.openDestination('Studio'));

test('decks and cards', async ({ device }) => {
  await captureReadStates(device, 'flashcards/decks', () => device.openScreen('Flashcards'));
  await captureWhenShown(device, 'Remember what you read', 'flashcards/decks-empty');
  await addDecks(device);
  await captureAllWidthsWhenShown(device, '3 cards due', 'flashcards/decks');
  await device.getField('Search all cards').fill('battery');
  await captureWhenShown(device, '電池', 'flashcards/search');
  await device.getField('Search all cards').fill('entropy');
  await captureWhenShown(device, 'No cards found', 'flashcards/search-empty');
  await device.getField('Search all cards').fill('');

  await captureReadStates(device, 'flashcards/deck', () => device.pressButton('Batteries'));
  await captureAllWidthsWhenShown(device, 'What limits garnet cells?', 'flashcards/deck');
  await device.pressButton('Deck actions');
  await captureWhenShown(device, 'Delete deck', 'flashcards/deck-menu');
  await device.pressButton('Rename');
  await device.getField('Deck name').fill('Solid-state cells');
  await captureWhenShown(device, 'Rename deck', 'flashcards/deck-rename');
  await device.pressButton('Save');
  await device.pressButton('Where do dendrites grow');
  await waitForToastToHide(device);
  await captureWhenShown(device, 'Preview', 'flashcards/card-editor');
  await device.pressButton('Deck Solid-state cells');
  await captureWhenShown(device, 'Choose a deck', 'flashcards/deck-picker');
  await device.pressButton('Close');
  await device.openScreen('Flashcards');
  await device.pressButton('New deck');
  await device.getField('Deck name').fill('Chemistry');
  await captureScreen(device, 'flashcards/deck-new');
  await device.pressButton('Continue');
  await device.pressButton('Add card');
  await captureWhenShown(device, 'Write a question.', 'flashcards/card-editor-errors');
  await device.getField('Question').fill('ما هو الكاثود؟');
  await device.getField('Answer').fill('正極');
  await captureFailedSave(device, 'Add card', 'flashcards/card-editor-save-failed');
});

test('a large collection', async ({ device }) => {
  await device.setSwitch('Airplane mode', true);
  const cards = range(3000).map(index => ({
    front: `What is the derivative of $x^{${index + 2}}$?`,
    back: `$${index + 2}x^{${index + 1}}$, by the power rule`,
    deckName: index < 2000 ? 'Calculus' : `Lecture ${index % 30}`,
  }));
  await device.commitChanges(buildCardChanges(cards));
  await device.openScreen('Flashcards');
  await captureWhenShown(device, '3,000 cards due', 'flashcards/decks-large-offline');
  await device.pressButton('Calculus');
  await captureWhenShown(device, 'by the power rule', 'flashcards/deck-large');
  await device.pressButton('Back');
  await device.openScreen('Deck', { deckName: 'Chemistry' });
  await captureWhenShown(device, 'This deck is empty', 'flashcards/deck-empty');
});

test('review and quiz', async ({ device }) => {
  await addDecks(device);
  await captureReadStates(device, 'flashcards/review', () => device.openScreen('Review', { deckName: 'Batteries' }));
  await captureWhenShown(device, '1 of 2', 'flashcards/review-question');
  await device.getText('Where do dendrites grow').click();
  await captureAllWidthsWhenShown(device, 'How well did you remember?', 'flashcards/review-answer');
  await device.pressButton('0 Blank');
  await device.pressButton('Undo last grade');
  await device.pressButton('4 Good 15 days');
  await device.pressButton('Show answer');
  await captureAllWidthsWhenShown(device, /reaction quotient/, 'flashcards/review-long-answer');
  await device.pressButton('2 Almost');
  await captureWhenShown(device, 'Your next review is tomorrow.', 'flashcards/review-summary');
  await device.pressButton('Done');
  await device.openScreen('Review', { deckName: 'Batteries' });
  await captureWhenShown(device, 'Nothing is due', 'flashcards/review-empty');

  await captureReadStates(device, 'flashcards/quiz', () => device.openScreen('Quiz', { deckName: 'Batteries' }));
  await captureWhenShown(device, 'Choose the answer', 'flashcards/quiz-question');
  await chooseOption(device, /Poor contact/);
  await captureWhenShown(device, /right/, 'flashcards/quiz-answered');
  for (const buttonLabel of ['Next question', 'Next question', 'Next question']) {
    await device.pressButton(buttonLabel);
    await chooseOption(device, /Poor contact/);
  }
  await device.pressButton('See results');
  await captureWhenShown(device, '25%', 'flashcards/quiz-summary');
  await device.openScreen('Quiz', { deckName: 'مفردات عربية' });
  await captureWhenShown(device, 'Not enough cards yet', 'flashcards/quiz-empty');
  await device.openDestination('Studio');
  await device.openScreen('Review', { deckName: null });
  await device.pressButton('Show answer');
  await captureFailedSave(device, '4 Good', 'flashcards/review-save-failed');
});

test('tools without an AI source, and with a refused key', async ({ device, aiStub }) => {
  const notes = await addNotes(device);
  await device.openScreen('Translator');
  await captureWhenShown(device, /twenty languages/, 'translator/no-ai');
  await device.openScreen('Coach');
  await captureWhenShown(device, 'Suggestions need AI.', 'coach/no-ai');
  await device.openScreen('GenerateCards', notes);
  await captureWhenShown(device, /check before saving/, 'flashcards/generate-no-ai');
  await connectProvider(device, aiStub, 'openai', 'wrong');
  await captureWhenShown(device, 'Key refused by provider', 'flashcards/generate-error');
  await device.pressButton('Back');
  await device.getField('Your text').fill(NOTES.join(' '));
  await device.pressButton('Check text');
  await captureWhenShown(device, 'Key refused by provider', 'coach/error');
  await device.pressButton('Back');
  await device.setSwitch('Airplane mode', true);
  await device.getField('Text to translate').fill('电池在四十次循环后失效。');
  await device.pressButton('Translate');
  await captureWhenShown(device, 'can’t be reached', 'translator/offline');
  await device.getField('Text to translate').fill('Cells fail. '.repeat(2000));
  await captureWhenShown(device, 'Shorten it', 'translator/too-long');
});

test('generated cards', async ({ device }) => {
  await enableOnDeviceAi(device);
  const notes = await addNotes(device);
  await device.setSwitch('Slow AI', true);
  await device.openScreen('GenerateCards', notes);
  await captureWhenShown(device, 'Writing cards', 'flashcards/generate-running');
  await device.setSwitch('Slow AI', false);
  await captureAllWidthsWhenShown(device, 'Add 3 cards', 'flashcards/generate');
  await device.pressButton(/boundaries/);
  await captureWhenShown(device, 'Edit card', 'flashcards/generate-edit');
  await device.pressButton('Done');
  await device.pressButton('Discard suggestions');
  await captureWhenShown(device, 'Discard these suggestions?', 'flashcards/generate-discard');
  await device.pressButton('Discard');
  await captureWhenShown(device, 'No cards yet', 'flashcards/generate-empty');
  await device.pressButton('Suggest cards');
  await expect(device.getButton('Add 3 cards')).toBeVisible();
  await captureFailedSave(device, 'Add 3 cards', 'flashcards/generate-save-failed');
});

test('translator', async ({ device }) => {
  await enableOnDeviceAi(device);
  await device.addPage({ title: 'Dendrite growth' }, [
    ...NOTES,
    { type: 'todo', dueDate: '2027-03-02', content: { text: 'Repeat the run' } },
    { type: 'schedule', content: { text: 'Lab day', isAllDay: true, start: '2027-03-03', end: '2027-03-03' } },
  ]);
  await device.openScreen('Translator');
  await captureWhenShown(device, 'Detect', 'translator/empty');
  await device.getField('Text to translate').fill('Las celdas fallaron después de cuarenta ciclos.');
  await device.pressButton('To English');
  await captureWhenShown(device, 'Translate to', 'translator/languages');
  await chooseOption(device, /Arabic/);
  await expect(device.getButton('To Arabic')).toBeVisible();
  await device.setSwitch('Slow AI', true);
  await device.pressButton('Translate');
  await captureWhenShown(device, 'Translating', 'translator/running');
  await device.setSwitch('Slow AI', false);
  await captureAllWidthsWhenShown(device, 'Detected', 'translator/translated');
  await device.pressButton('Use a page');
  await captureWhenShown(device, 'Dendrite growth', 'translator/page-picker');
  await device.pressButton('Dendrite growth');
  await chooseOption(device, /Japanese/);
  await captureWhenShown(device, 'Open page', 'translator/job');
  await device.pressButton('Open page');
  await captureWhenShown(device, 'All day', 'translator/translated-page');
  await device.pressButton('Back');
  await device.pressButton('Back');
  await device.pressButton('Swap languages');
  await captureWhenShown(device, 'Page translations', 'translator/swapped');
  await device.pressButton('Save as page');
  await captureWhenShown(device, 'Original', 'translator/saved-page');
  await device.pressButton('Back');
  await captureFailedSave(device, 'Save as page', 'translator/save-failed');
});

test('coach', async ({ device }) => {
  await enableOnDeviceAi(device);
  await device.openScreen('Coach');
  await captureWhenShown(device, 'Your text', 'coach/empty');
  await device.getField('Your text').fill('电池在四十次循环后失效。我们将在更高的压力下重复实验。');
  await captureWhenShown(device, 'Characters', 'coach/chinese');
  await device.getField('Your text').fill(NOTES.join(' '));
  await captureWhenShown(device, /Reading ease \d/, 'coach/readability');
  await device.setSwitch('Slow AI', true);
  await device.pressButton('Check text');
  await captureWhenShown(device, 'Reading your text', 'coach/running');
  await device.setSwitch('Slow AI', false);
  await captureAllWidthsWhenShown(device, '6 suggestions', 'coach/suggestions');

  await device.getField('Your text').fill('The cells failed after forty cycles, so we ran the test again.');
  await device.pressButton('Check again');
  await captureWhenShown(device, 'No suggestions', 'coach/no-suggestions');

  const notes = await addNotes(device);
  await captureReadStates(device, 'coach/page', () => device.openScreen('PageCoach', notes));
  await device.pressButton('Check text');
  await captureWhenShown(device, '6 suggestions', 'coach/page');
  await device.pressButton('Accept');
  await device.pressButton('Open page');
  await captureWhenShown(device, /dry rooms because sulfides/, 'coach/page-edited');
  await waitForToastToHide(device);
  await device.openScreen('PageCoach', { pageId: (await device.addPage({ title: 'Blank' })).pageId });
  await captureWhenShown(device, 'Nothing to check yet', 'coach/page-empty');
});
