import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { radius, shadows } from '../../../constants/theme';
import { getCellValue } from '../../../domain/databases/buildRow';
import type { DatabaseRow, PropertyDefinition } from '../../../domain/databases/databaseTypes';
import { buildBoardColumns } from '../../../domain/databases/views/viewLayouts';
import { listVisibleProperties } from '../../../domain/databases/views/viewSettings';
import { useRunOperation } from '../../../hooks/core/useRunOperation';
import { setCellValue } from '../../../services/databases/rows';
import { FloatingButton } from '../../common';
import type { ViewProps } from '../viewProps';
import { BoardCard, type BoardCardProps } from './BoardCard';
import { BoardColumnList } from './BoardColumnList';
import { BOARD_PADDING, COLUMN_GAP, COLUMN_WIDTH } from './boardGeometry';
import { DraggableCard } from './DraggableCard';
import { useBoardDrag, type DragPosition } from './useBoardDrag';

const COLUMN_STRIDE = COLUMN_WIDTH + COLUMN_GAP;
const LIFTED_CARD_WIDTH = COLUMN_WIDTH - 19;

function LiftedCard({
  position,
  ...cardProps
}: BoardCardProps & { position: SharedValue<DragPosition | null> }): ReactElement {
  const positionStyle = useAnimatedStyle(() => ({
    opacity: position.value ? 1 : 0,
    transform: [
      { translateX: position.value?.cardX ?? 0 },
      { translateY: position.value?.cardY ?? 0 },
      { rotate: '3deg' },
    ],
  }));
  return (
    <Animated.View aria-hidden style={[styles.liftedCard, positionStyle]}>
      <BoardCard {...cardProps} />
    </Animated.View>
  );
}

export function BoardView({
  schema,
  view,
  result,
  today,
  groupProperty,
  onAddRow,
  onOpenRowMenu,
}: ViewProps & { groupProperty: PropertyDefinition }): ReactElement {
  const runOperation = useRunOperation();
  const columns = buildBoardColumns(result.groups, groupProperty);
  const cardProperties = useMemo(
    () => listVisibleProperties(view, schema.properties).filter(({ id }) => id !== groupProperty.id),
    [view, schema.properties, groupProperty.id],
  );

  function moveRow(row: DatabaseRow, columnIndex: number): void {
    const optionId = columns[columnIndex]?.option?.id ?? null;
    if (optionId === getCellValue(row, groupProperty.id)) return;
    runOperation(workspace => setCellValue(workspace, row.id, groupProperty, optionId));
  }

  const { controller, listRef, draggedRow, targetColumnIndex } = useBoardDrag({
    columnCount: columns.length,
    onDrop: moveRow,
    onReleaseInPlace: onOpenRowMenu,
  });
  const { viewportRef, position, scrollX } = controller;
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollX.value = event.contentOffset.x;
  });

  function renderCard(row: DatabaseRow): ReactElement {
    return (
      <DraggableCard
        row={row}
        properties={cardProperties}
        today={today}
        controller={controller}
        isDragged={row.id === draggedRow?.id}
        onOpenMenu={onOpenRowMenu}
      />
    );
  }

  return (
    <View ref={viewportRef} collapsable={false} style={styles.viewport}>
      <Animated.FlatList
        ref={listRef}
        horizontal
        data={columns}
        keyExtractor={column => column.option?.id ?? 'none'}
        getItemLayout={(_, index) => ({ index, length: COLUMN_STRIDE, offset: BOARD_PADDING + COLUMN_STRIDE * index })}
        initialNumToRender={4}
        // Android would detach the lifted card's column, and cancel its gesture, once it scrolls out of view.
        removeClippedSubviews={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
        contentContainerStyle={styles.columns}
        renderItem={({ item: column, index }) => (
          <BoardColumnList
            column={column}
            isDropTarget={draggedRow !== null && index === targetColumnIndex}
            renderCard={renderCard}
            onAddRow={() => onAddRow(column.option?.id ?? null)}
          />
        )}
      />
      <FloatingButton label="Add row" onPress={() => onAddRow()} />
      {draggedRow && <LiftedCard position={position} row={draggedRow} properties={cardProperties} today={today} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  columns: { paddingLeft: BOARD_PADDING, paddingRight: BOARD_PADDING - COLUMN_GAP },
  liftedCard: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: LIFTED_CARD_WIDTH,
    borderRadius: radius.field,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
});
