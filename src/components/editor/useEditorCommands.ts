import { useEditor } from '../../context/EditorContext';
import { useCommands } from '../../hooks/commands/useCommands';
import { useEditorState } from '../../hooks/editor/useEditorState';
import type { Command } from '../../navigation/commands/commandTypes';
import { editorTools, formatTools, type EditorTool } from './toolbar/editorTools';
import type { PageAction } from './usePageActions';

const { undo, redo, addBlock, convert, indent, outdent, duplicate } = editorTools;
const historyTools: EditorTool[] = [undo, redo];
const typingTools: EditorTool[] = [...historyTools, ...formatTools, addBlock, convert, indent, outdent, duplicate];

function describeTool({ title, icon, shortcut }: EditorTool): Omit<Command, 'run'> {
  return { id: `editor.${title}`, group: 'Editor', title, icon, shortcut };
}

/** For the shortcut list, which is shown while no editor is focused. */
export const editorShortcuts = typingTools.filter(tool => tool.shortcut).map(describeTool);

/** Registers the editor's tools and `pageActions` with the command palette and the hardware shortcuts. */
export function useEditorCommands(pageActions: readonly PageAction[]): void {
  const editor = useEditor();
  const hasCaret = useEditorState(({ caret }) => caret !== null);
  const isInCaption = useEditorState(() => Boolean(editor.session.getActiveBlock()?.mediaId));
  // The title and the fields of a sheet keep the system's own undo.
  const isOtherFieldActive = useEditorState(({ isTitleFocused, isSheetOpen }) => isTitleFocused || isSheetOpen);
  const tools = hasCaret ? typingTools.filter(tool => tool !== convert || !isInCaption) : historyTools;
  const toolCommands = tools.map(tool => ({
    ...describeTool(tool),
    run: () => tool.run(editor),
  }));
  const pageCommands = pageActions.map(action => ({ ...action, id: `page.${action.title}`, group: 'This page' }));
  const commands = isOtherFieldActive ? pageCommands : [...toolCommands, ...pageCommands];
  useCommands(editor.isReadOnly ? [] : commands);
}
