import { ORDER_STEP } from '../records/orderKeys';
import { createRecord, updateRecord, type RecordChange } from '../records/recordChanges';
import { deriveId } from '../records/recordIds';
import type { CellValue, PropertyDefinition, SelectOption, ViewKind, ViewSettings } from './databaseTypes';
import { TITLE_PROPERTY } from './properties';
import { viewKindLabels, viewKinds } from './views/viewSettings';

/** Returns the change that sets one cell. Two devices that set the same cell write the same record. */
export function buildCellChange(
  rowPageId: string,
  { id: propertyId, type }: Pick<PropertyDefinition, 'id' | 'type'>,
  value: CellValue,
): RecordChange {
  if (propertyId === TITLE_PROPERTY.id) return updateRecord('page', rowPageId, { title: String(value ?? '') });
  const fields = { rowPageId, propertyId, value, valueType: type };
  return createRecord('rowValue', fields, deriveId('rowValue', rowPageId, propertyId));
}

export function buildOptionChanges(
  databaseId: string,
  propertyId: string,
  options: readonly SelectOption[],
): RecordChange[] {
  return options.map(({ id, name, color, order }) =>
    createRecord('propertyOption', { databaseId, propertyId, name, color, order }, id),
  );
}

/** Returns the changes that create a property and its options. */
export function buildPropertyChanges(
  databaseId: string,
  { id, name, type, order, options }: PropertyDefinition,
): RecordChange[] {
  return [
    createRecord('property', { databaseId, name, type, order }, id),
    ...buildOptionChanges(databaseId, id, options),
  ];
}

/** Returns the changes that create a table, a board and a calendar, with ids derived from `databaseId`. */
export function buildInitialViewChanges(
  databaseId: string,
  settingsByKind: Partial<Record<ViewKind, ViewSettings>> = {},
): RecordChange[] {
  return viewKinds.map((kind, index) =>
    createRecord(
      'view',
      { databaseId, kind, name: viewKindLabels[kind], order: ORDER_STEP * (index + 1), ...settingsByKind[kind] },
      deriveId('view', databaseId, kind),
    ),
  );
}
