import { flattenPageTree, type PageTreeRow } from '../../domain/pages/flattenPageTree';
import { listChildPages, listRootPages } from '../../storage/pages/pageTreeRepository';
import type { Workspace } from '../workspace/Workspace';

/** Reads only the root pages and the children of `expandedPageIds`. */
export async function readPageTree(
  { database }: Workspace,
  expandedPageIds: readonly string[],
): Promise<PageTreeRow[]> {
  const [rootPages, childPages] = await Promise.all([
    listRootPages(database),
    listChildPages(database, expandedPageIds),
  ]);
  return flattenPageTree(rootPages, childPages);
}
