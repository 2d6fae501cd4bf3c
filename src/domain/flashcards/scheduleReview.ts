import { clamp } from 'es-toolkit';
import { addDays } from '../dates/addDays';
import type { Flashcard } from '../records/recordTypes';

export const grades = [0, 1, 2, 3, 4, 5] as const;
export type Grade = (typeof grades)[number];

export type CardSchedule = Pick<Flashcard, 'ease' | 'interval' | 'repetitions' | 'due'>;

const MAX_GRADE = 5;
const MIN_PASSING_GRADE = 3;
const INITIAL_EASE = 2.5;
const MIN_EASE_HUNDREDTHS = 130;
/** Keeps `due` a valid date whatever interval an imported card has. */
const MAX_INTERVAL_DAYS = 36_500;

export function getInitialSchedule(today: string): CardSchedule {
  return { ease: INITIAL_EASE, interval: 0, repetitions: 0, due: today };
}

export function isPassingGrade(grade: Grade): boolean {
  return grade >= MIN_PASSING_GRADE;
}

/** Ease is computed in integers, because floating-point error can move an interval across a rounding boundary. */
function getEaseHundredths({ ease }: CardSchedule): number {
  return Math.round(ease * 100);
}

/** Returns the interval that `grade` gives. It uses the ease from before the review. */
export function getNextIntervalDays(schedule: CardSchedule, grade: Grade): number {
  if (!isPassingGrade(grade) || schedule.repetitions === 0) return 1;
  if (schedule.repetitions === 1) return 6;
  return clamp(Math.round((schedule.interval * getEaseHundredths(schedule)) / 100), 1, MAX_INTERVAL_DAYS);
}

function getNextEase(schedule: CardSchedule, grade: Grade): number {
  const gradeDeficit = MAX_GRADE - grade;
  const changeHundredths = 10 - gradeDeficit * (8 + gradeDeficit * 2);
  return Math.max(MIN_EASE_HUNDREDTHS, getEaseHundredths(schedule) + changeHundredths) / 100;
}

/** Applies SM-2 for a review on the calendar day `today`. */
export function scheduleReview(schedule: CardSchedule, grade: Grade, today: string): CardSchedule {
  const interval = getNextIntervalDays(schedule, grade);
  return {
    ease: getNextEase(schedule, grade),
    interval,
    repetitions: isPassingGrade(grade) ? schedule.repetitions + 1 : 0,
    due: addDays(today, interval),
  };
}
