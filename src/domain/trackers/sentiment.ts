import type { Direction } from './formatNumbers';

export interface SentimentDescription {
  label: string;
  direction: Direction;
}

const ITEM_THRESHOLD = 0.2;
/** An average of many items is closer to zero than one item's score. */
const LEANING_THRESHOLD = 0.08;
const STRONG_AVERAGE_THRESHOLD = 0.35;

export function describeItemSentiment(score: number): SentimentDescription {
  if (Math.abs(score) < ITEM_THRESHOLD) return { label: 'Neutral', direction: 'flat' };
  return score > 0 ? { label: 'Positive', direction: 'up' } : { label: 'Negative', direction: 'down' };
}

export function describeAverageSentiment(average: number): string {
  if (Math.abs(average) < LEANING_THRESHOLD) return 'Neutral';
  const strength = Math.abs(average) < STRONG_AVERAGE_THRESHOLD ? 'Leaning' : 'Mostly';
  return `${strength} ${average > 0 ? 'positive' : 'negative'}`;
}
