import { getCellValue } from '../../domain/databases/buildRow';
import { buildCellChange } from '../../domain/databases/databaseChanges';
import type { CellValue, DatabaseRow, DatabaseSchema, PropertyDefinition } from '../../domain/databases/databaseTypes';
import { TITLE_PROPERTY } from '../../domain/databases/properties';
import { buildViewQuery, computeViewResult, listResultRows } from '../../domain/databases/views/viewResult';
import { listVisibleProperties } from '../../domain/databases/views/viewSettings';
import { formatCalendarDay } from '../../domain/dates/formatDates';
import { buildReorderChanges } from '../../domain/records/buildReorderChanges';
import type { RecordChange } from '../../domain/records/recordChanges';
import type { DatabaseView } from '../../domain/records/recordTypes';
import { listRows } from '../../storage/databases/rowRepository';
import { listProperties } from '../../storage/databases/schemaRepository';
import { buildNewPage } from '../pages/createPage';
import type { Workspace } from '../workspace/Workspace';

export function setCellValue(
  { store }: Workspace,
  rowPageId: string,
  property: PropertyDefinition,
  value: CellValue,
): Promise<void> {
  return store.commitAction('cell.set', [buildCellChange(rowPageId, property, value)]);
}

interface RowMove {
  /** The new value of the property that groups the view. */
  cell?: { property: PropertyDefinition; value: CellValue };
  /** `groupRows` are in page order and may include the row. `gapIndex` is from 0 to their count. */
  position?: { groupRows: readonly DatabaseRow[]; gapIndex: number };
}

function buildPositionChanges(rowId: string, { groupRows, gapIndex }: Required<RowMove>['position']): RecordChange[] {
  const currentIndex = groupRows.findIndex(({ id }) => id === rowId);
  const targetIndex = currentIndex >= 0 && currentIndex < gapIndex ? gapIndex - 1 : gapIndex;
  if (groupRows.length === 0 || targetIndex === currentIndex) return [];
  return buildReorderChanges('page', groupRows, rowId, targetIndex);
}

/** Moves a row to another group, to a position in a group, or both, in one action. */
export function moveRow({ store }: Workspace, row: DatabaseRow, { cell, position }: RowMove): Promise<void> {
  const changesGroup = cell && cell.value !== getCellValue(row, cell.property.id);
  return store.commitAction('row.move', [
    ...(changesGroup ? [buildCellChange(row.id, cell.property, cell.value)] : []),
    ...(position ? buildPositionChanges(row.id, position) : []),
  ]);
}

/** Creates a row with `values`, which are keyed by property id and may include the title. Returns its page id. */
export async function createRow(
  workspace: Workspace,
  { databaseId, properties }: DatabaseSchema,
  values: Record<string, CellValue>,
): Promise<string> {
  const page = await buildNewPage(workspace, { parentId: databaseId, title: String(values[TITLE_PROPERTY.id] ?? '') });
  const cells = properties.flatMap(property => {
    const value = values[property.id] ?? null;
    return value === null ? [] : [buildCellChange(page.id, property, value)];
  });
  await workspace.store.commitAction('row.create', [page, ...cells]);
  return page.id;
}

/** Returns what `view` shows: its rows in order, and its visible properties with the title first. */
export async function readViewRows(
  { database, platform }: Workspace,
  view: DatabaseView,
): Promise<{ properties: PropertyDefinition[]; rows: DatabaseRow[] }> {
  const { databaseId } = view;
  const properties = await listProperties(database, databaseId);
  const query = buildViewQuery(view, properties, formatCalendarDay(platform.getTime()));
  const result = computeViewResult(await listRows(database, { databaseId, properties }), query);
  return { properties: [TITLE_PROPERTY, ...listVisibleProperties(view, properties)], rows: listResultRows(result) };
}
