import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardListItem } from './CardListItem';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';

type PassedListProps<Item> = Pick<
  FlashListProps<Item>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent' | 'refreshing' | 'onRefresh' | 'onEndReached'
>;

interface CardListProps<Item> extends PassedListProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  /** Rows are recycled, so they must keep no state of their own. */
  renderRow(item: Item, index: number): ReactElement;
  dividerInset?: number | null;
  /** False draws the rows directly on the screen's background. */
  hasCard?: boolean;
}

/** A virtualized `ListGroup`, for a `Screen` that is not scrollable. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  dividerInset,
  hasCard = true,
  ...listProps
}: CardListProps<Item>): ReactElement {
  return (
    <View style={styles.frame}>
      <FlashList
        {...listProps}
        data={items}
        keyExtractor={getKey}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) =>
          hasCard ? (
            <CardListItem index={index} itemCount={items.length} dividerInset={dividerInset}>
              {renderRow(item, index)}
            </CardListItem>
          ) : (
            renderRow(item, index)
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
