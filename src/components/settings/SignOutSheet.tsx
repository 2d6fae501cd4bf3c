import type { ReactElement } from 'react';
import { useServices } from '../../context/ServicesContext';
import { describeUnsentWork } from '../../domain/account/describeUnsentWork';
import { useRecordingSession } from '../../hooks/audio/useRecordingSession';
import { showErrorToast } from '../../hooks/core/toasts';
import { useScanDraft } from '../../hooks/documents/useScanDraft';
import { useQueueCounts } from '../../hooks/sync/useSyncStatus';
import { ConfirmSheet } from '../common';

export function SignOutSheet({ onClose }: { onClose(): void }): ReactElement {
  const { session } = useServices();
  const { queuedCount } = useQueueCounts();
  const hasUnsavedRecording = useRecordingSession().draft !== null;
  const hasUnsavedScan = useScanDraft().pages.length > 0;
  const warning = describeUnsentWork({ queuedCount, hasUnsavedRecording, hasUnsavedScan });
  const hasUnsentChanges = warning !== '';

  return (
    <ConfirmSheet
      isDestructive
      title={hasUnsentChanges ? 'Sign out and lose changes?' : 'Sign out?'}
      message={
        hasUnsentChanges
          ? `${warning} Signing out erases everything on this device, including what is unsent.`
          : 'Your notes stay in your account. They are removed from this device, along with your AI keys.'
      }
      confirmLabel={hasUnsentChanges ? 'Sign out anyway' : 'Sign out'}
      cancelLabel="Stay signed in"
      onConfirm={() => void session.signOut().catch(showErrorToast)}
      onClose={onClose}
    />
  );
}
