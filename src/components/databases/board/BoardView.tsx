import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { DatabaseRow, PropertyDefinition } from '../../../domain/databases/databaseTypes';
import { buildBoardColumns, type BoardColumn } from '../../../domain/databases/views/viewLayouts';
import { listVisibleProperties } from '../../../domain/databases/views/viewSettings';
import { showToast } from '../../../hooks/core/toasts';
import { useRunOperation } from '../../../hooks/core/useRunOperation';
import { useUpdateView } from '../../../hooks/databases/useUpdateView';
import { moveRow } from '../../../services/databases/rows';
import { FloatingButton } from '../../common';
import type { ViewProps } from '../viewProps';
import { BoardColumnList } from './BoardColumnList';
import { BOARD_PADDING, COLUMN_GAP, COLUMN_STRIDE, getColumnLeft } from './boardGeometry';
import type { CardDropTarget } from './BoardViewport';
import { LiftedCard } from './LiftedCard';
import { PressableCard } from './PressableCard';
import { useBoardDrag } from './useBoardDrag';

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
  const updateView = useUpdateView(view.id);
  const isSorted = view.sorts.length > 0;
  const columns = useMemo(() => buildBoardColumns(result.groups, groupProperty), [result.groups, groupProperty]);
  const properties = useMemo(
    () => listVisibleProperties(view, schema.properties).filter(({ id }) => id !== groupProperty.id),
    [view, schema.properties, groupProperty.id],
  );

  function dropRow(row: DatabaseRow, { columnKey, gapIndex }: CardDropTarget): void {
    const column = columns.find(({ key }) => key === columnKey);
    if (!column) return;
    if (isSorted && column.rows.some(({ id }) => id === row.id)) {
      const action = { label: 'Remove sort', onPress: () => updateView({ sorts: [] }) };
      return showToast('Cards follow this view’s sort.', { action });
    }
    runOperation(workspace =>
      moveRow(workspace, row, {
        cell: { property: groupProperty, value: column.option?.id ?? null },
        position: isSorted ? undefined : { groupRows: column.rows, gapIndex },
      }),
    );
  }

  const { gesture, viewport, pointer, liftedCard, dropTarget } = useBoardDrag({
    columns,
    onDrop: dropRow,
    onReleaseInPlace: onOpenRowMenu,
  });

  function renderCard(row: DatabaseRow): ReactElement {
    return (
      <PressableCard
        row={row}
        properties={properties}
        today={today}
        isDragged={row.id === liftedCard?.row.id}
        onOpenMenu={onOpenRowMenu}
      />
    );
  }

  function renderColumn({ item: column }: { item: BoardColumn }): ReactElement {
    const isDropTarget = dropTarget?.columnKey === column.key;
    return (
      <BoardColumnList
        column={column}
        listRef={list => viewport.setCardList(column.key, list)}
        isDropTarget={isDropTarget}
        dropGapIndex={isDropTarget && !isSorted ? dropTarget.gapIndex : null}
        renderCard={renderCard}
        onAddRow={() => onAddRow(column.option?.id ?? null)}
      />
    );
  }

  return (
    <View style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill} onLayout={viewport.handleLayout}>
          <FlatList
            ref={viewport.setColumnList}
            horizontal
            data={columns}
            renderItem={renderColumn}
            getItemLayout={(_, index) => ({ index, length: COLUMN_STRIDE, offset: getColumnLeft(index) })}
            initialNumToRender={4}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            onScroll={viewport.handleScroll}
            scrollEventThrottle={16}
            contentContainerStyle={styles.columns}
          />
        </View>
      </GestureDetector>
      <FloatingButton label="Add row" onPress={() => onAddRow()} />
      {liftedCard && <LiftedCard {...liftedCard} pointer={pointer} properties={properties} today={today} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { paddingLeft: BOARD_PADDING, paddingRight: BOARD_PADDING - COLUMN_GAP },
});
