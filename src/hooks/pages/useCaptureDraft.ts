import { useRef } from 'react';
import { captureToInbox } from '../../services/pages/captureToInbox';
import { showOpenToast } from '../core/toasts';
import { useRunOperation } from '../core/useRunOperation';
import { useTextDraft } from '../core/useTextDraft';
import { useOpenInbox } from './useInbox';

interface CaptureDraft {
  text: string;
  setText(text: string): void;
  saveToInbox(): void;
}

/** The text in the capture bar. It is stored as it is typed, and cleared only after it is in the Inbox. */
export function useCaptureDraft(): CaptureDraft {
  const { text, getText, setText } = useTextDraft('captureDraft');
  const isSavingRef = useRef(false);
  const runOperation = useRunOperation();
  const openInbox = useOpenInbox();

  function saveToInbox(): void {
    if (text.trim() === '' || isSavingRef.current) return;
    isSavingRef.current = true;

    runOperation(async workspace => {
      try {
        await captureToInbox(workspace, text.trim());
      } finally {
        isSavingRef.current = false;
      }
      // Characters typed during the save stay in the field.
      if (getText().startsWith(text)) setText(getText().slice(text.length));
      showOpenToast('Saved to your Inbox', openInbox);
    });
  }

  return { text, setText, saveToInbox };
}
