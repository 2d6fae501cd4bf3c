import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { fonts, spacing } from '../../../constants/theme';
import { createThemedStyles } from '../../../context/ThemeContext';
import { formatMarketDate } from '../../../domain/trackers/formatMarketDates';
import type { Statement, StatementLine } from '../../../domain/trackers/marketTypes';
import { formatStatementValue, type StatementScale } from '../../../domain/trackers/statementFormat';
import { AppText, Card } from '../../common';
import { ColumnScroller } from '../ColumnScroller';

interface StatementTableProps extends Pick<Statement, 'periods' | 'lines'> {
  /** Says what the dates are, such as "Year ended". */
  periodLabel: string;
  scale: StatementScale;
}

export const DERIVED_MARK = '†';
const TWO_LINE_HEIGHT = 36;

/** The labels stay in place while the periods scroll, so every row has a fixed height. */
export function StatementTable({ periods, lines, periodLabel, scale }: StatementTableProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { height: TWO_LINE_HEIGHT * fontScale + spacing.sm }];

  function renderValue(line: StatementLine, periodIndex: number, dateText: string): ReactElement {
    const valueText = formatStatementValue(line.values[periodIndex] ?? null, line.unit, scale);
    return (
      <View
        key={line.id}
        accessible
        role="group"
        aria-label={`${line.label}, ${dateText}: ${valueText}`}
        style={[cellStyle, styles.valueCell]}
      >
        <AppText variant="caption" isNumeric style={line.isTotal && styles.total}>
          {valueText}
        </AppText>
        {line.derivedIndexes.includes(periodIndex) && (
          <AppText variant="badge" color="textSecondary" style={styles.derivedMark}>
            {DERIVED_MARK}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <Card isPadded={false} style={styles.table}>
      <View style={styles.labelColumn}>
        <View style={[cellStyle, styles.headerCell]}>
          <AppText variant="label" color="textSecondary">
            {periodLabel}
          </AppText>
        </View>
        {lines.map(line => (
          <View key={line.id} style={cellStyle}>
            <AppText variant="caption" numberOfLines={2} style={line.isTotal && styles.total}>
              {line.label}
            </AppText>
          </View>
        ))}
      </View>
      <ColumnScroller>
        {periods.map(({ end }, periodIndex) => (
          <View key={end} style={styles.period}>
            <View style={[cellStyle, styles.headerCell, styles.valueCell]}>
              <AppText variant="caption" isNumeric style={styles.total}>
                {formatMarketDate(end, 'YYYY')}
              </AppText>
              <AppText variant="badge" color="textSecondary">
                {formatMarketDate(end, 'MMM D')}
              </AppText>
            </View>
            {lines.map(line => renderValue(line, periodIndex, formatMarketDate(end)))}
          </View>
        ))}
      </ColumnScroller>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  table: { flexDirection: 'row' },
  labelColumn: { width: '39%', maxWidth: 220, borderRightWidth: 1, borderColor: colors.border },
  period: { flexGrow: 1 },
  cell: { justifyContent: 'center', paddingHorizontal: spacing.md, borderTopWidth: 1, borderColor: colors.border },
  headerCell: { borderTopWidth: 0 },
  valueCell: { alignItems: 'flex-end', paddingLeft: 6 },
  total: { fontFamily: fonts.semibold },
  derivedMark: { position: 'absolute', right: spacing.xs },
}));
