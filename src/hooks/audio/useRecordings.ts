import type { UseQueryResult } from '@tanstack/react-query';
import type { RecordingKind } from '../../domain/audio/recordingDraft';
import type { Page, Recording } from '../../domain/records/recordTypes';
import {
  listRecordings,
  listUnfiledRecordingIds,
  type RecordingSummary,
} from '../../storage/audio/recordingRepository';
import { findRecord } from '../../storage/replica/recordQueries';
import { useReplicaQuery } from '../core/useReplicaQuery';

/** The data is null when the recording does not exist. `page` is null for a voice note that is not yet on a page. */
export function useRecording(recordingId: string): UseQueryResult<{ recording: Recording; page: Page | null } | null> {
  return useReplicaQuery({
    queryKey: ['recording', recordingId],
    async read({ database }) {
      const recording = await findRecord(database, 'recording', recordingId);
      const page = recording?.pageId ? await findRecord(database, 'page', recording.pageId) : null;
      return recording && { recording, page };
    },
    dependsOn: ({ entity, record }) => entity === 'page' || record.id === recordingId,
  });
}

export function useRecordings(kind: RecordingKind): UseQueryResult<RecordingSummary[]> {
  return useReplicaQuery({
    queryKey: ['recordings', kind],
    read: ({ database }) => listRecordings(database, kind),
    dependsOn: ['recording', 'page', 'job'],
  });
}

export function useUnfiledRecordingIds(): UseQueryResult<string[]> {
  return useReplicaQuery({
    queryKey: ['unfiledRecordingIds'],
    read: ({ database }) => listUnfiledRecordingIds(database),
    dependsOn: ['recording'],
  });
}
