import { getByteLength } from '../domain/text/getByteLength';
import type { AiClient } from './AiClient';

export type ModelLimits = Pick<AiClient, 'contextTokens' | 'maxOutputTokens'>;

/** English averages about 4 UTF-8 bytes a token and Chinese about 3, so this errs on the high side. */
export const BYTES_PER_TOKEN = 3;

/** Covers a prompt's instructions and its JSON schema. */
const PROMPT_OVERHEAD_TOKENS = 800;

export function approximateTokenCount(text: string): number {
  return Math.ceil(getByteLength(text) / BYTES_PER_TOKEN);
}

/** Returns how many tokens the variables of one prompt may take together. */
export function getInputTokenBudget({ contextTokens, maxOutputTokens }: ModelLimits): number {
  return contextTokens - maxOutputTokens - PROMPT_OVERHEAD_TOKENS;
}

/** Returns the leading `items` whose texts fit in `tokenBudget` together. */
export function takeWithinBudget<Item>(
  items: readonly Item[],
  tokenBudget: number,
  getText: (item: Item) => string,
): Item[] {
  let tokenCount = 0;
  const overflowIndex = items.findIndex(item => (tokenCount += approximateTokenCount(getText(item))) > tokenBudget);
  return items.slice(0, overflowIndex === -1 ? undefined : overflowIndex);
}
