import { compareByOrder } from '../../records/orderKeys';
import type { DatabaseRow, RowChange, SortKey, ViewSort } from '../databaseTypes';
import { concatArrays } from './concatArrays';

/** Up to this count of rows, comparing them is faster than partitioning them. */
const MAX_COMPARED_ROW_COUNT = 16;

/** Compares two different keys. An empty cell comes last in both directions. */
function compareDistinctKeys(left: SortKey, right: SortKey, dir: ViewSort['dir']): number {
  if (left === null) return 1;
  if (right === null) return -1;
  return (dir === 'asc' ? left < right : left > right) ? -1 : 1;
}

/** Returns a comparator for `sorts`. Rows that tie on all of them keep their page order. */
function buildComparator(sorts: readonly ViewSort[]): (left: DatabaseRow, right: DatabaseRow) => number {
  const [sort, ...laterSorts] = sorts;
  if (!sort) return compareByOrder;
  const { propertyId, dir } = sort;
  const compareTiedRows = buildComparator(laterSorts);
  return (left, right) => {
    const leftKey = left.sortKeys[propertyId] ?? null;
    const rightKey = right.sortKeys[propertyId] ?? null;
    return leftKey === rightKey ? compareTiedRows(left, right) : compareDistinctKeys(leftKey, rightKey, dir);
  };
}

/** Splits `rows` into buckets of equal sort key, in the order of the sort. Each bucket keeps the order of `rows`. */
export function partitionRows(rows: readonly DatabaseRow[], { propertyId, dir }: ViewSort): DatabaseRow[][] {
  const rowsByKey = new Map<SortKey, DatabaseRow[]>();
  for (const row of rows) {
    const key = row.sortKeys[propertyId] ?? null;
    const bucket = rowsByKey.get(key);
    if (bucket) bucket.push(row);
    else rowsByKey.set(key, [row]);
  }
  return Array.from(rowsByKey.keys())
    .sort((left, right) => compareDistinctKeys(left, right, dir))
    .map(key => rowsByKey.get(key) ?? []);
}

/**
 * Sorts `rows`, which are in page order, by each of `sorts` in turn. Hermes has no JIT, so comparisons dominate the
 * cost; partitioning first compares each distinct key instead of each row.
 */
export function sortRows(rows: readonly DatabaseRow[], sorts: readonly ViewSort[]): readonly DatabaseRow[] {
  const [sort, ...laterSorts] = sorts;
  if (!sort) return rows;
  const compareTiedRows = buildComparator(laterSorts);
  const sortedBuckets = partitionRows(rows, sort).map(tiedRows =>
    tiedRows.length > MAX_COMPARED_ROW_COUNT ? sortRows(tiedRows, laterSorts) : tiedRows.sort(compareTiedRows),
  );
  return concatArrays(sortedBuckets);
}

/** Returns the index at which `row` belongs in `sortedRows`, by binary search. */
export function findInsertionIndex(
  sortedRows: readonly DatabaseRow[],
  row: DatabaseRow,
  sorts: readonly ViewSort[],
): number {
  const compareRows = buildComparator(sorts);
  let lowIndex = 0;
  let highIndex = sortedRows.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (compareRows(row, sortedRows[middleIndex] ?? row) < 0) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

/** Returns a copy of `sortedRows` without `previousRow` and with `nextRow` at its sorted index. */
export function applyRowChange(
  sortedRows: readonly DatabaseRow[],
  { previousRow, nextRow }: RowChange,
  sorts: readonly ViewSort[],
): DatabaseRow[] {
  const rows = sortedRows.slice();
  const previousIndex = previousRow ? rows.indexOf(previousRow) : -1;
  if (previousIndex >= 0) rows.splice(previousIndex, 1);
  if (nextRow) rows.splice(findInsertionIndex(rows, nextRow, sorts), 0, nextRow);
  return rows;
}
