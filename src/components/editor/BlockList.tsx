import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../constants/theme';
import { useEditor } from '../../context/EditorContext';
import { useBlockDrag } from '../../hooks/editor/useBlockDrag';
import { useBlockScrolling } from '../../hooks/editor/useBlockScrolling';
import { useEditorState } from '../../hooks/editor/useEditorState';
import type { EditorRow } from '../../services/editor/editorState';
import { BlockRow } from './BlockRow';
import { DragOverlay } from './DragOverlay';

const FIXED_POSITION = { disabled: true };
/** The scroll offset at which the title's first line leaves the viewport. */
const TITLE_END_OFFSET = 96;

/** Keeps the caret above the keyboard, the toolbar and its suggestions. */
function CaretAwareScrollView(props: ScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView {...props} bottomOffset={useEditorState(state => state.toolbarHeight) + spacing.xl} />
  );
}

function renderRow({ item }: { item: EditorRow }): ReactElement {
  return <BlockRow rowKey={item.key} blockId={item.blockId} listNumber={item.listNumber} />;
}

function getRowKey(row: EditorRow): string {
  return row.key;
}

export function BlockList({ header, footer }: { header: ReactElement; footer: ReactElement }): ReactElement {
  const { session } = useEditor();
  const listRef = useRef<FlashListRef<EditorRow>>(null);
  const [isListReady, setIsListReady] = useState(false);
  const rows = useEditorState(state => state.rows);
  const drag = useBlockDrag(listRef);
  useBlockScrolling(listRef, isListReady);

  function trackTitleVisibility(scrollOffset: number): void {
    const isTitleCollapsed = scrollOffset > TITLE_END_OFFSET;
    if (isTitleCollapsed !== session.state.getState().isTitleCollapsed) session.state.setState({ isTitleCollapsed });
  }

  return (
    <GestureDetector gesture={drag.gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.viewport}>
        <FlashList
          ref={listRef}
          data={rows}
          keyExtractor={getRowKey}
          renderItem={renderRow}
          renderScrollComponent={CaretAwareScrollView}
          ListHeaderComponent={header}
          ListFooterComponent={footer}
          maintainVisibleContentPosition={FIXED_POSITION}
          keyboardShouldPersistTaps="always"
          keyboardDismissMode="interactive"
          onScroll={event => trackTitleVisibility(event.nativeEvent.contentOffset.y)}
          onLoad={() => setIsListReady(true)}
        />
        <DragOverlay drag={drag} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
