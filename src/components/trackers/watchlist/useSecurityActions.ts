import type { Tracked } from '../../../domain/records/recordTypes';
import type { SecurityReference } from '../../../domain/trackers/marketTypes';
import { useRunOperation } from '../../../hooks/core/useRunOperation';
import { useRunUndoable } from '../../../hooks/core/useRunUndoable';
import { openPage } from '../../../navigation/navigator';
import { ensureNotesPage } from '../../../services/trackers/securityPages';
import { removeTracked } from '../../../services/trackers/watchlist';
import type { MenuItem } from '../../common';

interface SecurityActions {
  buildNotesItem(security: SecurityReference): MenuItem;
  buildRemoveItem(tracked: Tracked): MenuItem;
}

export function useSecurityActions(): SecurityActions {
  const runOperation = useRunOperation();
  const runUndoable = useRunUndoable();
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
      onPress: () => runUndoable(`${symbol} removed`, workspace => removeTracked(workspace, id)),
    }),
  };
}
