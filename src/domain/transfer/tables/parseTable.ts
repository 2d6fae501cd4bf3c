import { isEqual } from 'es-toolkit';
import { proposeColumns, type ColumnDraft, type TextColumn } from '../../databases/columns/columnDrafts';
import { TITLE_PROPERTY } from '../../databases/properties';
import { UserFacingError } from '../../errors';
import { formatCount } from '../../text/formatCount';
import { truncateToLine } from '../../text/truncateToLine';
import { MAX_COLUMN_COUNT, MAX_FIELD_LENGTH } from '../importLimits';
import type { ParsedTable } from '../importTypes';
import { removeRelationTargets } from '../notes/notion';
import { unescapeFormula } from './formatCsv';
import { getFilledWidth, type DelimitedText } from './parseDelimitedText';

const ROW_EXCERPT_LENGTH = 30;

function assertRowFits(row: readonly string[], columnCount: number): void {
  const describeRow = (): string => `The row “${truncateToLine(row.join(' '), ROW_EXCERPT_LENGTH)}”`;
  if (getFilledWidth(row) > columnCount) {
    throw new UserFacingError(
      `${describeRow()} has ${getFilledWidth(row)} cells, but the header has ${columnCount}. ` +
        'Put quotation marks around text that contains the separator.',
    );
  }
  if (row.some(cell => cell.length > MAX_FIELD_LENGTH)) {
    throw new UserFacingError(
      `${describeRow()} has a cell of more than ${formatCount(MAX_FIELD_LENGTH, 'character')}.`,
    );
  }
}

function readColumns([header = [], ...otherRows]: readonly string[][], isNotion: boolean): TextColumn[] {
  if (getFilledWidth(header) > MAX_COLUMN_COUNT) {
    throw new UserFacingError(`This file has more than ${formatCount(MAX_COLUMN_COUNT, 'column')}.`);
  }
  const names = header.slice(0, MAX_COLUMN_COUNT);
  // Concatenated files repeat their header.
  const bodyRows = otherRows.filter(row => names.length === 1 || !isEqual(row, header));
  for (const row of bodyRows) assertRowFits(row, names.length);

  const cleanCell = isNotion ? removeRelationTargets : unescapeFormula;
  return names
    .map((name, index) => ({ name: cleanCell(name), texts: bodyRows.map(row => cleanCell(row[index] ?? '')) }))
    .filter(({ name, texts }) => name !== '' || texts.some(Boolean));
}

/** Prefers a column named Title or Name, then a text column that is the first or has no empty cell. */
function findTitleColumn(columns: readonly ColumnDraft[]): ColumnDraft | undefined {
  const textColumns = columns.filter(
    ({ type, texts }, index) => type === 'text' && (index === 0 || texts.every(Boolean)),
  );
  return columns.find(({ name }) => /^(?:title|name)$/i.test(name)) ?? textColumns[0];
}

/** Without a title column, the first column names the rows and also stays a typed property. */
export function parseTable({ annotations, rows }: DelimitedText, isNotion: boolean): ParsedTable {
  const columns = proposeColumns(readColumns(rows, isNotion), 'file');
  const titleColumn = isNotion ? columns[0] : findTitleColumn(columns);
  return {
    annotations,
    titleColumnName: (titleColumn ?? TITLE_PROPERTY).name,
    rowTitles: (titleColumn ?? columns[0])?.texts.map(text => text.replaceAll('\n', ' ')) ?? [],
    columns: columns.filter(column => column !== titleColumn),
  };
}
