import { clamp } from 'es-toolkit';
import { z } from 'zod';

export const focusPhases = ['focus', 'shortBreak', 'longBreak'] as const;
export type FocusPhase = (typeof focusPhases)[number];

export const focusPhaseLabels: Record<FocusPhase, string> = {
  focus: 'Focus',
  shortBreak: 'Short break',
  longBreak: 'Long break',
};

export const SESSIONS_PER_CYCLE = 4;

export const focusTimerSchema = z.object({
  phase: z.enum(focusPhases),
  /** Set while the timer runs. The remaining time is derived from it, so it survives a restart. */
  endsAtMs: z.number().nullable(),
  /** Set while the timer is paused. */
  pausedRemainingMs: z.number().nullable(),
  /** The focus sessions finished since the last long break. */
  sessionCount: z.number(),
  todoId: z.string().nullable(),
  minutes: z.record(z.enum(focusPhases), z.number().positive()),
});

export type FocusTimer = z.infer<typeof focusTimerSchema>;
export type FocusTransition = (timer: FocusTimer, nowMs: number) => FocusTimer;

export const initialFocusTimer: FocusTimer = {
  phase: 'focus',
  endsAtMs: null,
  pausedRemainingMs: null,
  sessionCount: 0,
  todoId: null,
  minutes: { focus: 25, shortBreak: 5, longBreak: 15 },
};

/** True while the timer is running or paused. */
export function isTimerStarted({ endsAtMs, pausedRemainingMs }: FocusTimer): boolean {
  return endsAtMs !== null || pausedRemainingMs !== null;
}

export function getDurationMs({ minutes, phase }: FocusTimer): number {
  return minutes[phase] * 60_000;
}

export function getRemainingMs(timer: FocusTimer, nowMs: number): number {
  if (timer.endsAtMs === null) return timer.pausedRemainingMs ?? getDurationMs(timer);
  return clamp(timer.endsAtMs - nowMs, 0, getDurationMs(timer));
}

export function describeCycle({ phase, sessionCount }: FocusTimer): string {
  return phase === 'focus'
    ? `Session ${(sessionCount % SESSIONS_PER_CYCLE) + 1} of ${SESSIONS_PER_CYCLE}`
    : `${sessionCount} of ${SESSIONS_PER_CYCLE} sessions done`;
}

export function startTimer(timer: FocusTimer, nowMs: number): FocusTimer {
  return { ...timer, endsAtMs: nowMs + getRemainingMs(timer, nowMs), pausedRemainingMs: null };
}

export function pauseTimer(timer: FocusTimer, nowMs: number): FocusTimer {
  return timer.endsAtMs === null
    ? timer
    : { ...timer, endsAtMs: null, pausedRemainingMs: getRemainingMs(timer, nowMs) };
}

export function resetTimer(timer: FocusTimer): FocusTimer {
  return { ...timer, endsAtMs: null, pausedRemainingMs: null };
}

/** Moves to the next phase, which waits for the user to start it. */
export function finishPhase(timer: FocusTimer): FocusTimer {
  if (timer.phase !== 'focus') {
    return resetTimer({ ...timer, phase: 'focus', sessionCount: timer.phase === 'longBreak' ? 0 : timer.sessionCount });
  }
  const sessionCount = (timer.sessionCount % SESSIONS_PER_CYCLE) + 1;
  return resetTimer({
    ...timer,
    phase: sessionCount === SESSIONS_PER_CYCLE ? 'longBreak' : 'shortBreak',
    sessionCount,
  });
}

export function finishElapsedPhase(timer: FocusTimer, nowMs: number): FocusTimer {
  return timer.endsAtMs !== null && timer.endsAtMs <= nowMs ? finishPhase(timer) : timer;
}
