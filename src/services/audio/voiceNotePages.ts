import { getDraftTitle, recordingKinds } from '../../domain/audio/recordingDraft';
import { deriveId } from '../../domain/records/recordIds';
import type { Page, Recording } from '../../domain/records/recordTypes';
import { cancelJob } from '../jobs/jobCommands';
import { buildNewPage } from '../pages/createPage';
import { trashPage } from '../pages/trash';
import type { Workspace } from '../workspace/Workspace';
import { readRecording } from './readRecording';
import { saveVoiceNote } from './voiceNotes';

/** Creates an empty page that is named after the voice note's time. */
export async function createVoiceNotePage(
  workspace: Workspace,
  { id, kind, recordedAt, updatedAt }: Recording,
): Promise<Pick<Page, 'id' | 'title'>> {
  const title = getDraftTitle({ kind, title: '', recordedAt: recordedAt ?? updatedAt });
  const change = await buildNewPage(
    workspace,
    { title, icon: recordingKinds[kind].icon },
    deriveId('voiceNotePage', id),
  );
  await workspace.store.commitAction('page.create', [change]);
  return { id: change.id, title };
}

/** Moves a voice note to a new page in the trash, which keeps it for 30 days. Returns that page's id. */
export async function trashVoiceNote(workspace: Workspace, recordingId: string): Promise<string> {
  const recording = await readRecording(workspace, recordingId);
  if (recording.jobId) await cancelJob(workspace, recording.jobId);
  const page = await createVoiceNotePage(workspace, recording);
  await saveVoiceNote(workspace, recordingId, page.id);
  await trashPage(workspace, page.id);
  return page.id;
}
