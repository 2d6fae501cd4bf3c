import { z } from 'zod';
import type { AiClient } from '../../agent/AiClient';
import { AiError } from '../../agent/AiError';
import { generateObject } from '../../agent/chains';
import { wrapAsData } from '../../agent/definePrompt';
import { batchTranslationPrompt } from '../../agent/prompts/studyPrompts';
import { escapeInline, parseInline } from '../../domain/inline/parseInline';
import { hasSameProtectedSpans, maskProtectedSpans, restoreProtectedSpans } from '../../domain/inline/protectedSpans';
import type { Language } from '../../domain/translator/languages';
import { hasLetters } from '../../domain/translator/translatedPage';
import { translateText } from './translateText';

interface TranslationContext {
  client: AiClient;
  targetLanguage: Language;
  signal: AbortSignal;
}

const batchSchema = z.object({ translations: z.array(z.string()) });

function requestSingle({ client, targetLanguage, signal }: TranslationContext, sourceText: string): Promise<string> {
  return translateText(client, { sourceText, sourceLanguage: null, targetLanguage }, { signal });
}

/** Returns one translation for each text, or none when the model's answer cannot be paired with `texts`. */
async function requestBatch(
  { client, targetLanguage, signal }: TranslationContext,
  texts: string[],
): Promise<string[]> {
  const variables = { passages: wrapAsData('passages', JSON.stringify(texts)), targetLanguage };
  try {
    const { translations } = await generateObject(client, batchTranslationPrompt, variables, batchSchema, { signal });
    return translations.length === texts.length ? translations : [];
  } catch (error) {
    if (error instanceof AiError && (error.code === 'invalid_output' || error.code === 'output_truncated')) return [];
    throw error;
  }
}

/** Translates each run of plain text separately. It reads less fluently, but cannot damage the markup. */
async function translateTextSpans(context: TranslationContext, source: string): Promise<string> {
  let translation = '';
  let copiedLength = 0;
  for (const { kind, text, start, end } of parseInline(source)) {
    if (kind !== 'text' || !hasLetters(text)) continue;
    translation += source.slice(copiedLength, start) + escapeInline(await requestSingle(context, text));
    copiedLength = end;
  }
  return translation + source.slice(copiedLength);
}

/** Translates inline sources. Each result has exactly the code, math, links, tags and footnote markers of its source. */
export async function translatePassages(context: TranslationContext, passages: readonly string[]): Promise<string[]> {
  const maskedPassages = passages.map(source => ({ source, ...maskProtectedSpans(source) }));
  const maskedTexts = maskedPassages.map(({ text }) => text);
  const batchAnswers = passages.length > 1 ? await requestBatch(context, maskedTexts) : [];

  const translations: string[] = [];
  for (const [index, { source, text, fragments }] of maskedPassages.entries()) {
    const answer = batchAnswers[index]?.trim() || (await requestSingle(context, text));
    const translation = restoreProtectedSpans({ text: answer, fragments });
    const isIntact = hasSameProtectedSpans(source, translation);
    translations.push(isIntact ? translation : await translateTextSpans(context, source));
  }
  return translations;
}
