import type { ReactElement, ReactNode } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../../../constants/theme';
import { useColors } from '../../../context/ThemeContext';

/** The drag in progress, which every row of the list reads. */
export type RowDrag = { index: number; offsetY: number } | null;

interface ReorderableRowProps {
  index: number;
  rowCount: number;
  rowHeight: number;
  drag: SharedValue<RowDrag>;
  /** The list sets `drag` to null once it has rendered the new order. */
  onDrop(targetIndex: number): void;
  /** Called when the row is lifted and released without moving. */
  onRelease(): void;
  children: ReactNode;
}

export const LIFT_DELAY_MS = 350;
const MAX_RELEASE_DISTANCE = 8;

export function ReorderableRow({
  index,
  rowCount,
  rowHeight,
  drag,
  onDrop,
  onRelease,
  children,
}: ReorderableRowProps): ReactElement {
  const { surface, surfaceMuted } = useColors();

  const gesture = usePanGesture({
    activateAfterLongPress: LIFT_DELAY_MS,
    onActivate: () => {
      'worklet';
      drag.value = { index, offsetY: 0 };
    },
    onUpdate: ({ translationY }) => {
      'worklet';
      drag.value = { index, offsetY: clamp(translationY, -index * rowHeight, (rowCount - 1 - index) * rowHeight) };
    },
    onDeactivate: ({ translationY, canceled }) => {
      'worklet';
      const targetIndex = index + Math.round((drag.value?.offsetY ?? 0) / rowHeight);
      if (!canceled && targetIndex !== index) {
        drag.value = { index, offsetY: (targetIndex - index) * rowHeight };
        scheduleOnRN(onDrop, targetIndex);
        return;
      }
      drag.value = null;
      if (!canceled && Math.abs(translationY) < MAX_RELEASE_DISTANCE) scheduleOnRN(onRelease);
    },
  });

  const animatedStyle = useAnimatedStyle(() => {
    if (drag.value === null) return { zIndex: 0, backgroundColor: surface, transform: [{ translateY: 0 }] };
    const { index: draggedIndex, offsetY } = drag.value;
    if (draggedIndex === index)
      return { zIndex: 1, backgroundColor: surfaceMuted, transform: [{ translateY: offsetY }] };

    const targetIndex = draggedIndex + Math.round(offsetY / rowHeight);
    const isDisplaced = index >= Math.min(draggedIndex, targetIndex) && index <= Math.max(draggedIndex, targetIndex);
    const displacement = isDisplaced ? Math.sign(draggedIndex - index) * rowHeight : 0;
    return {
      zIndex: 0,
      backgroundColor: surface,
      transform: [{ translateY: withTiming(displacement, { duration: MOTION_DURATION_MS }) }],
    };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[{ height: rowHeight }, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
