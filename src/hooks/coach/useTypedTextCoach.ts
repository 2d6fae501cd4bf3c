import { useMemo } from 'react';
import { applySuggestion } from '../../domain/coach/suggestions';
import { useTextDraft } from '../core/useTextDraft';
import { useCoach, type Coach } from './useCoach';

interface TypedTextCoach {
  coach: Coach;
  isLoaded: boolean;
  text: string;
  editText(getNewText: (latestText: string) => string): void;
}

/** The coach for typed text, which is stored on this device as it is typed. */
export function useTypedTextCoach(): TypedTextCoach {
  const { text, isLoaded, getText, setText } = useTextDraft('coachDraft');
  const segments = useMemo(() => [{ id: 'typedText', text }], [text]);

  const coach = useCoach(segments, (_workspace, suggestion) => {
    const { text: editedText, inverse } = applySuggestion(suggestion, getText());
    setText(editedText);
    return inverse;
  });

  return {
    coach,
    isLoaded,
    text,
    editText: getNewText => setText(getNewText(getText())),
  };
}
