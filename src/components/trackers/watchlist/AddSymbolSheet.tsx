import { useState, type ReactElement } from 'react';
import type { SecurityReference } from '../../../domain/trackers/marketTypes';
import { describeSecurity, isSameSecurity } from '../../../domain/trackers/securities';
import { useRunOperation } from '../../../hooks/core/useRunOperation';
import { useSymbolSearch, useWatchlist } from '../../../hooks/trackers/useTrackerQueries';
import { openDetail } from '../../../navigation/navigator';
import { trackSecurity } from '../../../services/trackers/watchlist';
import { Badge, EmptyState, Icon, ListGroup, ListRow, ListSkeleton, SearchField, Sheet, useSheet } from '../../common';
import { LetterTile } from '../LetterTile';
import { MarketErrorState } from '../MarketBoundary';

const MAX_QUERY_LENGTH = 100;

interface SymbolResultsProps {
  query: string;
  onSelect(security: SecurityReference): void;
}

function SymbolResults({ query, onSelect }: SymbolResultsProps): ReactElement {
  const { data: securities, error, refetch } = useSymbolSearch(query);
  const watchlist = useWatchlist().data ?? [];

  if (error) return <MarketErrorState error={error} onRetry={() => void refetch()} />;
  if (!securities) return <ListSkeleton />;
  if (securities.length === 0)
    return (
      <EmptyState
        icon="magnify-close"
        tone="neutral"
        title="Symbol not found"
        message="Check the spelling, or search by name."
      />
    );
  return (
    <ListGroup>
      {securities.map(security => (
        <ListRow
          key={`${security.assetClass}/${security.symbol}`}
          leading={<LetterTile text={security.symbol} />}
          title={security.symbol}
          subtitle={describeSecurity(security)}
          trailing={
            watchlist.some(tracked => isSameSecurity(tracked, security)) ? (
              <Badge tone="green" icon="check" label="Added" />
            ) : (
              <Icon name="plus" color="primary" />
            )
          }
          hasChevron={false}
          onPress={() => onSelect(security)}
        />
      ))}
    </ListGroup>
  );
}

export function AddSymbolSheet({ onClose }: { onClose(): void }): ReactElement {
  const sheet = useSheet(onClose);
  const runOperation = useRunOperation();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();

  function addSecurity(security: SecurityReference): void {
    runOperation(async workspace => {
      await trackSecurity(workspace, security);
      sheet.close(() => openDetail('Security', security));
    });
  }

  return (
    <Sheet
      sheet={sheet}
      title="Add to watchlist"
      isTall
      header={
        <SearchField
          placeholder="Symbol or name"
          autoFocus
          maxLength={MAX_QUERY_LENGTH}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      {query ? (
        <SymbolResults query={query} onSelect={addSecurity} />
      ) : (
        <EmptyState
          icon="chart-line"
          tone="green"
          title="Find something to follow"
          message="Search stocks, ETFs, crypto and indices, such as AAPL or Bitcoin."
        />
      )}
    </Sheet>
  );
}
