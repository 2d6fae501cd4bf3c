import { z } from 'zod';
import type { AudioSegment } from '../../domain/media/playback';
import type { SqlDatabase } from '../../platform/storage';
import { queryRecords } from '../replica/recordQueries';

export interface RecordingAudio {
  segments: AudioSegment[];
  waveform: number[];
}

const waveformSchema = z.array(z.number()).catch([]);

/** Returns the audio of the recording that has `mediaId`, or null for a file that was not recorded in segments. */
export async function findRecordingAudio(database: SqlDatabase, mediaId: string): Promise<RecordingAudio | null> {
  const sql = 'SELECT * FROM recordings WHERE media_id = ? AND json_array_length(segments) > 0';
  const [recording] = await queryRecords(database, 'recording', sql, [mediaId]);
  return recording ? { segments: recording.segments, waveform: waveformSchema.parse(recording.waveform) } : null;
}
