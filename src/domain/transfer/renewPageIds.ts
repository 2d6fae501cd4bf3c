import { createId } from '../records/recordIds';
import type { ImportPlan, PlannedPage } from './importTypes';
import { flattenPages } from './planPages';

/** Returns `plan` with a new id for each page, so that it can run again beside the pages of a failed attempt. */
export function renewPageIds(plan: ImportPlan): ImportPlan {
  const editedColumns: ImportPlan['editedColumns'] = {};

  function renewPage(page: PlannedPage): PlannedPage {
    const id = createId();
    const columns = plan.editedColumns[page.id];
    if (columns) editedColumns[id] = columns;
    return { ...page, id, children: page.children.map(renewPage) };
  }

  const rootPage = renewPage(plan.rootPage);
  return { ...plan, rootPage, pages: flattenPages(rootPage), editedColumns };
}
