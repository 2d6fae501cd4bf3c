import { sortBy, sumBy } from 'es-toolkit';
import { CHUNK_DURATION_SEC, type RecordingDraft } from '../../domain/audio/recordingDraft';
import type { AudioSegment } from '../../domain/media/playback';
import type { RecordChange } from '../../domain/records/recordChanges';
import { deriveId } from '../../domain/records/recordIds';
import type { LocalFile } from '../../platform/files';
import { importMedia } from '../media/importMedia';
import type { Workspace } from '../workspace/Workspace';
import { getChunkDirectory } from './draftStorage';

// A chunk is a file that the recorder wrote. A segment is a run of chunks, stored as one media file.

interface AudioFile extends LocalFile {
  durationSec: number;
}

/** A segment is the unit of upload and transcription. Three chunks reach this duration. */
const MIN_SEGMENT_DURATION_SEC = 2.5 * CHUNK_DURATION_SEC;

function sumDurationSec(audioFiles: readonly { durationSec: number }[]): number {
  return sumBy(audioFiles, file => file.durationSec);
}

async function listClosedChunks({ platform }: Workspace, directory: string): Promise<AudioFile[]> {
  const entries = sortBy(await platform.files.listFiles(directory), ['name']);
  const chunks: AudioFile[] = [];
  for (const [index, { path, name, byteCount }] of entries.entries()) {
    // Only the last chunk can be left open. An earlier one is kept even when its duration cannot be read.
    const assumedDurationSec = index === entries.length - 1 ? 0 : CHUNK_DURATION_SEC;
    const durationSec = (await platform.audioFiles.getDurationSec(path)) ?? assumedDurationSec;
    if (durationSec > 0 && byteCount > 0)
      chunks.push({ path, name, mime: platform.audioRecorder.chunkMime, durationSec });
  }
  return chunks;
}

function groupChunks(chunks: readonly AudioFile[]): AudioFile[][] {
  const groups: AudioFile[][] = [];
  for (const chunk of chunks) {
    const group = groups.at(-1);
    if (group && sumDurationSec(group) < MIN_SEGMENT_DURATION_SEC) group.push(chunk);
    else groups.push([chunk]);
  }
  return groups;
}

/** Returns one file, or `chunks` themselves after a failure, so that a damaged chunk cannot block the save. */
async function concatenateGroup(
  { platform }: Workspace,
  chunks: AudioFile[],
  outputDirectory: string,
): Promise<AudioFile[]> {
  if (chunks.length === 1) return chunks;
  try {
    const chunkPaths = chunks.map(chunk => chunk.path);
    const file = await platform.audioFiles.concatenateChunks(chunkPaths, outputDirectory);
    return [{ ...file, durationSec: (await platform.audioFiles.getDurationSec(file.path)) ?? sumDurationSec(chunks) }];
  } catch (error) {
    platform.logError('Concatenate audio chunks', error);
    return chunks;
  }
}

/** Stores the audio of `draft` as media. Its chunks stay, so that the import can be repeated after a failure. */
export async function importSegments(
  workspace: Workspace,
  draft: RecordingDraft,
  pageId: string | null,
): Promise<{ segments: AudioSegment[]; mediaChanges: RecordChange[] }> {
  const directory = getChunkDirectory(workspace, draft);
  const segments: AudioSegment[] = [];
  const mediaChanges: RecordChange[] = [];

  for (const chunks of groupChunks(await listClosedChunks(workspace, directory))) {
    for (const file of await concatenateGroup(workspace, chunks, `${directory}/concatenated`)) {
      const id = deriveId('recordingSegment', draft.id, String(segments.length));
      const { change } = await importMedia(workspace, file, { pageId, id, keepsSource: chunks.includes(file) });
      mediaChanges.push(change);
      segments.push({ mediaId: id, startSec: sumDurationSec(segments), durationSec: file.durationSec });
    }
  }
  return { segments, mediaChanges };
}
