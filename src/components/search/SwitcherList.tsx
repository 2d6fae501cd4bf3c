import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../constants/theme';
import { ListGroup, ShowMoreButton } from '../common';
import type { SwitcherItem, SwitcherSection } from './buildSwitcherSections';
import { SwitcherRow } from './SwitcherRow';

const SELECTED_ROW_OFFSET = sizes.row * 3;

interface SwitcherListProps {
  sections: readonly SwitcherSection[];
  words: readonly string[];
  /** The row that the arrow keys selected. It is scrolled into view. */
  selectedKey: string | undefined;
  /** The list scrolls to its top when this value changes. */
  resetKey: string;
  header: ReactNode;
  onOpenItem(item: SwitcherItem): void;
  onShowMore?(): void;
}

export function SwitcherList({
  sections,
  words,
  selectedKey,
  resetKey,
  header,
  onOpenItem,
  onShowMore,
}: SwitcherListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const selectedRowRef = useRef<View>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [resetKey]);

  useEffect(() => {
    if (!contentRef.current) return;
    selectedRowRef.current?.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SELECTED_ROW_OFFSET), animated: false }),
    );
  }, [selectedKey]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      style={styles.scroller}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {header}
        {sections.map(({ label, items, isPaged }) => (
          <ListGroup key={label} label={label}>
            {items.map(item => (
              <View key={item.key} ref={item.key === selectedKey ? selectedRowRef : null} collapsable={false}>
                <SwitcherRow
                  item={item}
                  words={words}
                  isSelected={item.key === selectedKey}
                  onPress={() => onOpenItem(item)}
                />
              </View>
            ))}
            {isPaged && onShowMore && <ShowMoreButton onPress={onShowMore} />}
          </ListGroup>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.gutter, marginTop: -spacing.sm },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
});
