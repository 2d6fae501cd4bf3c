import type { ReactElement } from 'react';
import { useSyncSummary } from '../../hooks/sync/useSyncStatus';
import { openScreen } from '../../navigation/navigator';
import { IconButton } from '../common';

export function SyncIndicator(): ReactElement {
  const { icon, tone, message } = useSyncSummary();
  return (
    <IconButton
      icon={icon}
      color={tone === 'green' ? 'text' : tone}
      label={`Sync status: ${message}`}
      onPress={() => openScreen('Queue')}
    />
  );
}
