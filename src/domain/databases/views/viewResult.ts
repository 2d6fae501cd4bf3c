import { mapValues } from 'es-toolkit';
import type { DatabaseView } from '../../records/recordTypes';
import type {
  CellValue,
  DatabaseRow,
  PropertyDefinition,
  RowChange,
  SortKey,
  ViewFilter,
  ViewSort,
} from '../databaseTypes';
import { computeTotal, type ColumnTotal } from './columnTotals';
import { filterRows, searchRows } from './filterRows';
import { applyRowChange, findInsertionIndex, partitionRows, sortRows } from './sortRows';
import { findGroupProperty } from './viewSettings';

export interface ViewQuery {
  properties: readonly PropertyDefinition[];
  filters: readonly ViewFilter[];
  sorts: readonly ViewSort[];
  /** Orders the groups. Null puts all rows in one group. */
  groupSort: ViewSort | null;
  totalPropertyIds: readonly string[];
  searchText: string;
  today: string;
}

export interface RowGroup {
  key: SortKey;
  /** The value of the group property that the rows share. */
  value: CellValue;
  rows: readonly DatabaseRow[];
}

export interface ViewResult {
  /** No group is empty. */
  groups: readonly RowGroup[];
  rowCount: number;
  totals: Record<string, ColumnTotal>;
}

export function buildViewQuery(
  view: DatabaseView,
  properties: readonly PropertyDefinition[],
  today: string,
  searchText: string = '',
): ViewQuery {
  const { filters, sorts } = view;
  const propertyId = findGroupProperty(view, properties)?.id;
  const dir = sorts.find(sort => sort.propertyId === propertyId)?.dir ?? 'asc';
  const groupSort = propertyId ? { propertyId, dir } : null;
  const totalPropertyIds = view.aggregates.map(aggregate => aggregate.propertyId);
  return { properties, filters, sorts, groupSort, totalPropertyIds, searchText, today };
}

function selectRows(rows: readonly DatabaseRow[], query: ViewQuery): readonly DatabaseRow[] {
  const { filters, properties, today, searchText } = query;
  return searchRows(filterRows(rows, filters, properties, today), searchText, properties);
}

function buildGroup(rows: readonly DatabaseRow[], { groupSort }: ViewQuery): RowGroup {
  if (!groupSort) return { key: null, value: null, rows };
  const { propertyId } = groupSort;
  return { key: rows[0]?.sortKeys[propertyId] ?? null, value: rows[0]?.values[propertyId] ?? null, rows };
}

/** Filters, sorts and groups `rows`, which are in page order. */
export function computeViewResult(rows: readonly DatabaseRow[], query: ViewQuery): ViewResult {
  const sortedRows = sortRows(selectRows(rows, query), query.sorts);
  const buckets = query.groupSort ? partitionRows(sortedRows, query.groupSort) : [sortedRows];
  return {
    groups: buckets.filter(bucket => bucket.length > 0).map(bucket => buildGroup(bucket, query)),
    rowCount: sortedRows.length,
    totals: Object.fromEntries(query.totalPropertyIds.map(id => [id, computeTotal(sortedRows, id)])),
  };
}

function removeFromGroups(groups: readonly RowGroup[], row: DatabaseRow, query: ViewQuery): RowGroup[] {
  const { key } = buildGroup([row], query);
  return groups
    .map(group =>
      group.key === key ? buildGroup(applyRowChange(group.rows, { previousRow: row }, query.sorts), query) : group,
    )
    .filter(group => group.rows.length > 0);
}

function addToGroups(groups: readonly RowGroup[], row: DatabaseRow, query: ViewQuery): RowGroup[] {
  const newGroup = buildGroup([row], query);
  if (groups.some(group => group.key === newGroup.key)) {
    return groups.map(group =>
      group.key === newGroup.key ? buildGroup(applyRowChange(group.rows, { nextRow: row }, query.sorts), query) : group,
    );
  }
  const firstRows = groups.flatMap(group => group.rows.slice(0, 1));
  const index = query.groupSort ? findInsertionIndex(firstRows, row, [query.groupSort]) : 0;
  return [...groups.slice(0, index), newGroup, ...groups.slice(index)];
}

/** Returns what `computeViewResult` would return after one row changed, without visiting the other rows. */
export function updateViewResult(
  result: ViewResult,
  { previousRow, nextRow }: RowChange,
  query: ViewQuery,
): ViewResult {
  const removedRows = selectRows(previousRow ? [previousRow] : [], query);
  const addedRows = selectRows(nextRow ? [nextRow] : [], query);

  let { groups } = result;
  for (const row of removedRows) groups = removeFromGroups(groups, row, query);
  for (const row of addedRows) groups = addToGroups(groups, row, query);

  const totals = mapValues(result.totals, (total, propertyId) => {
    const removed = computeTotal(removedRows, propertyId);
    const added = computeTotal(addedRows, propertyId);
    const sum = total.sum - removed.sum + added.sum;
    // Subtracting a value that dominated the sum leaves mostly rounding error.
    if (Math.abs(removed.sum) > Math.abs(sum)) return computeTotal(listResultRows({ groups }), propertyId);
    return { filledCount: total.filledCount - removed.filledCount + added.filledCount, sum };
  });
  return { groups, totals, rowCount: result.rowCount - removedRows.length + addedRows.length };
}

export function listResultRows({ groups }: Pick<ViewResult, 'groups'>): DatabaseRow[] {
  return groups.flatMap(group => group.rows);
}
