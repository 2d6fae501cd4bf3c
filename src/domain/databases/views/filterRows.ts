import { addDays } from '../../dates/addDays';
import { getCellValue } from '../buildRow';
import type { CellValue, DatabaseRow, PropertyDefinition, ViewFilter } from '../databaseTypes';
import { listSelectedOptions } from '../options';
import { findProperty, TITLE_PROPERTY } from '../properties';
import { formatCellText } from '../values/formatCell';
import { findOperator, isFilterComplete } from './filterOperators';

export type CellPredicate = (value: CellValue) => boolean;

/** Returns the test that `filter` applies to a cell of `property`, or null when the filter is ignored. */
export function buildCellPredicate(
  filter: ViewFilter,
  property: PropertyDefinition,
  today: string,
): CellPredicate | null {
  const operator = findOperator(filter, property.type);
  if (!operator || !isFilterComplete(filter, property)) return null;

  const operand = filter.value;
  const number = Number(operand);
  const text = String(operand).toLowerCase();
  const optionIds = listSelectedOptions(operand, property.options).map(option => option.id);

  switch (operator) {
    case 'contains':
      return value => typeof value === 'string' && value.toLowerCase().includes(text);
    case 'equals':
      return value => typeof value === 'string' && value.toLowerCase() === text;
    case 'isEmpty':
      return value => value === null;
    case 'eq':
    case 'on':
    case 'is':
      return value => value === operand;
    case 'neq':
    case 'isNot':
      return value => value !== operand;
    case 'lt':
      return value => typeof value === 'number' && value < number;
    case 'gt':
      return value => typeof value === 'number' && value > number;
    case 'lte':
      return value => typeof value === 'number' && value <= number;
    case 'gte':
      return value => typeof value === 'number' && value >= number;
    case 'before':
      return value => typeof value === 'string' && value < text;
    case 'after':
      return value => typeof value === 'string' && value > text;
    case 'within': {
      const lastDay = addDays(today, number);
      return value => typeof value === 'string' && value >= today && value <= lastDay;
    }
    case 'hasAny':
      return value => Array.isArray(value) && optionIds.some(optionId => value.includes(optionId));
    case 'hasAll':
      return value => Array.isArray(value) && optionIds.every(optionId => value.includes(optionId));
  }
}

/** Returns the rows that pass every filter. `today` is the device's calendar day. */
export function filterRows(
  rows: readonly DatabaseRow[],
  filters: readonly ViewFilter[],
  properties: readonly PropertyDefinition[],
  today: string,
): readonly DatabaseRow[] {
  let matchingRows = rows;
  for (const filter of filters) {
    const { propertyId } = filter;
    const property = findProperty(properties, propertyId);
    const passes = property && buildCellPredicate(filter, property, today);
    if (passes) matchingRows = matchingRows.filter(row => passes(row.values[propertyId] ?? null));
  }
  return matchingRows;
}

/** Returns the rows in which each word of `searchText` occurs in the title or a cell, ignoring case. */
export function searchRows(
  rows: readonly DatabaseRow[],
  searchText: string,
  properties: readonly PropertyDefinition[],
): readonly DatabaseRow[] {
  const words = searchText.toLowerCase().split(/\s+/).filter(Boolean);
  if (words.length === 0) return rows;
  return rows.filter(row => {
    const rowText = getRowText(row, properties);
    return words.every(word => rowText.includes(word));
  });
}

/** A row object is replaced whenever its cells or the properties change, so its text is computed once. */
const rowTexts = new WeakMap<DatabaseRow, string>();

function getRowText(row: DatabaseRow, properties: readonly PropertyDefinition[]): string {
  let rowText = rowTexts.get(row);
  if (rowText === undefined) {
    rowText = [TITLE_PROPERTY, ...properties]
      .filter(property => property.type !== 'checkbox')
      .map(property => formatCellText(getCellValue(row, property.id), property))
      .join('\n')
      .toLowerCase();
    rowTexts.set(row, rowText);
  }
  return rowText;
}
