import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { measure } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { radius } from '../../../constants/theme';
import { createThemedStyles } from '../../../context/ThemeContext';
import type { DatabaseRow } from '../../../domain/databases/databaseTypes';
import { getPageTitle } from '../../../domain/pages/pageText';
import { openPage } from '../../../navigation/navigator';
import { IconButton, Touchable } from '../../common';
import { BoardCard, type BoardCardProps } from './BoardCard';
import type { DragController } from './useBoardDrag';

interface DraggableCardProps extends BoardCardProps {
  controller: DragController;
  isDragged: boolean;
  onOpenMenu(row: DatabaseRow): void;
}

/** A pointer that moves before this delay fails the gesture, which leaves the touch to the lists. */
const LIFT_DELAY_MS = 250;
const MIN_DRAG_DISTANCE = 10;

export const DraggableCard = memo(function DraggableCard({
  controller,
  isDragged,
  onOpenMenu,
  ...cardProps
}: DraggableCardProps): ReactElement {
  const { row } = cardProps;
  const { viewportRef, position, scrollX, startDrag, endDrag } = controller;
  const styles = useStyles();
  const wasLiftedRef = useRef(false);

  function liftCard(): void {
    wasLiftedRef.current = true;
    startDrag(row);
  }

  const dragGesture = usePanGesture({
    activateAfterLongPress: LIFT_DELAY_MS,
    onActivate: ({ absoluteX, absoluteY, x, y }) => {
      'worklet';
      const viewport = measure(viewportRef);
      if (!viewport) return;
      const pointerX = absoluteX - viewport.pageX;
      const cardY = absoluteY - viewport.pageY - y;
      position.value = { pointerX, cardX: pointerX - x, cardY, viewportWidth: viewport.width, hasMoved: false };
      scheduleOnRN(liftCard);
    },
    onUpdate: ({ changeX, changeY, translationX, translationY }) => {
      'worklet';
      const previous = position.value;
      if (!previous) return;
      position.value = {
        viewportWidth: previous.viewportWidth,
        pointerX: previous.pointerX + changeX,
        cardX: previous.cardX + changeX,
        cardY: previous.cardY + changeY,
        hasMoved: previous.hasMoved || Math.hypot(translationX, translationY) > MIN_DRAG_DISTANCE,
      };
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      const last = canceled ? null : position.value;
      scheduleOnRN(endDrag, last && { contentX: last.pointerX + scrollX.value, hasMoved: last.hasMoved });
    },
  });

  // A sync can remove the lifted card, and its gesture with it.
  useEffect(() => (isDragged ? () => endDrag(null) : undefined), [isDragged, endDrag]);

  function openUnlessLifted(): void {
    if (!wasLiftedRef.current) openPage(row.id);
    wasLiftedRef.current = false;
  }

  return (
    <View>
      {isDragged && <View style={[StyleSheet.absoluteFill, styles.placeholder]} />}
      <View collapsable={false} style={isDragged && styles.hidden}>
        <GestureDetector gesture={dragGesture}>
          <Touchable onPressIn={() => (wasLiftedRef.current = false)} onPress={openUnlessLifted}>
            <BoardCard {...cardProps} />
          </Touchable>
        </GestureDetector>
        <View style={styles.menuButton}>
          <IconButton
            icon="dots-horizontal"
            label={`Actions for ${getPageTitle(row)}`}
            size={18}
            color="textSecondary"
            onPress={() => onOpenMenu(row)}
          />
        </View>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  placeholder: {
    borderRadius: radius.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
    opacity: 0.5,
  },
  hidden: { opacity: 0 },
  menuButton: { position: 'absolute', top: 1, right: 0 },
}));
