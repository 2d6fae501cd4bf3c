import { useState, type ReactElement } from 'react';
import { INBOX_PAGE_ID } from '../../../domain/pages/inbox';
import { getPageTitle } from '../../../domain/pages/pageText';
import { formatMarketTime } from '../../../domain/trackers/formatMarketDates';
import type { NewsItem, SecurityReference } from '../../../domain/trackers/marketTypes';
import { showOpenToast } from '../../../hooks/core/toasts';
import { useOpenUrl } from '../../../hooks/core/useOpenUrl';
import { useRunOperation } from '../../../hooks/core/useRunOperation';
import { openPage } from '../../../navigation/navigator';
import { saveNewsItem } from '../../../services/trackers/saveNewsItem';
import { ensureNotesPage } from '../../../services/trackers/securityPages';
import type { Workspace } from '../../../services/workspace/Workspace';
import { AppText, ListGroup, ListRow, Sheet, useSheet, type MenuItem } from '../../common';
import { PagePickerSheet } from '../../pages/PagePickerSheet';
import { NewsByline } from './NewsByline';

interface NewsItemSheetProps {
  item: NewsItem;
  actions: readonly MenuItem[];
  onClose(): void;
}

function NewsItemSheet({ item, actions, onClose }: NewsItemSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  return (
    <Sheet sheet={sheet} title={item.kind === 'social' ? 'Post' : 'Story'}>
      <AppText variant="section" selectable>
        {item.title}
      </AppText>
      {item.summary !== '' && <AppText selectable>{item.summary}</AppText>}
      <NewsByline item={item} timeText={formatMarketTime({ asOf: item.publishedAt })} />
      <ListGroup>
        {actions.map((action, index) => (
          <ListRow key={index} hasChevron={false} {...action} onPress={() => sheet.close(action.onPress)} />
        ))}
      </ListGroup>
    </Sheet>
  );
}

async function saveWithToast(workspace: Workspace, item: NewsItem, pageId: string, pageTitle: string): Promise<void> {
  await saveNewsItem(workspace, item, pageId);
  showOpenToast(`Saved to ${pageTitle}`, () => openPage(pageId));
}

/** Returns a function that shows an item with its actions, and the sheets to render. `security` adds "Save to notes". */
export function useNewsItemSheet(security?: SecurityReference): {
  openItem(item: NewsItem): void;
  sheets: ReactElement;
} {
  const runOperation = useRunOperation();
  const openUrl = useOpenUrl();
  const [openedItem, setOpenedItem] = useState<NewsItem | null>(null);
  const [itemToSave, setItemToSave] = useState<NewsItem | null>(null);

  function listActions(item: NewsItem): MenuItem[] {
    const actions: MenuItem[] = [];
    if (item.url) {
      const onPress = (): void => openUrl(item.url);
      actions.push({ title: 'Open the original', icon: 'open-in-new', tone: 'blue', onPress });
    }
    if (security) {
      const notesTitle = `${security.symbol} notes`;
      const onPress = (): void =>
        runOperation(async workspace =>
          saveWithToast(workspace, item, await ensureNotesPage(workspace, security), notesTitle),
        );
      actions.push({ title: `Save to ${notesTitle}`, icon: 'chart-line', tone: 'green', onPress });
    }
    const saveToInbox = (): void => runOperation(workspace => saveWithToast(workspace, item, INBOX_PAGE_ID, 'Inbox'));
    return [
      ...actions,
      { title: 'Save to Inbox', icon: 'inbox-outline', onPress: saveToInbox },
      { title: 'Save to another page', icon: 'file-plus-outline', tone: 'violet', onPress: () => setItemToSave(item) },
    ];
  }

  const sheets = (
    <>
      {openedItem && (
        <NewsItemSheet item={openedItem} actions={listActions(openedItem)} onClose={() => setOpenedItem(null)} />
      )}
      {itemToSave && (
        <PagePickerSheet
          title="Save to a page"
          onSelect={page =>
            runOperation(workspace => saveWithToast(workspace, itemToSave, page.id, getPageTitle(page)))
          }
          onClose={() => setItemToSave(null)}
        />
      )}
    </>
  );
  return { openItem: setOpenedItem, sheets };
}
