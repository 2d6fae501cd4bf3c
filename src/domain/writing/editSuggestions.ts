import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import { removeUnknownUrls } from '../ai/removeUnknownUrls';
import { contentFormats } from '../blocks/blockContent';
import { parseBracketSpans } from '../inline/parseInline';
import { getBlockText } from '../pages/pageText';
import type { Block, WritingProject } from '../records/recordTypes';

export const textEditSchema = z.object({ original: z.string(), replacement: z.string(), reason: z.string() });
export const editSuggestionsSchema = z.array(textEditSchema.extend({ id: z.string(), blockId: z.string() }));

export type TextEdit = z.infer<typeof textEditSchema>;
export type EditSuggestion = z.infer<typeof editSuggestionsSchema>[number];

/** Returns the suggestions that the user has neither accepted nor rejected. */
export function readEditSuggestions({ editSuggestions }: Pick<WritingProject, 'editSuggestions'>): EditSuggestion[] {
  return editSuggestionsSchema.safeParse(editSuggestions).data ?? [];
}

export function isProseBlock(block: Block): boolean {
  return block.deletedAt === null && contentFormats[block.type] === 'inline';
}

function listLinksAndMarkers(source: string): string[] {
  return parseBracketSpans(source).map(({ start, end }) => source.slice(start, end));
}

/**
 * Returns the text of `block` with the edit applied. Returns null unless `original` occurs exactly once, and the edit
 * keeps the block's links and footnote markers and adds no URL.
 */
export function applyTextEdit(block: Block, { original, replacement }: TextEdit): string | null {
  const source = getBlockText(block);
  const segments = source.split(original);
  if (!isProseBlock(block) || original === '' || original === replacement || segments.length !== 2) return null;

  const editedSource = segments.join(replacement);
  const keepsReferences = isEqual(listLinksAndMarkers(source), listLinksAndMarkers(editedSource));
  return keepsReferences && removeUnknownUrls(editedSource, source) === editedSource ? editedSource : null;
}
