import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../../constants/theme';

interface ReadingListProps<Item> {
  items: readonly Item[];
  renderItem(item: Item): ReactElement;
  /** Scrolls with the text, above it. */
  children?: ReactNode;
}

/** The virtualized text of a long document. */
export function ReadingList<Item>({ items, renderItem, children }: ReadingListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.frame}>
      <FlashList
        data={items}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  header: { gap: spacing.md, paddingVertical: spacing.sm },
});
