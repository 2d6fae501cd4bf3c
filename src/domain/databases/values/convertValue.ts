import { validate as isUuid } from 'uuid';
import type { CellValue, PropertyDefinition, PropertyType, SelectOption, StoredValue } from '../databaseTypes';
import { deriveOptionId, getOptionLookup, listSelectedOptions } from '../options';
import { getNameKey, hasOptions } from '../properties';
import { formatCellText } from './formatCell';
import { parseOptionNames, parseValue, type Notation } from './parseValue';

const CALENDAR_DAY_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

function buildOptionValue(options: readonly SelectOption[], type: PropertyType): CellValue {
  const [firstOption] = options;
  if (!firstOption) return null;
  return type === 'select' ? firstOption.id : options.map(option => option.id);
}

/** Reads `text` as a cell of `property`. Option names become option ids; unknown names are left out. */
export function parseCell(text: string, property: PropertyDefinition, notation?: Notation): CellValue {
  if (!hasOptions(property.type)) return parseValue(text, property.type, notation);
  const { byId, byNameKey } = getOptionLookup(property.options);
  const options = parseOptionNames(text, property.type)
    // The derived id finds an option that was created from this name and renamed since.
    .map(name => byNameKey.get(getNameKey(name)) ?? byId.get(deriveOptionId(property.id, name)))
    .filter(option => option !== undefined);
  return buildOptionValue(options, property.type);
}

/** Returns true when `value` is a filled cell of `type`. */
export function isValueOfType(value: CellValue, type: PropertyType): boolean {
  if (type === 'number') return typeof value === 'number';
  if (type === 'checkbox') return typeof value === 'boolean';
  if (type === 'multiSelect') return Array.isArray(value) && value.length > 0;
  return typeof value === 'string' && (type === 'date' ? CALENDAR_DAY_PATTERN.test(value) : value !== '');
}

/**
 * Returns true when a stored value refers to options. `valueType` alone cannot tell: sync merges it separately from
 * `value`, so after a concurrent type change the two can come from different devices.
 */
export function holdsOptionIds({ value, valueType }: StoredValue, { type, options }: PropertyDefinition): boolean {
  if (Array.isArray(value)) return true;
  if (typeof value !== 'string') return false;
  return getOptionLookup(options).byId.has(value) || (hasOptions(valueType ?? type) && isUuid(value));
}

/** Returns the text of a stored value, whichever type it was written for. */
export function formatStoredValue(storedValue: StoredValue, property: PropertyDefinition): string {
  const type = holdsOptionIds(storedValue, property) ? 'multiSelect' : 'text';
  return formatCellText(storedValue.value, { type, options: property.options });
}

/** Returns a stored value as a cell of `property`'s current type, or null when it does not convert. */
export function convertValue(storedValue: StoredValue, property: PropertyDefinition, notation?: Notation): CellValue {
  const { value, valueType } = storedValue;
  const { type, options } = property;

  if (holdsOptionIds(storedValue, property)) {
    if (hasOptions(type)) return buildOptionValue(listSelectedOptions(value, options), type);
  } else if (!hasOptions(type) && (valueType ?? type) === type && isValueOfType(value, type)) {
    return value;
  }
  if (type === 'number' && (typeof value === 'number' || typeof value === 'boolean')) return Number(value);
  return parseCell(formatStoredValue(storedValue, property), property, notation);
}
