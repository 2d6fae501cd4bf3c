import { describeUnsentWork } from './describeUnsentWork';

const noWork = { queuedCount: 0, hasUnsavedRecording: false, hasUnsavedScan: false };

it.each([
  [{}, ''],
  [{ queuedCount: 2 }, '2 changes have not reached the server yet.'],
  [{ hasUnsavedRecording: true }, 'Your recording isn’t saved yet.'],
  [{ hasUnsavedScan: true }, 'Your scan isn’t saved yet.'],
])('describes %j', (work, expectedText) => {
  expect(describeUnsentWork({ ...noWork, ...work })).toBe(expectedText);
});
