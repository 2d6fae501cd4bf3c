import type { LinkedPage } from '../../domain/inline/bindings';
import { getPageTitle } from '../../domain/pages/pageText';
import { deleteRecord } from '../../domain/records/recordChanges';
import { showUndoToast } from '../../hooks/core/toasts';
import { useRunExclusiveOperation } from '../../hooks/core/useRunExclusiveOperation';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { openPage } from '../../navigation/navigator';
import { appendPageLink, createMissingPage } from '../../services/graph/closeGaps';
import type { Workspace } from '../../services/workspace/Workspace';

interface GapActions {
  createPage(title: string): void;
  linkPages(pageId: string, targetPage: LinkedPage): void;
}

export function useGapActions(refreshGaps: () => Promise<unknown>): GapActions {
  const runOperation = useRunOperation();
  const runExclusiveOperation = useRunExclusiveOperation();

  /** Taps are ignored until the list is refreshed, so that a double tap acts once. */
  function runAction(action: (workspace: Workspace) => Promise<void>): void {
    runExclusiveOperation(workspace => action(workspace).then(refreshGaps));
  }

  function removeLink(blockId: string): void {
    runOperation(({ store }) => store.commitAction('block.delete', [deleteRecord('block', blockId)]).then(refreshGaps));
  }

  return {
    createPage: title => runAction(async workspace => openPage(await createMissingPage(workspace, title))),
    linkPages: (pageId, targetPage) =>
      runAction(async workspace => {
        const blockId = await appendPageLink(workspace, pageId, targetPage);
        showUndoToast(`Linked to “${getPageTitle(targetPage)}”`, () => removeLink(blockId));
      }),
  };
}
