import { getRecordingSession } from '../services/audio/RecordingSession';
import type { Workspace } from '../services/workspace/Workspace';
import { openScreen } from './navigator';

/** Opens the recording in progress, or else Voice note. It never starts a recording, so a link may call it. */
export function openRecorder(workspace: Workspace): void {
  const { draft } = getRecordingSession(workspace).state.getState();
  if (draft) openScreen('Recording', { recordingId: draft.id });
  else openScreen('VoiceNote');
}
