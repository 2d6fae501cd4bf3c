import type { ReactElement } from 'react';
import { buildCallsRequest } from '../../../api/marketApi';
import { getPageTitle } from '../../../domain/pages/pageText';
import { formatMarketTime } from '../../../domain/trackers/formatMarketDates';
import type { CallReference, SecurityReference } from '../../../domain/trackers/marketTypes';
import { useMarketData } from '../../../hooks/trackers/useMarketData';
import { useTranscriptPages } from '../../../hooks/trackers/useTrackerQueries';
import { openScreen } from '../../../navigation/navigator';
import { Button, EmptyState, ListGroup } from '../../common';
import { MarketBoundary } from '../MarketBoundary';
import { DocumentRow } from './DocumentRow';

function renderCall(call: CallReference, detail: string): ReactElement {
  return (
    <DocumentRow
      key={call.documentId}
      type="earnings"
      {...call}
      details={[detail]}
      onPress={() => openScreen('EarningsCall', call)}
    />
  );
}

export function EarningsTab({ security }: { security: SecurityReference }): ReactElement {
  const callsData = useMarketData(buildCallsRequest(security));
  const transcriptPages = useTranscriptPages(security).data ?? [];

  return (
    <>
      {transcriptPages.length > 0 && (
        <ListGroup>
          {transcriptPages.map(page =>
            renderCall({ security, documentId: page.id, title: getPageTitle(page), isPasted: true }, 'Pasted by you'),
          )}
        </ListGroup>
      )}
      <MarketBoundary marketData={callsData}>
        {({ calls }) =>
          calls.length > 0 ? (
            <ListGroup>
              {calls.map(({ id, title, publishedAt }) =>
                renderCall(
                  { security, documentId: id, title, isPasted: false },
                  publishedAt ? formatMarketTime({ asOf: publishedAt }) : 'Undated',
                ),
              )}
            </ListGroup>
          ) : (
            transcriptPages.length === 0 && (
              <EmptyState
                icon="phone-in-talk-outline"
                tone="teal"
                title="No earnings calls"
                message={`Sheaf found no transcript for ${security.symbol}. You can paste your own.`}
              />
            )
          )
        }
      </MarketBoundary>
      <Button
        label="Paste a transcript"
        icon="content-paste"
        variant="secondary"
        onPress={() => openScreen('PasteTranscript', security)}
      />
    </>
  );
}
