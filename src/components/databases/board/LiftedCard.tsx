import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { radius, shadows } from '../../../constants/theme';
import { createThemedStyles } from '../../../context/ThemeContext';
import { BoardCard, type BoardCardProps } from './BoardCard';
import { CARD_INSET, COLUMN_WIDTH } from './boardGeometry';
import type { CardPosition } from './BoardViewport';
import type { DragPointer } from './useBoardDrag';

type LiftedCardProps = BoardCardProps & CardPosition & { pointer: SharedValue<DragPointer> };

/** The copy of a card that follows the pointer. */
export function LiftedCard({ left, top, pointer, ...cardProps }: LiftedCardProps): ReactElement {
  const styles = useStyles();
  const translationStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.value.translationX },
      { translateY: pointer.value.translationY },
      { rotate: '3deg' },
    ],
  }));

  return (
    <Animated.View aria-hidden style={[styles.card, { left, top }, translationStyle]}>
      <BoardCard {...cardProps} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    position: 'absolute',
    width: COLUMN_WIDTH - 2 * CARD_INSET,
    borderRadius: radius.field + 1,
    borderWidth: 1,
    borderColor: colors.primary,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
