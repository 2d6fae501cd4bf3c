import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { radius, shadows, sizes } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import type { Point } from '../../domain/documents/cropCorners';

interface CropHandleProps {
  label: string;
  /** The top left of the handle's touch target, in points. */
  position: Point;
  onMove(position: Point): void;
  onDragChange(isDragging: boolean): void;
}

const NUDGE_DISTANCE = 8;

/** A screen reader's alternative to the drag. */
const nudgeActions = [
  { name: 'left', label: 'Move left', x: -NUDGE_DISTANCE, y: 0 },
  { name: 'right', label: 'Move right', x: NUDGE_DISTANCE, y: 0 },
  { name: 'up', label: 'Move up', x: 0, y: -NUDGE_DISTANCE },
  { name: 'down', label: 'Move down', x: 0, y: NUDGE_DISTANCE },
];

export function CropHandle({ label, position, onMove, onDragChange }: CropHandleProps): ReactElement {
  const styles = useStyles();
  const touchOffsetRef = useRef<Point>({ x: 0, y: 0 });

  const dragGesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin({ absoluteX, absoluteY }) {
      touchOffsetRef.current = { x: absoluteX - position.x, y: absoluteY - position.y };
      onDragChange(true);
    },
    onUpdate: ({ absoluteX, absoluteY }) =>
      onMove({ x: absoluteX - touchOffsetRef.current.x, y: absoluteY - touchOffsetRef.current.y }),
    onFinalize: () => onDragChange(false),
  });

  function nudgeHandle(actionName: string): void {
    const action = nudgeActions.find(({ name }) => name === actionName);
    if (action) onMove({ x: position.x + action.x, y: position.y + action.y });
  }

  return (
    <View style={[styles.frame, { left: position.x, top: position.y }]}>
      <GestureDetector gesture={dragGesture}>
        <View
          accessible
          role="button"
          aria-label={label}
          accessibilityActions={nudgeActions}
          onAccessibilityAction={event => nudgeHandle(event.nativeEvent.actionName)}
          style={styles.target}
        >
          <View style={styles.knob} />
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { position: 'absolute' },
  target: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  knob: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.controlFill,
    backgroundColor: colors.white,
    boxShadow: shadows.raised,
  },
}));
