import { recordingDraftSchema, type RecordingDraft } from '../../domain/audio/recordingDraft';
import { readPreference, writePreference, type Preference } from '../../storage/preferences';
import { getAccountDirectory } from '../workspace/accountDirectories';
import type { Workspace } from '../workspace/Workspace';

const draftPreference: Preference<RecordingDraft | null> = {
  key: 'recordingDraft',
  schema: recordingDraftSchema.nullable(),
  defaultValue: null,
};

export function getChunkDirectory(workspace: Workspace, { id }: RecordingDraft): string {
  return `${getAccountDirectory(workspace)}/recordings/${id}`;
}

export function readDraft({ preferences }: Workspace): Promise<RecordingDraft | null> {
  return readPreference(preferences, draftPreference);
}

export function writeDraft({ preferences }: Workspace, draft: RecordingDraft): Promise<void> {
  return writePreference(preferences, draftPreference, draft);
}

export async function deleteDraft(workspace: Workspace, draft: RecordingDraft): Promise<void> {
  await workspace.platform.files.deletePath(getChunkDirectory(workspace, draft));
  await workspace.preferences.removeItem(draftPreference.key);
}
