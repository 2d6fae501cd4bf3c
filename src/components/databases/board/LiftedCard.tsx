import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { radius, shadows } from '../../../constants/theme';
import { BoardCard, type BoardCardProps } from './BoardCard';
import { CARD_INSET, COLUMN_WIDTH } from './boardGeometry';
import type { CardPosition } from './BoardViewport';
import type { DragPointer } from './useBoardDrag';

type LiftedCardProps = BoardCardProps & CardPosition & { pointer: SharedValue<DragPointer> };

/** The copy of a card that follows the pointer. */
export function LiftedCard({ left, top, pointer, ...cardProps }: LiftedCardProps): ReactElement {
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

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    width: COLUMN_WIDTH - 2 * CARD_INSET,
    borderRadius: radius.field,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
});
