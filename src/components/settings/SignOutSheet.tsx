import type { ReactElement } from 'react';
import { useServices } from '../../context/ServicesContext';
import { formatCount } from '../../domain/text/formatCount';
import { showErrorToast } from '../../hooks/core/toasts';
import { useQueueCounts } from '../../hooks/sync/useSyncStatus';
import { ConfirmSheet } from '../common';

export function SignOutSheet({ onClose }: { onClose(): void }): ReactElement {
  const { session } = useServices();
  const { queuedCount } = useQueueCounts();
  const hasUnsentChanges = queuedCount > 0;

  return (
    <ConfirmSheet
      isDestructive
      title={hasUnsentChanges ? 'Sign out and lose changes?' : 'Sign out?'}
      message={
        hasUnsentChanges
          ? `${formatCount(queuedCount, 'change has', 'changes have')} not reached the server yet. Signing out erases everything on this device, including what is unsent.`
          : 'Your notes stay in your account. They are removed from this device, along with your AI keys.'
      }
      confirmLabel={hasUnsentChanges ? 'Sign out anyway' : 'Sign out'}
      cancelLabel="Stay signed in"
      onConfirm={() => void session.signOut().catch(showErrorToast)}
      onClose={onClose}
    />
  );
}
