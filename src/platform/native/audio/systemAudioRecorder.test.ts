import { AudioManager } from 'react-native-audio-api';
import { MAX_MEDIA_BYTES } from '../../../constants/limits';
import { MAX_RECORDING_DURATION_SEC } from '../../../domain/audio/recordingDraft';
import { systemAudioRecorder } from './systemAudioRecorder';

const mockHandlers = new Map<string, (event?: object) => void>();
let mockRecorder: ReturnType<typeof createMockRecorder>;

function mockAddListener(eventName: string, handler: () => void) {
  mockHandlers.set(eventName, handler);
  return { remove: () => mockHandlers.delete(eventName) };
}

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('@dr.pogodin/react-native-fs', () => ({ DocumentDirectoryPath: '/documents' }));
jest.mock('react-native-audio-api', () => ({
  ...jest.requireActual('react-native-audio-api/lib/commonjs/types'),
  FilePreset: jest.requireActual('react-native-audio-api/lib/commonjs/utils/filePresets').default,
  AudioRecorder: jest.fn(() => mockRecorder),
  RecordingNotificationManager: { addEventListener: mockAddListener },
  AudioManager: {
    addSystemEventListener: mockAddListener,
    observeAudioInterruptions: jest.fn(),
    setAudioSessionActivity: jest.fn(),
    setAudioSessionOptions: jest.fn(),
  },
}));

function createMockRecorder() {
  const success = { status: 'success', message: '' };
  return {
    enableFileOutput: jest.fn().mockReturnValue(success),
    start: jest.fn(async () => success),
    stop: jest.fn(async () => success),
    isPaused: jest.fn(() => false),
    getCurrentDuration: jest.fn(() => 5),
    pause: jest.fn(),
    resume: jest.fn(),
    onError: jest.fn(),
    onAudioReady: jest.fn(),
    clearOnError: jest.fn(),
    clearOnAudioReady: jest.fn(),
  };
}

async function startRecorder() {
  const statuses: string[] = [];
  const recorder = await systemAudioRecorder.start('/documents/recordings/1', {
    onStatusChange: status => statuses.push(status),
    onProgress() {},
    onError() {},
  });
  return { recorder, statuses };
}

function simulateCall() {
  mockHandlers.get('interruption')?.({ type: 'began' });
  mockHandlers.get('interruption')?.({ type: 'ended' });
}

beforeEach(() => {
  jest.useFakeTimers();
  mockRecorder = createMockRecorder();
});

afterEach(() => jest.useRealTimers());

it('rotates mono files in the output directory', async () => {
  await startRecorder();

  expect(mockRecorder.enableFileOutput).toHaveBeenCalledWith(
    expect.objectContaining({ subDirectory: 'recordings/1', channelCount: 1, rotateIntervalBytes: 60_000 }),
  );
});

it('uses a bit rate at which the longest recording is under the media limit', async () => {
  await startRecorder();

  const [{ preset }] = mockRecorder.enableFileOutput.mock.lastCall;
  expect((preset.bitRate / 8) * MAX_RECORDING_DURATION_SEC).toBeLessThan(MAX_MEDIA_BYTES);
});

it('resumes after a call', async () => {
  const { statuses } = await startRecorder();

  simulateCall();

  expect(statuses).toEqual(['interrupted', 'recording']);
});

it('does not resume after a call when the user had paused', async () => {
  (await startRecorder()).recorder.pause();

  simulateCall();

  expect(mockRecorder.resume).not.toHaveBeenCalled();
});

it('stays interrupted when the system refuses to resume', async () => {
  const { statuses } = await startRecorder();
  mockRecorder.isPaused.mockReturnValue(true);

  simulateCall();

  expect(statuses.at(-1)).toBe('interrupted');
});

it('follows the pause button of the notification', async () => {
  const { statuses } = await startRecorder();

  mockHandlers.get('recordingNotificationPause')?.();

  expect(statuses).toEqual(['paused']);
});

it('restarts the input only once its duration has stopped growing', async () => {
  await startRecorder();
  mockRecorder.getCurrentDuration.mockReturnValueOnce(3);

  jest.advanceTimersToNextTimer(2);
  expect(mockRecorder.resume).not.toHaveBeenCalled();
  jest.advanceTimersToNextTimer();

  expect(mockRecorder.resume).toHaveBeenCalledTimes(1);
});

it('releases the audio session when the start fails', async () => {
  mockRecorder.start.mockResolvedValue({ status: 'error', message: 'No input' });

  await expect(startRecorder()).rejects.toThrow('No input');

  expect(AudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
});
