import { groupBy } from 'es-toolkit';
import { removeFileExtension } from '../media/fileNames';
import { getPageTitle } from '../pages/pageText';
import { compareByOrder } from '../records/orderKeys';
import type { Page } from '../records/recordTypes';
import { joinPath } from './archivePaths';

export interface ExportedPage {
  page: Page;
  /** The path without an extension, which is also the directory of the sub-pages. */
  stem: string;
}

/** Returns `pages` by id, in tree order. A page whose parent is not among them is at the top of the archive. */
export function planExportPaths(
  pages: readonly Page[],
  allocateName: (fileName: string) => string,
): Map<string, ExportedPage> {
  const sortedPages = [...pages].sort(compareByOrder);
  const pageIds = new Set<string | null>(pages.map(page => page.id));
  const childrenByParentId = groupBy(sortedPages, page => page.parentId ?? '');
  const exportedPages = new Map<string, ExportedPage>();

  function addPage(page: Page, directory: string): void {
    if (exportedPages.has(page.id)) return;
    const stem = joinPath(directory, removeFileExtension(allocateName(`${getPageTitle(page)}.md`)));
    exportedPages.set(page.id, { page, stem });
    for (const child of childrenByParentId[page.id] ?? []) addPage(child, stem);
  }

  // The second pass reaches pages in a cycle, which moves on two devices can form until the next sync.
  for (const page of [...sortedPages.filter(({ parentId }) => !pageIds.has(parentId)), ...sortedPages])
    addPage(page, '');
  return exportedPages;
}
