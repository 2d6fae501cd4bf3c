import { useContext, useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { z } from 'zod';
import { DestinationScreen, EmptyState, ListGroup, QueryBoundary, SegmentedControl } from '../../components/common';
import { SearchButton } from '../../components/search/SearchButton';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { MarketNotConfiguredState } from '../../components/trackers/MarketBoundary';
import { SampleDataBadge } from '../../components/trackers/SampleDataBadge';
import { TopicRow } from '../../components/trackers/topics/TopicRow';
import { AddSymbolSheet } from '../../components/trackers/watchlist/AddSymbolSheet';
import { WatchlistView } from '../../components/trackers/watchlist/WatchlistView';
import { IsInListPaneContext } from '../../context/ListPaneContext';
import { usePreference } from '../../hooks/core/usePreference';
import { useMarketRefresh } from '../../hooks/trackers/useMarketRefresh';
import { useMarketSources, useTopics, useWatchlist } from '../../hooks/trackers/useTrackerQueries';
import { openDetail } from '../../navigation/navigator';
import type { Preference } from '../../storage/preferences';

type TrackerKind = 'watchlist' | 'topics';

const kindPreference: Preference<TrackerKind> = {
  key: 'trackers.kind',
  schema: z.enum(['watchlist', 'topics']),
  defaultValue: 'watchlist',
};

const kindOptions: { value: TrackerKind; label: string }[] = [
  { value: 'watchlist', label: 'Watchlist' },
  { value: 'topics', label: 'Topics' },
];

function openNewTopic(): void {
  openDetail('TopicForm', {});
}

function WatchlistSection({ onAdd }: { onAdd(): void }): ReactElement {
  const emptyState = (
    <EmptyState
      title="Your watchlist is empty"
      message="Follow stocks, ETFs, crypto and indices, with their news, filings and your notes."
      action={{ label: 'Find a symbol', onPress: onAdd }}
    />
  );
  return (
    <QueryBoundary query={useWatchlist()} emptyState={emptyState}>
      {watchlist => <WatchlistView watchlist={watchlist} />}
    </QueryBoundary>
  );
}

function TopicsSection(): ReactElement {
  const emptyState = (
    <EmptyState
      title="No topics yet"
      message="Pick a few keywords and get one feed from the news and social sources you choose."
      action={{ label: 'Track a topic', onPress: openNewTopic }}
    />
  );
  return (
    <QueryBoundary query={useTopics()} emptyState={emptyState}>
      {topics => (
        <ListGroup>
          {topics.map(topic => (
            <TopicRow key={topic.id} topic={topic} />
          ))}
        </ListGroup>
      )}
    </QueryBoundary>
  );
}

export function TrackersScreen(): ReactElement {
  const { value: kind, setValue: setKind } = usePreference(kindPreference);
  const [isAddingSymbol, setIsAddingSymbol] = useState(false);
  const refreshProps = useMarketRefresh();
  const isInListPane = useContext(IsInListPaneContext);
  const isConfigured = useMarketSources().data?.isConfigured ?? true;
  const addButtons = {
    watchlist: { label: 'Add symbol', onPress: () => setIsAddingSymbol(true) },
    topics: { label: 'New topic', onPress: openNewTopic },
  };

  return (
    <DestinationScreen
      title="Trackers"
      titleAccessory={<SampleDataBadge />}
      actions={!isInListPane && <SearchButton />}
      refreshControl={<RefreshControl {...refreshProps} />}
      floatingButton={isConfigured ? addButtons[kind] : undefined}
    >
      <SyncBanner />
      {isConfigured ? (
        <>
          <SegmentedControl options={kindOptions} value={kind} onChange={setKind} />
          {kind === 'watchlist' ? <WatchlistSection onAdd={addButtons.watchlist.onPress} /> : <TopicsSection />}
        </>
      ) : (
        <MarketNotConfiguredState />
      )}
      {isAddingSymbol && <AddSymbolSheet onClose={() => setIsAddingSymbol(false)} />}
    </DestinationScreen>
  );
}
