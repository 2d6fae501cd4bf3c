import { z } from 'zod';
import { useStoredDraft } from './useStoredDraft';

interface TextDraft {
  /** Empty until `isLoaded`. */
  text: string;
  isLoaded: boolean;
  /** Returns the latest text, also from a callback of an earlier render. */
  getText(): string;
  setText(text: string): void;
}

const draftSchema = z.object({ text: z.string() });

/** The text of one field, stored on this device under `key` as it is typed. */
export function useTextDraft(key: string): TextDraft {
  const { draft, isLoaded, getDraft, updateDraft } = useStoredDraft({
    key,
    schema: draftSchema,
    defaultValue: { text: '' },
  });
  return { text: draft.text, isLoaded, getText: () => getDraft().text, setText: text => updateDraft({ text }) };
}
