export const COLUMN_WIDTH = 264;
export const COLUMN_GAP = 10;
export const BOARD_PADDING = 16;

const EDGE_WIDTH = 56;
const MAX_SCROLL_POINTS_PER_MS = 0.7;

/** Returns the index of the column nearest to `contentX`, a position in the board's scrolling content. */
export function getColumnIndex(contentX: number, columnCount: number): number {
  'worklet';
  const index = Math.floor((contentX - BOARD_PADDING + COLUMN_GAP / 2) / (COLUMN_WIDTH + COLUMN_GAP));
  return Math.max(0, Math.min(columnCount - 1, index));
}

export function getMaxScrollX(columnCount: number, viewportWidth: number): number {
  'worklet';
  return Math.max(0, columnCount * (COLUMN_WIDTH + COLUMN_GAP) - COLUMN_GAP + 2 * BOARD_PADDING - viewportWidth);
}

/** Returns points per millisecond: zero away from the edges, and faster the deeper `pointerX` is inside one. */
export function getAutoScrollVelocity(pointerX: number, viewportWidth: number): number {
  'worklet';
  const leftDepth = Math.max(0, Math.min(EDGE_WIDTH, EDGE_WIDTH - pointerX));
  const rightDepth = Math.max(0, Math.min(EDGE_WIDTH, pointerX - (viewportWidth - EDGE_WIDTH)));
  return ((rightDepth - leftDepth) / EDGE_WIDTH) * MAX_SCROLL_POINTS_PER_MS;
}
