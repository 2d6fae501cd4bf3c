import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPageIcon } from '../../constants/icons';
import { spacing } from '../../constants/theme';
import { getPageTitle } from '../../domain/pages/pageText';
import { useInboxCount, useOpenInbox } from '../../hooks/pages/useInbox';
import { usePinnedPages } from '../../hooks/pages/usePageQueries';
import { openDetail } from '../../navigation/navigator';
import { GroupLabel } from '../common';
import { SidebarItem } from './SidebarItem';

export function PinnedPages(): ReactElement {
  const { data: pinnedPages = [] } = usePinnedPages();
  const inboxCount = useInboxCount();
  const openInbox = useOpenInbox();

  return (
    <View>
      <View style={styles.label}>
        <GroupLabel>Pinned</GroupLabel>
      </View>
      <SidebarItem isSecondary icon="inbox-outline" label="Inbox" badgeCount={inboxCount} onPress={openInbox} />
      {pinnedPages.map(page => (
        <SidebarItem
          key={page.id}
          isSecondary
          icon={getPageIcon(page).name}
          label={getPageTitle(page)}
          onPress={() => openDetail('Page', { pageId: page.id })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { padding: spacing.sm },
});
