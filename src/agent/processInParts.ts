import { deriveId } from '../domain/records/recordIds';
import { findSplitIndex } from '../domain/text/findSplitIndex';
import { AiError } from './AiError';
import { BYTES_PER_TOKEN, approximateTokenCount, getInputTokenBudget, type ModelLimits } from './tokenBudget';

export interface TextPart {
  text: string;
  index: number;
  partCount: number;
  /** A job step key. It depends on the text, so a retry with another model never reuses another split's checkpoint. */
  key: string;
}

export interface PartOptions {
  /** The size of the prompt's other variables. */
  reservedTokens?: number;
  /** A lower limit for a part, for a task whose output is as long as its input. */
  maxPartTokens?: number;
}

const MIN_PART_TOKENS = 50;

/** Returns the length of the first part of `text`, which has at most `maxTokens`. */
function findPartLength(text: string, maxTokens: number): number {
  let length = Math.min(text.length, maxTokens * BYTES_PER_TOKEN);
  while (approximateTokenCount(text.slice(0, length)) > maxTokens) length = Math.floor(length * 0.9);
  return findSplitIndex(text, length);
}

/** Splits `text` into parts that each fit the model's context. The parts concatenate to `text`. */
export function splitIntoParts(
  limits: ModelLimits,
  text: string,
  { reservedTokens = 0, maxPartTokens = Infinity }: PartOptions = {},
): TextPart[] {
  const maxTokens = Math.floor(Math.min(getInputTokenBudget(limits) - reservedTokens, maxPartTokens));
  if (maxTokens < MIN_PART_TOKENS) throw new AiError('input_too_long');

  const partTexts: string[] = [];
  for (let remainder = text; remainder !== '';) {
    const length = findPartLength(remainder, maxTokens);
    partTexts.push(remainder.slice(0, length));
    remainder = remainder.slice(length);
  }

  return partTexts.map((partText, index) => ({
    text: partText,
    index,
    partCount: partTexts.length,
    key: deriveId('textPart', String(index), partText),
  }));
}

/** Calls `processPart` on each part of `text`, in order. */
export async function processInParts<Result>(
  limits: ModelLimits,
  text: string,
  processPart: (part: TextPart) => Promise<Result>,
  options?: PartOptions,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const part of splitIntoParts(limits, text, options)) results.push(await processPart(part));
  return results;
}
