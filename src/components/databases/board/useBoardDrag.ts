import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { FlatList, View } from 'react-native';
import {
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { usePlatform } from '../../../context/ServicesContext';
import type { DatabaseRow } from '../../../domain/databases/databaseTypes';
import type { BoardColumn } from '../../../domain/databases/views/viewLayouts';
import { getAutoScrollVelocity, getColumnIndex, getMaxScrollX } from './boardGeometry';

/** Positions are relative to the board's viewport. */
export interface DragPosition {
  cardX: number;
  cardY: number;
  pointerX: number;
  viewportWidth: number;
  /** False until the pointer leaves the point where the card was lifted. */
  hasMoved: boolean;
}

/** What a card needs to drive a drag. It is the same object for the board's lifetime. */
export interface DragController {
  viewportRef: AnimatedRef<View>;
  position: SharedValue<DragPosition | null>;
  scrollX: SharedValue<number>;
  startDrag(row: DatabaseRow): void;
  /** `drop` is null for a cancelled drag. */
  endDrag(drop: { contentX: number; hasMoved: boolean } | null): void;
}

interface BoardDragOptions {
  columnCount: number;
  onDrop(row: DatabaseRow, columnIndex: number): void;
  onReleaseInPlace(row: DatabaseRow): void;
}

interface BoardDrag {
  controller: DragController;
  listRef: AnimatedRef<FlatList<BoardColumn>>;
  draggedRow: DatabaseRow | null;
  targetColumnIndex: number | null;
}

/** Limits the distance scrolled after a slow frame. */
const MAX_FRAME_DURATION_MS = 50;

/** Tracks the lifted card and the column under it, and scrolls the board while the pointer is at an edge. */
export function useBoardDrag(options: BoardDragOptions): BoardDrag {
  const { columnCount } = options;
  const { playHaptic } = usePlatform();
  const viewportRef = useAnimatedRef<View>();
  const listRef = useAnimatedRef<FlatList<BoardColumn>>();
  const position = useSharedValue<DragPosition | null>(null);
  const scrollX = useSharedValue(0);
  const [draggedRow, setDraggedRow] = useState<DatabaseRow | null>(null);
  const [targetColumnIndex, setTargetColumnIndex] = useState<number | null>(null);
  const draggedRowRef = useRef<DatabaseRow | null>(null);
  const optionsRef = useRef(options);

  useEffect(() => {
    optionsRef.current = options;
  });

  const scrollAtEdge = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      if (!position.value?.hasMoved) return;
      const { pointerX, viewportWidth } = position.value;
      const distance =
        getAutoScrollVelocity(pointerX, viewportWidth) * Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION_MS);
      if (distance === 0) return;
      scrollX.value = Math.max(0, Math.min(getMaxScrollX(columnCount, viewportWidth), scrollX.value + distance));
      scrollTo(listRef, scrollX.value, 0, false);
    },
    [columnCount, listRef, position, scrollX],
  );
  const autoScroll = useFrameCallback(scrollAtEdge, false);
  useEffect(() => autoScroll.setActive(draggedRow !== null), [autoScroll, draggedRow]);

  useAnimatedReaction(
    () => (position.value ? getColumnIndex(position.value.pointerX + scrollX.value, columnCount) : null),
    (columnIndex, previousIndex) => {
      if (columnIndex !== previousIndex) scheduleOnRN(setTargetColumnIndex, columnIndex);
    },
  );

  const controller = useMemo<DragController>(
    () => ({
      viewportRef,
      position,
      scrollX,
      startDrag(row) {
        playHaptic('lift');
        draggedRowRef.current = row;
        setDraggedRow(row);
      },
      endDrag(drop) {
        const row = draggedRowRef.current;
        draggedRowRef.current = null;
        position.value = null;
        setDraggedRow(null);
        if (!row || !drop) return;
        if (drop.hasMoved)
          optionsRef.current.onDrop(row, getColumnIndex(drop.contentX, optionsRef.current.columnCount));
        else optionsRef.current.onReleaseInPlace(row);
      },
    }),
    [playHaptic, position, scrollX, viewportRef],
  );

  return { controller, listRef, draggedRow, targetColumnIndex };
}
