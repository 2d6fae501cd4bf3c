import type { Workspace } from '../workspace/Workspace';
import { getRecordingSession } from './RecordingSession';

export function startAudio(workspace: Workspace): void {
  workspace.runInBackground('Recover a recording', () => getRecordingSession(workspace).recoverRecording());
}
