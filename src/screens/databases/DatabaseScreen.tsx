import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, ErrorState, IconButton, Screen, SearchField } from '../../components/common';
import { DatabaseSkeleton } from '../../components/databases/DatabaseSkeleton';
import { DatabaseViews } from '../../components/databases/DatabaseViews';
import { TrashedDatabase } from '../../components/databases/TrashedDatabase';
import { PageIconTile } from '../../components/pages/PageIconTile';
import { usePageMenu } from '../../components/pages/usePageMenu';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { spacing } from '../../constants/theme';
import { getPageTitle } from '../../domain/pages/pageText';
import type { Page } from '../../domain/records/recordTypes';
import { useIsConnected } from '../../hooks/core/useIsConnected';
import { useRunUndoable } from '../../hooks/core/useRunUndoable';
import { useDatabaseModel } from '../../hooks/databases/useDatabaseModel';
import { usePagePath } from '../../hooks/pages/usePageQueries';
import { goBack, openScreen } from '../../navigation/navigator';
import { convertToPage } from '../../services/databases/convertPage';

const MAX_LARGE_TITLE_LENGTH = 22;

export function DatabaseScreen({ page }: { page: Page }): ReactElement {
  const isConnected = useIsConnected();
  const runUndoable = useRunUndoable();
  const { model, content, error } = useDatabaseModel(page.id);
  const isTrashed = usePagePath(page.id).data?.some(({ deletedAt }) => deletedAt !== null);
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const deferredSearchText = useDeferredValue(searchText ?? '');

  const { openMenu, menuSheet } = usePageMenu({
    onTrashed: goBack,
    getExtraItems: () => [
      {
        title: 'Edit properties',
        icon: 'format-list-bulleted-type',
        onPress: () => openScreen('DatabaseProperties', { databaseId: page.id }),
      },
      {
        title: 'Open the page’s text',
        icon: 'text',
        onPress: () => openScreen('Page', { pageId: page.id, showsText: true }),
      },
      {
        title: 'Export',
        icon: 'tray-arrow-up',
        onPress: () => openScreen('ImportExport', { exportFormat: 'markdown', pageId: page.id }),
      },
      {
        title: 'Turn back into a page',
        icon: 'file-restore-outline',
        onPress: () => runUndoable('The rows are sub-pages again', workspace => convertToPage(workspace, page.id)),
      },
    ],
  });

  const titleVariant = page.title.length > MAX_LARGE_TITLE_LENGTH ? 'sheetTitle' : 'screenTitle';
  const headerProps =
    searchText === null
      ? {
          actions: (
            <>
              {!isTrashed && (
                <IconButton icon="magnify" label="Search this database" onPress={() => setSearchText('')} />
              )}
              <IconButton icon="dots-horizontal" label="Page actions" onPress={() => openMenu(page)} />
            </>
          ),
        }
      : {
          center: (
            <SearchField
              autoFocus
              placeholder="Search titles and cells"
              value={searchText}
              onChangeText={setSearchText}
            />
          ),
          actions: <IconButton icon="close" label="Close search" onPress={() => setSearchText(null)} />,
        };

  function renderContent(): ReactElement {
    if (content && isTrashed) return <TrashedDatabase content={content} />;
    if (content) return <DatabaseViews model={model} content={content} searchText={deferredSearchText} />;
    if (error) return <ErrorState error={error} onRetry={() => void model.refresh()} />;
    return <DatabaseSkeleton />;
  }

  return (
    <Screen {...headerProps} background="surface" isScrollable={false} hasGutter={false} maxWidth="100%">
      <View style={styles.fill}>
        <View style={styles.header}>
          <View style={styles.titleRow}>
            <PageIconTile page={page} size={36} />
            <AppText role="heading" variant={titleVariant} numberOfLines={2} style={styles.fill}>
              {getPageTitle(page)}
            </AppText>
          </View>
          {!isConnected && !isTrashed && <SyncBanner />}
        </View>
        {renderContent()}
      </View>
      {menuSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
