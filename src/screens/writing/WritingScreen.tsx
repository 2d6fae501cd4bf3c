import type { ReactElement } from 'react';
import { DestinationScreen } from '../../components/common';

export function WritingScreen(): ReactElement {
  return <DestinationScreen title="Writing" />;
}
