import { compact, difference, intersection } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../../constants/theme';
import { useEditor } from '../../../context/EditorContext';
import { contentFormats } from '../../../domain/blocks/blockContent';
import { useEditorState } from '../../../hooks/editor/useEditorState';
import { editorTools, type EditorTool } from './editorTools';
import { defineMenuTool, ToolbarButton } from './ToolbarButton';

const { addBlock, convert, todo, dueDate, pageLink, outdent, indent, undo, redo, delete: remove } = editorTools;
const menuTools = [
  editorTools.duplicate,
  editorTools.copy,
  editorTools.moveUp,
  editorTools.moveDown,
  editorTools.select,
];

/** The tools for the block being edited. Those that do not fit move to the menu at the end of the row. */
export function BlockTools({ onShowFormats }: { onShowFormats(): void }): ReactElement {
  const { session } = useEditor();
  const type = useEditorState(() => session.getActiveBlock()?.type ?? 'text');
  const isIndented = useEditorState(() => Boolean(session.getActiveBlock()?.indentLevel));
  const isFirstBlock = useEditorState(({ rows, caret }) => rows[0]?.blockId === caret?.blockId);
  const canUndo = useEditorState(state => state.canUndo);
  const canRedo = useEditorState(state => state.canRedo);
  // The initial value is the row's width on a phone, so that the first layout moves no button.
  const [width, setWidth] = useState(useWindowDimensions().width - sizes.touchTarget - spacing.md);

  const formats: EditorTool = { title: 'Formatting', icon: 'format-bold', run: onShowFormats };
  const inlineTools = contentFormats[type] === 'inline' ? [formats, type === 'todo' ? dueDate : todo, pageLink] : [];
  const tools = compact<EditorTool | false>([
    addBlock,
    contentFormats[type] !== 'media' && convert,
    ...inlineTools,
    outdent,
    indent,
    undo,
    redo,
    remove,
  ]);
  const disabledTools = [!isIndented && outdent, isFirstBlock && indent, !canUndo && undo, !canRedo && redo];
  const overflowOrder = compact<EditorTool | false>([
    remove,
    redo,
    !isIndented && outdent,
    todo,
    pageLink,
    convert,
    dueDate,
  ]);
  const overflowCount = Math.max(0, tools.length + 1 - Math.floor(width / sizes.touchTarget));
  const shownTools = difference(tools, intersection(overflowOrder, tools).slice(0, overflowCount));
  const overflowTools = difference(tools, [...shownTools, remove]);

  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.row, overflowCount > 0 && styles.spread]}
    >
      {shownTools.map(tool => (
        <ToolbarButton
          key={tool.title}
          tool={tool}
          color={tool === addBlock ? 'primary' : undefined}
          disabled={disabledTools.includes(tool)}
        />
      ))}
      <ToolbarButton tool={defineMenuTool('Block actions', [...overflowTools, ...menuTools, remove])} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
});
