import { recordingKinds, type RecordingDraft } from '../../domain/audio/recordingDraft';
import { buildAppUrl } from '../../domain/surfaces/appLinks';
import type { RecorderStatus } from '../../platform/audioPlatform';
import { setLiveStatus } from '../surfaces/liveStatuses';
import type { Workspace } from '../workspace/Workspace';

/** `unsaved` follows a failed save. The chunks and the draft are still on the device. */
export type SessionStatus = RecorderStatus | 'idle' | 'saving' | 'unsaved';

/** Why a recording ended without the user's request. */
export type StopCause = 'durationLimit' | 'recorderError' | 'appClosed';

export interface StopNotice {
  cause: StopCause;
  /** Null when there was nothing to save. */
  recordingId: string | null;
}

export const statusLabels: Record<SessionStatus, string> = {
  idle: 'Ready',
  recording: 'Recording',
  paused: 'Paused',
  interrupted: 'Interrupted',
  saving: 'Saving',
  unsaved: 'Not saved yet',
};

const stopMessages: Record<StopCause, string> = {
  durationLimit: 'Your recording reached the 2-hour limit and was saved.',
  recorderError: 'The microphone stopped unexpectedly. Your recording was saved up to that point.',
  appClosed: 'Sheaf closed while recording, and recovered it. The last few seconds may be missing.',
};

export function describeStop({ cause, recordingId }: StopNotice): string {
  return recordingId ? stopMessages[cause] : 'A recording was cut off before any of it could be saved.';
}

/** Shows the recording on the lock screen. On Android this also keeps the microphone's foreground service running. */
export function publishStatus(
  workspace: Workspace,
  { status, draft, durationSec }: { status: SessionStatus; draft: RecordingDraft | null; durationSec: number },
): void {
  if (!draft || status === 'unsaved') return setLiveStatus(workspace, 'recording', null);
  // The earlier status stays during a save. A recovery has none, and may not start the service from the background.
  if (status === 'saving') return;
  setLiveStatus(workspace, 'recording', {
    title: recordingKinds[draft.kind].label,
    detail: statusLabels[status],
    url: buildAppUrl({ type: 'record' }),
    ...(status === 'recording' && { startedAtMs: Math.round(workspace.platform.getTime() - durationSec * 1000) }),
  });
}

/** Tells a user who is not looking at the app that recording has stopped. */
export function notifyStop({ platform, runInBackground }: Workspace, notice: StopNotice): void {
  if (platform.lifecycle.getState().isForeground) return;
  const notification = {
    id: 'recording-stopped',
    title: 'Recording stopped',
    body: describeStop(notice),
    url: buildAppUrl({ type: 'home' }),
  };
  runInBackground('Notify of a stopped recording', () => platform.notifications.show(notification));
}
