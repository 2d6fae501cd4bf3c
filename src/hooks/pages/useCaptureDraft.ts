import { useRef, useState } from 'react';
import { z } from 'zod';
import { captureToInbox } from '../../services/pages/captureToInbox';
import type { Preference } from '../../storage/preferences';
import { showOpenToast } from '../core/toasts';
import { usePreference } from '../core/usePreference';
import { useRunOperation } from '../core/useRunOperation';
import { useOpenInbox } from './useInbox';

interface CaptureDraft {
  text: string;
  setText(text: string): void;
  saveToInbox(): void;
}

const draftPreference: Preference<string> = { key: 'captureDraft', schema: z.string(), defaultValue: '' };

/** The text in the capture bar. It is stored as it is typed, and cleared only after it is in the Inbox. */
export function useCaptureDraft(): CaptureDraft {
  const storedDraft = usePreference(draftPreference);
  // A controlled input needs a synchronous update, and the preference's query updates asynchronously.
  const [typedText, setTypedText] = useState<string | null>(null);
  const latestTextRef = useRef('');
  const isSavingRef = useRef(false);
  const runOperation = useRunOperation();
  const openInbox = useOpenInbox();
  const text = typedText ?? storedDraft.value;

  function setText(newText: string): void {
    latestTextRef.current = newText;
    setTypedText(newText);
    storedDraft.setValue(newText);
  }

  function saveToInbox(): void {
    if (text.trim() === '' || isSavingRef.current) return;
    isSavingRef.current = true;
    latestTextRef.current = text;
    runOperation(async workspace => {
      try {
        await captureToInbox(workspace, text.trim());
      } finally {
        isSavingRef.current = false;
      }
      // Characters typed during the save stay in the field.
      if (latestTextRef.current.startsWith(text)) setText(latestTextRef.current.slice(text.length));
      showOpenToast('Saved to your Inbox', openInbox);
    });
  }

  return { text, setText, saveToInbox };
}
