import type { ReactElement } from 'react';
import { DestinationScreen } from '../../components/common';

export function TrackersScreen(): ReactElement {
  return <DestinationScreen title="Trackers" />;
}
