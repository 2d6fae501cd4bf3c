import { z } from 'zod';
import { languageSchema, type Language } from './languages';

const translationSchema = z.object({
  sourceText: z.string(),
  /** Null when the detected language is not a supported one. */
  sourceLanguage: languageSchema.nullable(),
  text: z.string(),
  targetLanguage: languageSchema,
});

export type Translation = z.infer<typeof translationSchema>;

export const translatorDraftSchema = z.object({
  sourceText: z.string(),
  /** Null asks for detection. */
  sourceLanguage: languageSchema.nullable(),
  targetLanguage: languageSchema,
  lastTranslation: translationSchema.nullable(),
});

export type TranslatorDraft = z.infer<typeof translatorDraftSchema>;

export type TranslationRequest = Omit<TranslatorDraft, 'lastTranslation'>;

/** Returns the last translation if it is of the draft's present text and languages. */
export function getCurrentTranslation(draft: TranslatorDraft): Translation | null {
  const { sourceText, sourceLanguage, targetLanguage, lastTranslation } = draft;
  const isCurrent =
    lastTranslation?.sourceText === sourceText &&
    lastTranslation.targetLanguage === targetLanguage &&
    (sourceLanguage === null || lastTranslation.sourceLanguage === sourceLanguage);
  return isCurrent ? lastTranslation : null;
}

/** Returns the chosen source language, or else the detected one. */
export function getSourceLanguage(draft: TranslatorDraft): Language | null {
  return draft.sourceLanguage ?? getCurrentTranslation(draft)?.sourceLanguage ?? null;
}

/** Exchanges the languages, and the text with its translation, so that a second swap restores the typed text. */
export function swapLanguages(draft: TranslatorDraft): TranslatorDraft {
  const targetLanguage = getSourceLanguage(draft);
  if (!targetLanguage) return draft;
  const translation = getCurrentTranslation(draft);
  const request = {
    sourceText: translation?.text ?? draft.sourceText,
    sourceLanguage: draft.targetLanguage,
    targetLanguage,
  };
  return { ...request, lastTranslation: translation && { ...request, text: draft.sourceText } };
}
