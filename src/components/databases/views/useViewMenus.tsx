import { useState, type ReactNode } from 'react';
import { useWorkspace } from '../../../context/WorkspaceContext';
import type { DatabaseSchema, ViewKind } from '../../../domain/databases/databaseTypes';
import { getViewName, viewKindLabels, viewKinds } from '../../../domain/databases/views/viewSettings';
import type { DatabaseView } from '../../../domain/records/recordTypes';
import { useRunOperation } from '../../../hooks/core/useRunOperation';
import { useRunUndoable } from '../../../hooks/core/useRunUndoable';
import { moveRecord } from '../../../services/databases/moveRecord';
import { createView, deleteView, duplicateView, updateView } from '../../../services/databases/views';
import { shareViewAsCsv } from '../../../services/transfer/export/shareViewAsCsv';
import { MenuSheet, TextPromptSheet, type MenuItem } from '../../common';
import { viewKindIcons } from '../databaseIcons';

interface ViewMenus {
  openViewMenu(viewId: string): void;
  openNewViewMenu(): void;
  /** The open sheet, if any. The caller renders it. */
  menuSheet: ReactNode;
}

const viewKindDescriptions: Record<ViewKind, string> = {
  table: 'Rows and columns that you edit in place',
  board: 'Cards in a column for each option',
  calendar: 'Rows on the day of their date',
};

/** The sheets that add, rename, duplicate, reorder and delete views. */
export function useViewMenus({ databaseId, views }: DatabaseSchema, selectView: (viewId: string) => void): ViewMenus {
  const workspace = useWorkspace();
  const runOperation = useRunOperation();
  const runUndoable = useRunUndoable();
  const [openSheet, setOpenSheet] = useState<{ name: 'new' | 'menu' | 'rename'; viewId?: string } | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function getNewViewItems(): MenuItem[] {
    return viewKinds.map(kind => ({
      title: viewKindLabels[kind],
      subtitle: viewKindDescriptions[kind],
      icon: viewKindIcons[kind],
      onPress: () => runOperation(async () => selectView(await createView(workspace, databaseId, { kind }))),
    }));
  }

  function getViewItems(view: DatabaseView): (MenuItem | false)[] {
    const index = views.indexOf(view);
    const moveView = (targetIndex: number): void =>
      runOperation(() => moveRecord(workspace, 'view', views, view.id, targetIndex));
    return [
      { title: 'Rename', icon: 'pencil-outline', onPress: () => setOpenSheet({ name: 'rename', viewId: view.id }) },
      {
        title: 'Duplicate',
        icon: 'content-copy',
        onPress: () => runOperation(async () => selectView(await duplicateView(workspace, view))),
      },
      {
        title: 'Export as CSV',
        subtitle: 'The rows that this view shows',
        icon: 'tray-arrow-up',
        onPress: () => runOperation(() => shareViewAsCsv(workspace, view)),
      },
      index > 0 && { title: 'Move left', icon: 'arrow-left', onPress: () => moveView(index - 1) },
      index < views.length - 1 && { title: 'Move right', icon: 'arrow-right', onPress: () => moveView(index + 1) },
      views.length > 1 && {
        title: 'Delete view',
        subtitle: 'The rows stay in the database',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => runUndoable('View deleted', () => deleteView(workspace, view)),
      },
    ];
  }

  function renderSheet(): ReactNode {
    if (openSheet?.name === 'new') return <MenuSheet title="New view" items={getNewViewItems()} onClose={closeSheet} />;
    const view = views.find(({ id }) => id === openSheet?.viewId);
    if (!view) return null;
    if (openSheet?.name === 'menu')
      return <MenuSheet title={getViewName(view)} items={getViewItems(view)} onClose={closeSheet} />;
    return (
      <TextPromptSheet
        title="Rename view"
        field={{ label: 'Name', selectTextOnFocus: true }}
        initialText={getViewName(view)}
        onSubmit={name => updateView(workspace, view.id, { name })}
        onClose={closeSheet}
      />
    );
  }

  return {
    openViewMenu: viewId => setOpenSheet({ name: 'menu', viewId }),
    openNewViewMenu: () => setOpenSheet({ name: 'new' }),
    menuSheet: renderSheet(),
  };
}
