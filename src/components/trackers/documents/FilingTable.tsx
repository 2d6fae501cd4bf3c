import { sumBy } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { createThemedStyles } from '../../../context/ThemeContext';
import { measureColumns } from '../../../domain/trackers/filingText';
import { AppText } from '../../common';
import { ColumnScroller } from '../ColumnScroller';

/** The width of a tabular digit in the caption style. */
const CHARACTER_WIDTH = 8.5;

/** A table of a filing. It fills the text column, and scrolls sideways when it is wider. */
export function FilingTable({ rows }: { rows: string[][] }): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const columns = useMemo(() => measureColumns(rows), [rows]);
  const columnStyles = columns.map(({ minLength, typicalLength }) => ({
    width: minLength * CHARACTER_WIDTH * fontScale + spacing.sm,
    flexGrow: typicalLength,
  }));

  return (
    <View style={styles.frame}>
      {/* The list reuses this view for other tables, which must not inherit its offset. */}
      <ColumnScroller key={rows.at(-1)?.join()}>
        <View style={[styles.table, { width: sumBy(columnStyles, style => style.width) }]}>
          {rows.map((cells, rowIndex) => (
            <View key={rowIndex} accessible style={styles.row}>
              {cells.map((cell, index) => (
                <AppText
                  key={index}
                  selectable
                  variant="caption"
                  isNumeric={columns[index]?.isNumeric}
                  style={[styles.cell, columnStyles[index], columns[index]?.isNumeric && styles.figure]}
                >
                  {cell}
                </AppText>
              ))}
            </View>
          ))}
        </View>
      </ColumnScroller>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  table: { flexGrow: 1, paddingBottom: spacing.md },
  row: { flexDirection: 'row', paddingVertical: spacing.sm, borderBottomWidth: 1, borderColor: colors.border },
  cell: { paddingHorizontal: spacing.xs },
  figure: { textAlign: 'right' },
}));
