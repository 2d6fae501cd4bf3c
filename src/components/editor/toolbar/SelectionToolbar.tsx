import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useEditor } from '../../../context/EditorContext';
import { useEditorState } from '../../../hooks/editor/useEditorState';
import { selectBlocks } from '../../../services/editor/blockCommands';
import { AppText } from '../../common';
import { editorTools } from './editorTools';
import { defineMenuTool, ToolbarButton } from './ToolbarButton';

/** The tools for selected blocks. */
export function SelectionToolbar(): ReactElement {
  const { session } = useEditor();
  const selectedCount = useEditorState(({ selectedIds }) => selectedIds.size);
  const { convert, indent, outdent, moveUp, moveDown, selectAll } = editorTools;

  return (
    <>
      <ToolbarButton tool={{ title: 'Clear selection', icon: 'close', run: () => selectBlocks(session, []) }} />
      <AppText role="status" variant="secondaryStrong" numberOfLines={1} isNumeric style={styles.count}>
        {selectedCount.toLocaleString('en-US')} selected
      </AppText>
      <ToolbarButton tool={editorTools.copy} />
      <ToolbarButton tool={editorTools.duplicate} />
      <ToolbarButton tool={editorTools.delete} color="rose" />
      <ToolbarButton tool={defineMenuTool('Block actions', [convert, indent, outdent, moveUp, moveDown, selectAll])} />
    </>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1 },
});
