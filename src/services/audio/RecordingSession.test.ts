import { startTestRecording } from '../../../test/support/audio';
import { openTestWorkspace, type TestWorkspace } from '../../../test/support/openTestWorkspace';
import { readBlockTexts } from '../../../test/support/records';
import { waitUntil } from '../../../test/support/waitUntil';
import { listRecordings } from '../../storage/audio/recordingRepository';
import { getLiveStatuses } from '../surfaces/liveStatuses';
import { getAccountDirectory } from '../workspace/accountDirectories';
import { readRecording } from './readRecording';
import { getRecordingSession } from './RecordingSession';

let workspace: TestWorkspace;

beforeEach(async () => {
  workspace = await openTestWorkspace();
});

async function restartApp() {
  await workspace.close();
  workspace = await openTestWorkspace(workspace.platform);
  await getRecordingSession(workspace).recoverRecording();
  return getRecordingSession(workspace).state.getState();
}

function hasChunkFiles() {
  return workspace.platform.files.exists(`${getAccountDirectory(workspace)}/recordings`);
}

it('saves each three chunks as one segment with its start time', async () => {
  const { session, recordingId } = await startTestRecording(workspace, 'meeting', [10, 10, 10, 10, 11, 10, 4]);

  await session.finishRecording();

  expect(await readRecording(workspace, recordingId)).toMatchObject({
    durationSec: 65,
    segments: [{ startSec: 0 }, { startSec: 30 }, { startSec: 61 }],
  });
});

it('saves the chunks beside a damaged one as separate segments', async () => {
  const logError = jest.spyOn(workspace.platform, 'logError').mockImplementation();
  const { session, recordingId } = await startTestRecording(workspace, 'meeting', [11]);
  await workspace.platform.audioRecorder.leaveOpenChunk();
  await workspace.platform.audioRecorder.recordChunk(4);

  await session.finishRecording();

  const { segments } = await readRecording(workspace, recordingId);
  expect(segments.map(segment => segment.durationSec)).toEqual([11, 10, 4]);
  expect(logError).toHaveBeenCalledWith('Concatenate audio chunks', expect.any(Error));
});

it('does not open the microphone when its permission is denied', async () => {
  workspace.platform.permissions.deniedNames.add('microphone');

  expect(await getRecordingSession(workspace).startRecording('voiceNote')).toBeNull();
  expect(workspace.platform.audioRecorder.isActive()).toBe(false);
});

it('starts one recording for a double tap', async () => {
  const session = getRecordingSession(workspace);

  const [firstId, secondId] = await Promise.all([session.startRecording('meeting'), session.startRecording('meeting')]);

  expect(secondId).toBe(firstId);
});

it('leaves nothing to recover when the microphone is busy', async () => {
  jest.spyOn(workspace.platform.audioRecorder, 'start').mockRejectedValue(new Error('Input is in use'));

  await expect(getRecordingSession(workspace).startRecording('meeting')).rejects.toThrow('isn’t available');

  expect((await restartApp()).notice).toBeNull();
});

it('stops the lock-screen clock while paused', async () => {
  const { session } = await startTestRecording(workspace, 'meeting');
  expect(getLiveStatuses(workspace).getState()).toMatchObject([{ startedAtMs: expect.any(Number) }]);

  session.pauseRecording();

  expect(getLiveStatuses(workspace).getState()).toEqual([
    { kind: 'recording', title: 'Meeting', detail: 'Paused', url: 'sheaf://record' },
  ]);
});

it('stops and saves at two hours, and notifies a user who is not in the app', async () => {
  workspace.platform.lifecycle.setState({ isForeground: false });
  const { recordingId } = await startTestRecording(workspace, 'meeting', [7199]);
  expect(workspace.platform.audioRecorder.isActive()).toBe(true);

  await workspace.platform.audioRecorder.recordChunk(1);
  await waitUntil(() => workspace.platform.notifications.shown.has('recording-stopped'));

  expect(workspace.platform.audioRecorder.isActive()).toBe(false);
  expect((await readRecording(workspace, recordingId)).durationSec).toBe(7200);
});

it('saves what it has when the recorder fails', async () => {
  const { session, recordingId } = await startTestRecording(workspace, 'voiceNote');

  workspace.platform.audioRecorder.getListener().onError(new Error('Input was disconnected'));
  await waitUntil(() => session.state.getState().status === 'idle');

  expect(session.state.getState().notice).toEqual({ cause: 'recorderError', recordingId });
});

it('keeps the audio after a failed save, and saves it on the next attempt', async () => {
  const { session, recordingId } = await startTestRecording(workspace, 'meeting', [30, 30]);
  jest.spyOn(workspace.platform.files, 'copyFile').mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(session.finishRecording()).rejects.toThrow('ENOSPC');
  expect(session.state.getState().status).toBe('unsaved');
  await session.finishRecording();

  expect((await readRecording(workspace, recordingId)).durationSec).toBe(60);
});

it('deletes the audio of a discarded recording', async () => {
  const { session } = await startTestRecording(workspace, 'meeting');
  expect(await hasChunkFiles()).toBe(true);

  await session.discardRecording();

  expect(await hasChunkFiles()).toBe(false);
  expect((await restartApp()).notice).toBeNull();
});

describe('after the app is killed', () => {
  it('recovers the closed segments without opening the microphone', async () => {
    const { recordingId } = await startTestRecording(workspace, 'meeting', [30, 30]);
    await workspace.platform.audioRecorder.leaveOpenChunk();

    const { notice } = await restartApp();

    expect(notice).toEqual({ cause: 'appClosed', recordingId });
    expect((await readRecording(workspace, recordingId)).durationSec).toBe(60);
    expect(workspace.platform.audioRecorder.isActive()).toBe(false);
  });

  it('recovers typed notes even when no segment was closed', async () => {
    const { session, recordingId } = await startTestRecording(workspace, 'meeting', []);
    await session.updateDraft({ notes: 'Ask about the budget' });

    await restartApp();

    const { pageId } = await readRecording(workspace, recordingId);
    expect(await readBlockTexts(workspace, pageId ?? '')).toEqual(['Notes', 'Ask about the budget']);
  });

  it('does not save a recording twice when the kill followed its commit', async () => {
    const { session } = await startTestRecording(workspace, 'meeting');
    jest.spyOn(workspace.preferences, 'removeItem').mockRejectedValueOnce(new Error('Killed'));
    await expect(session.finishRecording()).rejects.toThrow('Killed');

    await restartApp();

    expect(await listRecordings(workspace.database, 'meeting')).toMatchObject([{ durationSec: 30 }]);
  });
});
