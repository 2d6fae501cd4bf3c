import { Mutex } from 'async-mutex';
import type { TranscriptLine } from '../../domain/audio/transcriptLines';
import { buildBlockChanges, type BlockDraft } from '../../domain/blocks/blockDrafts';
import { ensureInbox, INBOX_PAGE_ID } from '../../domain/pages/inbox';
import { allocateOrders } from '../../domain/records/orderKeys';
import { createRecord, updateRecord, type RecordChange } from '../../domain/records/recordChanges';
import type { Recording } from '../../domain/records/recordTypes';
import { listCompletedSteps } from '../../storage/jobs/jobRepository';
import { getLastBlockOrder, listPageBlocks } from '../../storage/pages/blockRepository';
import { findRecord } from '../../storage/replica/recordQueries';
import { defineWorkspaceService, type Workspace } from '../workspace/Workspace';
import { readRecording } from './readRecording';
import { buildAudioDrafts, buildLineDrafts } from './recordingBlocks';

// A voice note holds its text until it is saved to a page. From then on only the page's blocks hold it, so that search
// does not find words that the user has since edited or deleted.

/** A transcript that arrives during a save must go either before it or onto the page. */
const getMutex = defineWorkspaceService(() => new Mutex());

/** Does nothing for a voice note that is already on a page. */
export function editVoiceNote(
  workspace: Workspace,
  recordingId: string,
  fields: Partial<Pick<Recording, 'transcript' | 'notes'>>,
): Promise<void> {
  return getMutex(workspace).runExclusive(async () => {
    if ((await readRecording(workspace, recordingId)).pageId) return;
    await workspace.store.commitAction('recording.update', [updateRecord('recording', recordingId, fields)]);
  });
}

/** Assigns the audio, the job and its checkpoints to `pageId`, so that purging the page erases them. */
async function buildOwnershipChanges(
  { database }: Workspace,
  { segments, jobId }: Recording,
  pageId: string,
): Promise<RecordChange[]> {
  const job = jobId ? await findRecord(database, 'job', jobId) : null;
  const steps = job ? await listCompletedSteps(database, job.id) : [];
  return [
    ...segments.map(({ mediaId }) => updateRecord('media', mediaId, { pageId })),
    ...(job ? [updateRecord('job', job.id, { pageId })] : []),
    ...steps.map(step => updateRecord('jobCheckpoint', step.id, { pageId })),
  ];
}

async function moveToPage(workspace: Workspace, recordingId: string, pageId: string): Promise<void> {
  const recording = await readRecording(workspace, recordingId);
  if (recording.pageId) return;

  const { mediaId, transcript, notes } = recording;
  const drafts = [...buildAudioDrafts(mediaId), ...buildLineDrafts(transcript), ...buildLineDrafts(notes)];
  const afterOrder = await getLastBlockOrder(workspace.database, pageId);
  await workspace.store.commitAction('page.append', [
    ...(pageId === INBOX_PAGE_ID ? [ensureInbox()] : []),
    ...(await buildOwnershipChanges(workspace, recording, pageId)),
    ...buildBlockChanges(pageId, drafts, { afterOrder, idSeed: recordingId }),
    updateRecord('recording', recordingId, { pageId, transcript: '', notes: '' }),
  ]);
}

/** Inserts `drafts` after the block that plays `mediaId`, or at the end of the page if that block is gone. */
async function buildInsertedBlocks(
  { database }: Workspace,
  { pageId, mediaId }: { pageId: string; mediaId: string | null },
  drafts: readonly BlockDraft[],
): Promise<RecordChange[]> {
  const blocks = await listPageBlocks(database, pageId);
  const audioIndex = blocks.findIndex(block => block.mediaId === mediaId);
  const insertIndex = audioIndex === -1 ? blocks.length : audioIndex + 1;
  const { orders, rebalancedItems } = allocateOrders(blocks, insertIndex, drafts.length);
  return [
    ...drafts.map((draft, index) => createRecord('block', { ...draft, pageId, order: orders[index] ?? 0 })),
    ...rebalancedItems.map(({ id, order }) => updateRecord('block', id, { order })),
  ];
}

async function commitTranscript(workspace: Workspace, recordingId: string, transcript: string): Promise<void> {
  const recording = await readRecording(workspace, recordingId);
  const { pageId, mediaId } = recording;
  const textChanges = pageId
    ? [
        ...(await buildOwnershipChanges(workspace, recording, pageId)),
        ...(await buildInsertedBlocks(workspace, { pageId, mediaId }, buildLineDrafts(transcript))),
      ]
    : [updateRecord('recording', recordingId, { transcript })];
  const completion = updateRecord('recording', recordingId, { transcriptStartSeconds: [] });
  await workspace.store.commitAction('recording.update', [...textChanges, completion]);
}

/** Appends the audio, transcript and typed notes to `pageId`. A voice note that is already on a page stays there. */
export function saveVoiceNote(workspace: Workspace, recordingId: string, pageId: string): Promise<void> {
  return getMutex(workspace).runExclusive(() => moveToPage(workspace, recordingId, pageId));
}

/** Stores a finished transcript, below the audio on its page if the user has already saved the voice note. */
export function saveVoiceNoteTranscript(
  workspace: Workspace,
  recordingId: string,
  lines: readonly TranscriptLine[],
): Promise<void> {
  const transcript = lines.map(line => line.text).join(' ');
  return getMutex(workspace).runExclusive(() => commitTranscript(workspace, recordingId, transcript));
}
