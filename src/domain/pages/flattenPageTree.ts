import { groupBy } from 'es-toolkit';
import type { Page } from '../records/recordTypes';

export interface PageSummary extends Pick<
  Page,
  'id' | 'parentId' | 'title' | 'icon' | 'isDatabase' | 'isPinned' | 'order'
> {
  childCount: number;
}

export interface PageTreeRow {
  page: PageSummary;
  depth: number;
  isExpanded: boolean;
}

/** Returns the visible rows in depth-first order. `childPages` are the sorted children of the expanded pages. */
export function flattenPageTree(rootPages: readonly PageSummary[], childPages: readonly PageSummary[]): PageTreeRow[] {
  const rootIds = new Set(rootPages.map(page => page.id));
  // A member of a parent cycle is both a root and a child; it is listed once, as a root.
  const childrenByParent = groupBy(
    childPages.filter(page => !rootIds.has(page.id)),
    page => page.parentId ?? '',
  );
  const rows: PageTreeRow[] = [];

  function appendPages(pages: readonly PageSummary[], depth: number): void {
    for (const page of pages) {
      const children = childrenByParent[page.id];
      rows.push({ page, depth, isExpanded: children !== undefined });
      if (children) appendPages(children, depth + 1);
    }
  }

  appendPages(rootPages, 0);
  return rows;
}
