import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import type { PropertyDefinition, ViewAggregate } from '../../../domain/databases/databaseTypes';
import { TITLE_PROPERTY } from '../../../domain/databases/properties';
import { aggregateLabels, findAggregateOperation, formatTotal } from '../../../domain/databases/views/columnTotals';
import type { ViewResult } from '../../../domain/databases/views/viewResult';
import { formatCount } from '../../../domain/text/formatCount';
import { AppText, Icon, Touchable } from '../../common';
import { TABLE_ROW_HEIGHT } from './tableColumns';
import { labelCellStyles } from './TableHeader';
import { PinnedView, TableLine, type TableGeometry } from './TableLine';

interface TableFooterProps {
  geometry: TableGeometry;
  aggregates: readonly ViewAggregate[];
  result: ViewResult;
  totalRowCount: number;
  onOpenTotalMenu(property: PropertyDefinition): void;
  onAddRow(): void;
}

export function TableFooter({
  geometry,
  aggregates,
  result,
  totalRowCount,
  onOpenTotalMenu,
  onAddRow,
}: TableFooterProps): ReactElement {
  const totalLabel = formatCount(totalRowCount, 'row');

  function renderTotal(property: PropertyDefinition): ReactElement {
    const operation = findAggregateOperation(aggregates, property);
    const total = result.totals[property.id];
    const texts = operation && total ? [aggregateLabels[operation], formatTotal(total, operation)] : null;
    return (
      <Touchable
        aria-label={`Total of ${property.name}: ${texts?.join(' ') ?? 'none'}`}
        onPress={() => onOpenTotalMenu(property)}
        style={[labelCellStyles.cell, styles.total, property.type === 'number' && labelCellStyles.endAligned]}
      >
        {texts ? (
          <>
            <AppText variant="badge" color="textSecondary">
              {texts[0]}
            </AppText>
            <AppText variant="secondaryStrong" isNumeric>
              {texts[1]}
            </AppText>
          </>
        ) : (
          <Icon name="sigma" size={16} />
        )}
      </Touchable>
    );
  }

  return (
    <>
      {aggregates.length > 0 && (
        <TableLine geometry={geometry} titleCell={renderTotal(TITLE_PROPERTY)} renderCell={renderTotal} />
      )}
      <PinnedView scrollX={geometry.scrollX} style={[styles.summary, { width: geometry.viewportWidth }]}>
        <Touchable onPress={() => onAddRow()} style={styles.addButton}>
          <Icon name="plus" size={20} />
          <AppText variant="secondary" color="textSecondary">
            New row
          </AppText>
        </Touchable>
        <AppText variant="caption" color="textSecondary">
          {result.rowCount === totalRowCount
            ? totalLabel
            : `${result.rowCount.toLocaleString('en-US')} of ${totalLabel}`}
        </AppText>
      </PinnedView>
    </>
  );
}

const styles = StyleSheet.create({
  total: { paddingVertical: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.gutter },
  addButton: { flex: 1, minHeight: TABLE_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
