import { UserFacingError } from '../../domain/errors';
import type { Recording } from '../../domain/records/recordTypes';
import { findRecord } from '../../storage/replica/recordQueries';
import type { Workspace } from '../workspace/Workspace';

/** Returns the recording as it is after every earlier write. */
export async function readRecording({ database, store }: Workspace, recordingId: string): Promise<Recording> {
  await store.flush();
  const recording = await findRecord(database, 'recording', recordingId);
  if (recording?.deletedAt !== null) throw new UserFacingError('This recording was deleted.');
  return recording;
}
