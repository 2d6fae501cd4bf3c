import { useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useEditor, type Editor } from '../../../context/EditorContext';
import { createThemedStyles } from '../../../context/ThemeContext';
import { contentFormats } from '../../../domain/blocks/blockContent';
import { getInlinePlainText } from '../../../domain/inline/parseInline';
import { getBlockText } from '../../../domain/pages/pageText';
import { useEditorState } from '../../../hooks/editor/useEditorState';
import { addFootnotes } from '../../../services/editor/inlineCommands';
import { Chip } from '../../common';
import { selectionActions, type SelectionAction } from '../selectionActions';
import { BlockTools } from './BlockTools';
import { editorTools, formatTools, type EditorTool } from './editorTools';
import { ToolbarButton } from './ToolbarButton';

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
      {showsFormats ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.tools}
        >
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
        </ScrollView>
      ) : (
        <BlockTools onShowFormats={() => setIsFormatRowOpen(true)} />
      )}
      <View style={styles.separator} />
      <ToolbarButton tool={doneTool} />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  tools: { alignItems: 'center' },
  separator: { width: 1, marginRight: -1, height: 28, backgroundColor: colors.border },
}));
