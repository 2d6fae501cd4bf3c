import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../../../constants/theme';
import { useEditor } from '../../../context/EditorContext';
import { createThemedStyles } from '../../../context/ThemeContext';
import { useEditorState } from '../../../hooks/editor/useEditorState';
import { SelectionToolbar } from './SelectionToolbar';
import { Suggestions } from './Suggestions';
import { TypingToolbar } from './TypingToolbar';

/** The bar that rides on the keyboard while the user types or has blocks selected. */
export function EditorToolbar(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { session } = useEditor();
  const isTyping = useEditorState(({ caret }) => caret !== null);
  const isSelecting = useEditorState(({ selectedIds }) => selectedIds.size > 0);

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.dock}>
      {(isTyping || isSelecting) && (
        <View
          onLayout={({ nativeEvent }) =>
            session.state.setState({ toolbarHeight: nativeEvent.layout.height - insets.bottom })
          }
        >
          <View style={styles.column}>
            <Suggestions />
          </View>
          <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
            <View role="toolbar" aria-label="Editing" style={[styles.column, styles.tools]}>
              {isTyping ? <TypingToolbar /> : <SelectionToolbar />}
            </View>
          </View>
        </View>
      )}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(colors => ({
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  column: { width: '100%', maxWidth: sizes.textColumn, alignSelf: 'center' },
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  tools: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6, paddingVertical: 2 },
}));
