import { foldText } from '../search/searchTerms';
import type { CellValue, DatabaseRow, PropertyDefinition, SortKey, StoredRow } from './databaseTypes';
import { getOptionLookup, listSelectedOptions } from './options';
import { hasOptions, TITLE_PROPERTY } from './properties';
import { convertValue, formatStoredValue } from './values/convertValue';

const DIGIT_RUN_LENGTH = 15;

/** Ignores case and accents, and pads digits so that "Item 2" precedes "Item 10". */
export function getTextSortKey(text: string): string {
  return foldText(text).replace(/\d+/g, digits => digits.padStart(DIGIT_RUN_LENGTH, '0'));
}

function getSortKey(value: CellValue, { type, options }: PropertyDefinition): SortKey {
  if (value === null) return null;
  switch (type) {
    case 'number':
    case 'checkbox':
      return Number(value);
    case 'date':
      return String(value);
    case 'select':
      return getOptionLookup(options).byId.get(String(value))?.index ?? null;
    case 'multiSelect':
      return String.fromCharCode(...listSelectedOptions(value, options).map(option => option.index));
    case 'text':
    case 'url':
      return getTextSortKey(String(value));
  }
}

/** Converts a row's stored values to the current property types and computes their sort keys. */
export function buildRow(
  { id, title, order, storedValues }: StoredRow,
  properties: readonly PropertyDefinition[],
): DatabaseRow {
  const row: DatabaseRow = { id, title, order, values: {}, sortKeys: {} };
  function setCell(property: PropertyDefinition, value: CellValue): void {
    row.values[property.id] = value;
    row.sortKeys[property.id] = getSortKey(value, property);
  }

  setCell(TITLE_PROPERTY, title.trim() || null);
  for (const property of properties) {
    const storedValue = storedValues[property.id];
    const value = storedValue ? convertValue(storedValue, property) : null;
    setCell(property, property.type === 'checkbox' ? value === true : value);
    // In a select, only a deleted option fails to convert.
    if (!storedValue || value !== null || hasOptions(property.type)) continue;
    const text = formatStoredValue(storedValue, property);
    if (text.trim() !== '') row.unconvertedTexts = { ...row.unconvertedTexts, [property.id]: text };
  }
  return row;
}

export function getCellValue(row: DatabaseRow, propertyId: string): CellValue {
  return row.values[propertyId] ?? null;
}

/** An unchecked checkbox is not filled. */
export function isCellFilled(value: CellValue): boolean {
  return value !== null && value !== false;
}
