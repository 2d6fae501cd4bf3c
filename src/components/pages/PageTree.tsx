import { useContext, type ReactElement } from 'react';
import { IsInListPaneContext } from '../../context/ListPaneContext';
import type { PageTreeRow } from '../../domain/pages/flattenPageTree';
import { INBOX_PAGE_ID } from '../../domain/pages/inbox';
import { useDetailRoute } from '../../hooks/core/useDetailRoute';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useInboxCount, useOpenInbox } from '../../hooks/pages/useInbox';
import { useRevealPage, useSetPageExpanded } from '../../hooks/pages/usePageTree';
import { openDetail } from '../../navigation/navigator';
import { reorderPage } from '../../services/pages/movePage';
import { CardList } from '../common';
import { PageTreeItem } from './PageTreeItem';
import { usePageMenu, type MenuPage, type PageMenuItem } from './usePageMenu';

interface PageTreeProps {
  rows: PageTreeRow[];
  /** True for a flat list of matches, which has no Inbox and cannot be expanded or reordered. */
  isFiltered?: boolean;
  footer?: ReactElement;
}

/** The Inbox is listed before its record exists. */
const inboxRow: PageTreeRow = {
  page: {
    id: INBOX_PAGE_ID,
    parentId: null,
    title: 'Inbox',
    icon: 'inbox-outline',
    isDatabase: false,
    isPinned: false,
    order: 0,
    childCount: 0,
  },
  depth: 0,
  isExpanded: false,
};

export function PageTree({ rows, isFiltered, footer }: PageTreeProps): ReactElement {
  const runOperation = useRunOperation();
  const setPageExpanded = useSetPageExpanded();
  const inboxCount = useInboxCount();
  const openInbox = useOpenInbox();
  const isInListPane = useContext(IsInListPaneContext);
  const detailRoute = useDetailRoute();
  const openPageId = detailRoute?.name === 'Page' ? detailRoute.params.pageId : null;
  useRevealPage(openPageId);

  function getReorderItems(page: MenuPage): (PageMenuItem | false)[] {
    const siblingIds = rows.filter(row => row.page.parentId === page.parentId).map(row => row.page.id);
    return [
      page.id !== siblingIds[0] && {
        title: 'Move up',
        icon: 'arrow-up',
        onPress: () => runOperation(workspace => reorderPage(workspace, page, -1)),
      },
      page.id !== siblingIds.at(-1) && {
        title: 'Move down',
        icon: 'arrow-down',
        onPress: () => runOperation(workspace => reorderPage(workspace, page, 1)),
      },
    ];
  }
  const { openMenu, menuSheet } = usePageMenu({ getExtraItems: isFiltered ? undefined : getReorderItems });

  function renderRow(row: PageTreeRow): ReactElement {
    const { page, isExpanded } = row;
    const isHighlighted = page.id === openPageId;
    if (page.id === INBOX_PAGE_ID)
      return <PageTreeItem row={row} itemCount={inboxCount} isHighlighted={isHighlighted} onOpen={openInbox} />;
    return (
      <PageTreeItem
        row={row}
        itemCount={page.childCount}
        isHighlighted={isHighlighted}
        onOpen={() => openDetail('Page', { pageId: page.id })}
        isFlat={isFiltered}
        onToggle={() => setPageExpanded(page.id, !isExpanded)}
        onOpenMenu={() => openMenu(page)}
      />
    );
  }

  return (
    <>
      <CardList
        items={isFiltered ? rows : [inboxRow, ...rows]}
        getKey={row => row.page.id}
        renderRow={renderRow}
        dividerInset={null}
        hasCard={!isInListPane}
        ListFooterComponent={footer}
      />
      {menuSheet}
    </>
  );
}
