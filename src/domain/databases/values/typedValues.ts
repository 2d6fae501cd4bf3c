import { addDefaultScheme } from '../../text/addDefaultScheme';
import type { CellValue, PropertyType } from '../databaseTypes';
import type { DecimalSeparator } from './parseNumber';
import { parseValue } from './parseValue';

export type TypedValue = { value: CellValue; errorMessage?: undefined } | { errorMessage: string };

export const MAX_CELL_TEXT_LENGTH = 100_000;

export function getDeviceDecimalSeparator(): DecimalSeparator {
  return (1.5).toLocaleString().includes(',') ? ',' : '.';
}

/** Returns the address that a URL cell opens, or null when `text` is not a web or mail address. */
export function getLinkAddress(text: string): string | null {
  const address = addDefaultScheme(text);
  return parseValue(address, 'url') === null ? null : address;
}

/** Reads what the user typed into a text, number or URL field. */
export function parseTypedValue(text: string, type: PropertyType, decimalSeparator: DecimalSeparator): TypedValue {
  if (text.length > MAX_CELL_TEXT_LENGTH) {
    return { errorMessage: 'A cell can hold up to 100,000 characters. Put longer text in the row’s page.' };
  }
  if (text.trim() === '') return { value: null };
  const value = type === 'url' ? getLinkAddress(text.trim()) : parseValue(text, type, decimalSeparator);
  if (value !== null) return { value };
  return {
    errorMessage:
      type === 'url' ? 'Enter a web address, such as example.com.' : `Enter a number, such as 12${decimalSeparator}5.`,
  };
}

/** Returns the text that a field shows for `value`. `parseTypedValue` reads it back unchanged. */
export function formatTypedValue(value: CellValue, decimalSeparator: DecimalSeparator): string {
  return typeof value === 'number' ? String(value).replace('.', decimalSeparator) : String(value ?? '');
}
