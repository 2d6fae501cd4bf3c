import { updateRecord } from '../../domain/records/recordChanges';
import type { Page } from '../../domain/records/recordTypes';
import type { Workspace } from '../workspace/Workspace';

export function updatePage(
  { store }: Workspace,
  pageId: string,
  fields: Partial<Pick<Page, 'title' | 'icon' | 'isPinned' | 'tags'>>,
): Promise<void> {
  return store.commitAction('page.update', [updateRecord('page', pageId, fields)]);
}
