import { useRef, useState } from 'react';
import type { Preference } from '../../storage/preferences';
import { usePreference } from './usePreference';

export interface StoredDraft<Draft> {
  /** The default value until `isLoaded`. */
  draft: Draft;
  isLoaded: boolean;
  /** Returns the latest draft, also from a callback of an earlier render. */
  getDraft(): Draft;
  updateDraft(fields: Partial<Draft>): void;
}

/** Form state that is stored on this device as it changes. It updates synchronously, as a controlled input requires. */
export function useStoredDraft<Draft extends object>(preference: Preference<Draft>): StoredDraft<Draft> {
  const { value: storedDraft, isLoaded, setValue } = usePreference(preference);
  const [editedDraft, setEditedDraft] = useState<Draft | null>(null);
  const latestDraftRef = useRef<Draft>(null);
  const getDraft = (): Draft => latestDraftRef.current ?? storedDraft;

  function updateDraft(fields: Partial<Draft>): void {
    const draft = { ...getDraft(), ...fields };
    latestDraftRef.current = draft;
    setEditedDraft(draft);
    setValue(draft);
  }

  return { draft: editedDraft ?? storedDraft, isLoaded, getDraft, updateDraft };
}
