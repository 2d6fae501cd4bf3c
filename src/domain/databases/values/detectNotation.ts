import dayjs from 'dayjs';
import type { PropertyType } from '../databaseTypes';
import { isAmbiguous, listInterpretations, type Interpretation, type Notation } from './parseValue';

export interface NotationQuestion {
  prompt: string;
  choices: { notation: Notation; label: string }[];
}

export interface DetectedNotation {
  /** Set when the unambiguous values agree on one notation. */
  notation?: Notation;
  /** Set when a value is ambiguous and the other values do not decide it. */
  question?: NotationQuestion;
}

function describeInterpretation({ notation, value }: Interpretation, text: string): string {
  if (typeof value === 'string') {
    return `${dayjs(value).format('MMMM D, YYYY')} (${notation === 'dayFirst' ? 'day' : 'month'} first)`;
  }
  const separator = text.includes(',') ? ',' : '.';
  const role = separator === notation ? 'marks decimals' : 'separates thousands';
  return `${value} (the ${separator === ',' ? 'comma' : 'point'} ${role})`;
}

/** Decides how a column's ambiguous values are read, from those that are valid in only one notation. */
export function detectNotation(texts: readonly string[], type: PropertyType): DetectedNotation {
  const provenNotations = new Set<Notation>();
  let question: NotationQuestion | undefined;

  for (const text of new Set(texts)) {
    const interpretations = listInterpretations(text, type);
    const [first, second] = interpretations;
    if (first && !second) provenNotations.add(first.notation);
    if (!question && isAmbiguous(interpretations)) {
      question = {
        prompt: `What does “${text.trim()}” mean?`,
        choices: interpretations.map(choice => ({
          notation: choice.notation,
          label: describeInterpretation(choice, text),
        })),
      };
    }
  }
  return provenNotations.size === 1 ? { notation: [...provenNotations][0] } : { question };
}
