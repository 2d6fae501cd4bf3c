import type { ReactElement } from 'react';
import { buildNewsRequest } from '../../../api/marketApi';
import type { SecurityReference } from '../../../domain/trackers/marketTypes';
import { useMarketData } from '../../../hooks/trackers/useMarketData';
import { MarketBoundary } from '../MarketBoundary';
import { TextSkeleton } from '../TextSkeleton';
import { NewsFeed } from './NewsFeed';
import { SentimentCard } from './SentimentCard';

export function NewsTab({ security }: { security: SecurityReference }): ReactElement {
  const newsData = useMarketData(buildNewsRequest(security));
  return (
    <MarketBoundary marketData={newsData} loadingState={<TextSkeleton />}>
      {news => (
        <>
          {news.items.length > 0 && <SentimentCard security={security} />}
          <NewsFeed
            news={news}
            security={security}
            emptyMessage={`Stories about ${security.symbol} will appear here.`}
          />
        </>
      )}
    </MarketBoundary>
  );
}
