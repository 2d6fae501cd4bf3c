import { useEditor } from '../../context/EditorContext';
import type { Page } from '../../domain/records/recordTypes';
import { useCommands } from '../../hooks/commands/useCommands';
import { useEditorState } from '../../hooks/editor/useEditorState';
import type { Command } from '../../navigation/commands/commandTypes';
import { listPageActions, runPageAction, shareAction } from './pageActions';
import { editorTools, formatTools, type EditorTool } from './toolbar/editorTools';

/** Registers the editor's tools and page actions with the command palette and the hardware shortcuts. */
export function useEditorCommands(page: Page): void {
  const editor = useEditor();
  const hasCaret = useEditorState(({ caret }) => caret !== null);
  // The title and the fields of a sheet keep the system's own undo.
  const isOtherFieldActive = useEditorState(({ isTitleFocused, isSheetOpen }) => isTitleFocused || isSheetOpen);
  const { undo, redo, addBlock, convert, indent, outdent, duplicate } = editorTools;
  const caretTools = hasCaret ? [...formatTools, addBlock, convert, indent, outdent, duplicate] : [];
  const tools: EditorTool[] = isOtherFieldActive ? [] : [undo, redo, ...caretTools];

  const commands = [
    ...tools.map(
      ({ title, icon, shortcut, run }): Command => ({ id: `editor.${title}`, group: 'Editor', title, icon, shortcut, run: () => run(editor) }),
    ),
    ...[shareAction, ...listPageActions(page)].map(
      (action): Command => ({ ...action, id: `page.${action.title}`, group: 'This page', run: () => runPageAction(action, page, editor) }),
    ),
  ];
  useCommands(editor.isReadOnly ? [] : commands);
}
