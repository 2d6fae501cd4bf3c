import { enableFakeAi } from '../../../test/support/ai';
import { recordAndTranscribe, waitForTranscription } from '../../../test/support/audio';
import { openTestWorkspace, type TestWorkspace } from '../../../test/support/openTestWorkspace';
import { readBlockTexts } from '../../../test/support/records';
import { tidyVoiceNotePrompt } from '../../agent/prompts/audioPrompts';
import { getBlockPlainText } from '../../domain/blocks/blockText';
import { INBOX_PAGE_ID } from '../../domain/pages/inbox';
import { listRecordings } from '../../storage/audio/recordingRepository';
import { listPageBlocks } from '../../storage/pages/blockRepository';
import { retryJob } from '../jobs/jobCommands';
import { captureToInbox } from '../pages/captureToInbox';
import { readRecording } from './readRecording';
import { tidyDictation } from './tidyDictation';
import { trashVoiceNote } from './voiceNotePages';
import { editVoiceNote, saveVoiceNote } from './voiceNotes';

let workspace: TestWorkspace;

beforeEach(async () => {
  workspace = await openTestWorkspace();
});

it('saves the audio, the transcript and the notes once for a double tap', async () => {
  const { recording } = await recordAndTranscribe(workspace, 'voiceNote');
  await editVoiceNote(workspace, recording.id, { notes: 'Typed note' });

  await Promise.all([1, 2].map(() => saveVoiceNote(workspace, recording.id, INBOX_PAGE_ID)));

  expect(await listPageBlocks(workspace.database, INBOX_PAGE_ID)).toMatchObject([
    { type: 'audio', mediaId: recording.mediaId },
    { content: { text: 'Canned transcript.' } },
    { content: { text: 'Typed note' } },
  ]);
});

it('ignores an edit that follows the save, so that search finds only the page’s text', async () => {
  const { recording } = await recordAndTranscribe(workspace, 'voiceNote');
  await saveVoiceNote(workspace, recording.id, INBOX_PAGE_ID);

  await editVoiceNote(workspace, recording.id, { transcript: 'Late edit' });

  expect((await readRecording(workspace, recording.id)).transcript).toBe('');
});

it('keeps markup characters in a transcript literal', async () => {
  const text = 'It costs $5 or $6, and 2*3*4 is #one';
  workspace.platform.aiClient.getTranscript = () => [{ text, startSeconds: 0 }];
  const { recording } = await recordAndTranscribe(workspace, 'voiceNote');

  await saveVoiceNote(workspace, recording.id, INBOX_PAGE_ID);

  expect((await listPageBlocks(workspace.database, INBOX_PAGE_ID)).map(getBlockPlainText)).toContain(text);
});

it('puts a transcript that arrives after the save directly below its audio', async () => {
  workspace.platform.aiClient.capabilities.transcription = false;
  const { recording, job } = await recordAndTranscribe(workspace, 'voiceNote');
  await saveVoiceNote(workspace, recording.id, INBOX_PAGE_ID);
  await captureToInbox(workspace, 'A later thought');

  workspace.platform.aiClient.capabilities.transcription = true;
  await retryJob(workspace, job.id);
  await waitForTranscription(workspace, recording.id);

  expect(await readBlockTexts(workspace, INBOX_PAGE_ID)).toEqual(['', 'Canned transcript.', 'A later thought']);
});

it('keeps the text of a deleted voice note in the trash', async () => {
  const { recording } = await recordAndTranscribe(workspace, 'voiceNote');

  const pageId = await trashVoiceNote(workspace, recording.id);

  expect(await listRecordings(workspace.database, 'voiceNote')).toEqual([]);
  expect(await readBlockTexts(workspace, pageId)).toContain('Canned transcript.');
});

it('refuses an empty answer as tidied text', async () => {
  (await enableFakeAi(workspace)).respondTo(tidyVoiceNotePrompt, ' ');

  await expect(tidyDictation(workspace, 'um, call Tom')).rejects.toMatchObject({ code: 'invalid_output' });
});
