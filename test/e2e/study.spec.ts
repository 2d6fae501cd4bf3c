import { buildCardChanges } from '../support/flashcards';
import { enableOnDeviceAi } from './aiFixtures';
import type { Device } from './Device';
import { expect, test } from './fixtures';

function readSchedules({ page }: Device) {
  return page.evaluate(() => window.sheaf.getWorkspace().database.query('SELECT interval, ease FROM flashcards'));
}

async function runPageAction(device: Device, blocks: string[], actionTitle: string) {
  await enableOnDeviceAi(device);
  const { pageId } = await device.addPage({ title: 'Cells' }, blocks);
  await device.openScreen('Page', { pageId });
  await device.pressButton('Page actions');
  await device.pressButton(actionTitle);
}

test('acceptance 7: a card at interval 6 and ease 2.5, graded 4, gets 15 days and keeps its ease', async ({
  device,
}) => {
  await device.commitChanges(buildCardChanges([{ interval: 6, ease: 2.5, repetitions: 2 }]));
  await device.setSwitch('Airplane mode', true);
  await device.openDestination('Studio');
  await device.pressButton('Flashcards');
  await device.pressButton('Review');
  await device.pressButton('Show answer');

  await device.pressButton('4 Good 15 days');

  await expect(device.getText('Your next review is in 15 days.')).toBeVisible();
  expect(await readSchedules(device)).toEqual([{ interval: 15, ease: 2.5 }]);
});

test('a typed card is found by search, edited, and restored after deletion', async ({ device }) => {
  await device.openScreen('Flashcards');
  await device.pressButton('New card');
  await device.getField('Question').fill('Unit of charge?');
  await device.getField('Answer').fill('Coulomb');
  await device.pressButton('Add card');
  await expect(device.getField('Question')).toHaveValue('');
  await device.pressButton('Back');

  await device.getField('Search all cards').fill('coulomb');
  await device.pressButton('Unit of charge?');
  await device.getField('Answer').fill('The coulomb');
  await device.pressButton('Save card');
  await device.pressButton('Unit of charge? The coulomb');
  await device.pressButton('Delete card');
  await expect(device.getText('Remember what you read')).toBeVisible();
  await device.pressButton('Undo');

  await expect(device.getButton('Unit of charge? The coulomb')).toBeVisible();
});

test('a deck rename can be undone after its sheet has closed', async ({ device }) => {
  await device.commitChanges(buildCardChanges([{}]));
  await device.openScreen('Deck', { deckName: 'Batteries' });
  await device.pressButton('Deck actions');
  await device.pressButton('Rename');
  await device.getField('Deck name').fill('Cells');
  await device.pressButton('Save');
  await expect(device.getText('Rename deck')).toBeHidden();
  await expect(device.getText('Cells')).toBeVisible();

  await device.pressButton('Undo');

  await expect(device.getText('Batteries')).toBeVisible();
  await expect(device.getText('Question 1')).toBeVisible();
});

test('only the chosen cards of a page are saved', async ({ device }) => {
  await runPageAction(device, ['Dendrites grow in cracks.', 'Sulfides need dry rooms.'], 'Make flashcards');

  await device.page.getByRole('checkbox', { name: /sulfides/ }).click();
  await device.pressButton('Add 1 card');

  await expect(device.getText('1 card due')).toBeVisible();
  await expect(device.getText('Dendrites grow in cracks.')).toBeVisible();
});

test('a page is translated from its menu into a new page', async ({ device }) => {
  await runPageAction(device, ['Run `make test` first.'], 'Translate');

  await device.page.getByRole('radio', { name: /German/ }).click();
  await device.pressButton('Open page');

  await expect(device.getText('Deutsch: Run make test first.')).toBeVisible();
});

test('the coach applies only accepted suggestions, and keeps the text over a restart', async ({ device }) => {
  await enableOnDeviceAi(device);
  await device.openScreen('Coach');
  await device.getField('Your text').fill('We utilize teh press in order to seal it.');
  await device.pressButton('Check text');
  await expect(device.getText('3 suggestions')).toBeVisible();

  await device.getField('Your text').fill('We utilize our press in order to seal it.');
  await expect(device.getText('2 suggestions')).toBeVisible();
  await device.pressButton('Dismiss');
  await device.pressButton('Accept');
  await expect(device.getText('No suggestions left')).toBeVisible();
  await device.restart();
  await expect(device.getField('Capture a thought')).toBeVisible();
  await device.openScreen('Coach');

  await expect(device.getField('Your text')).toHaveValue('We use our press in order to seal it.');
});
