import { clamp } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { formatCount } from '../../domain/text/formatCount';
import { Button } from '../common';

interface TableGridProps {
  rows: readonly string[][];
  /** A row that must be rendered, however long the table is. */
  activeRowIndex?: number;
  renderCell(source: string, rowIndex: number, columnIndex: number): ReactNode;
}

export const tableCellStyle = {
  flexGrow: 1,
  minHeight: sizes.touchTarget,
  paddingHorizontal: spacing.md,
  paddingVertical: 11,
};

const ROW_BATCH_SIZE = 40;
const CHARACTER_WIDTH = 9;
const MIN_COLUMN_WIDTH = 92;
const MAX_COLUMN_WIDTH = 240;

function getColumnWidth(rows: readonly string[][], columnIndex: number): number {
  const maxLength = Math.max(...rows.map(row => row[columnIndex]?.length ?? 0));
  return clamp(maxLength * CHARACTER_WIDTH + spacing.xl, MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH);
}

/** A table that scrolls horizontally and renders a long body in batches. */
export function TableGrid({ rows, activeRowIndex = 0, renderCell }: TableGridProps): ReactElement {
  const styles = useStyles();
  const [rowLimit, setRowLimit] = useState(ROW_BATCH_SIZE);
  const visibleRows = rows.slice(0, Math.max(rowLimit, activeRowIndex + 1));
  const nextBatchSize = Math.min(rows.length - visibleRows.length, ROW_BATCH_SIZE);
  const columnWidths = (rows[0] ?? []).map((_, columnIndex) => getColumnWidth(visibleRows, columnIndex));

  return (
    <View style={styles.frame}>
      <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grid}>
        {visibleRows.map((row, rowIndex) => (
          <View key={rowIndex} style={[styles.row, rowIndex === 0 ? styles.headerRow : styles.bodyRow]}>
            {columnWidths.map((width, columnIndex) => (
              <View key={columnIndex} style={[styles.cell, columnIndex > 0 && styles.laterCell, { width }]}>
                {renderCell(row[columnIndex] ?? '', rowIndex, columnIndex)}
              </View>
            ))}
          </View>
        ))}
      </ScrollView>
      {nextBatchSize > 0 && (
        <Button
          label={`Show ${formatCount(nextBatchSize, 'more row')}`}
          variant="plain"
          isCompact
          onPress={() => setRowLimit(visibleRows.length + ROW_BATCH_SIZE)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    overflow: 'hidden',
    marginVertical: spacing.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
  grid: { flexGrow: 1, flexDirection: 'column' },
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: colors.surfaceMuted },
  bodyRow: { borderTopWidth: 1, borderColor: colors.border },
  cell: { flexGrow: 1 },
  laterCell: { borderLeftWidth: 1, borderColor: colors.border },
}));
