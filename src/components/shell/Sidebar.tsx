import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { destinationNames, destinations, type DestinationName } from '../../constants/destinations';
import { spacing } from '../../constants/theme';
import { useWorkspace } from '../../context/WorkspaceContext';
import { openDestination } from '../../navigation/navigator';
import { AccountMascot, AppText } from '../common';
import { SyncStatusLine } from '../sync/SyncStatusLine';
import { PinnedPages } from './PinnedPages';
import { SidebarItem } from './SidebarItem';
import { SidebarSearchButton } from './SidebarSearchButton';

export function Sidebar({ activeDestination }: { activeDestination: DestinationName }): ReactElement {
  const insets = useSafeAreaInsets();
  const { account } = useWorkspace();

  return (
    <View role="navigation" style={[styles.fill, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.account}>
          <AccountMascot size={44} />
          <View style={styles.fill}>
            <AppText variant="button">Sheaf</AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {account.email}
            </AppText>
          </View>
        </View>
        <SidebarSearchButton />
        <View>
          {destinationNames.map(name => (
            <SidebarItem
              key={name}
              icon={destinations[name].icon}
              label={destinations[name].label}
              isActive={name === activeDestination}
              onPress={() => openDestination(name)}
            />
          ))}
        </View>
        <PinnedPages />
      </ScrollView>
      <SyncStatusLine />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.md },
  account: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 6,
    paddingTop: spacing.sm,
  },
});
