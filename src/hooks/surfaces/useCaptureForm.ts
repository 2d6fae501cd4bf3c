import { useState } from 'react';
import { findSharedUrl } from '../../domain/surfaces/inboundEvents';
import { goBack } from '../../navigation/navigator';
import { getInboundProcessor } from '../../services/surfaces/InboundProcessor';
import { showOpenToast } from '../core/toasts';
import { useRunOperation } from '../core/useRunOperation';
import { useTextDraft } from '../core/useTextDraft';
import { useOpenInbox } from '../pages/useInbox';

interface CaptureForm {
  text: string;
  hasLink: boolean;
  isSaving: boolean;
  setText(text: string): void;
  saveCapture(options: { savesArticle: boolean }): void;
}

/** Typed text is kept as a draft. `suggestedText` comes from a link, and is stored only once the user edits or saves. */
export function useCaptureForm(suggestedText: string = ''): CaptureForm {
  const draft = useTextDraft('captureScreenDraft');
  const [hasTyped, setHasTyped] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const runOperation = useRunOperation();
  const openInbox = useOpenInbox();
  const text = hasTyped ? draft.text : [draft.text, suggestedText].filter(Boolean).join('\n\n');

  return {
    text,
    isSaving,
    hasLink: findSharedUrl(text) !== null,
    setText(newText) {
      setHasTyped(true);
      draft.setText(newText);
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
        draft.setText('');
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
