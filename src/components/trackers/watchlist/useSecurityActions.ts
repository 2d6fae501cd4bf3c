import type { Tracked } from '../../../domain/records/recordTypes';
import type { SecurityReference } from '../../../domain/trackers/marketTypes';
import { showUndoToast } from '../../../hooks/core/toasts';
import { useRunOperation } from '../../../hooks/core/useRunOperation';
import { openPage } from '../../../navigation/navigator';
import { ensureNotesPage } from '../../../services/trackers/securityPages';
import { removeTracked, restoreTracked } from '../../../services/trackers/watchlist';
import type { MenuItem } from '../../common';

interface SecurityActions {
  buildNotesItem(security: SecurityReference): MenuItem;
  buildRemoveItem(tracked: Tracked): MenuItem;
}

export function useSecurityActions(): SecurityActions {
  const runOperation = useRunOperation();
  return {
    buildNotesItem: security => ({
      title: 'Open notes',
      icon: 'file-document-edit-outline',
      onPress: () => runOperation(async workspace => openPage(await ensureNotesPage(workspace, security))),
    }),
    buildRemoveItem: ({ id, symbol }) => ({
      title: 'Remove from watchlist',
      icon: 'minus-circle-outline',
      isDestructive: true,
      onPress: () =>
        runOperation(async workspace => {
          await removeTracked(workspace, id);
          showUndoToast(`${symbol} removed`, () => runOperation(() => restoreTracked(workspace, id)));
        }),
    }),
  };
}
