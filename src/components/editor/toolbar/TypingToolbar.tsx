import { useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useEditor, type Editor } from '../../../context/EditorContext';
import { createThemedStyles } from '../../../context/ThemeContext';
import { contentFormats, isTextual } from '../../../domain/blocks/blockContent';
import { getInlinePlainText } from '../../../domain/inline/parseInline';
import { getBlockText } from '../../../domain/pages/pageText';
import { useEditorState } from '../../../hooks/editor/useEditorState';
import { addFootnotes } from '../../../services/editor/inlineCommands';
import { Chip } from '../../common';
import { selectionActions, type SelectionAction } from '../selectionActions';
import { editorTools, formatTools, type EditorTool } from './editorTools';
import { defineMenuTool, ToolbarButton } from './ToolbarButton';

const doneTool: EditorTool = {
  title: 'Hide keyboard',
  icon: 'keyboard-close-outline',
  run({ session }) {
    Keyboard.dismiss();
    session.setCaret(null);
  },
};

function runSelectionAction(action: SelectionAction, editor: Editor): void {
  editor.runCommand(session => {
    const block = session.getActiveBlock();
    const { caret } = session.state.getState();
    if (!block || !caret) return undefined;
    const text = getInlinePlainText(getBlockText(block).slice(caret.start, caret.end)).trim();
    return action.run({ text, addFootnotes: footnotes => addFootnotes(session, caret, footnotes) }, editor);
  });
}

function BlockTools({ onShowFormats }: { onShowFormats(): void }): ReactElement {
  const { session } = useEditor();
  const isFirstBlock = useEditorState(({ rows, caret }) => rows[0]?.blockId === caret?.blockId);
  const type = useEditorState(() => session.getActiveBlock()?.type ?? 'text');
  const isIndented = useEditorState(() => Boolean(session.getActiveBlock()?.indentLevel));
  const canUndo = useEditorState(state => state.canUndo);
  const canRedo = useEditorState(state => state.canRedo);
  const isInline = contentFormats[type] === 'inline';
  const { duplicate, copy, moveUp, moveDown, select } = editorTools;
  return (
    <>
      <ToolbarButton tool={editorTools.addBlock} color="primary" />
      {isTextual(type) && <ToolbarButton tool={editorTools.convert} />}
      {isInline && <ToolbarButton tool={{ title: 'Formatting', icon: 'format-bold', run: onShowFormats }} />}
      {isInline && <ToolbarButton tool={type === 'todo' ? editorTools.dueDate : editorTools.todo} />}
      {isInline && <ToolbarButton tool={editorTools.pageLink} />}
      <ToolbarButton tool={editorTools.indent} disabled={isFirstBlock} />
      {isIndented && <ToolbarButton tool={editorTools.outdent} />}
      <ToolbarButton tool={editorTools.undo} disabled={!canUndo} />
      {canRedo && <ToolbarButton tool={editorTools.redo} />}
      <ToolbarButton tool={editorTools.delete} />
      <ToolbarButton
        tool={defineMenuTool('Block actions', [duplicate, copy, moveUp, moveDown, select, editorTools.delete])}
      />
    </>
  );
}

/** The tools above the keyboard. Selecting text switches to the formatting tools. */
export function TypingToolbar(): ReactElement {
  const styles = useStyles();
  const editor = useEditor();
  const isInline = useEditorState(() => contentFormats[editor.session.getActiveBlock()?.type ?? 'text'] === 'inline');
  const hasSelection = useEditorState(({ caret }) => caret?.start !== caret?.end);
  const [isFormatRowOpen, setIsFormatRowOpen] = useState(false);
  const showsFormats = isInline && (hasSelection || isFormatRowOpen);

  return (
    <>
      <ScrollView
        key={String(showsFormats)}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tools}
      >
        {showsFormats ? (
          <>
            {hasSelection ? (
              selectionActions.map(action => (
                <Chip
                  key={action.title}
                  label={action.title}
                  icon={action.icon}
                  onPress={() => runSelectionAction(action, editor)}
                />
              ))
            ) : (
              <ToolbarButton
                tool={{ title: 'Close formatting', icon: 'chevron-left', run: () => setIsFormatRowOpen(false) }}
                color="primary"
              />
            )}
            {[...formatTools, editorTools.pageLink].map(tool => (
              <ToolbarButton key={tool.title} tool={tool} />
            ))}
          </>
        ) : (
          <BlockTools onShowFormats={() => setIsFormatRowOpen(true)} />
        )}
      </ScrollView>
      <View style={styles.separator} />
      <ToolbarButton tool={doneTool} />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  tools: { alignItems: 'center' },
  separator: { width: 1, height: 28, backgroundColor: colors.border },
}));
