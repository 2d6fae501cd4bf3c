import { sumBy } from 'es-toolkit';
import { getColumnsError, type ColumnDraft } from '../databases/columns/columnDrafts';
import { listDeckCards } from './cards/parseDeck';
import type { ImportPlan, PlannedPage } from './importTypes';

export type ContentKind = 'note' | 'page' | 'database' | 'row' | 'flashcard' | 'attachment';
export type ContentCounts = Partial<Record<ContentKind, number>>;

export function countPlannedContent({ pages, decks, attachments }: ImportPlan): ContentCounts {
  return {
    note: pages.filter(({ note, table, rowIndex }) => note && !table && rowIndex === undefined).length,
    database: pages.filter(page => page.table).length,
    row: pages.filter(page => page.rowIndex !== undefined).length,
    flashcard: sumBy(decks, deck => listDeckCards(deck).length),
    attachment: attachments.length,
  };
}

export function getConfirmedColumns({ editedColumns }: ImportPlan, page: PlannedPage): ColumnDraft[] {
  return editedColumns[page.id] ?? page.table?.columns ?? [];
}

/** Returns what the user must still decide before `plan` can be imported, or undefined when it is ready. */
export function getPlanError(plan: ImportPlan): string | undefined {
  for (const page of plan.pages.filter(({ table }) => table)) {
    const message = getColumnsError(getConfirmedColumns(plan, page));
    if (message) return page === plan.rootPage ? message : `In “${page.title}”: ${message}`;
  }
  return undefined;
}
