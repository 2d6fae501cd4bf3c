import { removeCitations } from '../domain/ai/citations';
import { wrapAsData } from './definePrompt';
import { takeWithinBudget } from './tokenBudget';

interface Passage {
  pageTitle: string;
  text: string;
}

/** A passage loses its own bracketed numbers, which the model would mistake for passage numbers. */
function formatPassage({ pageTitle, text }: Passage, index: number = 0): string {
  return `[${index + 1}] ${removeCitations(`${pageTitle}\n${text}`)}\n`;
}

/** Returns the best-ranked `passages` that fit in `tokenBudget`. */
export function selectPassages<Item extends Passage>(passages: readonly Item[], tokenBudget: number): Item[] {
  return takeWithinBudget(passages, tokenBudget, formatPassage);
}

/** Numbers `passages` from 1 and wraps them as prompt data. */
export function formatPassages(passages: readonly Passage[]): string {
  return wrapAsData('passages', passages.map(formatPassage).join('\n'));
}
