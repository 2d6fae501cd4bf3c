import { removeFileExtension } from '../media/fileNames';
import { createId } from '../records/recordIds';
import { getBaseName, getCommonDirectory, getDirectory } from './archivePaths';
import type { PlannedPage, ScannedNote, ScannedTable } from './importTypes';
import { listSubPageDirectories, removeNotionId } from './notes/notion';
import { joinRows } from './tables/joinRows';

interface FilePage {
  path: string;
  page: PlannedPage;
}

function buildPage(title: string, fields: Partial<PlannedPage> = {}): PlannedPage {
  return { id: createId(), title, children: [], ...fields };
}

/** A note and a table that differ only in their extension are one page: a database with its own text. */
function buildFilePages(notes: readonly ScannedNote[], tables: readonly ScannedTable[]): FilePage[] {
  const filePages = notes.map(note => ({ path: note.path, page: buildPage(note.title, { note }) }));
  const pagesByStem = new Map(filePages.map(({ path, page }) => [removeFileExtension(path), page]));
  for (const table of tables) {
    const page = pagesByStem.get(removeFileExtension(table.path));
    if (page && !page.table) page.table = table;
    else filePages.push({ path: table.path, page: buildPage(table.title, { table }) });
  }
  return filePages;
}

/** Maps each directory that is named after a file beside it to that file's page. */
function findDirectoryOwners(filePages: readonly FilePage[]): Map<string, PlannedPage> {
  const directories = new Set<string>();
  for (const { path } of filePages) {
    for (let directory = getDirectory(path); directory !== ''; directory = getDirectory(directory)) {
      directories.add(directory);
    }
  }
  const owners = new Map<string, PlannedPage>();
  for (const { path, page } of filePages) {
    const directory = listSubPageDirectories(path).find(name => directories.has(name) && !owners.has(name));
    if (directory) owners.set(directory, page);
  }
  return owners;
}

/** Every child of a database is a row, so sub-pages that match no row move to a page beside the database. */
function arrangeRows(page: PlannedPage): PlannedPage[] {
  const subPages = page.children.flatMap(arrangeRows);
  page.children = page.table ? joinRows(page.table, subPages) : subPages;
  const otherPages = page.table ? subPages.filter(subPage => subPage.rowIndex === undefined) : [];
  return otherPages.length > 0 ? [page, buildPage(`${page.title} (other pages)`, { children: otherPages })] : [page];
}

/** Returns the import's page, with a descendant for each file, directory and row. */
export function planPages(title: string, notes: readonly ScannedNote[], tables: readonly ScannedTable[]): PlannedPage {
  const rootPage = buildPage(title);
  const filePages = buildFilePages(notes, tables);
  const pagesByDirectory = findDirectoryOwners(filePages);
  pagesByDirectory.set(getCommonDirectory(filePages.map(({ path }) => path)), rootPage);

  function attachPage(path: string, page: PlannedPage): void {
    const directory = getDirectory(path);
    let parent = pagesByDirectory.get(directory);
    if (!parent) {
      parent = buildPage(removeNotionId(getBaseName(directory)));
      pagesByDirectory.set(directory, parent);
      attachPage(directory, parent);
    }
    parent.children.push(page);
  }

  for (const { path, page } of filePages) attachPage(path, page);
  arrangeRows(rootPage);
  return rootPage;
}

export function flattenPages(page: PlannedPage): PlannedPage[] {
  return [page, ...page.children.flatMap(flattenPages)];
}

export function isContainerPage({ note, table, rowIndex }: PlannedPage): boolean {
  return !note && !table && rowIndex === undefined;
}
