import { uniqBy } from 'es-toolkit';
import { collapseWhitespace } from '../../text/collapseWhitespace';
import type { CellValue, PropertyType } from '../databaseTypes';
import { getNameKey } from '../properties';
import { normalizeValueText } from './normalizeValueText';
import { parseDate, type DateOrder } from './parseDate';
import { parseNumber, type DecimalSeparator } from './parseNumber';

/** A way to write a number or a date. It decides only text that is valid in two notations, such as `1,234`. */
export type Notation = DecimalSeparator | DateOrder;

export interface Interpretation {
  notation: Notation;
  value: string | number;
}

const DECIMAL_SEPARATORS: DecimalSeparator[] = ['.', ','];
const DATE_ORDERS: DateOrder[] = ['monthFirst', 'dayFirst'];
const MAX_NUMBER_OR_DATE_LENGTH = 80;

const CHECKED_PATTERN = /^(?:yes|y|true|checked|1|\[x\]|[✓✔☑✅]\uFE0F?)$/i;
const UNCHECKED_PATTERN = /^(?:no|n|false|unchecked|0|\[ ?\]|[☐✗❌])$/i;
const URL_PATTERN = /^(?:https?:\/\/[^\s/]\S*|www\.[^\s.]+\.\S+|mailto:\S+)$/i;

/** Returns the value of `text` in each notation in which it is valid. Only numbers and dates have notations. */
export function listInterpretations(text: string, type: PropertyType): Interpretation[] {
  if ((type !== 'number' && type !== 'date') || text.trim().length > MAX_NUMBER_OR_DATE_LENGTH) return [];
  const normalizedText = normalizeValueText(text);
  const candidates =
    type === 'number'
      ? DECIMAL_SEPARATORS.map(notation => ({ notation, value: parseNumber(normalizedText, notation) }))
      : DATE_ORDERS.map(notation => ({ notation, value: parseDate(normalizedText, notation) }));
  return candidates.flatMap(({ notation, value }) => (value === null ? [] : [{ notation, value }]));
}

export function isAmbiguous([first, second]: readonly Interpretation[]): boolean {
  return second !== undefined && first?.value !== second.value;
}

function parseCheckbox(text: string): boolean | null {
  const normalizedText = normalizeValueText(text);
  if (CHECKED_PATTERN.test(normalizedText)) return true;
  return UNCHECKED_PATTERN.test(normalizedText) ? false : null;
}

/** Returns the option names in `text`: one for a select, and a comma-separated list for a multi-select. */
export function parseOptionNames(text: string, type: PropertyType): string[] {
  const parts = type === 'multiSelect' ? text.split(/[,;\n，、]/) : [text];
  return uniqBy(parts.map(collapseWhitespace).filter(Boolean), getNameKey);
}

/**
 * Reads `text` as a value of `type`; selects give option names. Returns null when the text is blank, does not fit,
 * or is ambiguous without a `notation`.
 */
export function parseValue(text: string, type: PropertyType, notation?: Notation): CellValue {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;

  switch (type) {
    case 'text':
      return trimmedText;
    case 'url':
      return URL_PATTERN.test(trimmedText) ? trimmedText : null;
    case 'checkbox':
      return parseCheckbox(trimmedText);
    case 'select':
      return collapseWhitespace(trimmedText);
    case 'multiSelect': {
      const names = parseOptionNames(trimmedText, type);
      return names.length > 0 ? names : null;
    }
    case 'number':
    case 'date': {
      const interpretations = listInterpretations(trimmedText, type);
      const interpretation = isAmbiguous(interpretations)
        ? interpretations.find(candidate => candidate.notation === notation)
        : interpretations[0];
      return interpretation?.value ?? null;
    }
  }
}
