import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { useEditor } from '../../context/EditorContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { isRightToLeftBlock } from '../../domain/blocks/textDirection';
import { useBlock, useEditorState } from '../../hooks/editor/useEditorState';
import { toggleSelection } from '../../services/editor/blockCommands';
import { getIndentWidth } from '../markdown/TextBlockFrame';
import { TextualBlock } from './blocks/TextualBlock';
import { blockKinds, describeBlock } from './kinds/blockKinds';
import { pageColumnStyle } from './pageColumnStyle';

interface BlockRowProps {
  rowKey: string;
  blockId: string;
  listNumber: number;
}

/** Subscribes to one block, so that a keystroke renders no other row. */
export const BlockRow = memo(function BlockRow({ rowKey, blockId, listNumber }: BlockRowProps): ReactElement | null {
  const styles = useStyles();
  const { session } = useEditor();
  const block = useBlock(blockId);
  const isSelecting = useEditorState(({ selectedIds, draggedIds }) => selectedIds.size + draggedIds.size > 0);
  const isSelected = useEditorState(({ selectedIds }) => selectedIds.has(blockId));
  const isDragged = useEditorState(({ draggedIds }) => draggedIds.has(blockId));
  const isHighlighted = useEditorState(({ highlightedBlockId }) => highlightedBlockId === blockId);
  if (!block) return null;
  const kind = blockKinds[block.type];
  const indentSide = isRightToLeftBlock(block) ? 'marginRight' : 'marginLeft';

  return (
    <View style={pageColumnStyle}>
      <View
        collapsable={false}
        style={[styles.row, (isSelected || isHighlighted) && styles.selected, isDragged && styles.dragged]}
      >
        <View collapsable={false} style={{ [indentSide]: getIndentWidth(block.indentLevel) }}>
          {kind.View ? (
            <kind.View key={blockId} block={block} />
          ) : (
            <TextualBlock rowKey={rowKey} block={block} kind={kind} listNumber={listNumber} />
          )}
        </View>
        {isSelecting && (
          <Pressable
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`Select ${describeBlock(block)}`}
            onPress={() => toggleSelection(session, blockId)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {
    marginHorizontal: -spacing.sm,
    marginVertical: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
  },
  selected: { backgroundColor: colors.primaryTint },
  dragged: { opacity: 0.35 },
}));
