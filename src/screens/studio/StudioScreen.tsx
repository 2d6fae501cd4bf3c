import type { ReactElement } from 'react';
import { DestinationScreen } from '../../components/common';

export function StudioScreen(): ReactElement {
  return <DestinationScreen title="AI Studio" />;
}
