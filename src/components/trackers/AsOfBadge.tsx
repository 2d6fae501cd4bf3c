import type { ReactElement } from 'react';
import { formatAsOf, type MarketTime } from '../../domain/trackers/formatMarketDates';
import { useCurrentTime } from '../../hooks/core/useCurrentTime';
import { Badge } from '../common';

export function AsOfBadge({ time }: { time: MarketTime }): ReactElement {
  return <Badge tone="amber" icon="clock-outline" label={formatAsOf(time, useCurrentTime())} />;
}
