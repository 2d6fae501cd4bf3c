import type { FlashListRef } from '@shopify/flash-list';
import { clamp, inRange } from 'es-toolkit';
import type { FlatList, LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { DatabaseRow } from '../../../domain/databases/databaseTypes';
import type { BoardColumn } from '../../../domain/databases/views/viewLayouts';
import { findGapIndex, findRowIndex, getEdgeScrollStep, getRowTop, scrollNearEdge } from '../../../hooks/core/listDrag';
import { CARD_INSET, COLUMN_WIDTH, getColumnIndex, getColumnLeft, getMaxScrollX } from './boardGeometry';

interface Point {
  x: number;
  y: number;
}

export interface CardPosition {
  row: DatabaseRow;
  left: number;
  top: number;
}

export interface CardDropTarget {
  columnKey: string;
  /** The gap between the column's cards, from 0 to their count. */
  gapIndex: number;
}

const SCROLL_EDGE_WIDTH = 56;

/** Maps a point in the board's viewport to its cards, and scrolls the board and its columns. */
export class BoardViewport {
  private readonly cardLists = new Map<string, FlashListRef<DatabaseRow> | null>();
  private columnList: FlatList<BoardColumn> | null = null;
  private size = { width: 0, height: 0 };
  private scrollX = 0;

  readonly setColumnList = (list: FlatList<BoardColumn> | null): void => {
    this.columnList = list;
  };

  readonly handleLayout = (event: LayoutChangeEvent): void => {
    this.size = event.nativeEvent.layout;
  };

  readonly handleScroll = (event: NativeSyntheticEvent<NativeScrollEvent>): void => {
    this.scrollX = event.nativeEvent.contentOffset.x;
  };

  setCardList(columnKey: string, list: FlashListRef<DatabaseRow> | null): void {
    this.cardLists.set(columnKey, list);
  }

  findCard(columns: readonly BoardColumn[], point: Point): CardPosition | null {
    const hit = this.findColumn(columns, point);
    if (!hit || !inRange(point.x - hit.left, COLUMN_WIDTH)) return null;
    const rowIndex = findRowIndex(hit.list, point.y - hit.listTop, hit.column.rows.length);
    const row = hit.column.rows[rowIndex];
    return row ? { row, left: hit.left + CARD_INSET, top: hit.listTop + getRowTop(hit.list, rowIndex) } : null;
  }

  findDropTarget(columns: readonly BoardColumn[], point: Point): CardDropTarget | null {
    const hit = this.findColumn(columns, point);
    if (!hit) return null;
    return {
      columnKey: hit.column.key,
      gapIndex: findGapIndex(hit.list, point.y - hit.listTop, hit.column.rows.length),
    };
  }

  /** Scrolls by one frame's step when `point` is near an edge. */
  scrollNearEdges(columns: readonly BoardColumn[], point: Point): void {
    const step = getEdgeScrollStep(point.x, this.size.width, SCROLL_EDGE_WIDTH);
    const offset = clamp(this.scrollX + step, 0, getMaxScrollX(columns.length, this.size.width));
    if (step !== 0) this.columnList?.scrollToOffset({ offset, animated: false });
    const hit = this.findColumn(columns, point);
    if (hit) scrollNearEdge(hit.list, point.y - hit.listTop);
  }

  private findColumn(
    columns: readonly BoardColumn[],
    { x }: Point,
  ): { column: BoardColumn; list: FlashListRef<DatabaseRow>; left: number; listTop: number } | null {
    const columnIndex = getColumnIndex(x + this.scrollX, columns.length);
    const column = columns[columnIndex];
    const list = column && this.cardLists.get(column.key);
    if (!column || !list) return null;
    // A column's list fills the height below its header.
    const listTop = this.size.height - list.getWindowSize().height;
    return { column, list, listTop, left: getColumnLeft(columnIndex) - this.scrollX };
  }
}
