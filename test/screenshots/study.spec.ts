import { addDays } from '../../src/domain/dates/addDays';
import { formatCalendarDay } from '../../src/domain/dates/formatDates';
import { connectProvider, enableOnDeviceAi, expect, test } from '../e2e/aiFixtures';
import type { Device } from '../e2e/Device';
import { buildCardChanges } from '../support/flashcards';
import { captureScreen, captureScreenAtAllWidths } from './captureScreen';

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

async function captureState(device: Device, text: string | RegExp, name: string, capture = captureScreen) {
  await expect(device.getText(text)).toBeVisible();
  await capture(device, `study-${name}`);
}

function chooseOption(device: Device, name: RegExp) {
  return device.page.getByRole('radio', { name }).last().click();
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

test('decks and cards', async ({ device }) => {
  await device.openScreen('Flashcards');
  await captureState(device, 'Remember what you read', 'decks-empty');
  await addDecks(device);
  await captureState(device, '3 cards due', 'decks', captureScreenAtAllWidths);
  await device.getField('Search all cards').fill('battery');
  await captureState(device, '電池', 'search');
  await device.getField('Search all cards').fill('entropy');
  await captureState(device, 'No cards found', 'search-empty');
  await device.getField('Search all cards').fill('');

  await device.pressButton('Batteries');
  await captureState(device, 'What limits garnet cells?', 'deck', captureScreenAtAllWidths);
  await device.pressButton('Deck actions');
  await captureState(device, 'Delete deck', 'deck-menu');
  await device.pressButton('Rename');
  await device.getField('Deck name').fill('Solid-state cells');
  await captureState(device, 'Rename deck', 'deck-rename');
  await device.pressButton('Save');
  await device.pressButton('Where do dendrites grow');
  await captureState(device, 'Preview', 'card-editor');
  await device.pressButton('Deck Solid-state cells');
  await captureState(device, 'Choose a deck', 'deck-picker');
  await device.pressButton('Close');
  await device.openScreen('Flashcards');
  await device.pressButton('New deck');
  await device.getField('Deck name').fill('Chemistry');
  await device.pressButton('Continue');
  await device.pressButton('Add card');
  await captureState(device, 'Write a question.', 'card-editor-errors');
});

test('review and quiz', async ({ device }) => {
  await addDecks(device);
  await device.openScreen('Review', { deckName: 'Batteries' });
  await captureState(device, '1 of 2', 'review-question');
  await device.pressButton('Show answer');
  await captureState(device, 'How well did you remember?', 'review-answer', captureScreenAtAllWidths);
  await device.pressButton('0 Blank');
  await device.pressButton('Undo last grade');
  await device.pressButton('4 Good 15 days');
  await device.pressButton('Show answer');
  await captureState(device, /reaction quotient/, 'review-long-answer', captureScreenAtAllWidths);
  await device.pressButton('2 Almost');
  await captureState(device, 'Your next review is tomorrow.', 'review-summary');
  await device.pressButton('Done');
  await device.openScreen('Review', { deckName: 'Batteries' });
  await captureState(device, 'Nothing is due', 'review-empty');

  await device.openScreen('Quiz', { deckName: 'Batteries' });
  await captureState(device, 'Choose the answer', 'quiz-question');
  await chooseOption(device, /Poor contact/);
  await captureState(device, /right/, 'quiz-answered');
  for (const buttonLabel of ['Next question', 'Next question', 'Next question']) {
    await device.pressButton(buttonLabel);
    await chooseOption(device, /Poor contact/);
  }
  await device.pressButton('See results');
  await captureState(device, '25%', 'quiz-summary');
  await device.openScreen('Quiz', { deckName: 'مفردات عربية' });
  await captureState(device, 'Not enough cards yet', 'quiz-empty');
});

test('tools without an AI source, and with a refused key', async ({ device, aiStub }) => {
  const notes = await addNotes(device);
  await device.openScreen('Translator');
  await captureState(device, /twenty languages/, 'translator-no-ai');
  await device.openScreen('Coach');
  await captureState(device, 'Suggestions need AI.', 'coach-no-ai');
  await device.openScreen('GenerateCards', notes);
  await captureState(device, /check before saving/, 'generate-no-ai');
  await connectProvider(device, aiStub, 'openai', 'wrong');
  await captureState(device, 'Key refused by provider', 'generate-error');
});

test('generated cards', async ({ device }) => {
  await enableOnDeviceAi(device);
  const notes = await addNotes(device);
  await device.setSwitch('Slow AI', true);
  await device.openScreen('GenerateCards', notes);
  await captureState(device, 'Writing cards', 'generate-running');
  await device.setSwitch('Slow AI', false);
  await captureState(device, 'Add 3 cards', 'generate', captureScreenAtAllWidths);
  await device.pressButton(/boundaries/);
  await captureState(device, 'Edit card', 'generate-edit');
  await device.pressButton('Done');

  await device.openScreen('Chat', { ...notes, question: 'Where do dendrites grow?' });
  await device.pressButton('Send');
  await captureState(device, 'What is missing?', 'chat-chip');
  await device.pressButton('Make flashcards');
  await captureState(device, 'Suggested cards', 'generate-from-chat');
});

test('translator', async ({ device }) => {
  await enableOnDeviceAi(device);
  await addNotes(device);
  await device.openScreen('Translator');
  await captureState(device, 'Detect', 'translator-empty');
  await device.getField('Text to translate').fill('Las celdas fallaron después de cuarenta ciclos.');
  await device.pressButton('To English');
  await captureState(device, 'Translate to', 'languages');
  await chooseOption(device, /Arabic/);
  await expect(device.getButton('To Arabic')).toBeVisible();
  await device.pressButton('Translate');
  await captureState(device, 'Detected', 'translator', captureScreenAtAllWidths);
  await device.pressButton('Use a page');
  await device.pressButton('Dendrite growth');
  await chooseOption(device, /Japanese/);
  await captureState(device, 'Open page', 'translation-job');
  await device.pressButton('Back');
  await device.pressButton('Swap languages');
  await captureState(device, 'Page translations', 'translator-swapped');
  await device.pressButton('Save as page');
  await captureState(device, 'Original', 'translation-page');
});

test('coach', async ({ device }) => {
  await enableOnDeviceAi(device);
  await device.openScreen('Coach');
  await device.getField('Your text').fill('电池在四十次循环后失效。我们将在更高的压力下重复实验。');
  await captureState(device, 'Characters', 'coach-chinese');
  await device.getField('Your text').fill(NOTES.join(' '));
  await captureState(device, /Reading ease \d/, 'coach-readability');
  await device.pressButton('Check text');
  await captureState(device, '6 suggestions', 'coach', captureScreenAtAllWidths);

  await device.openScreen('PageCoach', await addNotes(device));
  await device.pressButton('Check text');
  await captureState(device, '6 suggestions', 'coach-page');
  await device.pressButton('Accept');
  await device.pressButton('Open page');
  await captureState(device, /dry rooms because sulfides/, 'coach-page-edited');
  await device.openScreen('PageCoach', { pageId: (await device.addPage({ title: 'Blank' })).pageId });
  await captureState(device, 'Nothing to check yet', 'coach-page-empty');
});
