import { enableFakeAi } from '../../../test/support/ai';
import { recordAndTranscribe, waitForTranscription } from '../../../test/support/audio';
import { openTestWorkspace, type TestWorkspace } from '../../../test/support/openTestWorkspace';
import { editBlockText, readBlockTexts } from '../../../test/support/records';
import { searchTitles } from '../../../test/support/searchIndex';
import { AiError } from '../../agent/AiError';
import { actionItemsPrompt, meetingSummaryPrompt } from '../../agent/prompts/audioPrompts';
import { getTodoBlockId, readActionItems } from '../../domain/audio/actionItems';
import { readTranscriptLines } from '../../domain/audio/transcriptLines';
import { listPageBlocks } from '../../storage/pages/blockRepository';
import { updateAiSettings } from '../ai/aiSettingsStore';
import { retryJob } from '../jobs/jobCommands';
import { findLocalMediaFile } from '../media/getMediaFile';
import { addActionItemsAsTodos, editTranscriptLine } from './meetings';
import { startTranscription } from './startTranscription';
import { getTranscriber, NO_TRANSCRIBER_MESSAGE, SPEECH_DENIED_MESSAGE } from './transcribeClips';

let workspace: TestWorkspace;

beforeEach(async () => {
  workspace = await openTestWorkspace();
  const tasks = [{ task: 'Repeat the run', owner: 'Priya', deadline: 'Friday', lineNumber: 2 }];
  workspace.platform.aiClient.respondTo(actionItemsPrompt, { tasks });
  workspace.platform.aiClient.respondTo(meetingSummaryPrompt, 'First summary.', 'Second summary.');
});

/** Answers successive transcription requests with `results`. */
function queueTranscripts(...results: (string | Error)[]) {
  workspace.platform.aiClient.getTranscript = () => {
    const result = results.shift() ?? '';
    if (result instanceof Error) throw result;
    return [{ text: result, startSeconds: 0 }];
  };
}

async function summarizeAgain(recordingId: string) {
  await startTranscription(workspace, recordingId, 'Meeting');
  return waitForTranscription(workspace, recordingId);
}

describe('transcription', () => {
  it('times each line from the start of the recording, with no AI source', async () => {
    queueTranscripts('The cells failed.', 'Priya will repeat the run.');

    const { recording } = await recordAndTranscribe(workspace, 'meeting', [30, 20]);

    expect(readTranscriptLines(recording)).toEqual([
      { text: 'The cells failed.', startSec: 0 },
      { text: 'Priya will repeat the run.', startSec: 30 },
    ]);
  });

  it.each([
    ['the source is on-device and a provider could transcribe', 'onDevice', 'transcriber'],
    ['the selected provider cannot transcribe', 'custom', null],
  ] as const)('uses the system recogniser when %s', async (_case, sourceId, transcriptionModelId) => {
    const limits = { contextTokens: 8000, maxOutputTokens: 1000 };
    const custom = { ...limits, endpointUrl: '', modelId: null, embeddingModelId: null, transcriptionModelId };
    await updateAiSettings(workspace, () => ({ sourceId, providers: { custom } }));

    const { transcribeAudio } = await getTranscriber(workspace);

    expect(transcribeAudio).toBe(workspace.platform.speechRecognizer.transcribeAudio);
  });

  it('makes a meeting’s page searchable by its transcript', async () => {
    queueTranscripts('The zirconia pellets cracked.');
    await recordAndTranscribe(workspace, 'meeting');

    expect(await searchTitles(workspace, 'zirconia')).toEqual([expect.stringMatching(/^Meeting/)]);
  });

  it('repeats only the failed segment on a retry', async () => {
    queueTranscripts('One.', new AiError('timeout'), 'Two.');
    const { job, recording } = await recordAndTranscribe(workspace, 'meeting', [30, 30]);
    expect(job.status).toBe('failed');

    await retryJob(workspace, job.id);

    expect((await waitForTranscription(workspace, recording.id)).recording.transcript).toBe('One.\nTwo.');
  });

  it('keeps the audio and explains when nothing can transcribe', async () => {
    (await enableFakeAi(workspace)).capabilities.transcription = false;

    const { job, recording } = await recordAndTranscribe(workspace, 'meeting');

    expect(job.error).toBe(NO_TRANSCRIBER_MESSAGE);
    expect(await findLocalMediaFile(workspace, recording.mediaId ?? '')).not.toBeNull();
  });

  it('explains a denied speech recognition permission', async () => {
    workspace.platform.permissions.deniedNames.add('speechRecognition');

    expect((await recordAndTranscribe(workspace, 'meeting')).job.error).toBe(SPEECH_DENIED_MESSAGE);
  });

  it('does not ask the model to summarize silence', async () => {
    const ai = await enableFakeAi(workspace);
    queueTranscripts('');

    const { job } = await recordAndTranscribe(workspace, 'meeting');

    expect(job.status).toBe('done');
    expect(ai.calls).toEqual([]);
  });
});

describe('a meeting', () => {
  beforeEach(() => enableFakeAi(workspace));

  it('gives an action item its owner, a date counted from the meeting and the time of its line', async () => {
    workspace.platform.clock.offsetMs = new Date(2026, 2, 3, 12).getTime() - Date.now();

    const { recording } = await recordAndTranscribe(workspace, 'meeting', [30, 30]);

    expect(readActionItems(recording)).toEqual([
      { task: 'Repeat the run', owner: 'Priya', dueDate: '2026-03-06', startSec: 30 },
    ]);
  });

  it('searches all of a transcript that exceeds the model’s context for action items', async () => {
    const { aiClient } = workspace.platform;
    aiClient.contextTokens = 4096;
    queueTranscripts('The cells failed again. '.repeat(600), 'Tom will order separators.');

    await recordAndTranscribe(workspace, 'meeting', [30, 30]);

    const calls = aiClient.getCalls(actionItemsPrompt);
    expect(calls.length).toBeGreaterThan(1);
    expect(calls.at(-1)?.input).toContain('[601] Tom will order separators.');
  });

  it('creates one todo for simultaneous presses', async () => {
    const { recording } = await recordAndTranscribe(workspace, 'meeting');
    const addTodos = () => addActionItemsAsTodos(workspace, recording.id, readActionItems(recording));

    await Promise.all([addTodos(), addTodos()]);

    const blocks = await listPageBlocks(workspace.database, recording.pageId ?? '');
    expect(blocks.map(block => block.type)).toEqual(['audio', 'h2', 'text', 'h2', 'todo']);
  });

  it('leaves an edited todo unchanged on a later press', async () => {
    const { recording } = await recordAndTranscribe(workspace, 'meeting');
    const items = readActionItems(recording);
    await addActionItemsAsTodos(workspace, recording.id, items);
    await Promise.all(items.map(item => editBlockText(workspace, getTodoBlockId(recording.id, item), 'My wording')));

    await addActionItemsAsTodos(workspace, recording.id, items);

    expect((await readBlockTexts(workspace, recording.pageId ?? '')).slice(3)).toEqual(['Action items', 'My wording']);
  });

  it('summarizes again from the corrected transcript', async () => {
    const { recording } = await recordAndTranscribe(workspace, 'meeting');
    await editTranscriptLine(workspace, recording.id, 0, 'A corrected\nline.');

    await summarizeAgain(recording.id);

    expect(workspace.platform.aiClient.getCalls(meetingSummaryPrompt).at(-1)?.input).toContain('A corrected line.');
    expect(await readBlockTexts(workspace, recording.pageId ?? '')).toEqual(['', 'Summary', 'Second summary.']);
  });

  it('does not replace a summary that the user edited on the page', async () => {
    const { recording } = await recordAndTranscribe(workspace, 'meeting');
    const summaryBlock = (await listPageBlocks(workspace.database, recording.pageId ?? '')).at(-1);
    await editBlockText(workspace, summaryBlock?.id ?? '', 'My summary.');

    await summarizeAgain(recording.id);

    expect(await readBlockTexts(workspace, recording.pageId ?? '')).toEqual(['', 'Summary', 'My summary.']);
  });
});
