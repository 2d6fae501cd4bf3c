import { useCallback, useState, type ReactNode } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { DatabaseRow, PropertyDefinition } from '../../domain/databases/databaseTypes';
import type { RowGroup } from '../../domain/databases/views/viewResult';
import { getPageTitle } from '../../domain/pages/pageText';
import type { DatabaseView } from '../../domain/records/recordTypes';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useRunUndoable } from '../../hooks/core/useRunUndoable';
import { openPage } from '../../navigation/navigator';
import { moveRow } from '../../services/databases/rows';
import { trashPage } from '../../services/pages/trash';
import { updatePage } from '../../services/pages/updatePage';
import { MenuSheet, TextPromptSheet, type MenuItem } from '../common';
import { CellEditorSheet } from './cells/CellEditorSheet';
import { viewKindIcons } from './databaseIcons';

interface RowMenu {
  /** The same function on every render, so that rows can be memoized. */
  openRowMenu(row: DatabaseRow): void;
  /** The open sheet, if any. The caller renders it. */
  menuSheet: ReactNode;
}

type SheetName = 'menu' | 'move' | 'rename';

export function useRowMenu(
  { kind, databaseId, sorts }: DatabaseView,
  groupProperty: PropertyDefinition | undefined,
  groups: readonly RowGroup[],
): RowMenu {
  const workspace = useWorkspace();
  const runOperation = useRunOperation();
  const runUndoable = useRunUndoable();
  const [openSheet, setOpenSheet] = useState<{ name: SheetName; row: DatabaseRow } | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const openRowMenu = useCallback(
    (row: DatabaseRow) => {
      workspace.platform.playHaptic('selection');
      setOpenSheet({ name: 'menu', row });
    },
    [workspace],
  );

  /** Rows have a manual order only in a view without sorts. */
  function getReorderItems(row: DatabaseRow): (MenuItem | false)[] {
    const isRow = ({ id }: DatabaseRow): boolean => id === row.id;
    const groupRows = groups.find(({ rows }) => rows.some(isRow))?.rows;
    if (!groupRows || sorts.length > 0) return [];
    const index = groupRows.findIndex(isRow);
    const moveToGap = (gapIndex: number): void =>
      runOperation(() => moveRow(workspace, row, { position: { groupRows, gapIndex } }));
    return [
      index > 0 && { title: 'Move up', icon: 'arrow-up', onPress: () => moveToGap(index - 1) },
      index < groupRows.length - 1 && { title: 'Move down', icon: 'arrow-down', onPress: () => moveToGap(index + 2) },
    ];
  }

  function getItems(row: DatabaseRow): (MenuItem | false)[] {
    return [
      { title: 'Open', icon: 'file-document-outline', onPress: () => openPage(row.id) },
      kind !== 'table' && {
        title: kind === 'board' ? 'Move to another column' : 'Move to another day',
        icon: viewKindIcons[kind],
        onPress: () => setOpenSheet({ name: 'move', row }),
      },
      ...getReorderItems(row),
      { title: 'Rename', icon: 'pencil-outline', onPress: () => setOpenSheet({ name: 'rename', row }) },
      {
        title: 'Move to trash',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => runUndoable('Moved to the trash', () => trashPage(workspace, row.id)),
      },
    ];
  }

  function renderSheet(name: SheetName, row: DatabaseRow): ReactNode {
    switch (name) {
      case 'menu':
        return <MenuSheet title={getPageTitle(row)} items={getItems(row)} onClose={closeSheet} />;
      case 'move':
        return (
          groupProperty && (
            <CellEditorSheet databaseId={databaseId} row={row} property={groupProperty} onClose={closeSheet} />
          )
        );
      case 'rename':
        return (
          <TextPromptSheet
            title="Rename row"
            field={{ label: 'Title', selectTextOnFocus: true }}
            initialText={row.title}
            onSubmit={title => updatePage(workspace, row.id, { title })}
            onClose={closeSheet}
          />
        );
    }
  }

  return { openRowMenu, menuSheet: openSheet && renderSheet(openSheet.name, openSheet.row) };
}
