import { formatTimedTranscript } from '../../../domain/audio/formatMeetingText';
import type { BlockFields } from '../../../domain/blocks/blockDrafts';
import { findMeetingId } from '../../../storage/audio/recordingRepository';
import { findRecordingAudio } from '../../../storage/media/findRecordingAudio';
import { listPageBlocks } from '../../../storage/pages/blockRepository';
import { findRecord } from '../../../storage/replica/recordQueries';
import { buildLineDrafts } from '../../audio/recordingBlocks';
import type { Workspace } from '../../workspace/Workspace';

/** Returns a page's blocks with what only its recordings hold: a block for each audio segment, and meeting transcripts. */
export async function listExportedBlocks({ database }: Workspace, pageId: string): Promise<BlockFields[]> {
  const blocks: BlockFields[] = [];
  const transcriptBlocks: BlockFields[] = [];
  for (const block of await listPageBlocks(database, pageId)) {
    blocks.push(block);
    if (block.type !== 'audio' || !block.mediaId) continue;

    const segments = (await findRecordingAudio(database, block.mediaId))?.segments ?? [];
    blocks.push(...segments.slice(1).map(({ mediaId }) => ({ ...block, mediaId, content: { text: '' } })));
    const meetingId = await findMeetingId(database, block.mediaId);
    const meeting = meetingId === null ? null : await findRecord(database, 'recording', meetingId);
    if (meeting?.transcript) {
      transcriptBlocks.push(
        { type: 'h2', content: { text: 'Transcript' } },
        ...buildLineDrafts(formatTimedTranscript(meeting)),
      );
    }
  }
  return [...blocks, ...transcriptBlocks];
}
