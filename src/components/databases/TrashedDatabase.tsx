import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { getPageTitle } from '../../domain/pages/pageText';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { openPage } from '../../navigation/navigator';
import type { DatabaseContent } from '../../services/databases/DatabaseModel';
import { restorePage } from '../../services/pages/trash';
import { Banner, CardList, Icon, ListRow } from '../common';
import { PLAIN_ICON_INSET } from './AddItemRow';

/** Lists the rows without editors, so that nothing new is typed into a page that will be purged. */
export function TrashedDatabase({ content: { schema, rows } }: { content: DatabaseContent }): ReactElement {
  const runOperation = useRunOperation();
  const restoreDatabase = (): void => runOperation(workspace => restorePage(workspace, schema.databaseId));

  return (
    <View style={styles.content}>
      <Banner
        icon="trash-can-outline"
        message="This database is in the trash. Restore it to use its views."
        action={{ label: 'Restore', onPress: restoreDatabase }}
      />
      <CardList
        items={rows}
        getKey={row => row.id}
        dividerInset={PLAIN_ICON_INSET}
        renderRow={row => (
          <ListRow
            title={getPageTitle(row)}
            leading={<Icon name="file-document-outline" />}
            onPress={() => openPage(row.id)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
