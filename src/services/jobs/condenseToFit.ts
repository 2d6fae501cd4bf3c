import { clamp } from 'es-toolkit';
import { z } from 'zod';
import { AiError } from '../../agent/AiError';
import { generateText } from '../../agent/chains';
import { wrapAsData } from '../../agent/definePrompt';
import { processInParts, type TextPart } from '../../agent/processInParts';
import { condensePrompt } from '../../agent/prompts/condensePrompt';
import { approximateTokenCount, getInputTokenBudget } from '../../agent/tokenBudget';
import type { JobContext } from './JobDefinition';

interface CondenseOptions {
  /** Distinguishes the steps of several calls in one job. */
  key: string;
  /** What the notes are for, as the model should read it. */
  purpose: string;
  /** The size of the final prompt's other variables. */
  reservedTokens?: number;
  /** Receives the fraction of `text` that has been read. */
  onProgress?(fraction: number): void;
}

const MIN_NOTE_WORDS = 120;
const MAX_NOTE_WORDS = 1500;
const TOKENS_PER_WORD = 3;

/** Returns `text` when it fits one prompt. Otherwise returns notes on all of its parts, with a checkpoint for each. */
export async function condenseToFit(
  { getAiClient, runStep, signal }: JobContext,
  text: string,
  { key, purpose, reservedTokens = 0, onProgress }: CondenseOptions,
): Promise<string> {
  const client = await getAiClient();
  const tokenBudget = getInputTokenBudget(client) - reservedTokens;
  let currentText = text;

  function condensePart({ text: partText, index, partCount, key: partKey }: TextPart): Promise<string> {
    const isFirstPass = currentText === text;
    if (isFirstPass) onProgress?.(index / partCount);
    const label = `${isFirstPass ? 'Reading part' : 'Merging notes, part'} ${index + 1} of ${partCount}`;
    const wordCount = clamp(Math.floor(tokenBudget / partCount / TOKENS_PER_WORD), MIN_NOTE_WORDS, MAX_NOTE_WORDS);
    const variables = { purpose, wordCount, document: wrapAsData('document', partText) };
    return runStep(`${key}:${partKey}`, label, z.string(), () =>
      generateText(client, condensePrompt, variables, { signal }),
    );
  }

  while (approximateTokenCount(currentText) > tokenBudget) {
    const notes = (await processInParts(client, currentText, condensePart)).join('\n\n');
    if (approximateTokenCount(notes) >= approximateTokenCount(currentText)) throw new AiError('input_too_long');
    currentText = notes;
  }
  return currentText;
}
