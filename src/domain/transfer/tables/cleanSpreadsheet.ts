import { listInterpretations } from '../../databases/values/parseValue';
import { addDays } from '../../dates/addDays';
import { joinCells, type DelimitedText } from './parseDelimitedText';

const TOTAL_LABEL_PATTERN = /^(?:grand )?totals?:?$/i;
const UNIT_PATTERN = /^\D{1,8}$/;
const DATE_COLUMN_PATTERN = /(?:^|[\s_])date(?:$|[\s_])/i;
/** The serial numbers of the years 1954 to 2064. */
const DATE_SERIAL_PATTERN = /^[2-5]\d{4}(?:[.,]\d+)?$/;
const DATE_SERIAL_EPOCH = '1899-12-30';

function isNumber(text: string): boolean {
  return listInterpretations(text, 'number').length > 0;
}

function isTotalRow([label = '', ...cells]: readonly string[]): boolean {
  return TOTAL_LABEL_PATTERN.test(label) && cells.filter(Boolean).every(isNumber);
}

/** True for a row with no first cell, whose other cells are short labels above numbers. */
function isUnitsRow(row: readonly string[], nextRow: readonly string[]): boolean {
  return (
    row[0] === '' &&
    row.every((cell, index) => cell === '' || (UNIT_PATTERN.test(cell) && isNumber(nextRow[index] ?? '')))
  );
}

function convertDateSerials(header: readonly string[], rows: string[][]): string[][] {
  const isSerialColumn = header.map(
    (name, index) =>
      DATE_COLUMN_PATTERN.test(name) && rows.every(row => !row[index] || DATE_SERIAL_PATTERN.test(row[index])),
  );
  return rows.map(row =>
    row.map((cell, index) =>
      cell !== '' && isSerialColumn[index] ? addDays(DATE_SERIAL_EPOCH, parseInt(cell, 10)) : cell,
    ),
  );
}

/** Moves a sheet's units and total rows to its annotations, and writes unformatted date cells as days. */
export function cleanSpreadsheet({ annotations, rows: [header = [], ...rows] }: DelimitedText): DelimitedText {
  const [firstRow = [], secondRow = []] = rows;
  const unitsRows = isUnitsRow(firstRow, secondRow) ? rows.splice(0, 1) : [];
  const totalRows = rows.length > 1 && isTotalRow(rows.at(-1) ?? []) ? rows.splice(-1) : [];
  return {
    annotations: [...annotations, ...[...unitsRows, ...totalRows].map(joinCells)],
    rows: [header, ...convertDateSerials(header, rows)],
  };
}
