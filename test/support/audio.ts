import type { RecordingKind } from '../../src/domain/audio/recordingDraft';
import { readRecording } from '../../src/services/audio/readRecording';
import { getRecordingSession } from '../../src/services/audio/RecordingSession';
import { waitForJob } from './ai';
import type { TestWorkspace } from './openTestWorkspace';

/** Starts a recording and writes a closed chunk for each of `durationsSec`. */
export async function startTestRecording(workspace: TestWorkspace, kind: RecordingKind, durationsSec = [30]) {
  const session = getRecordingSession(workspace);
  const recordingId = await session.startRecording(kind);
  if (!recordingId) throw new Error('startRecording returned no recordingId');
  for (const durationSec of durationsSec) await workspace.platform.audioRecorder.recordChunk(durationSec);
  return { session, recordingId };
}

/** Returns the recording and its job once that job has ended. */
export async function waitForTranscription(workspace: TestWorkspace, recordingId: string) {
  const job = await waitForJob(workspace, (await readRecording(workspace, recordingId)).jobId ?? '');
  return { job, recording: await readRecording(workspace, recordingId) };
}

export async function recordAndTranscribe(...parameters: Parameters<typeof startTestRecording>) {
  const { session, recordingId } = await startTestRecording(...parameters);
  await session.finishRecording();
  return waitForTranscription(parameters[0], recordingId);
}
