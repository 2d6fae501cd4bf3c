import { openScreen } from '../../navigation/navigator';
import { createPage } from '../../services/pages/createPage';
import { useRunOperation } from '../core/useRunOperation';
import { useSetPageExpanded } from './usePageTree';

/** Returns a function that creates a page, under `parentId` when it is given, and opens it. */
export function useCreatePage(): (parentId?: string) => void {
  const runOperation = useRunOperation();
  const setPageExpanded = useSetPageExpanded();
  return parentId =>
    runOperation(async workspace => {
      const pageId = await createPage(workspace, { parentId });
      if (parentId) setPageExpanded(parentId, true);
      openScreen('Page', { pageId, isNew: true });
    });
}
