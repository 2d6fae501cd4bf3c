import { proposeColumns, type ColumnDraft } from '../../domain/databases/columns/columnDrafts';
import { planDatabase } from '../../domain/databases/columns/planDatabase';
import { readKeyValueColumns } from '../../domain/databases/columns/readKeyValueColumns';
import type { RowPage } from '../../domain/databases/databaseTypes';
import { UserFacingError } from '../../domain/errors';
import { INBOX_PAGE_ID } from '../../domain/pages/inbox';
import { updateRecord } from '../../domain/records/recordChanges';
import { listSubPageTexts } from '../../storage/databases/rowRepository';
import { listViews } from '../../storage/databases/schemaRepository';
import { commitUndoable, type UndoOperation } from '../workspace/commitUndoable';
import type { Workspace } from '../workspace/Workspace';

export interface Conversion {
  pageId: string;
  /** In the order of each column's texts. */
  subPages: readonly RowPage[];
  columns: readonly ColumnDraft[];
  /** True when the page was a database before. Its properties, cells and views return unchanged. */
  hasEarlierSchema: boolean;
}

/** Reads the sub-pages of a page and proposes a property for each key of their `Key: value` lines. */
export async function proposeConversion({ database }: Workspace, pageId: string): Promise<Conversion> {
  const [subPages, views] = await Promise.all([listSubPageTexts(database, pageId), listViews(database, pageId)]);
  const hasEarlierSchema = views.length > 0;
  const textColumns = hasEarlierSchema ? [] : readKeyValueColumns(subPages.map(subPage => subPage.text));
  return { pageId, subPages, hasEarlierSchema, columns: proposeColumns(textColumns, 'subPages') };
}

/** Makes the page a database. The text of the page and of its sub-pages is not changed. */
export async function convertToDatabase(
  { store }: Workspace,
  { pageId, subPages, columns, hasEarlierSchema }: Conversion,
): Promise<void> {
  if (pageId === INBOX_PAGE_ID) throw new UserFacingError('The Inbox can’t become a database.');
  const plan = planDatabase(pageId, columns);
  await store.commitAction('database.convert', [
    updateRecord('page', pageId, { isDatabase: true }),
    ...(hasEarlierSchema ? [] : plan.schemaChanges),
    ...subPages.flatMap((subPage, rowIndex) => plan.buildRowChanges(rowIndex, subPage.id)),
  ]);
}

/** Shows the database as an ordinary page again. Its properties, cells and views stay stored. */
export function convertToPage(workspace: Workspace, pageId: string): Promise<UndoOperation> {
  return commitUndoable(workspace, 'database.convertToPage', [updateRecord('page', pageId, { isDatabase: false })]);
}
