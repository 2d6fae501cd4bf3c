import { z } from 'zod';
import { diffText } from '../editor/diffText';
import { UserFacingError } from '../errors';
import { hasSameProtectedSpans } from '../inline/protectedSpans';
import { createId } from '../records/recordIds';

export const proposedEditSchema = z.object({
  original: z.string(),
  replacement: z.string(),
  kind: z.enum(['spelling', 'grammar', 'clarity', 'concision', 'tone']),
  reason: z.string(),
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

/** Matches two characters of one word in a script that has letter case. Other scripts may have no word separator. */
const WORD_INTERIOR_PATTERN = /^[\p{Ll}\p{Lu}\d]{2}$/u;

export function getSpanEnd({ start, original }: Suggestion): number {
  return start + original.length;
}

function isWordBoundary(text: string, offset: number): boolean {
  return offset === 0 || !WORD_INTERIOR_PATTERN.test(text.slice(offset - 1, offset + 1));
}

function isWholeSpanAt(text: string, span: string, start: number): boolean {
  return text.startsWith(span, start) && isWordBoundary(text, start) && isWordBoundary(text, start + span.length);
}

function listSpanOffsets(text: string, span: string): number[] {
  const offsets: number[] = [];
  for (let offset = text.indexOf(span); offset !== -1; offset = text.indexOf(span, offset + 1)) {
    if (isWholeSpanAt(text, span, offset)) offsets.push(offset);
  }
  return offsets;
}

function replaceSpan(text: string, start: number, { original, replacement }: ProposedEdit): string {
  return text.slice(0, start) + replacement + text.slice(start + original.length);
}

function getFormattingMarks(text: string): string {
  return text.replace(/[^*_~=]/g, '');
}

/** Returns null unless `edit` names exactly one span of `paragraph`, changes it, and keeps the paragraph's markup. */
export function locateSuggestion(edit: ProposedEdit, { segment, start, text }: Paragraph): Suggestion | null {
  const { original, replacement } = edit;
  if (original.trim() === '' || original === replacement) return null;
  const [offset, ...otherOffsets] = listSpanOffsets(text, original);
  if (offset === undefined || otherOffsets.length > 0) return null;

  const keepsMarkup =
    getFormattingMarks(original) === getFormattingMarks(replacement) &&
    hasSameProtectedSpans(text, replaceSpan(text, offset, edit));
  return keepsMarkup ? { ...edit, id: createId(), segment, start: start + offset } : null;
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
