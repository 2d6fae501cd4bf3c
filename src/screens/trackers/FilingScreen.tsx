import type { ReactElement } from 'react';
import { buildFilingDocumentRequest } from '../../api/marketApi';
import { Badge, IconButton, ListGroup, ListRow, Screen } from '../../components/common';
import { BadgeRow } from '../../components/trackers/BadgeRow';
import { AnalysisCard } from '../../components/trackers/documents/AnalysisCard';
import { MarketBoundary } from '../../components/trackers/MarketBoundary';
import { SampleDataBadge } from '../../components/trackers/SampleDataBadge';
import { spacing } from '../../constants/theme';
import { getBaseForm, getReportName } from '../../domain/trackers/filings';
import { formatMarketDate } from '../../domain/trackers/formatMarketDates';
import { useOpenUrl } from '../../hooks/core/useOpenUrl';
import { useMarketData } from '../../hooks/trackers/useMarketData';
import { openScreen } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';
import { startFilingAnalysis } from '../../services/trackers/startAnalysis';

export function FilingScreen({ route }: RouteProps<'Filing'>): ReactElement {
  const { security, filing } = route.params;
  const { accessionNumber, form, filingDate, reportDate, url } = filing;
  const documentData = useMarketData(buildFilingDocumentRequest(security, accessionNumber));
  const openUrl = useOpenUrl();
  const hasPeriod = reportDate !== '' && getBaseForm(filing) !== '8-K';

  return (
    <Screen
      title={`${security.symbol} ${getReportName(filing)}`}
      subtitle={`Filed ${formatMarketDate(filingDate)}`}
      actions={<IconButton icon="open-in-new" label="Open the original" onPress={() => openUrl(url)} />}
    >
      <BadgeRow>
        <Badge tone="blue" label={form} />
        {hasPeriod && <Badge tone="neutral" label={`Period ended ${formatMarketDate(reportDate)}`} />}
        <SampleDataBadge />
      </BadgeRow>
      <AnalysisCard
        security={security}
        documentId={accessionNumber}
        label="Analyze filing"
        description="AI writes a page in seven sections, from summary to red flags. Each figure is checked against the filing."
        startAnalysis={workspace => startFilingAnalysis(workspace, security, filing)}
      />
      <MarketBoundary marketData={documentData}>
        {({ sections }) => (
          <ListGroup label="Contents" dividerInset={spacing.lg}>
            {sections.map(({ label, title, text }, sectionIndex) => (
              <ListRow
                key={sectionIndex}
                title={title || label}
                subtitle={title ? label : undefined}
                value={text ? undefined : 'Empty'}
                onPress={text ? () => openScreen('FilingSection', { security, filing, sectionIndex }) : undefined}
              />
            ))}
          </ListGroup>
        )}
      </MarketBoundary>
    </Screen>
  );
}
