import { z } from 'zod';
import type { AiClient } from '../../agent/AiClient';
import { generateObject, generateText, type ChainOptions } from '../../agent/chains';
import { wrapAsData } from '../../agent/definePrompt';
import { processInParts } from '../../agent/processInParts';
import { languageDetectionPrompt, textTranslationPrompt } from '../../agent/prompts/studyPrompts';
import { getInputTokenBudget } from '../../agent/tokenBudget';
import { languages, type Language } from '../../domain/translator/languages';
import { hasLetters } from '../../domain/translator/translatedPage';
import type { TranslationRequest } from '../../domain/translator/translatorDraft';

const DETECTION_SAMPLE_LENGTH = 400;
const MAX_REQUEST_TOKENS = 1500;
/** A translation into another script can take several times the tokens of its source. */
const MAX_EXPANSION_FACTOR = 3;

/** A small model may repeat the tags that its input was wrapped in. */
const ECHOED_TAG_PATTERN = /^<text>\s*|\s*<\/text>$/g;

const detectionSchema = z.object({ language: z.enum([...languages, 'Other']) });

/** Returns the size of the longest source whose translation fits in one answer. */
export function getSourceTokenBudget(client: AiClient): number {
  return Math.min(getInputTokenBudget(client), client.maxOutputTokens / MAX_EXPANSION_FACTOR, MAX_REQUEST_TOKENS);
}

/** Returns null for a language that is not supported. */
export async function detectLanguage(client: AiClient, text: string, signal?: AbortSignal): Promise<Language | null> {
  const variables = { text: wrapAsData('text', [...text.trim()].slice(0, DETECTION_SAMPLE_LENGTH).join('')) };
  const { language } = await generateObject(client, languageDetectionPrompt, variables, detectionSchema, { signal });
  return language === 'Other' ? null : language;
}

/** Translates text of any length, a part at a time, and keeps the white space around each part. */
export async function translateText(
  client: AiClient,
  { sourceText, sourceLanguage, targetLanguage }: TranslationRequest,
  { signal, onText }: ChainOptions = {},
): Promise<string> {
  let translation = '';

  async function translatePart(text: string): Promise<string> {
    if (!hasLetters(text)) return text;
    const answer = await generateText(
      client,
      textTranslationPrompt,
      { text: wrapAsData('text', text.trim()), sourceLanguage: sourceLanguage ?? 'its own language', targetLanguage },
      { signal, onText: onText && (partialAnswer => onText(translation + partialAnswer)) },
    );
    return text.replace(text.trim(), () => answer.replace(ECHOED_TAG_PATTERN, ''));
  }

  await processInParts(client, sourceText, async ({ text }) => (translation += await translatePart(text)), {
    maxPartTokens: getSourceTokenBudget(client),
  });
  return translation;
}
