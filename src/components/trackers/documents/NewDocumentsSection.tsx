import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getReportName } from '../../../domain/trackers/filings';
import { formatMarketDate } from '../../../domain/trackers/formatMarketDates';
import type { SecurityReference } from '../../../domain/trackers/marketTypes';
import type { NewDocument } from '../../../domain/trackers/newDocuments';
import { useNewDocuments } from '../../../hooks/trackers/useTrackerQueries';
import { openDetail } from '../../../navigation/navigator';
import { ListGroup, SectionHeader } from '../../common';
import { ShowMore } from '../ShowMore';
import { DocumentRow } from './DocumentRow';

const PAGE_SIZE = 6;

function renderDocument(newDocument: NewDocument): ReactElement {
  const { security, documentId, day } = newDocument;
  const key = `${security.symbol}/${documentId}`;
  const dateText = formatMarketDate(day, 'MMM D');
  if ('filing' in newDocument) {
    const { filing } = newDocument;
    return (
      <DocumentRow
        key={key}
        type="filing"
        security={security}
        documentId={documentId}
        title={`${security.symbol} ${getReportName(filing)}`}
        details={[filing.form, dateText]}
        onPress={() => openDetail('Filing', { security, filing })}
      />
    );
  }
  const { title } = newDocument.call;
  return (
    <DocumentRow
      key={key}
      type="earnings"
      security={security}
      documentId={documentId}
      title={`${security.symbol} earnings call`}
      details={[title, dateText]}
      onPress={() => openDetail('EarningsCall', { security, documentId, title, isPasted: false })}
    />
  );
}

export function NewDocumentsSection({ watchlist }: { watchlist: readonly SecurityReference[] }): ReactElement | null {
  const newDocuments = useNewDocuments(watchlist);
  if (newDocuments.length === 0) return null;
  return (
    <View>
      <SectionHeader title="New filings" />
      <ShowMore items={newDocuments} pageSize={PAGE_SIZE}>
        {visibleDocuments => <ListGroup>{visibleDocuments.map(renderDocument)}</ListGroup>}
      </ShowMore>
    </View>
  );
}
