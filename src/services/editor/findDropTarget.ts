import { clampDropLevel, type DropTarget } from '../../domain/editor/outlineEdits';
import type { Block } from '../../domain/records/recordTypes';
import type { EditorSession } from './EditorSession';

/** Returns where the dragged blocks go when they are dropped before the row at `rowIndex`, near `indentLevel`. */
export function findDropTarget({ state, document }: EditorSession, rowIndex: number, indentLevel: number): DropTarget {
  const { rows, draggedIds, foldedIds } = state.getState();

  function findNeighbor(startIndex: number, step: 1 | -1): Block | undefined {
    let index = startIndex;
    while (draggedIds.has(rows[index]?.blockId ?? '')) index += step;
    return document.getBlock(rows[index]?.blockId ?? '');
  }

  const previous = findNeighbor(rowIndex - 1, -1);
  const next = findNeighbor(rowIndex, 1);
  // Blocks dropped into a folded toggle would disappear.
  const visibleLevel =
    previous && foldedIds.has(previous.id) ? Math.min(indentLevel, previous.indentLevel) : indentLevel;
  return { beforeBlockId: next?.id ?? null, indentLevel: clampDropLevel(visibleLevel, previous, next) };
}
