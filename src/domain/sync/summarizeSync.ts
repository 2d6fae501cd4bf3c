import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { formatCount } from '../text/formatCount';

export interface SyncStatus {
  /** `offline`: the device has no network. `unreachable`: the server gave no response. `error`: any other failure. */
  phase: 'idle' | 'pushing' | 'pulling' | 'offline' | 'unreachable' | 'error';
  /** The completed fraction of a push or pull that takes several requests, otherwise null. */
  progress: number | null;
  /** The user's message for the `error` phase. */
  errorMessage: string | null;
  /** False until this device's first pull has ended. */
  hasPulled: boolean;
}

export interface QueueCounts {
  /** All queued actions, failed ones included. */
  queuedCount: number;
  failedCount: number;
}

export interface SyncSummary {
  message: string;
  icon: IconName;
  tone: Tone;
  /** True for the states that a banner announces. */
  isProblem: boolean;
}

export function summarizeSync(
  { phase, progress, errorMessage, hasPulled }: SyncStatus,
  { queuedCount, failedCount }: QueueCounts,
): SyncSummary {
  if (phase === 'offline' || phase === 'unreachable') {
    const cause = phase === 'offline' ? 'Offline.' : 'Can’t reach the server.';
    const subject = queuedCount === 0 ? 'Changes are' : formatCount(queuedCount, 'change is', 'changes are');
    return {
      message: `${cause} ${subject} saved on this device.`,
      icon: 'cloud-off-outline',
      tone: 'amber',
      isProblem: true,
    };
  }
  if (failedCount > 0 || phase === 'error') {
    const message =
      failedCount > 0
        ? `${formatCount(failedCount, 'change')} couldn’t be sent.`
        : `Sync is paused. ${errorMessage ?? ''}`;
    return { message, icon: 'cloud-alert-outline', tone: 'rose', isProblem: true };
  }
  if (progress !== null || queuedCount > 0 || !hasPulled) {
    const activity = phase === 'pushing' ? 'Uploading' : 'Downloading';
    const message = progress === null ? 'Syncing…' : `${activity}… ${Math.round(progress * 100)}%`;
    return { message, icon: 'cloud-sync-outline', tone: 'primary', isProblem: false };
  }
  return { message: 'Everything is synced', icon: 'cloud-check-outline', tone: 'green', isProblem: false };
}
