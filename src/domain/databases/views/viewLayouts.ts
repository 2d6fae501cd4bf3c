import type { DatabaseRow, PropertyDefinition, SelectOption, SortKey } from '../databaseTypes';
import { concatArrays } from './concatArrays';
import type { RowGroup } from './viewResult';

/** A row, or the header of a group. */
export type TableItem = DatabaseRow | RowGroup;

export interface BoardColumn {
  key: string;
  /** Null for the "No value" column. */
  option: SelectOption | null;
  rows: readonly DatabaseRow[];
}

const NO_ROWS: readonly DatabaseRow[] = [];

export function isGroupHeader(item: TableItem): item is RowGroup {
  return 'rows' in item;
}

/** Returns the rows of the group whose value is an option id, a day or null. */
export function listGroupRows(groups: readonly RowGroup[], value: string | null): readonly DatabaseRow[] {
  return groups.find(group => group.value === value)?.rows ?? NO_ROWS;
}

export function buildTableItems(
  groups: readonly RowGroup[],
  isGrouped: boolean,
  collapsedKeys: readonly SortKey[],
): readonly TableItem[] {
  if (!isGrouped) return listGroupRows(groups, null);
  const sections = groups.flatMap<readonly TableItem[]>(group =>
    collapsedKeys.includes(group.key) ? [[group]] : [[group], group.rows],
  );
  return concatArrays(sections);
}

/** Returns a column for each option of `property`, then the "No value" column. */
export function buildBoardColumns(groups: readonly RowGroup[], property: PropertyDefinition): BoardColumn[] {
  return [...property.options, null].map(option => ({
    key: option?.id ?? 'none',
    option,
    rows: listGroupRows(groups, option?.id ?? null),
  }));
}
