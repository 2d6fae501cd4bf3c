import { maxBy } from 'es-toolkit';
import type { ColumnDraft } from '../../databases/columns/columnDrafts';
import { getNameKey } from '../../databases/properties';
import { escapeInline } from '../../inline/parseInline';
import { getPageTitle } from '../../pages/pageText';
import { createId } from '../../records/recordIds';
import type { ParsedTable, PlannedPage } from '../importTypes';
import { formatPropertyLine } from '../notes/parseNote';

function getTitleKey(title: string): string {
  return getNameKey(getPageTitle({ title }));
}

function listPropertyLines({ columns }: ParsedTable, rowIndex: number): string[] {
  return columns.flatMap(({ name, texts }) => (texts[rowIndex] ? formatPropertyLine(name, texts[rowIndex]) : []));
}

/** Counts the `lines` that the page's note has. Among equal counts, the note with the least other text scores higher. */
function scoreMatch({ note }: PlannedPage, lines: readonly string[]): number {
  const text = `\n${note?.propertyText}\n`;
  return lines.filter(line => text.includes(`\n${line}\n`)).length + 1 / text.length;
}

/** Returns a page for each row: the note among `subPages` with the row's title and values, or else a new page. */
export function joinRows(table: ParsedTable, subPages: readonly PlannedPage[]): PlannedPage[] {
  const candidatesByTitle = new Map<string, Set<PlannedPage>>();
  for (const page of subPages.filter(({ note }) => note)) {
    const key = getTitleKey(page.title);
    candidatesByTitle.set(key, (candidatesByTitle.get(key) ?? new Set<PlannedPage>()).add(page));
  }

  return table.rowTitles.map((title, rowIndex) => {
    const candidates = candidatesByTitle.get(getTitleKey(title));
    const lines = candidates && candidates.size > 1 ? listPropertyLines(table, rowIndex) : [];
    const page = maxBy([...(candidates ?? [])], candidate => scoreMatch(candidate, lines));
    if (!page) return { id: createId(), title, children: [], rowIndex };
    candidates?.delete(page);
    page.rowIndex = rowIndex;
    return page;
  });
}

/**
 * Returns the text of a row's page. It drops the lines of `markdown` that repeat a cell of `table`, and adds a line for
 * each text that does not fit the type in `confirmedColumns`.
 */
export function buildRowMarkdown(
  markdown: string,
  table: ParsedTable,
  confirmedColumns: readonly ColumnDraft[],
  rowIndex: number,
): string {
  let body = `\n${markdown}\n`;
  if (markdown !== '') for (const line of listPropertyLines(table, rowIndex)) body = body.replace(`\n${line}\n`, '\n');
  const invalidLines = confirmedColumns
    .filter(column => column.isIncluded && column.invalidRowIndexes.includes(rowIndex))
    .map(({ name, texts }) => formatPropertyLine(name, escapeInline(texts[rowIndex] ?? '')));
  return [...invalidLines, body].join('\n\n');
}
