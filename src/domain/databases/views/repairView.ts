import type { DatabaseView } from '../../records/recordTypes';
import type { PropertyDefinition, PropertyType, ViewFilter, ViewSettings } from '../databaseTypes';
import { findProperty } from '../properties';
import { convertValue } from '../values/convertValue';
import type { Notation } from '../values/parseValue';
import { listAggregateOperations } from './columnTotals';
import { findOperator, type FilterOperator } from './filterOperators';

const equalityOperators: Record<PropertyType, FilterOperator> = {
  text: 'equals',
  url: 'equals',
  number: 'eq',
  date: 'on',
  checkbox: 'is',
  select: 'is',
  multiSelect: 'hasAny',
};

/** Returns the filter with the same meaning for the property's new type, or null when there is none. */
function convertFilter(
  filter: ViewFilter,
  oldType: PropertyType,
  property: PropertyDefinition,
  notation: Notation | undefined,
): ViewFilter | null {
  if (filter.op !== equalityOperators[oldType]) return findOperator(filter, property.type) ? filter : null;
  if (Array.isArray(filter.value) && filter.value.length > 1) return null;
  const value = convertValue({ value: filter.value, valueType: oldType }, property, notation);
  return value === null ? null : { ...filter, op: equalityOperators[property.type], value };
}

/** Returns the settings of `view` after `property` changed from `oldType`. Sorts suit every type, so they stay. */
export function repairViewAfterTypeChange(
  view: DatabaseView,
  oldType: PropertyType,
  property: PropertyDefinition,
  notation?: Notation,
): ViewSettings {
  const { id, type } = property;
  return {
    filters: view.filters
      .map(filter => (filter.propertyId === id ? convertFilter(filter, oldType, property, notation) : filter))
      .filter(filter => filter !== null),
    aggregates: view.aggregates.filter(
      ({ propertyId, operation }) => propertyId !== id || listAggregateOperations(type).includes(operation),
    ),
    groupBy: view.groupBy === id && view.kind === 'board' && type !== 'select' ? null : view.groupBy,
    datePropertyId: view.datePropertyId === id && type !== 'date' ? null : view.datePropertyId,
  };
}

/** Returns the settings of `view` without the filters, sorts, totals and grouping whose property no longer exists. */
export function removeMissingProperties(view: DatabaseView, properties: readonly PropertyDefinition[]): ViewSettings {
  const hasProperty = (propertyId: string | null): boolean => findProperty(properties, propertyId) !== undefined;
  return {
    filters: view.filters.filter(({ propertyId }) => hasProperty(propertyId)),
    sorts: view.sorts.filter(({ propertyId }) => hasProperty(propertyId)),
    aggregates: view.aggregates.filter(({ propertyId }) => hasProperty(propertyId)),
    hiddenPropertyIds: view.hiddenPropertyIds.filter(hasProperty),
    groupBy: hasProperty(view.groupBy) ? view.groupBy : null,
    datePropertyId: hasProperty(view.datePropertyId) ? view.datePropertyId : null,
  };
}
