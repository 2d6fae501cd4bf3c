import { z } from 'zod';
import { buildTranscriptFields, isTranscribed } from '../../domain/audio/transcriptLines';
import { updateRecord } from '../../domain/records/recordChanges';
import type { Recording } from '../../domain/records/recordTypes';
import { findAiClient } from '../ai/getAiClient';
import { defineJob, type JobContext } from '../jobs/JobDefinition';
import { getMediaFile } from '../media/getMediaFile';
import { readRecording } from './readRecording';
import { summarizeMeeting } from './summarizeMeeting';
import { getTranscriber, transcribeClips } from './transcribeClips';
import { saveVoiceNoteTranscript } from './voiceNotes';

const progressShares = { voiceNote: 0.95, meeting: 0.7 };
/** A stop just after a rotation leaves a segment too short to hold a word, and providers refuse such a file. */
const MIN_CLIP_DURATION_SEC = 0.25;

async function transcribeRecording(context: JobContext, { id, kind, segments }: Recording): Promise<void> {
  const { workspace } = context;
  const clips = segments
    .filter(segment => segment.durationSec >= MIN_CLIP_DURATION_SEC)
    .map(segment => ({ ...segment, getFile: () => getMediaFile(workspace, segment.mediaId) }));
  const lines = await transcribeClips(context, await getTranscriber(workspace), clips, progressShares[kind]);

  if (kind === 'voiceNote') await saveVoiceNoteTranscript(workspace, id, lines);
  else
    await workspace.store.commitAction('recording.update', [
      updateRecord('recording', id, buildTranscriptFields(lines)),
    ]);
}

/** Transcribes a recording once, so that the user's corrections stay, and summarizes a meeting when AI is set up. */
export const transcriptionJob = defineJob(z.object({ recordingId: z.string() }), async (context, { recordingId }) => {
  const { workspace } = context;
  const initialRecording = await readRecording(workspace, recordingId);
  if (!isTranscribed(initialRecording)) await transcribeRecording(context, initialRecording);

  const recording = await readRecording(workspace, recordingId);
  if (recording.kind === 'meeting' && recording.transcript !== '' && (await findAiClient(workspace))) {
    await summarizeMeeting(context, recording);
  }
  return recording.pageId;
});
