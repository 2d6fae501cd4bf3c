import { useState, type ReactElement } from 'react';
import {
  Badge,
  Button,
  ConfirmSheet,
  ListGroup,
  ListRow,
  ListSkeleton,
  QueryBoundary,
  Screen,
} from '../../components/common';
import { useWorkspace } from '../../context/WorkspaceContext';
import { formatRelativeTime } from '../../domain/dates/formatDates';
import { getUserMessage } from '../../domain/errors';
import { useAccountSessions, useRevokeSession } from '../../hooks/settings/useAccount';
import { openScreen } from '../../navigation/navigator';

const DEVICES_LABEL = 'Signed-in devices';

export function AccountScreen(): ReactElement {
  const { account } = useWorkspace();
  const sessionsQuery = useAccountSessions();
  const revokeSession = useRevokeSession();
  const [revokedSessionId, setRevokedSessionId] = useState<string | null>(null);
  const errorState = (
    <ListGroup label={DEVICES_LABEL}>
      <ListRow
        icon="cloud-off-outline"
        tone="amber"
        title="Devices didn’t load"
        subtitle={getUserMessage(sessionsQuery.error)}
        lineCount={4}
        control={<Button isCompact variant="plain" label="Retry" onPress={() => void sessionsQuery.refetch()} />}
      />
    </ListGroup>
  );

  return (
    <Screen title="Account">
      <ListGroup>
        <ListRow icon="email-outline" title={account.email} subtitle="Email" />
        <ListRow icon="server-outline" tone="blue" title={account.serverUrl} subtitle="Server" />
        <ListRow
          icon="lock-outline"
          tone="violet"
          title="Change password"
          onPress={() => openScreen('ChangePassword')}
        />
      </ListGroup>
      <QueryBoundary query={sessionsQuery} loadingState={<ListSkeleton rowCount={2} />} errorState={errorState}>
        {sessions => (
          <ListGroup label={DEVICES_LABEL}>
            {sessions.map(({ id, deviceName, lastUsedAt, isCurrent }) => (
              <ListRow
                key={id}
                icon="cellphone"
                tone="teal"
                title={deviceName || 'Unnamed device'}
                subtitle={isCurrent ? undefined : `Last active: ${formatRelativeTime(lastUsedAt)}`}
                trailing={isCurrent && <Badge label="This device" tone="green" />}
                control={
                  !isCurrent && (
                    <Button isCompact variant="plain" label="Remove" onPress={() => setRevokedSessionId(id)} />
                  )
                }
              />
            ))}
          </ListGroup>
        )}
      </QueryBoundary>
      <ListGroup>
        <ListRow
          isDestructive
          icon="account-remove-outline"
          title="Delete account"
          onPress={() => openScreen('DeleteAccount')}
        />
      </ListGroup>
      {revokedSessionId !== null && (
        <ConfirmSheet
          isDestructive
          title="Remove this device?"
          message="It stops syncing and has to sign in again. Changes it hasn’t sent stay on it until then."
          confirmLabel="Remove device"
          onConfirm={() => revokeSession.mutate(revokedSessionId)}
          onClose={() => setRevokedSessionId(null)}
        />
      )}
    </Screen>
  );
}
