import { escapeCitations } from '../domain/ai/citations';
import { wrapAsData } from './definePrompt';
import { takeWithinBudget } from './tokenBudget';

interface Passage {
  pageTitle: string;
  text: string;
}

/** The model would mistake a passage's own bracketed numbers for passage numbers, so they are escaped. */
function formatPassage({ pageTitle, text }: Passage, index: number = 0): string {
  return `[${index + 1}] ${escapeCitations(`${pageTitle}\n${text}`)}\n`;
}

/** Returns the best-ranked `passages` that fit in `tokenBudget`. */
export function selectPassages<Item extends Passage>(passages: readonly Item[], tokenBudget: number): Item[] {
  return takeWithinBudget(passages, tokenBudget, formatPassage);
}

/** Numbers `passages` from 1 and wraps them as prompt data. */
export function formatPassages(passages: readonly Passage[]): string {
  return wrapAsData('passages', passages.map(formatPassage).join('\n'));
}
