import { upperFirst } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { buildFilingDocumentRequest } from '../../api/marketApi';
import { AppText, Screen } from '../../components/common';
import { FilingPartView } from '../../components/trackers/documents/FilingPartView';
import { ReadingList } from '../../components/trackers/documents/ReadingList';
import { MarketBoundary } from '../../components/trackers/MarketBoundary';
import { TextSkeleton } from '../../components/trackers/TextSkeleton';
import { getReportName } from '../../domain/trackers/filings';
import { parseFilingText } from '../../domain/trackers/filingText';
import { formatMarketDate } from '../../domain/trackers/formatMarketDates';
import { useMarketData } from '../../hooks/trackers/useMarketData';
import type { RouteProps } from '../../navigation/routeTypes';

export function FilingSectionScreen({ route }: RouteProps<'FilingSection'>): ReactElement {
  const { security, filing, sectionIndex } = route.params;
  const documentData = useMarketData(buildFilingDocumentRequest(security, filing.accessionNumber));
  const section = documentData.data?.sections[sectionIndex];
  const parts = useMemo(() => (section ? parseFilingText(section.text) : []), [section]);

  return (
    <Screen
      titleStyle="inline"
      title={section?.title ? section.label : upperFirst(getReportName(filing))}
      subtitle={`${security.symbol} ${filing.form} · ${formatMarketDate(filing.filingDate)}`}
      background="surface"
      isScrollable={false}
    >
      <MarketBoundary marketData={documentData} loadingState={<TextSkeleton />}>
        {() => (
          <ReadingList
            items={parts}
            getItemType={part => part.kind}
            renderItem={part => <FilingPartView part={part} />}
          >
            <AppText role="heading" variant="sheetTitle">
              {section?.title || section?.label}
            </AppText>
          </ReadingList>
        )}
      </MarketBoundary>
    </Screen>
  );
}
