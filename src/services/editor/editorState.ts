import { isEqual, uniq } from 'es-toolkit';
import { z } from 'zod';
import { listBlockFootnoteIds } from '../../domain/blocks/blockText';
import { isStructuralChange, type BlockChange } from '../../domain/editor/blockFields';
import type { Caret } from '../../domain/editor/editTypes';
import type { OutlineRow } from '../../domain/editor/outline';
import type { Block } from '../../domain/records/recordTypes';
import type { Preference } from '../../storage/preferences';

export interface EditorRow extends OutlineRow {
  /** The React key. An edit moves it with the caret, so that one input serves a split or a join. */
  key: string;
}

export interface EditorState {
  loadStatus: 'loading' | 'firstScreen' | 'complete' | 'failed';
  rows: readonly EditorRow[];
  /** In reading order. A footnote's number is its index plus one. */
  footnoteIds: readonly string[];
  foldedIds: ReadonlySet<string>;
  caret: Caret | null;
  /** True while `caret` was set by the editor and the input has not reported a selection since. */
  isCaretRequested: boolean;
  /** Increases each time that the active input must take the focus. */
  focusRequestCount: number;
  /** The row whose input last took the focus. That input stays mounted until the next one has it. */
  focusedRowKey: string | null;
  /** The offset of the typed "/" that opened the block menu in the active block. */
  slashOffset: number | null;
  selectedIds: ReadonlySet<string>;
  draggedIds: ReadonlySet<string>;
  highlightedBlockId: string | null;
  /** The block that the block menu has just added. Its view opens its picker once. */
  addedBlockId: string | null;
  isTitleFocused: boolean;
  /** True while the title is scrolled out of view. */
  isTitleCollapsed: boolean;
  isSheetOpen: boolean;
  toolbarHeight: number;
  canUndo: boolean;
  canRedo: boolean;
}

export const NO_IDS: ReadonlySet<string> = new Set();

export const initialEditorState: EditorState = {
  loadStatus: 'loading',
  rows: [],
  footnoteIds: [],
  foldedIds: NO_IDS,
  caret: null,
  isCaretRequested: false,
  focusRequestCount: 0,
  focusedRowKey: null,
  slashOffset: null,
  selectedIds: NO_IDS,
  draggedIds: NO_IDS,
  highlightedBlockId: null,
  addedBlockId: null,
  isTitleFocused: false,
  isTitleCollapsed: false,
  isSheetOpen: false,
  toolbarHeight: 0,
  canUndo: false,
  canRedo: false,
};

/** Folding is a device preference, so that reading a page never writes to it. */
export function getFoldPreference(pageId: string): Preference<string[]> {
  return { key: `foldedBlocks:${pageId}`, schema: z.array(z.string()), defaultValue: [] };
}

export function listPageFootnoteIds(blocks: readonly Block[]): string[] {
  return uniq(blocks.flatMap(listBlockFootnoteIds));
}

/** False for an ordinary keystroke, which therefore costs the same on a page of any length. */
export function affectsRows(change: BlockChange): boolean {
  const { before, after } = change;
  return !before || isStructuralChange(change) || !isEqual(listBlockFootnoteIds(before), listBlockFootnoteIds(after));
}
