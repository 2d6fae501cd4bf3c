export interface CellPosition {
  rowIndex: number;
  columnIndex: number;
}

/** A table with the cell that is being edited. */
export interface TableState extends CellPosition {
  rows: string[][];
}

function insertAt<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

/** The last item stays, so that a table always has a cell. */
function removeAt<Item>(items: readonly Item[], index: number): Item[] {
  return items.filter((_, itemIndex) => itemIndex !== index || items.length === 1);
}

export function setCellText({ rows, rowIndex, columnIndex }: TableState, text: string): string[][] {
  return rows.map((row, index) =>
    index === rowIndex ? row.map((cell, cellIndex) => (cellIndex === columnIndex ? text : cell)) : row,
  );
}

export function insertRowBelow({ rows, rowIndex }: TableState): TableState {
  const emptyRow = (rows[0] ?? []).map(() => '');
  return { rows: insertAt(rows, rowIndex + 1, emptyRow), rowIndex: rowIndex + 1, columnIndex: 0 };
}

export function insertColumnAfter({ rows, columnIndex }: TableState): TableState {
  return { rows: rows.map(row => insertAt(row, columnIndex + 1, '')), rowIndex: 0, columnIndex: columnIndex + 1 };
}

export function deleteRow({ rows, rowIndex, columnIndex }: TableState): TableState {
  return { rows: removeAt(rows, rowIndex), rowIndex: Math.max(0, rowIndex - 1), columnIndex };
}

export function deleteColumn({ rows, rowIndex, columnIndex }: TableState): TableState {
  return { rows: rows.map(row => removeAt(row, columnIndex)), rowIndex, columnIndex: Math.max(0, columnIndex - 1) };
}

/** Moves to the next cell in reading order, and adds a row after the last cell. */
export function moveToNextCell(table: TableState): TableState {
  const { rows, rowIndex, columnIndex } = table;
  if (columnIndex + 1 < (rows[0]?.length ?? 0)) return { rows, rowIndex, columnIndex: columnIndex + 1 };
  return rowIndex + 1 < rows.length ? { rows, rowIndex: rowIndex + 1, columnIndex: 0 } : insertRowBelow(table);
}
