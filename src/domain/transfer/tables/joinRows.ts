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

function getLinesKey(text: string): string {
  return text.split('\n').sort().join('\n').trim();
}

/** Groups the notes among `pages` that are not rows yet. */
function groupUnjoinedNotes(
  pages: readonly PlannedPage[],
  getKey: (page: PlannedPage) => string,
): Map<string, Set<PlannedPage>> {
  const pagesByKey = new Map<string, Set<PlannedPage>>();
  for (const page of pages.filter(({ note, rowIndex }) => note && rowIndex === undefined)) {
    const key = getKey(page);
    if (key !== '') pagesByKey.set(key, (pagesByKey.get(key) ?? new Set<PlannedPage>()).add(page));
  }
  return pagesByKey;
}

/** Returns a page for each row: the note among `subPages` with the row's title or values, or else a new page. */
export function joinRows(table: ParsedTable, subPages: readonly PlannedPage[]): PlannedPage[] {
  function takeBestMatch(candidates: Set<PlannedPage> | undefined, rowIndex: number): PlannedPage | undefined {
    if (!candidates) return undefined;
    const lines = listPropertyLines(table, rowIndex);
    const page = maxBy([...candidates], candidate => scoreMatch(candidate, lines));
    if (page) candidates.delete(Object.assign(page, { rowIndex }));
    return page;
  }

  const notesByTitle = groupUnjoinedNotes(subPages, page => getTitleKey(page.title));
  const titleMatches = table.rowTitles.map((title, rowIndex) =>
    takeBestMatch(notesByTitle.get(getTitleKey(title)), rowIndex),
  );

  // Notion titles a page "@Yesterday" where its CSV has the date, so the remaining rows match by their values.
  const notesByLines = groupUnjoinedNotes(subPages, page => getLinesKey(page.note?.propertyText ?? ''));
  return table.rowTitles.map((title, rowIndex) => {
    if (titleMatches[rowIndex]) return titleMatches[rowIndex];
    const key = notesByLines.size === 0 ? '' : getLinesKey(listPropertyLines(table, rowIndex).join('\n'));
    const page = takeBestMatch(notesByLines.get(key), rowIndex) ?? { id: createId(), children: [], rowIndex };
    return Object.assign(page, { title });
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
