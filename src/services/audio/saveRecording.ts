import { sumBy } from 'es-toolkit';
import { getDraftTitle, recordingKinds, type RecordingDraft } from '../../domain/audio/recordingDraft';
import { buildBlockChanges, type BlockDraft } from '../../domain/blocks/blockDrafts';
import { createRecord, type RecordChange } from '../../domain/records/recordChanges';
import { deriveId } from '../../domain/records/recordIds';
import { findRecord } from '../../storage/replica/recordQueries';
import { buildNewPage } from '../pages/createPage';
import { parseLinkedMarkdown } from '../pages/markdownPages';
import type { Workspace } from '../workspace/Workspace';
import { importSegments } from './importSegments';
import { buildAudioDrafts } from './recordingBlocks';
import { startTranscription } from './startTranscription';

async function buildMeetingPage(
  workspace: Workspace,
  draft: RecordingDraft,
  { pageId, mediaId }: { pageId: string; mediaId: string | null },
): Promise<RecordChange[]> {
  const fields = { title: getDraftTitle(draft), icon: recordingKinds.meeting.icon, createdAt: draft.recordedAt };
  const noteDrafts = draft.notes.trim() ? await parseLinkedMarkdown(workspace, draft.notes) : [];
  const headingDrafts: BlockDraft[] = noteDrafts.length > 0 ? [{ type: 'h2', content: { text: 'Notes' } }] : [];
  const drafts = [...buildAudioDrafts(mediaId), ...headingDrafts, ...noteDrafts];
  return [await buildNewPage(workspace, fields, pageId), ...buildBlockChanges(pageId, drafts, { idSeed: pageId })];
}

async function commitRecording(workspace: Workspace, draft: RecordingDraft): Promise<void> {
  const { id, kind, recordedAt, notes, waveform } = draft;
  const pageId = kind === 'meeting' ? deriveId('meetingPage', id) : null;
  const { segments, mediaChanges } = await importSegments(workspace, draft, pageId);
  if (segments.length === 0 && notes.trim() === '') return;

  const mediaId = segments[0]?.mediaId ?? null;
  const durationSec = sumBy(segments, segment => segment.durationSec);
  const [pageChange, ...blockChanges] = pageId ? await buildMeetingPage(workspace, draft, { pageId, mediaId }) : [];
  await workspace.store.commitAction('recording.create', [
    ...(pageChange ? [pageChange] : []),
    ...mediaChanges,
    ...blockChanges,
    createRecord('recording', { kind, recordedAt, notes, waveform, pageId, mediaId, segments, durationSec }, id),
  ]);
}

/**
 * Turns `draft` and its chunks into records, and starts their transcription. A call after a crash completes the
 * earlier one. Returns false when there was neither audio nor text to save.
 */
export async function saveRecording(workspace: Workspace, draft: RecordingDraft): Promise<boolean> {
  await workspace.store.flush();
  if (!(await findRecord(workspace.database, 'recording', draft.id))) await commitRecording(workspace, draft);
  const recording = await findRecord(workspace.database, 'recording', draft.id);
  if (recording?.mediaId) await startTranscription(workspace, recording.id, getDraftTitle(draft));
  return recording !== null;
}
