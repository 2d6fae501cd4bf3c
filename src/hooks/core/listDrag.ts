import type { FlashListRef } from '@shopify/flash-list';
import { clamp } from 'es-toolkit';

export const DRAG_FRAME_MS = 16;
export const MIN_DRAG_DISTANCE = 8;
const SCROLL_EDGE_HEIGHT = 80;
const SCROLL_STEP_PER_POINT = 0.225;

/** Returns the viewport position of the top of the row at `index`, or of the end of the last row. */
export function getRowTop<Row>(list: FlashListRef<Row>, index: number): number {
  const previous = index > 0 ? list.getLayout(index - 1) : undefined;
  return (previous ? previous.y + previous.height : 0) + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
}

/** Returns the index of the row at `y`: -1 above the rows, and `rowCount` below them. */
export function findRowIndex<Row>(list: FlashListRef<Row>, y: number, rowCount: number): number {
  let index = Math.max(0, list.getFirstVisibleIndex());
  while (index <= rowCount && getRowTop(list, index) <= y) index += 1;
  return index - 1;
}

/** Returns the gap between rows that is nearest to `y`, from 0 to `rowCount`. */
export function findGapIndex<Row>(list: FlashListRef<Row>, y: number, rowCount: number): number {
  if (rowCount === 0) return 0;
  const rowIndex = clamp(findRowIndex(list, y, rowCount), 0, rowCount - 1);
  return y < (getRowTop(list, rowIndex) + getRowTop(list, rowIndex + 1)) / 2 ? rowIndex : rowIndex + 1;
}

/** Returns the distance to scroll in one frame: zero away from the edges, and more the deeper `position` is in one. */
export function getEdgeScrollStep(position: number, viewportLength: number, edgeLength: number): number {
  const edgeDepth = position - clamp(position, edgeLength, viewportLength - edgeLength);
  return clamp(edgeDepth, -edgeLength, edgeLength) * SCROLL_STEP_PER_POINT;
}

export function scrollNearEdge<Row>(list: FlashListRef<Row>, y: number): void {
  const step = getEdgeScrollStep(y, list.getWindowSize().height, SCROLL_EDGE_HEIGHT);
  if (step === 0) return;
  list.scrollToOffset({ offset: Math.max(0, list.getAbsoluteLastScrollOffset() + step), animated: false });
}
