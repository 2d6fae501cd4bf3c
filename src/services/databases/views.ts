import type { ViewKind, ViewSettings } from '../../domain/databases/databaseTypes';
import { getUniqueName } from '../../domain/databases/properties';
import { assertSortCount, getViewName, viewKindLabels } from '../../domain/databases/views/viewSettings';
import { UserFacingError } from '../../domain/errors';
import { ORDER_STEP } from '../../domain/records/orderKeys';
import { createRecord, deleteRecord, updateRecord } from '../../domain/records/recordChanges';
import type { DatabaseView } from '../../domain/records/recordTypes';
import { listViews } from '../../storage/databases/schemaRepository';
import { commitUndoable, type UndoOperation } from '../workspace/commitUndoable';
import type { Workspace } from '../workspace/Workspace';

/** Adds a view after the others, under a unique name, and returns its id. */
export async function createView(
  { database, store }: Workspace,
  databaseId: string,
  settings: ViewSettings & { kind: ViewKind },
): Promise<string> {
  const views = await listViews(database, databaseId);
  const name = getUniqueName(settings.name ?? viewKindLabels[settings.kind], views);
  const order = (views.at(-1)?.order ?? 0) + ORDER_STEP;
  const change = createRecord('view', { ...settings, databaseId, name, order });
  await store.commitAction('view.create', [change]);
  return change.id;
}

export function duplicateView(workspace: Workspace, view: DatabaseView): Promise<string> {
  const { id: _id, updatedAt: _updatedAt, databaseId, ...settings } = view;
  return createView(workspace, databaseId, { ...settings, name: `${getViewName(view)} copy` });
}

export async function updateView({ store }: Workspace, viewId: string, settings: ViewSettings): Promise<void> {
  if (settings.sorts) assertSortCount(settings.sorts);
  await store.commitAction('view.update', [updateRecord('view', viewId, settings)]);
}

export async function deleteView(workspace: Workspace, view: DatabaseView): Promise<UndoOperation> {
  const views = await listViews(workspace.database, view.databaseId);
  if (views.length <= 1) throw new UserFacingError('A database needs at least one view.');
  return commitUndoable(workspace, 'view.delete', [deleteRecord('view', view.id)]);
}
