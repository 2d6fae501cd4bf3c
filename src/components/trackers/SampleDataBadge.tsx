import type { ReactElement } from 'react';
import { useMarketSources } from '../../hooks/trackers/useTrackerQueries';
import { Badge } from '../common';

/** Renders nothing unless the server declares its sources to be samples. */
export function SampleDataBadge(): ReactElement | null {
  return useMarketSources().data?.isSample ? <Badge tone="violet" icon="flask-outline" label="Sample data" /> : null;
}
