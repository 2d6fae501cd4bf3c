import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import { GestureStateManager, usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useEditor } from '../../context/EditorContext';
import { listSubtrees } from '../../domain/editor/outline';
import { moveBlocks, type DropTarget } from '../../domain/editor/outlineEdits';
import { selectBlocks } from '../../services/editor/blockCommands';
import { NO_IDS, type EditorRow } from '../../services/editor/editorState';
import { findDropTarget } from '../../services/editor/findDropTarget';
import {
  DRAG_FRAME_MS,
  findGapIndex,
  findRowIndex,
  getRowTop,
  MIN_DRAG_DISTANCE,
  scrollNearEdge,
} from '../core/listDrag';
import { useEditorState } from './useEditorState';

type BlockListRef = FlashListRef<EditorRow>;

export interface BlockDrag {
  gesture: PanGesture;
  /** In the list's viewport. */
  pointer: SharedValue<{ y: number; translationX: number; translationY: number }>;
  /** Where the blocks would drop, in the list's viewport. Null until the pointer has moved. */
  indicator: SharedValue<{ y: number; indentLevel: number } | null>;
}

const LONG_PRESS_MS = 350;
const DISTANCE_PER_INDENT_LEVEL = 40;

/**
 * A long press lifts a block with its descendants; releasing it without a move selects it. The gesture belongs to the
 * list, because a row is recycled when it scrolls away.
 */
export function useBlockDrag(listRef: RefObject<BlockListRef | null>): BlockDrag {
  const { session, isReadOnly } = useEditor();
  const isDragging = useEditorState(({ draggedIds }) => draggedIds.size > 0);
  const pointer = useSharedValue({ y: 0, translationX: 0, translationY: 0 });
  const indicator = useSharedValue<{ y: number; indentLevel: number } | null>(null);
  const dropTargetRef = useRef<DropTarget | null>(null);

  function findDraggableRow(y: number): EditorRow | null {
    const { rows, caret } = session.state.getState();
    const row = listRef.current && rows[findRowIndex(listRef.current, y, rows.length)];
    return row && row.blockId !== caret?.blockId ? row : null;
  }

  /** On the title and on the block being edited, a long press belongs to the input, which selects text. */
  function failOutsideDraggableRow(y: number, handlerTag: number): void {
    if (!findDraggableRow(y)) GestureStateManager.fail(handlerTag);
  }

  function liftBlocks(y: number): void {
    const row = findDraggableRow(y);
    if (!row) return;
    Keyboard.dismiss();
    session.setCaret(null);
    const { selectedIds } = session.state.getState();
    const blocks = listSubtrees(
      session.document.listBlocks(),
      selectedIds.has(row.blockId) ? selectedIds : [row.blockId],
    );
    dropTargetRef.current = null;
    indicator.value = null;
    session.workspace.platform.playHaptic('lift');
    session.state.setState({ draggedIds: new Set(blocks.flat().map(block => block.id)) });
  }

  function dropBlocks(isCanceled: boolean): void {
    const draggedIds = [...session.state.getState().draggedIds];
    if (draggedIds.length > 0 && !isCanceled) {
      const target = dropTargetRef.current;
      if (target) session.applyEdit(moveBlocks(session.document.listBlocks(), draggedIds, target));
      else selectBlocks(session, draggedIds);
    }
    session.state.setState({ draggedIds: NO_IDS });
  }

  useEffect(() => {
    if (!isDragging) return undefined;
    const timer = setInterval(() => {
      const list = listRef.current;
      const { y, translationX, translationY } = pointer.value;
      if (!list || (!dropTargetRef.current && Math.hypot(translationX, translationY) < MIN_DRAG_DISTANCE)) return;
      scrollNearEdge(list, y);

      const { rows, draggedIds } = session.state.getState();
      const [firstId = ''] = draggedIds;
      const startLevel = session.document.getBlock(firstId)?.indentLevel ?? 0;
      const gapIndex = findGapIndex(list, y, rows.length);
      const target = findDropTarget(
        session,
        gapIndex,
        startLevel + Math.trunc(translationX / DISTANCE_PER_INDENT_LEVEL),
      );
      dropTargetRef.current = target;
      indicator.value = { y: getRowTop(list, gapIndex), indentLevel: target.indentLevel };
    }, DRAG_FRAME_MS);
    return () => clearInterval(timer);
  }, [isDragging, indicator, listRef, pointer, session]);

  const gesture = usePanGesture({
    enabled: !isReadOnly,
    activateAfterLongPress: LONG_PRESS_MS,
    onBegin: ({ y, handlerTag }) => {
      'worklet';
      scheduleOnRN(failOutsideDraggableRow, y, handlerTag);
    },
    onActivate: ({ y }) => {
      'worklet';
      pointer.value = { y, translationX: 0, translationY: 0 };
      scheduleOnRN(liftBlocks, y);
    },
    onUpdate: ({ y, translationX, translationY }) => {
      'worklet';
      pointer.value = { y, translationX, translationY };
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      scheduleOnRN(dropBlocks, canceled);
    },
  });

  return { gesture, pointer, indicator };
}
