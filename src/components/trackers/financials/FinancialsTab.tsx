import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { buildStatementsRequest } from '../../../api/marketApi';
import { spacing } from '../../../constants/theme';
import type { SecurityReference, Statement, StatementFrequency } from '../../../domain/trackers/marketTypes';
import {
  chooseScale,
  describeScale,
  statementScales,
  type StatementScale,
} from '../../../domain/trackers/statementFormat';
import { useMarketData } from '../../../hooks/trackers/useMarketData';
import { AppText, Chip, ChipRow, EmptyState, GroupLabel, MenuSheet, SegmentedControl } from '../../common';
import { MarketBoundary } from '../MarketBoundary';
import { ShowMore } from '../ShowMore';
import { DERIVED_MARK, StatementTable } from './StatementTable';

const PERIOD_PAGE_SIZE = 12;
const SOURCE_NOTE = 'From the latest filing that reports each period.';

const kindOptions: { value: Statement['kind']; label: string }[] = [
  { value: 'income', label: 'Income' },
  { value: 'balance', label: 'Balance' },
  { value: 'cashFlow', label: 'Cash flow' },
];
const scaleLabels: Record<StatementScale, string> = { millions: 'Millions', thousands: 'Thousands', units: 'Exact' };
const periodLabels: Record<StatementFrequency, string> = { annual: 'Year ended', quarterly: 'Quarter ended' };

function describeDerivedValues({ kind, lines }: Statement, frequency: StatementFrequency): string {
  const sentences = [`${DERIVED_MARK} Calculated from reported figures.`];
  if (frequency === 'quarterly') sentences.push('A quarter is the year to date less the previous year to date.');
  if (kind === 'income') sentences.push('Per-share figures can’t be calculated that way.');
  if (kind === 'cashFlow') sentences.push('Free cash flow is operating cash flow less capital expenditure.');
  const hasDerivedValues = lines.some(line => line.derivedIndexes.length > 0);
  return hasDerivedValues ? `${SOURCE_NOTE}\n${sentences.join(' ')}` : SOURCE_NOTE;
}

export function FinancialsTab({ security }: { security: SecurityReference }): ReactElement {
  const [kind, setKind] = useState<Statement['kind']>('income');
  const [frequency, setFrequency] = useState<StatementFrequency>('annual');
  const [chosenScale, setChosenScale] = useState<StatementScale | null>(null);
  const [isScaleMenuOpen, setIsScaleMenuOpen] = useState(false);
  const statementsData = useMarketData(buildStatementsRequest(security, frequency));
  const scale = chosenScale ?? chooseScale(statementsData.data?.statements ?? []);

  function renderStatement(statement: Statement | undefined, currency: string): ReactElement {
    if (!statement) {
      const message = `The filings of ${security.symbol} have no ${frequency} figures for this statement.`;
      return <EmptyState icon="table-off" tone="neutral" title="Not available" message={message} />;
    }
    const periodLabel = kind === 'balance' ? 'Balance on' : periodLabels[frequency];
    return (
      <>
        <GroupLabel>{describeScale(currency, scale, statement)}</GroupLabel>
        <ShowMore items={statement.periods} pageSize={PERIOD_PAGE_SIZE} label="Add earlier periods">
          {periods => (
            <StatementTable periods={periods} lines={statement.lines} periodLabel={periodLabel} scale={scale} />
          )}
        </ShowMore>
        <AppText variant="caption" color="textSecondary">
          {describeDerivedValues(statement, frequency)}
        </AppText>
      </>
    );
  }

  return (
    <View style={styles.tab}>
      <SegmentedControl<Statement['kind']> options={kindOptions} value={kind} onChange={setKind} />
      <ChipRow>
        <Chip label="Annual" isSelected={frequency === 'annual'} onPress={() => setFrequency('annual')} />
        <Chip label="Quarterly" isSelected={frequency === 'quarterly'} onPress={() => setFrequency('quarterly')} />
        <Chip
          label={scaleLabels[scale]}
          accessibilityLabel={`Scale: ${scaleLabels[scale]}`}
          trailingIcon="chevron-down"
          onPress={() => setIsScaleMenuOpen(true)}
        />
      </ChipRow>
      <MarketBoundary marketData={statementsData}>
        {({ statements, currency }) =>
          renderStatement(
            statements.find(statement => statement.kind === kind),
            currency,
          )
        }
      </MarketBoundary>
      {isScaleMenuOpen && (
        <MenuSheet
          title="Scale"
          items={statementScales.map(value => ({
            title: scaleLabels[value],
            isChecked: value === scale,
            onPress: () => setChosenScale(value),
          }))}
          onClose={() => setIsScaleMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { gap: spacing.sm },
});
