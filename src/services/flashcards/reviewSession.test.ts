/** @jest-environment ./test/jest/timeZoneEnvironment.js */
import { range } from 'es-toolkit';
import { readCards, storeCards } from '../../../test/support/flashcards';
import { openTestWorkspace, type TestWorkspace } from '../../../test/support/openTestWorkspace';
import { runInTimeZone, testTimeZones } from '../../../test/support/timeZones';
import { formatDueStatus } from '../../domain/flashcards/describeCards';
import { gradeCard, MAX_SESSION_CARD_COUNT, startReview, undoReview } from './reviewSession';

let workspace: TestWorkspace;

beforeEach(async () => {
  workspace = await openTestWorkspace();
});

function setLocalTime(localTime: string) {
  workspace.platform.clock.offsetMs = new Date(localTime).getTime() - Date.now();
}

it('starts with the card that has been due longest', async () => {
  await storeCards(workspace, [{ due: '2020-02-01' }, { front: 'Oldest', due: '2020-01-01' }]);

  expect((await startReview(workspace, null)).currentCard?.front).toBe('Oldest');
});

it('reviews only the cards of the chosen deck', async () => {
  await storeCards(workspace, [{}, { front: 'Hola', deckName: 'Spanish' }]);

  expect(await startReview(workspace, 'Spanish')).toMatchObject({ cardCount: 1, currentCard: { front: 'Hola' } });
});

it('ends after the session limit while more cards are due', async () => {
  await storeCards(
    workspace,
    range(MAX_SESSION_CARD_COUNT + 1).map(() => ({})),
  );

  let session = await startReview(workspace, null);
  while (session.currentCard) session = await gradeCard(workspace, session, 4);

  expect(session.reviews).toHaveLength(MAX_SESSION_CARD_COUNT);
});

it('counts a double tap as one review', async () => {
  await storeCards(workspace, [{}, {}]);
  const session = await startReview(workspace, null);

  await Promise.all([gradeCard(workspace, session, 4), gradeCard(workspace, session, 4)]);

  expect((await readCards(workspace)).map(card => card.repetitions)).toEqual([1, 0]);
});

it('restores the schedule and the position on undo', async () => {
  const schedule = { ease: 2.36, interval: 6, repetitions: 2, due: '2020-01-01' };
  await storeCards(workspace, [schedule]);
  const session = await startReview(workspace, null);

  const restoredSession = await undoReview(workspace, await gradeCard(workspace, session, 0));

  expect(restoredSession).toEqual(session);
  expect(await readCards(workspace)).toMatchObject([schedule]);
});

describe.each(testTimeZones)('in $label', timeZone => {
  runInTimeZone(timeZone);

  it.each([
    ['2027-01-09T23:50', 0],
    ['2027-01-10T00:10', 1],
  ])('at local time %s counts %i due cards for a card due on 10 January', async (localTime, expectedCount) => {
    await storeCards(workspace, [{ due: '2027-01-10' }]);
    setLocalTime(localTime);

    expect((await startReview(workspace, null)).cardCount).toBe(expectedCount);
  });

  it.each([
    ['2027-01-09T00:10', '2027-01-10'],
    ['2027-01-09T23:50', '2027-01-10'],
    ['2027-04-04T00:10', '2027-04-05'],
    ['2027-11-07T00:10', '2027-11-08'],
  ])('makes a card that fails at local time %s due on %s', async (localTime, expectedDue) => {
    await storeCards(workspace, [{}]);
    setLocalTime(localTime);

    await gradeCard(workspace, await startReview(workspace, null), 0);

    expect(await readCards(workspace)).toMatchObject([{ due: expectedDue }]);
  });

  it.each([
    ['2027-03-13', '2027-03-16'],
    ['2027-09-25', '2027-09-28'],
  ])('counts three days from %s to %s across a clock change', (today, due) => {
    expect(formatDueStatus({ ease: 2.5, interval: 6, repetitions: 2, due }, today)).toBe('In 3 days');
  });
});
