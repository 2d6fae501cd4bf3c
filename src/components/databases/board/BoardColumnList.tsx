import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../../constants/theme';
import { createThemedStyles } from '../../../context/ThemeContext';
import type { DatabaseRow } from '../../../domain/databases/databaseTypes';
import { getOptionTone } from '../../../domain/databases/options';
import type { BoardColumn } from '../../../domain/databases/views/viewLayouts';
import { AppText, Badge, FLOATING_BUTTON_CLEARANCE, IconButton } from '../../common';
import { CARD_INSET, COLUMN_GAP, COLUMN_WIDTH } from './boardGeometry';

interface BoardColumnListProps {
  column: BoardColumn;
  listRef: Ref<FlashListRef<DatabaseRow>>;
  isDropTarget: boolean;
  /** The gap between cards at which a dragged card would be inserted. */
  dropGapIndex: number | null;
  renderCard(row: DatabaseRow): ReactElement;
  onAddRow(): void;
}

/** A virtualized column. Each card draws a slice of the background, so the column ends after its last card. */
export function BoardColumnList({
  column: { option, rows },
  listRef,
  isDropTarget,
  dropGapIndex,
  renderCard,
  onAddRow,
}: BoardColumnListProps): ReactElement {
  const styles = useStyles();
  const name = option?.name ?? 'No value';
  const sliceStyle = [styles.slice, isDropTarget && styles.dropTarget];

  const footer = (
    <View style={[sliceStyle, styles.footer]}>
      {rows.length === 0 && (
        <AppText variant="caption" color="textSecondary" isCentered style={styles.emptyLabel}>
          No cards
        </AppText>
      )}
    </View>
  );

  return (
    <View role="group" aria-label={`${name} column`} style={styles.column}>
      <View style={[sliceStyle, styles.header]}>
        <View style={styles.name}>
          <Badge label={name} tone={option ? getOptionTone(option) : 'neutral'} />
        </View>
        <AppText variant="caption" color="textSecondary" isNumeric style={styles.count}>
          {rows.length}
        </AppText>
        <IconButton icon="plus" label={`Add a row to ${name}`} size={22} color="textSecondary" onPress={onAddRow} />
      </View>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={row => row.id}
        renderItem={({ item, index }) => (
          <View style={[sliceStyle, styles.cardSlot]}>
            {renderCard(item)}
            {dropGapIndex === index && <View style={[styles.dropLine, styles.topEdge]} />}
            {dropGapIndex === index + 1 && <View style={[styles.dropLine, styles.bottomEdge]} />}
          </View>
        )}
        ListFooterComponent={footer}
        showsVerticalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.listContent}
      />
    </View>
  );
}

const BORDER_WIDTH = 1.5;

const useStyles = createThemedStyles(colors => ({
  column: { width: COLUMN_WIDTH, marginRight: COLUMN_GAP },
  slice: {
    paddingHorizontal: CARD_INSET - BORDER_WIDTH,
    borderLeftWidth: BORDER_WIDTH,
    borderRightWidth: BORDER_WIDTH,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  dropTarget: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: 0,
    borderTopWidth: BORDER_WIDTH,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  name: { flexShrink: 1 },
  count: { flexGrow: 1 },
  cardSlot: { paddingVertical: spacing.xs },
  dropLine: { position: 'absolute', left: spacing.md, right: spacing.md, height: 1.5, backgroundColor: colors.primary },
  topEdge: { top: 0 },
  bottomEdge: { bottom: 0 },
  footer: {
    minHeight: spacing.md,
    borderBottomWidth: BORDER_WIDTH,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  emptyLabel: { paddingTop: spacing.lg, paddingBottom: spacing.xxl },
  listContent: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
}));
