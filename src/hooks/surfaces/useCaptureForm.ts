import { useState } from 'react';
import { z } from 'zod';
import { findSharedUrl } from '../../domain/surfaces/inboundEvents';
import { goBack } from '../../navigation/navigator';
import { getInboundProcessor } from '../../services/surfaces/InboundProcessor';
import type { Preference } from '../../storage/preferences';
import { showOpenToast } from '../core/toasts';
import { usePreference } from '../core/usePreference';
import { useRunOperation } from '../core/useRunOperation';
import { useOpenInbox } from '../pages/useInbox';

interface CaptureForm {
  text: string;
  hasLink: boolean;
  isSaving: boolean;
  setText(text: string): void;
  saveCapture(options: { savesArticle: boolean }): void;
}

const draftPreference: Preference<string> = { key: 'captureScreenDraft', schema: z.string(), defaultValue: '' };

/** Typed text is kept as a draft. `suggestedText` comes from a link, and is stored only once the user edits or saves. */
export function useCaptureForm(suggestedText: string = ''): CaptureForm {
  const storedDraft = usePreference(draftPreference);
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const runOperation = useRunOperation();
  const openInbox = useOpenInbox();
  const text = typedText ?? [storedDraft.value, suggestedText].filter(Boolean).join('\n\n');

  return {
    text,
    isSaving,
    hasLink: findSharedUrl(text) !== null,
    setText(newText) {
      setTypedText(newText);
      storedDraft.setValue(newText);
    },
    saveCapture({ savesArticle }) {
      setIsSaving(true);
      runOperation(async workspace => {
        try {
          await getInboundProcessor(workspace).enqueuePayload({ type: 'text', text, savesArticle });
        } catch (error) {
          setIsSaving(false);
          throw error;
        }
        storedDraft.setValue('');
        goBack();
        const isArticleDeferred = savesArticle && !workspace.platform.network.getState().isConnected;
        const message = isArticleDeferred
          ? 'Link saved. The article follows when you’re online.'
          : 'Saved to your Inbox';
        showOpenToast(message, openInbox);
      });
    },
  };
}
