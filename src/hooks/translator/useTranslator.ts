import { useState } from 'react';
import {
  getCurrentTranslation,
  translatorDraftSchema,
  type Translation,
  type TranslatorDraft,
} from '../../domain/translator/translatorDraft';
import { translateTypedText } from '../../services/translator/translatorCommands';
import type { Preference } from '../../storage/preferences';
import { useAiTask, type AiTask } from '../ai/useAiTask';
import { useStoredDraft, type StoredDraft } from '../core/useStoredDraft';

export interface Translator extends StoredDraft<TranslatorDraft> {
  task: AiTask;
  /** Null until the present text is translated into the present language. */
  translation: Translation | null;
  /** The text that has arrived while the task runs. */
  partialText: string;
}

const draftPreference: Preference<TranslatorDraft> = {
  key: 'translatorDraft',
  schema: translatorDraftSchema,
  defaultValue: { sourceText: '', sourceLanguage: null, targetLanguage: 'English', lastTranslation: null },
};

/** Typed text and its translation. A change to the draft cancels a translation in progress. */
export function useTranslator(): Translator {
  const storedDraft = useStoredDraft(draftPreference);
  const [partialText, setPartialText] = useState('');

  const task = useAiTask(async (workspace, { signal }) => {
    setPartialText('');
    const options = { signal, onText: setPartialText };
    storedDraft.updateDraft({ lastTranslation: await translateTypedText(workspace, storedDraft.getDraft(), options) });
  });

  return {
    ...storedDraft,
    task,
    translation: getCurrentTranslation(storedDraft.draft),
    partialText: task.state.status === 'running' ? partialText : '',
    updateDraft(fields) {
      task.cancelTask();
      storedDraft.updateDraft(fields);
    },
  };
}
