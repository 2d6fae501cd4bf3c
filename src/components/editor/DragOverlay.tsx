import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { radius, shadows, sizes, spacing } from '../../constants/theme';
import { useEditor } from '../../context/EditorContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { formatCount } from '../../domain/text/formatCount';
import type { BlockDrag } from '../../hooks/editor/useBlockDrag';
import { useEditorState } from '../../hooks/editor/useEditorState';
import { AppText, Badge, Icon } from '../common';
import { getIndentWidth } from '../markdown/TextBlockFrame';
import { describeBlock } from './kinds/blockKinds';
import { pageColumnStyle } from './pageColumnStyle';

/** Keeps the card clear of the finger and of the drop indicator. */
const CARD_OFFSET = 68;

/** The lifted block, which follows the finger on the UI thread, and the line where it would drop. */
export function DragOverlay({ drag: { pointer, indicator } }: { drag: BlockDrag }): ReactElement | null {
  const styles = useStyles();
  const { session } = useEditor();
  const draggedIds = useEditorState(state => state.draggedIds);
  const cardStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: pointer.value.translationX }, { translateY: Math.max(0, pointer.value.y - CARD_OFFSET) }],
  }));
  const indicatorStyle = useAnimatedStyle(() => ({
    opacity: indicator.value ? 1 : 0,
    marginLeft: getIndentWidth(indicator.value?.indentLevel),
    transform: [{ translateY: indicator.value?.y ?? 0 }],
  }));

  const [firstId = ''] = draggedIds;
  const block = session.document.getBlock(firstId);
  if (!block) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={pageColumnStyle}>
        <Animated.View style={[styles.indicator, indicatorStyle]} />
        <Animated.View style={[styles.card, cardStyle]}>
          <Icon name="drag-vertical" size={20} />
          <AppText numberOfLines={1} style={styles.label}>
            {describeBlock(block)}
          </AppText>
          {draggedIds.size > 1 && <Badge label={formatCount(draggedIds.size, 'block')} />}
        </Animated.View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: { pointerEvents: 'none' },
  indicator: { height: 3, marginTop: -2, borderRadius: radius.round, backgroundColor: colors.primary },
  card: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
  label: { flex: 1 },
}));
