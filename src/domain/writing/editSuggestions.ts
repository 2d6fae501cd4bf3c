import { z } from 'zod';
import { findEditOffset, replaceSpan, textEditSchema, type TextEdit } from '../ai/textEdits';
import { contentFormats } from '../blocks/blockContent';
import { getBlockText } from '../pages/pageText';
import type { Block, WritingProject } from '../records/recordTypes';

const editSuggestionsSchema = z.array(textEditSchema.extend({ id: z.string(), blockId: z.string() }));

export type EditSuggestion = z.infer<typeof editSuggestionsSchema>[number];

/** Returns the suggestions that the user has neither accepted nor rejected. */
export function readEditSuggestions({ editSuggestions }: Pick<WritingProject, 'editSuggestions'>): EditSuggestion[] {
  return editSuggestionsSchema.safeParse(editSuggestions).data ?? [];
}

export function isProseBlock(block: Block): boolean {
  return block.deletedAt === null && contentFormats[block.type] === 'inline';
}

/** Returns the text of `block` with `edit` applied, or null when it does not apply. */
export function applyTextEdit(block: Block, edit: TextEdit): string | null {
  const text = getBlockText(block);
  const offset = isProseBlock(block) ? findEditOffset(text, edit) : null;
  return offset === null ? null : replaceSpan(text, offset, edit);
}
