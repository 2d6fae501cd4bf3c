import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../../constants/theme';

interface ReadingListProps<Item> {
  items: readonly Item[];
  renderItem(item: Item): ReactElement;
  /** Only items of the same type share a recycled view. */
  getItemType?(item: Item): string;
  /** Scrolls with the text, above it. */
  children?: ReactNode;
}

/** The virtualized text of a long document. */
export function ReadingList<Item>({ items, renderItem, getItemType, children }: ReadingListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.frame}>
      <FlashList
        data={items}
        renderItem={({ item }) => renderItem(item)}
        getItemType={getItemType}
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
