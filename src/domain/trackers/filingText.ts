import { chunk, clamp, median, unzip } from 'es-toolkit';
import { CELL_SEPARATOR } from './filings';

export type FilingPart = { kind: 'paragraph' | 'subheading'; text: string } | { kind: 'table'; rows: string[][] };

export interface FilingColumn {
  isNumeric: boolean;
  /** The least width, in characters. */
  minLength: number;
  /** The length of a typical cell, by which the columns share any further width. */
  typicalLength: number;
}

const SUBHEADING_PATTERN = /^[A-Z][^.:;]{2,70}$/;
/** Filings lay out a list item as a row of two cells. */
const LIST_MARKER_PATTERN = /^([•●▪◦·]|\(\w\)) \| (?=[^|\n]*$)/gm;
const FIGURE_PATTERN = /^[$€£¥(\d—–-][^a-z]*$/i;
/** A table is one item of a virtualized list, and a fund's schedule can have thousands of rows. */
const MAX_TABLE_ROW_COUNT = 80;
const MIN_COLUMN_LENGTH = 2;
/** Longer text wraps. */
const MAX_COLUMN_LENGTH = 20;

function parseLines(lines: readonly string[]): FilingPart[] {
  if (!lines[0]?.includes(CELL_SEPARATOR)) {
    return lines.map(text => ({ kind: SUBHEADING_PATTERN.test(text) ? 'subheading' : 'paragraph', text }));
  }
  const allRows = lines.map(line => line.split(CELL_SEPARATOR));
  return chunk(allRows, MAX_TABLE_ROW_COUNT).map(rows => ({ kind: 'table', rows }));
}

/** Splits the text of a section for reading. Consecutive lines with the same number of cells are one table. */
export function parseFilingText(text: string): FilingPart[] {
  const lineGroups: string[][] = [];
  let previousCellCount = 0;
  for (const line of text.replace(LIST_MARKER_PATTERN, '$1 ').split('\n')) {
    const cellCount = line.split(CELL_SEPARATOR).length;
    if (cellCount !== previousCellCount) lineGroups.push([]);
    lineGroups.at(-1)?.push(line);
    previousCellCount = cellCount;
  }
  return lineGroups.flatMap(parseLines);
}

export function measureColumns(rows: string[][]): FilingColumn[] {
  return unzip(rows).map((cells, index) => {
    const filledCells = cells.filter(Boolean);
    const wordLengths = filledCells.flatMap(cell => cell.split(' ')).map(word => word.length);
    const longestWordLength = wordLengths.reduce((maxLength, length) => Math.max(maxLength, length), 0);
    const typicalLength = median(filledCells.map(cell => cell.length)) || 0;
    const figureCount = filledCells.filter(cell => FIGURE_PATTERN.test(cell)).length;
    return {
      isNumeric: index > 0 && figureCount * 2 >= filledCells.length,
      minLength: clamp(Math.max(longestWordLength, typicalLength / 2), MIN_COLUMN_LENGTH, MAX_COLUMN_LENGTH),
      typicalLength,
    };
  });
}
