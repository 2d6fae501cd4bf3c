import { useMemo } from 'react';
import { z } from 'zod';
import { applySuggestion } from '../../domain/coach/suggestions';
import { useStoredDraft } from '../core/useStoredDraft';
import { useCoach, type Coach } from './useCoach';

interface TypedTextCoach {
  coach: Coach;
  isLoaded: boolean;
  text: string;
  editText(getNewText: (latestText: string) => string): void;
}

const draftPreference = { key: 'coachDraft', schema: z.object({ text: z.string() }), defaultValue: { text: '' } };

/** The coach for typed text, which is stored on this device as it is typed. */
export function useTypedTextCoach(): TypedTextCoach {
  const { draft, isLoaded, getDraft, updateDraft } = useStoredDraft(draftPreference);
  const segments = useMemo(() => [{ id: 'typedText', text: draft.text }], [draft.text]);

  const coach = useCoach(segments, (_workspace, suggestion) => {
    const { text, inverse } = applySuggestion(suggestion, getDraft().text);
    updateDraft({ text });
    return inverse;
  });

  return {
    coach,
    isLoaded,
    text: draft.text,
    editText: getNewText => updateDraft({ text: getNewText(getDraft().text) }),
  };
}
