import type { RecordingKind } from '../../domain/audio/recordingDraft';
import type { JobStatus } from '../../domain/jobs/jobStatus';
import type { SqlDatabase } from '../../platform/storage';

export interface RecordingSummary {
  id: string;
  kind: RecordingKind;
  recordedAt: string;
  durationSec: number;
  /** Null for a voice note that is not yet on a page. */
  pageId: string | null;
  pageTitle: string | null;
  /** The start of the transcript. */
  excerpt: string;
  actionItemCount: number;
  jobStatus: JobStatus | null;
}

const EXCERPT_LENGTH = 160;

/** Lists the recordings of `kind`, newest first, without those whose page is in the trash. */
export function listRecordings(database: SqlDatabase, kind: RecordingKind): Promise<RecordingSummary[]> {
  return database.query<RecordingSummary>(
    `SELECT recordings.id, kind, coalesce(recorded_at, recordings.updated_at) AS recordedAt, duration_sec AS durationSec,
      recordings.page_id AS pageId, live_pages.title AS pageTitle, substr(transcript, 1, ${EXCERPT_LENGTH}) AS excerpt,
      json_array_length(action_items) AS actionItemCount, jobs.status AS jobStatus
    FROM recordings
    LEFT JOIN live_pages ON live_pages.id = recordings.page_id
    LEFT JOIN jobs ON jobs.id = recordings.job_id AND jobs.deleted_at IS NULL
    WHERE kind = ? AND recordings.deleted_at IS NULL AND (recordings.page_id IS NULL OR live_pages.id IS NOT NULL)
    ORDER BY recordedAt DESC`,
    [kind],
  );
}

/** Lists the voice notes that the user has not yet put on a page. */
export async function listUnfiledRecordingIds(database: SqlDatabase): Promise<string[]> {
  const sql = 'SELECT id FROM recordings WHERE page_id IS NULL AND deleted_at IS NULL';
  return (await database.query<{ id: string }>(sql)).map(row => row.id);
}

/** Returns the id of the meeting whose first segment is `mediaId`, or null. */
export async function findMeetingId(database: SqlDatabase, mediaId: string): Promise<string | null> {
  const sql = "SELECT id FROM recordings WHERE media_id = ? AND kind = 'meeting' AND deleted_at IS NULL";
  const [row] = await database.query<{ id: string }>(sql, [mediaId]);
  return row?.id ?? null;
}
