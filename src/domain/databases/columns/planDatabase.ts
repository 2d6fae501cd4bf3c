import { UserFacingError } from '../../errors';
import { ORDER_STEP } from '../../records/orderKeys';
import type { RecordChange } from '../../records/recordChanges';
import { deriveId } from '../../records/recordIds';
import { buildCellChange, buildInitialViewChanges, buildPropertyChanges } from '../databaseChanges';
import type { PropertyDefinition, ViewKind, ViewSettings } from '../databaseTypes';
import { buildMissingOptions, deriveOptionId } from '../options';
import { getNameKey } from '../properties';
import { parseCell } from '../values/convertValue';
import { getColumnsError, type ColumnDraft } from './columnDrafts';

export interface DatabasePlan {
  properties: PropertyDefinition[];
  /** Creates the properties, their options and three views. Commit it after the database page. */
  schemaChanges: RecordChange[];
  /** Returns the cells of the row at `rowIndex` of the columns. Commit them after the row's page, in any batch. */
  buildRowChanges(rowIndex: number, rowPageId: string): RecordChange[];
}

export function derivePropertyId(databaseId: string, name: string): string {
  return deriveId('property', databaseId, getNameKey(name));
}

/** Turns confirmed columns into record changes. Ids are derived, so two devices that convert a page agree. */
export function planDatabase(
  databaseId: string,
  columns: readonly ColumnDraft[],
  viewSettings?: Partial<Record<ViewKind, ViewSettings>>,
): DatabasePlan {
  const errorMessage = getColumnsError(columns);
  if (errorMessage) throw new UserFacingError(errorMessage);

  const plannedColumns = columns
    .filter(column => column.isIncluded)
    .map(({ name, type, texts, notation, optionNames }, index) => {
      const id = derivePropertyId(databaseId, name);
      const options = buildMissingOptions([], optionNames, optionName => deriveOptionId(id, optionName));
      return { texts, notation, property: { id, name: name.trim(), type, order: ORDER_STEP * (index + 1), options } };
    });
  const properties = plannedColumns.map(column => column.property);

  return {
    properties,
    schemaChanges: [
      ...properties.flatMap(property => buildPropertyChanges(databaseId, property)),
      ...buildInitialViewChanges(databaseId, viewSettings),
    ],
    buildRowChanges: (rowIndex, rowPageId) =>
      plannedColumns.flatMap(({ property, texts, notation }) => {
        const value = parseCell(texts[rowIndex] ?? '', property, notation);
        return value === null ? [] : [buildCellChange(rowPageId, property, value)];
      }),
  };
}
