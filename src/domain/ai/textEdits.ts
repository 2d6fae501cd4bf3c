import { z } from 'zod';
import { hasSameProtectedSpans } from '../inline/protectedSpans';
import { removeUnknownUrls } from './removeUnknownUrls';

/** A model's proposal to replace some words of an inline source. */
export const textEditSchema = z.object({ original: z.string(), replacement: z.string(), reason: z.string() });

export type TextEdit = z.infer<typeof textEditSchema>;

/** Matches two characters of one word in a script that has letter case. Other scripts may have no word separator. */
const WORD_INTERIOR_PATTERN = /^[\p{Ll}\p{Lu}\d]{2}$/u;

function isWordBoundary(text: string, offset: number): boolean {
  return offset === 0 || !WORD_INTERIOR_PATTERN.test(text.slice(offset - 1, offset + 1));
}

export function isWholeSpanAt(text: string, span: string, start: number): boolean {
  return text.startsWith(span, start) && isWordBoundary(text, start) && isWordBoundary(text, start + span.length);
}

function listSpanOffsets(text: string, span: string): number[] {
  const offsets: number[] = [];
  for (let offset = text.indexOf(span); offset !== -1; offset = text.indexOf(span, offset + 1)) {
    if (isWholeSpanAt(text, span, offset)) offsets.push(offset);
  }
  return offsets;
}

function getFormattingMarks(text: string): string {
  return text.replace(/[^*_~=]/g, '');
}

export function replaceSpan(text: string, start: number, { original, replacement }: TextEdit): string {
  return text.slice(0, start) + replacement + text.slice(start + original.length);
}

/**
 * Returns the offset of `edit.original` in `text`. Returns null unless it occurs exactly once as whole words, and the
 * edit changes it, keeps the markup and adds no URL.
 */
export function findEditOffset(text: string, edit: TextEdit): number | null {
  const { original, replacement } = edit;
  if (original.trim() === '' || original === replacement) return null;
  const [offset, ...otherOffsets] = listSpanOffsets(text, original);
  if (offset === undefined || otherOffsets.length > 0) return null;

  const editedText = replaceSpan(text, offset, edit);
  const keepsMarkup =
    getFormattingMarks(original) === getFormattingMarks(replacement) && hasSameProtectedSpans(text, editedText);
  return keepsMarkup && removeUnknownUrls(editedText, text) === editedText ? offset : null;
}
