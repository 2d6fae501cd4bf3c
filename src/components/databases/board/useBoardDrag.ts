import { isEqual } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { sizes } from '../../../constants/theme';
import { usePlatform } from '../../../context/ServicesContext';
import type { DatabaseRow } from '../../../domain/databases/databaseTypes';
import type { BoardColumn } from '../../../domain/databases/views/viewLayouts';
import { DRAG_FRAME_MS, MIN_DRAG_DISTANCE } from '../../../hooks/core/listDrag';
import { BoardViewport, type CardDropTarget, type CardPosition } from './BoardViewport';

/** `x` and `y` are relative to the board's viewport. */
export interface DragPointer {
  x: number;
  y: number;
  translationX: number;
  translationY: number;
  /** False until the pointer leaves the point where the card was lifted. */
  hasMoved: boolean;
}

interface BoardDragOptions {
  columns: readonly BoardColumn[];
  onDrop(row: DatabaseRow, target: CardDropTarget): void;
  onReleaseInPlace(row: DatabaseRow): void;
}

interface BoardDrag {
  gesture: PanGesture;
  viewport: BoardViewport;
  pointer: SharedValue<DragPointer>;
  liftedCard: CardPosition | null;
  dropTarget: CardDropTarget | null;
}

/** A pointer that moves before this delay fails the gesture, which leaves the touch to the lists. */
const LIFT_DELAY_MS = 250;

/** A long press lifts a card. The gesture belongs to the board, because a card is recycled when it scrolls away. */
export function useBoardDrag({ columns, onDrop, onReleaseInPlace }: BoardDragOptions): BoardDrag {
  const { playHaptic } = usePlatform();
  const [viewport] = useState(() => new BoardViewport());
  const pointer = useSharedValue<DragPointer>({ x: 0, y: 0, translationX: 0, translationY: 0, hasMoved: false });
  const [liftedCard, setLiftedCard] = useState<CardPosition | null>(null);
  const [dropTarget, setDropTarget] = useState<CardDropTarget | null>(null);
  // The gesture can end before the render that follows its start.
  const liftedRowRef = useRef<DatabaseRow>(undefined);

  function liftCard(point: DragPointer): void {
    const card = viewport.findCard(columns, point);
    if (card) playHaptic('lift');
    liftedRowRef.current = card?.row;
    setLiftedCard(card);
  }

  function dropCard(point: DragPointer, isCanceled: boolean): void {
    const row = liftedRowRef.current;
    setLiftedCard(null);
    setDropTarget(null);
    if (!row || isCanceled) return;
    if (!point.hasMoved) return onReleaseInPlace(row);
    const target = viewport.findDropTarget(columns, point);
    if (target) onDrop(row, target);
  }

  useEffect(() => {
    if (!liftedCard) return undefined;
    const timer = setInterval(() => {
      const point = pointer.value;
      if (!point.hasMoved) return;
      viewport.scrollNearEdges(columns, point);
      const target = viewport.findDropTarget(columns, point);
      setDropTarget(previousTarget => (isEqual(previousTarget, target) ? previousTarget : target));
    }, DRAG_FRAME_MS);
    return () => clearInterval(timer);
  }, [columns, liftedCard, pointer, viewport]);

  const gesture = usePanGesture({
    activateAfterLongPress: LIFT_DELAY_MS,
    // Leaves a slow press on a column header's button to that button.
    hitSlop: { top: -sizes.touchTarget },
    onActivate: ({ x, y }) => {
      'worklet';
      pointer.value = { x, y, translationX: 0, translationY: 0, hasMoved: false };
      scheduleOnRN(liftCard, pointer.value);
    },
    onUpdate: ({ x, y, translationX, translationY }) => {
      'worklet';
      const hasMoved = pointer.value.hasMoved || Math.hypot(translationX, translationY) > MIN_DRAG_DISTANCE;
      pointer.value = { x, y, translationX, translationY, hasMoved };
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      scheduleOnRN(dropCard, pointer.value, canceled);
    },
  });

  return { gesture, viewport, pointer, liftedCard, dropTarget: liftedCard && dropTarget };
}
