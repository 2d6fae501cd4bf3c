import { compareByOrder } from '../../records/orderKeys';
import type { DatabaseRow, SortKey, ViewSort } from '../databaseTypes';

/**
 * Splits `rows` into buckets of equal sort key, in the direction of the sort and with empty cells last. Each bucket
 * keeps the order of `rows`. Only the distinct keys are sorted, without a comparator: Hermes has no JIT, so a call
 * for each comparison would dominate the cost.
 */
export function partitionRows(rows: readonly DatabaseRow[], { propertyId, dir }: ViewSort): DatabaseRow[][] {
  const rowsByKey = new Map<SortKey, DatabaseRow[]>();
  for (const row of rows) {
    const key = row.sortKeys[propertyId] ?? null;
    const bucket = rowsByKey.get(key);
    if (bucket) bucket.push(row);
    else rowsByKey.set(key, [row]);
  }
  const emptyRows = rowsByKey.get(null);
  rowsByKey.delete(null);

  const keys = Array.from(rowsByKey.keys());
  const sortedKeys = typeof keys[0] === 'number' ? Array.from(new Float64Array(keys as number[]).sort()) : keys.sort();
  if (dir === 'desc') sortedKeys.reverse();

  const buckets = sortedKeys.map(key => rowsByKey.get(key) ?? []);
  if (emptyRows) buckets.push(emptyRows);
  return buckets;
}

/** A stable sort by each of `sorts` in turn. */
export function sortRows(rows: readonly DatabaseRow[], sorts: readonly ViewSort[]): DatabaseRow[] {
  const sortedRows: DatabaseRow[] = [];
  function appendSorted(tiedRows: readonly DatabaseRow[], sortIndex: number): void {
    const sort = sorts[sortIndex];
    if (sort && tiedRows.length > 1) {
      for (const bucket of partitionRows(tiedRows, sort)) appendSorted(bucket, sortIndex + 1);
    } else {
      for (const row of tiedRows) sortedRows.push(row);
    }
  }
  appendSorted(rows, 0);
  return sortedRows;
}

/** Returns the index at which `row` belongs in `sortedRows`, by binary search. Ties follow the page order. */
export function findInsertionIndex(
  sortedRows: readonly DatabaseRow[],
  row: DatabaseRow,
  sorts: readonly ViewSort[],
): number {
  let lowIndex = 0;
  let highIndex = sortedRows.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const pair = [row, sortedRows[middleIndex] ?? row].sort(compareByOrder);
    if (sortRows(pair, sorts)[0] === row) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

export function insertRow(
  sortedRows: readonly DatabaseRow[],
  row: DatabaseRow,
  sorts: readonly ViewSort[],
): DatabaseRow[] {
  const rows = sortedRows.slice();
  rows.splice(findInsertionIndex(sortedRows, row, sorts), 0, row);
  return rows;
}

export function removeRow(rows: readonly DatabaseRow[], row: DatabaseRow): readonly DatabaseRow[] {
  const index = rows.indexOf(row);
  if (index < 0) return rows;
  const remainingRows = rows.slice();
  remainingRows.splice(index, 1);
  return remainingRows;
}
