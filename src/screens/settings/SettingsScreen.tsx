import { useState, type ReactElement } from 'react';
import { CalendarSyncRow } from '../../components/calendar/CalendarSyncRow';
import {
  AccountMascot,
  Badge,
  DestinationScreen,
  ListGroup,
  ListRow,
  type ListRowProps,
} from '../../components/common';
import { SampleWorkspaceRow } from '../../components/samples/SampleWorkspaceRow';
import { SignOutSheet } from '../../components/settings/SignOutSheet';
import { mascotLabels } from '../../constants/mascots';
import { pageThemes } from '../../constants/pageThemes';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useDetailRoute } from '../../hooks/core/useDetailRoute';
import { useSettings } from '../../hooks/settings/useSettings';
import { useQueueCounts } from '../../hooks/sync/useSyncStatus';
import { openDetail } from '../../navigation/navigator';
import type { ParameterlessRouteName } from '../../navigation/routeTypes';

function SettingsLink({ route, ...rowProps }: ListRowProps & { route: ParameterlessRouteName }): ReactElement {
  return <ListRow {...rowProps} isHighlighted={useDetailRoute()?.name === route} onPress={() => openDetail(route)} />;
}

function QueueBadge(): ReactElement | null {
  const { queuedCount, failedCount } = useQueueCounts();
  if (failedCount > 0) return <Badge label={`${failedCount} failed`} tone="rose" />;
  return queuedCount > 0 ? <Badge label={`${queuedCount} waiting`} tone="amber" /> : null;
}

export function SettingsScreen(): ReactElement {
  const { account } = useWorkspace();
  const { theme, mascot } = useSettings();
  const detailRoute = useDetailRoute();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <DestinationScreen title="Settings">
      <ListGroup>
        <SettingsLink
          route="Account"
          leading={<AccountMascot size={44} />}
          title={account.email}
          subtitle="Account and devices"
          lineCount={1}
        />
      </ListGroup>
      <ListGroup label="Notebook">
        <SettingsLink route="AiSettings" icon="key-outline" tone="violet" title="AI providers and keys" />
        <SettingsLink route="Appearance" icon="format-font" title="Theme" value={pageThemes[theme].label} />
        <SettingsLink
          route="Mascot"
          icon="paw-outline"
          tone="amber"
          title="Mascot"
          value={mascotLabels[mascot.species]}
        />
        <CalendarSyncRow
          isHighlighted={detailRoute?.name === 'CalendarSync'}
          onPress={() => openDetail('CalendarSync')}
        />
      </ListGroup>
      <ListGroup label="Your data">
        <SettingsLink
          route="Queue"
          icon="cloud-sync-outline"
          tone="teal"
          title="Offline queue"
          trailing={<QueueBadge />}
        />
        <SettingsLink route="ImportExport" icon="swap-vertical" tone="green" title="Import and export" />
        <SampleWorkspaceRow />
        <SettingsLink route="Trash" icon="trash-can-outline" tone="neutral" title="Trash" />
      </ListGroup>
      <ListGroup label="This device">
        <SettingsLink route="SearchSettings" icon="magnify" title="Search index" />
        <SettingsLink route="Reminders" icon="bell-outline" tone="rose" title="Reminders and widgets" />
        <SettingsLink route="KeyboardShortcuts" icon="keyboard-outline" tone="neutral" title="Keyboard shortcuts" />
      </ListGroup>
      <ListGroup>
        <ListRow isDestructive icon="logout" title="Sign out" onPress={() => setIsConfirmingSignOut(true)} />
      </ListGroup>
      {isConfirmingSignOut && <SignOutSheet onClose={() => setIsConfirmingSignOut(false)} />}
    </DestinationScreen>
  );
}
