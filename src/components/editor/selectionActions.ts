import type { IconName } from '../../constants/icons';
import type { Editor } from '../../context/EditorContext';
import type { FootnoteBody } from '../../domain/blocks/blockDrafts';
import { openGroundSheet } from '../research/openGroundSheet';

export interface TextSelection {
  /** The selected text without markup. */
  text: string;
  /** Adds a marker for each footnote after the selection, as one undo step. */
  addFootnotes(footnotes: readonly FootnoteBody[]): void;
}

export interface SelectionAction {
  title: string;
  icon: IconName;
  run(selection: TextSelection, editor: Editor): unknown;
}

/** The labelled buttons that lead the toolbar while text is selected. */
export const selectionActions: SelectionAction[] = [
  {
    title: 'Ground this',
    icon: 'web',
    run: ({ text, addFootnotes }, editor) => openGroundSheet(editor, text, addFootnotes),
  },
];
