import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { xor } from 'es-toolkit';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import type { DatabaseRow, PropertyDefinition, SortKey } from '../../../domain/databases/databaseTypes';
import { findProperty } from '../../../domain/databases/properties';
import { buildTableItems, isGroupHeader, type TableItem } from '../../../domain/databases/views/viewLayouts';
import { listVisibleProperties } from '../../../domain/databases/views/viewSettings';
import { useFrozenValue } from '../../../hooks/databases/useFrozenValue';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../common';
import { CellEditorSheet } from '../cells/CellEditorSheet';
import type { EditedCell } from '../cells/EditableCell';
import { NewPropertySheet } from '../properties/NewPropertySheet';
import type { ViewProps } from '../viewProps';
import { ColumnMenuSheet, TotalMenuSheet } from './ColumnMenus';
import { computeTableLayout, getRevealingScrollX, listColumnOffsets } from './tableColumns';
import { TableFooter } from './TableFooter';
import { TableGroupHeader } from './TableGroupHeader';
import { TableHeader } from './TableHeader';
import { PinnedView } from './TableLine';
import { TableRow } from './TableRow';

interface TableViewProps extends ViewProps {
  groupProperty: PropertyDefinition | undefined;
  totalRowCount: number;
  /** The row that the user added last. The table scrolls to it once. */
  addedRowId: string | null;
  emptyState: ReactElement;
  /** Returns the current state of a row, also one that no longer passes the filters. */
  findRow(rowId: string): DatabaseRow | undefined;
}

type TableSheet = { name: 'column' | 'total'; property: PropertyDefinition } | { name: 'newProperty' };

function getItemKey(item: TableItem): string {
  return isGroupHeader(item) ? `group/${JSON.stringify(item.key)}` : item.id;
}

export function TableView(props: TableViewProps): ReactElement {
  const { schema, view, result, today, groupProperty, addedRowId, findRow, onAddRow, onOpenRowMenu } = props;
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const listRef = useRef<FlashListRef<TableItem>>(null);
  const scrollViewRef = useRef<Animated.ScrollView>(null);
  const revealedRowIdRef = useRef<string | null>(null);
  const [viewportWidth, setViewportWidth] = useState(windowWidth);
  const [collapsedKeys, setCollapsedKeys] = useState<SortKey[]>([]);
  const [editedCell, setEditedCell] = useState<EditedCell | null>(null);
  const [sheet, setSheet] = useState<TableSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const editedRow = editedCell && findRow(editedCell.rowId);
  const editedProperty = editedCell && findProperty(schema.properties, editedCell.propertyId);
  // Another device can delete the row or the property during an edit.
  if (editedCell && (!editedRow || !editedProperty)) setEditedCell(null);

  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollX.value = event.contentOffset.x;
  });
  const geometry = useMemo(
    () => ({
      ...computeTableLayout(listVisibleProperties(view, schema.properties), viewportWidth, fontScale),
      scrollX,
    }),
    [view, schema.properties, viewportWidth, fontScale, scrollX],
  );

  const isGrouped = groupProperty !== undefined;
  const currentItems = useMemo(
    () => buildTableItems(result.groups, isGrouped, collapsedKeys),
    [result.groups, isGrouped, collapsedKeys],
  );
  // Rows keep their positions while a cell is edited, whatever the sorts and filters say.
  const items = useFrozenValue(currentItems, editedCell !== null);

  /** Returns false when the row is not in the table. */
  function scrollToRow(rowId: string): boolean {
    const index = items.findIndex(item => getItemKey(item) === rowId);
    if (index >= 0) void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
    return index >= 0;
  }

  useEffect(() => {
    if (addedRowId && addedRowId !== revealedRowIdRef.current && scrollToRow(addedRowId)) {
      revealedRowIdRef.current = addedRowId;
    }
  });

  useEffect(() => {
    if (editedCell?.editor !== 'inline') return;
    scrollViewRef.current?.scrollTo({ x: getRevealingScrollX(geometry, editedCell.propertyId, scrollX.value) });
  }, [editedCell, geometry, scrollX]);

  function renderItem({ item }: { item: TableItem }): ReactElement | null {
    if (!isGroupHeader(item)) {
      return (
        <TableRow
          row={findRow(item.id) ?? item}
          geometry={geometry}
          today={today}
          editedCell={editedCell?.rowId === item.id ? editedCell : null}
          setEditedCell={setEditedCell}
          onOpenMenu={onOpenRowMenu}
        />
      );
    }
    if (!groupProperty) return null;
    return (
      <TableGroupHeader
        group={item}
        property={groupProperty}
        geometry={geometry}
        today={today}
        isCollapsed={collapsedKeys.includes(item.key)}
        onToggle={() => setCollapsedKeys(xor(collapsedKeys, [item.key]))}
        onAddRow={onAddRow}
      />
    );
  }

  const footer =
    items.length === 0 ? (
      <PinnedView scrollX={scrollX} style={{ width: viewportWidth }}>
        {props.emptyState}
      </PinnedView>
    ) : (
      <TableFooter
        geometry={geometry}
        aggregates={view.aggregates}
        result={result}
        totalRowCount={props.totalRowCount}
        onOpenTotalMenu={property => setSheet({ name: 'total', property })}
        onAddRow={onAddRow}
      />
    );

  return (
    <View style={styles.fill}>
      <Animated.ScrollView
        ref={scrollViewRef}
        horizontal
        bounces={false}
        overScrollMode="never"
        snapToOffsets={listColumnOffsets(geometry)}
        decelerationRate="fast"
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
        // A screen beneath another one can be laid out at zero width.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setViewportWidth(layout.width)}
      >
        {/* The keyboard shortens the table, which can hide the edited row. */}
        <View style={{ width: geometry.totalWidth }} onLayout={() => editedCell && scrollToRow(editedCell.rowId)}>
          <TableHeader
            geometry={geometry}
            onOpenColumnMenu={property => setSheet({ name: 'column', property })}
            onAddProperty={() => setSheet({ name: 'newProperty' })}
          />
          <FlashList
            ref={listRef}
            data={items}
            renderItem={renderItem}
            keyExtractor={getItemKey}
            getItemType={item => (isGroupHeader(item) ? 'group' : 'row')}
            ListFooterComponent={footer}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.listContent}
          />
        </View>
      </Animated.ScrollView>
      {!editedCell && <FloatingButton label="Add row" onPress={onAddRow} />}

      {editedCell?.editor === 'sheet' && editedRow && editedProperty && (
        <CellEditorSheet
          databaseId={schema.databaseId}
          row={editedRow}
          property={editedProperty}
          onClose={() => setEditedCell(null)}
        />
      )}
      {sheet?.name === 'column' && (
        <ColumnMenuSheet
          view={view}
          property={sheet.property}
          onOpenTotalMenu={() => setSheet({ ...sheet, name: 'total' })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'total' && (
        <TotalMenuSheet view={view} property={sheet.property} result={result} onClose={closeSheet} />
      )}
      {sheet?.name === 'newProperty' && <NewPropertySheet schema={schema} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  listContent: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
