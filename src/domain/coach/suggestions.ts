import { z } from 'zod';
import { findEditOffset, isWholeSpanAt, replaceSpan, textEditSchema } from '../ai/textEdits';
import { diffText } from '../editor/diffText';
import { UserFacingError } from '../errors';
import { createId } from '../records/recordIds';

export const proposedEditSchema = textEditSchema.extend({
  kind: z.enum(['spelling', 'grammar', 'clarity', 'concision', 'tone']),
});

export type ProposedEdit = z.infer<typeof proposedEditSchema>;

/** A text that is edited as a unit: a block's inline source, or all the typed text. */
export interface TextSegment {
  id: string;
  text: string;
}

/** A range of a segment, as the model sees it. */
export interface Paragraph {
  segment: TextSegment;
  start: number;
  text: string;
}

export interface Suggestion extends ProposedEdit {
  id: string;
  /** The segment as it was when `start` was computed. */
  segment: TextSegment;
  /** The offset of `original` in the segment's text. */
  start: number;
}

export function getSpanEnd({ start, original }: Suggestion): number {
  return start + original.length;
}

/** Returns null when `edit` does not apply to `paragraph`. */
export function locateSuggestion(edit: ProposedEdit, { segment, start, text }: Paragraph): Suggestion | null {
  const offset = findEditOffset(text, edit);
  return offset === null ? null : { ...edit, id: createId(), segment, start: start + offset };
}

/** Moves the suggestion to where its span is in `text`, the segment's present text. Null if the span was edited. */
export function rebaseSuggestion(suggestion: Suggestion, text: string): Suggestion | null {
  const { segment } = suggestion;
  if (segment.text === text) return suggestion;
  const change = diffText(segment.text, text, segment.text.length);
  const precedesSpan = change.end <= suggestion.start;
  if (!precedesSpan && change.start < getSpanEnd(suggestion)) return null;

  const start = suggestion.start + (precedesSpan ? text.length - segment.text.length : 0);
  return isWholeSpanAt(text, suggestion.original, start)
    ? { ...suggestion, segment: { ...segment, text }, start }
    : null;
}

/** Returns the suggestions whose spans are unchanged in `segments`. */
export function rebaseSuggestions(suggestions: readonly Suggestion[], segments: readonly TextSegment[]): Suggestion[] {
  const textsById = new Map(segments.map(({ id, text }) => [id, text]));
  return suggestions.flatMap(
    suggestion => rebaseSuggestion(suggestion, textsById.get(suggestion.segment.id) ?? '') ?? [],
  );
}

/** Applies `suggestion` to the segment's present `text`. Applying `inverse` undoes it. */
export function applySuggestion(suggestion: Suggestion, text: string): { text: string; inverse: Suggestion } {
  const rebased = rebaseSuggestion(suggestion, text);
  if (!rebased) throw new UserFacingError('These words have changed since, so they were left as they are.');
  const editedText = replaceSpan(text, rebased.start, rebased);
  const segment = { ...rebased.segment, text: editedText };
  return {
    text: editedText,
    inverse: { ...rebased, segment, original: rebased.replacement, replacement: rebased.original },
  };
}
