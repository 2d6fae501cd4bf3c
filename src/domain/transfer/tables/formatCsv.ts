import Papa from 'papaparse';
import { getCellValue } from '../../databases/buildRow';
import type { DatabaseRow, PropertyDefinition } from '../../databases/databaseTypes';
import { formatCellText } from '../../databases/values/formatCell';

/** Papa Parse's default pattern misses a cell of several lines. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;
/** Excel reads a CSV as UTF-8 only when it starts with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Removes the apostrophe that `formatCsv` puts before text that a spreadsheet would evaluate. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/** A number stays a number, so that a negative one is not escaped as a formula. */
export function getExportedValue(row: DatabaseRow, property: PropertyDefinition): string | number {
  const value = getCellValue(row, property.id);
  return typeof value === 'number' ? value : formatCellText(value, property);
}

export function formatCsv(properties: readonly PropertyDefinition[], rows: readonly DatabaseRow[]): string {
  const header = properties.map(property => property.name);
  const body = rows.map(row => properties.map(property => getExportedValue(row, property)));
  return `${BYTE_ORDER_MARK}${Papa.unparse([header, ...body], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
