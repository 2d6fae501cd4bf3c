import { useState } from 'react';
import { rebaseSuggestions, type Suggestion, type TextSegment } from '../../domain/coach/suggestions';
import { suggestEdits } from '../../services/coach/suggestEdits';
import type { Workspace } from '../../services/workspace/Workspace';
import { useAiTask, type AiTask } from '../ai/useAiTask';
import { useRunUndoable } from '../core/useRunUndoable';

export interface Coach {
  task: AiTask;
  /** The undecided suggestions whose spans are unchanged. */
  suggestions: Suggestion[];
  acceptSuggestion(suggestion: Suggestion): void;
  dismissSuggestion(suggestion: Suggestion): void;
}

/** Applies a suggestion to the text, and returns the suggestion that undoes it. */
type ApplyEdit = (workspace: Workspace, suggestion: Suggestion) => Suggestion | Promise<Suggestion>;

/** `segments` must keep its identity while the text is unchanged. */
export function useCoach(segments: readonly TextSegment[], applyEdit: ApplyEdit): Coach {
  const runUndoable = useRunUndoable();
  const [storedSuggestions, setStoredSuggestions] = useState<Suggestion[]>([]);
  const [previousSegments, setPreviousSegments] = useState(segments);
  const suggestions = rebaseSuggestions(storedSuggestions, segments);

  // Rebasing after each edit lets a span survive separate edits on both of its sides.
  if (segments !== previousSegments) {
    setPreviousSegments(segments);
    setStoredSuggestions(suggestions);
  }

  const task = useAiTask((workspace, context) => {
    setStoredSuggestions([]);
    return suggestEdits(workspace, segments, {
      ...context,
      onSuggestions: newSuggestions => setStoredSuggestions(current => [...current, ...newSuggestions]),
    });
  });

  function dismissSuggestion({ id }: Suggestion): void {
    setStoredSuggestions(current => current.filter(suggestion => suggestion.id !== id));
  }

  function acceptSuggestion(suggestion: Suggestion): void {
    dismissSuggestion(suggestion);
    runUndoable('Suggestion applied', async workspace => {
      try {
        const inverse = await applyEdit(workspace, suggestion);
        return async () => {
          await applyEdit(workspace, inverse);
        };
      } catch (error) {
        setStoredSuggestions(current => [suggestion, ...current]);
        throw error;
      }
    });
  }

  return { task, suggestions, acceptSuggestion, dismissSuggestion };
}
