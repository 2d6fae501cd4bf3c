import { clamp } from 'es-toolkit';

export const COLUMN_WIDTH = 264;
export const COLUMN_GAP = 10;
export const COLUMN_STRIDE = COLUMN_WIDTH + COLUMN_GAP;
export const BOARD_PADDING = 16;
/** The distance from a column's edge to its cards. */
export const CARD_INSET = 9.5;

/** Returns the index of the column nearest to `contentX`, a position in the board's scrolling content. */
export function getColumnIndex(contentX: number, columnCount: number): number {
  return clamp(Math.floor((contentX - BOARD_PADDING + COLUMN_GAP / 2) / COLUMN_STRIDE), 0, columnCount - 1);
}

export function getColumnLeft(columnIndex: number): number {
  return BOARD_PADDING + COLUMN_STRIDE * columnIndex;
}

export function getMaxScrollX(columnCount: number, viewportWidth: number): number {
  return Math.max(0, getColumnLeft(columnCount) - COLUMN_GAP + BOARD_PADDING - viewportWidth);
}
