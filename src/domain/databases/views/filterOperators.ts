import { formatCount } from '../../text/formatCount';
import type { PropertyDefinition, PropertyType, ViewFilter } from '../databaseTypes';
import { listSelectedOptions } from '../options';
import { hasOptions } from '../properties';
import { isValueOfType } from '../values/convertValue';
import { formatCellLabel } from '../values/formatCell';

export const operatorLabels = {
  contains: 'contains',
  equals: 'equals',
  isEmpty: 'is empty',
  eq: '=',
  neq: '≠',
  lt: '<',
  gt: '>',
  lte: '≤',
  gte: '≥',
  before: 'before',
  after: 'after',
  on: 'on',
  within: 'within',
  is: 'is',
  isNot: 'is not',
  hasAny: 'has any',
  hasAll: 'has all',
};

export type FilterOperator = keyof typeof operatorLabels;

/** The first operator of each type is the default. */
export const operatorsByType: Record<PropertyType, readonly [FilterOperator, ...FilterOperator[]]> = {
  text: ['contains', 'equals', 'isEmpty'],
  url: ['contains', 'equals', 'isEmpty'],
  number: ['eq', 'neq', 'lt', 'gt', 'lte', 'gte'],
  date: ['before', 'after', 'on', 'within'],
  checkbox: ['is'],
  select: ['is', 'isNot'],
  multiSelect: ['hasAny', 'hasAll'],
};

const MAX_WITHIN_DAY_COUNT = 36_500;

export function buildDefaultFilter({ id, type }: PropertyDefinition): ViewFilter {
  return { propertyId: id, op: operatorsByType[type][0], value: type === 'checkbox' ? true : null };
}

/** Returns the filter's operator when it suits `type`. */
export function findOperator({ op }: ViewFilter, type: PropertyType): FilterOperator | undefined {
  return operatorsByType[type].find(operator => operator === op);
}

/** Returns false for a filter that views ignore: its value is missing, or it no longer suits the property. */
export function isFilterComplete(filter: ViewFilter, { type, options }: PropertyDefinition): boolean {
  const { value } = filter;
  const operator = findOperator(filter, type);
  if (!operator) return false;
  if (operator === 'isEmpty') return true;
  if (operator === 'within') {
    return typeof value === 'number' && Number.isInteger(value) && value >= 0 && value <= MAX_WITHIN_DAY_COUNT;
  }
  return isValueOfType(value, type) && (!hasOptions(type) || listSelectedOptions(value, options).length > 0);
}

/** Returns the labels of a complete filter's operator and value, such as `['>', '10']`, or null for an ignored one. */
export function describeFilter(filter: ViewFilter, property: PropertyDefinition, today: string): string[] | null {
  const operator = findOperator(filter, property.type);
  if (!operator || !isFilterComplete(filter, property)) return null;
  const operatorLabel = operatorLabels[operator];
  if (operator === 'isEmpty') return [operatorLabel];
  if (operator === 'within') return [operatorLabel, `today + ${formatCount(Number(filter.value), 'day')}`];
  if (property.type === 'checkbox') return [operatorLabel, filter.value ? 'checked' : 'unchecked'];
  return [operatorLabel, formatCellLabel(filter.value, property, today)];
}
