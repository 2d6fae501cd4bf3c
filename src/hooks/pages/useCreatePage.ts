import { openScreen } from '../../navigation/navigator';
import { createPage } from '../../services/pages/createPage';
import { useRunExclusiveOperation } from '../core/useRunExclusiveOperation';
import { useSetPageExpanded } from './usePageTree';

/** Returns a function that creates a page, under `parentId` when it is given, and opens it. */
export function useCreatePage(): (parentId?: string) => void {
  const runExclusiveOperation = useRunExclusiveOperation();
  const setPageExpanded = useSetPageExpanded();
  return parentId =>
    runExclusiveOperation(async workspace => {
      const pageId = await createPage(workspace, { parentId });
      if (parentId) setPageExpanded(parentId, true);
      openScreen('Page', { pageId, isNew: true });
    });
}
