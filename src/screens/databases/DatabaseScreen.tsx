import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Banner, ErrorState, IconButton, ListSkeleton, Screen, SearchField } from '../../components/common';
import { DatabaseViews } from '../../components/databases/DatabaseViews';
import { PageIconTile } from '../../components/pages/PageIconTile';
import { usePageMenu } from '../../components/pages/usePageMenu';
import { spacing } from '../../constants/theme';
import { getPageTitle } from '../../domain/pages/pageText';
import type { Page } from '../../domain/records/recordTypes';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useRunUndoable } from '../../hooks/core/useRunUndoable';
import { useDatabaseModel } from '../../hooks/databases/useDatabaseModel';
import { usePagePath } from '../../hooks/pages/usePageQueries';
import { goBack, openScreen } from '../../navigation/navigator';
import { convertToPage } from '../../services/databases/convertPage';
import { restorePage } from '../../services/pages/trash';

export function DatabaseScreen({ page }: { page: Page }): ReactElement {
  const runOperation = useRunOperation();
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

  const headerProps =
    searchText === null
      ? {
          actions: (
            <>
              <IconButton icon="magnify" label="Search this database" onPress={() => setSearchText('')} />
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
    if (content) return <DatabaseViews model={model} content={content} searchText={deferredSearchText} />;
    if (error) return <ErrorState error={error} onRetry={() => void model.refresh()} />;
    return (
      <View style={styles.padded}>
        <ListSkeleton rowCount={8} />
      </View>
    );
  }

  return (
    <Screen {...headerProps} background="surface" isScrollable={false} hasGutter={false} maxWidth="100%">
      <View style={styles.fill}>
        <View style={styles.titleRow}>
          <PageIconTile page={page} size={36} />
          <AppText role="heading" variant="screenTitle" numberOfLines={2} style={styles.fill}>
            {getPageTitle(page)}
          </AppText>
        </View>
        {isTrashed && (
          <View style={styles.padded}>
            <Banner
              icon="trash-can-outline"
              message="This database is in the trash."
              action={{ label: 'Restore', onPress: () => runOperation(workspace => restorePage(workspace, page.id)) }}
            />
          </View>
        )}
        {renderContent()}
      </View>
      {menuSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  padded: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
