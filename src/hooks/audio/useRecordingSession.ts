import { useWorkspace } from '../../context/WorkspaceContext';
import type { RecordingKind } from '../../domain/audio/recordingDraft';
import { formatPlaybackTime } from '../../domain/media/playback';
import { openScreen } from '../../navigation/navigator';
import { getRecordingSession, type RecordingSession, type SessionState } from '../../services/audio/RecordingSession';
import { useObservable } from '../core/useObservable';
import { useRunOperation } from '../core/useRunOperation';

interface SessionControls extends SessionState {
  session: RecordingSession;
  togglePause(): void;
}

export function useRecordingSession(): SessionControls {
  const runOperation = useRunOperation();
  const session = getRecordingSession(useWorkspace());
  const state = useObservable(session.state, sessionState => sessionState);

  function togglePause(): void {
    runOperation(async () => (state.status === 'recording' ? session.pauseRecording() : session.resumeRecording()));
  }
  return { ...state, session, togglePause };
}

/** Returns the recorded duration as text, so that the caller renders once a second. */
export function useRecordingClock(): string {
  const { levels } = getRecordingSession(useWorkspace());
  return useObservable(levels.state, ({ durationSec }) => formatPlaybackTime(durationSec));
}

/** Returns the press handler that starts a recording and opens it. */
export function useStartRecording(kind: RecordingKind): () => void {
  const runOperation = useRunOperation();
  return () =>
    runOperation(async workspace => {
      const { permissions, playHaptic } = workspace.platform;
      playHaptic('lift');
      const recordingId = await getRecordingSession(workspace).startRecording(kind);
      if (!recordingId) return openScreen('MicrophoneDenied');
      openScreen('Recording', { recordingId });
      // A meeting usually continues under screen lock, where only a notification can show its status.
      if (kind === 'meeting') await permissions.request('notifications');
    });
}
