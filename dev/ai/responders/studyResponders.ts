import { maxBy } from 'es-toolkit';
import { z } from 'zod';
import {
  batchTranslationPrompt,
  coachPrompt,
  flashcardsPrompt,
  languageDetectionPrompt,
  textTranslationPrompt,
} from '../../../src/agent/prompts/studyPrompts';
import type { ProposedEdit } from '../../../src/domain/coach/suggestions';
import { languageSchema, nativeLanguageNames, type Language } from '../../../src/domain/translator/languages';
import { defineResponder, type Responder } from '../answers/Responder';
import { listKeywords, listSentences, removeDataTags } from '../answers/sentences';

const languagePatterns: [Language, RegExp][] = [
  ['Arabic', /[\u0600-\u06ff]/],
  ['Japanese', /[\u3040-\u30ff]/],
  ['Chinese', /[\u4e00-\u9fff]/],
  ['Russian', /[\u0400-\u04ff]/],
  ['Spanish', /[¿¡ñ]|\b(el|los|las)\b/i],
  ['French', /\b(le|les|est)\b/i],
  ['German', /\b(der|das|und)\b/i],
];

const knownEdits: ProposedEdit[] = [
  { original: 'in order to', replacement: 'to', kind: 'concision', reason: 'One word does the same job.' },
  { original: 'due to the fact that', replacement: 'because', kind: 'concision', reason: 'Say the cause directly.' },
  { original: 'utilize', replacement: 'use', kind: 'clarity', reason: 'The plain word reads faster.' },
  { original: 'teh', replacement: 'the', kind: 'spelling', reason: 'Two letters are swapped.' },
  { original: 'cells was', replacement: 'cells were', kind: 'grammar', reason: 'The subject is plural.' },
  { original: 'obviously ', replacement: '', kind: 'tone', reason: 'It may not be obvious to the reader.' },
];

/** Stands in for a translation: the text behind the target language's own name. */
function labelWithLanguage(text: string, language: string): string {
  return `${nativeLanguageNames[languageSchema.parse(language)]}: ${text}`;
}

export const studyResponders: Responder[] = [
  defineResponder(flashcardsPrompt, ({ notes, maxCardCount }) => ({
    cards: listSentences(notes)
      .slice(0, Number(maxCardCount))
      .map(sentence => ({
        front: `What do your notes say about ${maxBy(listKeywords(sentence), word => word.length) ?? sentence}?`,
        back: sentence,
      })),
  })),
  defineResponder(languageDetectionPrompt, ({ text }) => ({
    language: languagePatterns.find(([, pattern]) => pattern.test(text))?.[0] ?? 'English',
  })),
  defineResponder(textTranslationPrompt, ({ text, targetLanguage }) =>
    labelWithLanguage(removeDataTags(text), targetLanguage),
  ),
  defineResponder(batchTranslationPrompt, ({ passages, targetLanguage }) => {
    const texts = z.array(z.string()).parse(JSON.parse(removeDataTags(passages)));
    return { translations: texts.map(text => labelWithLanguage(text, targetLanguage)) };
  }),
  defineResponder(coachPrompt, ({ draft }) => ({
    edits: removeDataTags(draft)
      .split('\n\n')
      .flatMap((paragraph, index) =>
        knownEdits
          .filter(({ original }) => paragraph.includes(original))
          .map(edit => ({ ...edit, paragraphNumber: index + 1 })),
      ),
  })),
];
