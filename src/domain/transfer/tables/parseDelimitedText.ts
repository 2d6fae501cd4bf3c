import { countBy, maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { UserFacingError } from '../../errors';
import { formatCount } from '../../text/formatCount';
import { MAX_ROW_COUNT } from '../importLimits';

export interface DelimitedText {
  /** The rows that are not part of the table, such as a title, with their cells joined. */
  annotations: string[];
  rows: string[][];
}

/** In order of preference: a comma is the most likely to be part of a value. */
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_ROW_COUNT = 50;
/** The header is the first row in which more than this share of the cells is filled. */
const MIN_HEADER_SHARE = 2 / 3;
const CODE_FENCE_PATTERN = /^```\w*(?=\n)|\n```\s*$/g;
const EXCEL_DELIMITER_PATTERN = /^"?sep=(.)"?(?=\n)/i;

/** Returns the most frequent of `widths`, the greater on a tie. */
function getModalWidth(widths: readonly number[]): number {
  const counts = countBy(widths, width => width);
  return (
    maxBy(
      [...widths].sort((left, right) => right - left),
      width => counts[width] ?? 0,
    ) ?? 0
  );
}

export function joinCells(row: readonly string[]): string {
  return row.filter(Boolean).join(' ');
}

/** Returns the number of cells up to the last filled one. */
export function getFilledWidth(row: readonly string[]): number {
  return row.map(cell => cell !== '').lastIndexOf(true) + 1;
}

/**
 * Returns the delimiter that gives the most rows of equal width. Papa Parse's own guess misreads, without an error, a
 * two-column file with a title or a short row, and a semicolon file with a title and decimal commas in two columns.
 */
function chooseDelimiter(text: string): string {
  const candidates = DELIMITERS.map(delimiter => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: SAMPLE_ROW_COUNT, skipEmptyLines: 'greedy' });
    const width = getModalWidth(data.map(row => row.length).filter(length => length > 1));
    const rowCount = data.filter(row => row.length === width).length;
    const splitRowCount = data.filter(row => row.length > 1).length;
    return { delimiter, score: splitRowCount * 2 >= data.length ? rowCount - 1 / width : 0 };
  });
  return (
    maxBy(
      candidates.filter(({ score }) => score > 0),
      ({ score }) => score,
    )?.delimiter ?? ','
  );
}

/** Returns the rows that have any text, with trimmed cells. */
export function parseRows(text: string, delimiter: string = chooseDelimiter(text)): string[][] {
  const rows: string[][] = [];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    skipEmptyLines: 'greedy',
    step({ data, errors: [error] }) {
      if (error) {
        const lineNumber = text.slice(0, error.index).split('\n').length;
        throw new UserFacingError(`Line ${lineNumber} has a quotation mark that isn’t closed at the end of its cell.`);
      }
      if (rows.length > MAX_ROW_COUNT) {
        throw new UserFacingError(`This file has more than ${formatCount(MAX_ROW_COUNT, 'row')}. Split it in parts.`);
      }
      rows.push(data.map(cell => cell.trim()));
    },
  });
  return rows;
}

export function parseDelimitedText(text: string): DelimitedText {
  const [directive = '', delimiter] = EXCEL_DELIMITER_PATTERN.exec(text) ?? [];
  const rows = parseRows(text.slice(directive.length).replace(CODE_FENCE_PATTERN, ''), delimiter);
  if (rows.length === 0) throw new UserFacingError('This file is empty.');

  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  // The first cell always counts, because an index column has no name.
  const cellCounts = sampleRows.map(row => row.slice(1).filter(Boolean).length + 1);
  const fullCellCount = Math.min(Math.max(...cellCounts), getModalWidth(sampleRows.map(row => row.length)));
  const startIndex = cellCounts.findIndex(count => count > fullCellCount * MIN_HEADER_SHARE);
  return {
    annotations: rows.slice(0, startIndex).map(joinCells),
    rows: rows.slice(startIndex),
  };
}
