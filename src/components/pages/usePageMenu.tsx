import { compact } from 'es-toolkit';
import { useState, type ComponentType, type ReactNode } from 'react';
import type { IconName } from '../../constants/icons';
import { useWorkspace } from '../../context/WorkspaceContext';
import { INBOX_PAGE_ID } from '../../domain/pages/inbox';
import { getPageTitle } from '../../domain/pages/pageText';
import type { Page } from '../../domain/records/recordTypes';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useRunUndoable } from '../../hooks/core/useRunUndoable';
import { useCreatePage } from '../../hooks/pages/useCreatePage';
import { useSetPageExpanded } from '../../hooks/pages/usePageTree';
import { movePage } from '../../services/pages/movePage';
import { trashPage } from '../../services/pages/trash';
import { updatePage } from '../../services/pages/updatePage';
import { MenuSheet, TextPromptSheet, type MenuItem } from '../common';
import { PageIconSheet } from './PageIconSheet';
import { PagePickerSheet } from './PagePickerSheet';

export type MenuPage = Pick<Page, 'id' | 'parentId' | 'title' | 'icon' | 'isDatabase' | 'isPinned'>;

export type PageMenuItem = MenuItem & { title: string; icon: IconName; group?: string };

export interface PageMenuSheetProps {
  title: string;
  items: readonly PageMenuItem[];
  onClose(): void;
}

interface PageMenuOptions {
  /** Items of the calling screen, listed before "Move to trash". */
  getExtraItems?(page: MenuPage): (PageMenuItem | false)[];
  /** Replaces the plain list of items. */
  Menu?: ComponentType<PageMenuSheetProps>;
  onTrashed?(): void;
}

interface PageMenu {
  openMenu(page: MenuPage): void;
  /** The open sheet, if any. The calling screen renders it. */
  menuSheet: ReactNode;
}

type SheetName = 'menu' | 'rename' | 'icon' | 'move';

/** The actions that every page has, with the sheets that they open. */
export function usePageMenu({ getExtraItems, Menu = MenuSheet, onTrashed }: PageMenuOptions = {}): PageMenu {
  const workspace = useWorkspace();
  const runOperation = useRunOperation();
  const runUndoable = useRunUndoable();
  const createPage = useCreatePage();
  const setPageExpanded = useSetPageExpanded();
  const [openSheet, setOpenSheet] = useState<{ name: SheetName; page: MenuPage } | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function moveToParent(page: MenuPage, parentId: string | null): void {
    runUndoable('Page moved', async () => {
      await movePage(workspace, page.id, parentId);
      if (parentId) setPageExpanded(parentId, true);
      return () => movePage(workspace, page.id, page.parentId);
    });
  }

  function moveToTrash(page: MenuPage): void {
    runUndoable('Moved to the trash', async () => {
      const undoTrashing = await trashPage(workspace, page.id);
      onTrashed?.();
      return undoTrashing;
    });
  }

  function getItems(page: MenuPage): (PageMenuItem | false)[] {
    const extraItems = getExtraItems?.(page) ?? [];
    if (page.id === INBOX_PAGE_ID) return extraItems;
    return [
      { title: 'Add a sub-page', icon: 'file-plus-outline', onPress: () => createPage(page.id) },
      { title: 'Rename', icon: 'pencil-outline', onPress: () => setOpenSheet({ name: 'rename', page }) },
      { title: 'Change icon', icon: 'shape-outline', onPress: () => setOpenSheet({ name: 'icon', page }) },
      {
        title: page.isPinned ? 'Unpin' : 'Pin to sidebar',
        icon: page.isPinned ? 'pin-off-outline' : 'pin-outline',
        onPress: () => runOperation(() => updatePage(workspace, page.id, { isPinned: !page.isPinned })),
      },
      { title: 'Move to…', icon: 'file-move-outline', onPress: () => setOpenSheet({ name: 'move', page }) },
      ...extraItems,
      { title: 'Move to trash', icon: 'trash-can-outline', isDestructive: true, onPress: () => moveToTrash(page) },
    ];
  }

  function renderSheet(name: SheetName, page: MenuPage): ReactNode {
    switch (name) {
      case 'menu':
        return <Menu title={getPageTitle(page)} items={compact(getItems(page))} onClose={closeSheet} />;
      case 'rename':
        return (
          <TextPromptSheet
            title="Rename page"
            field={{ label: 'Title', selectTextOnFocus: true }}
            initialText={page.title}
            onSubmit={title => updatePage(workspace, page.id, { title })}
            onClose={closeSheet}
          />
        );
      case 'icon':
        return <PageIconSheet page={page} onClose={closeSheet} />;
      case 'move':
        return (
          <PagePickerSheet
            title="Move to"
            extraChoice={
              page.parentId === null
                ? undefined
                : {
                    title: 'Top level',
                    icon: 'arrow-collapse-up',
                    tone: 'neutral',
                    onPress: () => moveToParent(page, null),
                  }
            }
            excludedPageId={page.id}
            onSelect={parent => moveToParent(page, parent.id)}
            onClose={closeSheet}
          />
        );
    }
  }

  return {
    openMenu: page => setOpenSheet({ name: 'menu', page }),
    menuSheet: openSheet && renderSheet(openSheet.name, openSheet.page),
  };
}
