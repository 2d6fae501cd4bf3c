import { updateRecord } from '../../domain/records/recordChanges';
import { deriveId } from '../../domain/records/recordIds';
import { findRecord } from '../../storage/replica/recordQueries';
import { retryJob, startJob } from '../jobs/jobCommands';
import type { Workspace } from '../workspace/Workspace';
import { readRecording } from './readRecording';

/** Starts the job that transcribes a recording and summarizes a meeting. An unfinished job continues instead. */
export async function startTranscription(workspace: Workspace, recordingId: string, title: string): Promise<void> {
  const { jobId: previousJobId, pageId } = await readRecording(workspace, recordingId);
  const previousJob = previousJobId ? await findRecord(workspace.database, 'job', previousJobId) : null;
  if (previousJob?.deletedAt === null && previousJob.status !== 'done') return retryJob(workspace, previousJob.id);

  const jobId = deriveId('transcriptionJob', previousJobId ?? recordingId);
  await workspace.store.commitAction('recording.update', [updateRecord('recording', recordingId, { jobId })]);
  await startJob(workspace, { id: jobId, type: 'transcription', title, input: { recordingId }, pageId });
}
