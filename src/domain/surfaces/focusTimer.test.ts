import { finishPhase, getRemainingMs, initialFocusTimer, pauseTimer, startTimer } from './focusTimer';

const MINUTE_MS = 60_000;

it('does not count paused time', () => {
  const pausedTimer = pauseTimer(startTimer(initialFocusTimer, 0), 10 * MINUTE_MS);

  const resumedTimer = startTimer(pausedTimer, 60 * MINUTE_MS);

  expect(getRemainingMs(resumedTimer, 65 * MINUTE_MS)).toBe(10 * MINUTE_MS);
});

it('shows at most the full length after the clock is set back', () => {
  expect(getRemainingMs(startTimer(initialFocusTimer, 60 * MINUTE_MS), 0)).toBe(25 * MINUTE_MS);
});

it('follows the third session with a short break', () => {
  expect(finishPhase({ ...initialFocusTimer, sessionCount: 2 }).phase).toBe('shortBreak');
});

it('follows the fourth session with a long break', () => {
  expect(finishPhase({ ...initialFocusTimer, sessionCount: 3 }).phase).toBe('longBreak');
});

it('starts a new cycle after the long break', () => {
  expect(finishPhase({ ...initialFocusTimer, phase: 'longBreak', sessionCount: 4 })).toEqual(initialFocusTimer);
});
