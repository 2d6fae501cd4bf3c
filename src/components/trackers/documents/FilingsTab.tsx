import { upperFirst } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { buildFilingsRequest } from '../../../api/marketApi';
import { spacing } from '../../../constants/theme';
import { filingForms, getBaseForm, getReportName, type FilingForm } from '../../../domain/trackers/filings';
import { formatMarketDate } from '../../../domain/trackers/formatMarketDates';
import type { Filing, SecurityReference } from '../../../domain/trackers/marketTypes';
import { useMarketData } from '../../../hooks/trackers/useMarketData';
import { openScreen } from '../../../navigation/navigator';
import { Chip, ChipRow, EmptyState, ListGroup } from '../../common';
import { MarketBoundary } from '../MarketBoundary';
import { ShowMore } from '../ShowMore';
import { DocumentRow } from './DocumentRow';

export function FilingsTab({ security }: { security: SecurityReference }): ReactElement {
  const filingsData = useMarketData(buildFilingsRequest(security));
  const [selectedForm, setSelectedForm] = useState<FilingForm | null>(null);
  const filings =
    filingsData.data?.filings.filter(filing => !selectedForm || getBaseForm(filing) === selectedForm) ?? [];

  function renderFiling(filing: Filing): ReactElement {
    return (
      <DocumentRow
        key={filing.accessionNumber}
        type="filing"
        security={security}
        documentId={filing.accessionNumber}
        title={filing.itemTitles.join(', ') || upperFirst(getReportName(filing))}
        details={[filing.form, formatMarketDate(filing.filingDate)]}
        onPress={() => openScreen('Filing', { security, filing })}
      />
    );
  }

  return (
    <View style={styles.tab}>
      <ChipRow>
        {[null, ...filingForms].map(form => (
          <Chip
            key={form}
            label={form ?? 'All'}
            isSelected={form === selectedForm}
            onPress={() => setSelectedForm(form)}
          />
        ))}
      </ChipRow>
      <MarketBoundary marketData={filingsData}>
        {() =>
          filings.length > 0 ? (
            <ShowMore items={filings}>
              {visibleFilings => <ListGroup>{visibleFilings.map(renderFiling)}</ListGroup>}
            </ShowMore>
          ) : (
            <EmptyState
              icon="file-chart-outline"
              tone="blue"
              title="No filings"
              message={`Sheaf found no ${selectedForm ?? 'reports'} for ${security.symbol}.`}
            />
          )
        }
      </MarketBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { gap: spacing.sm, marginTop: -spacing.sm },
});
