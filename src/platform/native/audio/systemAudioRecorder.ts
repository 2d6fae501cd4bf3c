import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import {
  AudioManager,
  FileDirectory,
  FileFormat,
  FilePreset,
  AudioRecorder as LibraryRecorder,
  RecordingNotificationManager,
} from 'react-native-audio-api';
import { measureLevel } from '../../../domain/audio/measureLevel';
import { CHUNK_DURATION_SEC } from '../../../domain/audio/recordingDraft';
import type { ActiveRecorder, AudioRecorder, RecorderListener, RecorderStatus } from '../../audioPlatform';

/** Ten buffers a second, used only for the level meter. */
const METER_OPTIONS = { sampleRate: 16_000, bufferLength: 1600, channelCount: 1 };
const AUDIO_FOCUS = 'gainTransientExclusive';
const STALL_CHECK_INTERVAL_MS = 2000;
/**
 * iOS reserves space for the index at the start of a file, and the library counts it towards the rotation size. Without
 * this margin, it could rotate twice in a second and overwrite a chunk, since file names have no finer timestamp.
 */
const HEADER_MARGIN_BYTES = Platform.OS === 'ios' ? 32 * 1024 : 0;

/** The library returns its failures instead of throwing them. */
function assertSuccess(operation: string, result: { status: 'success' } | { status: 'error'; message: string }): void {
  if (result.status === 'error') throw new Error(`AudioRecorder.${operation} failed: ${result.message}`);
}

class SystemRecorder implements ActiveRecorder {
  private readonly recorder = new LibraryRecorder();
  private status: RecorderStatus = 'recording';
  private subscriptions: { remove(): void }[] = [];
  private stallTimer?: ReturnType<typeof setInterval>;
  private checkedDurationSec: number | null = null;

  constructor(private readonly listener: RecorderListener) {}

  async start(outputDirectory: string): Promise<void> {
    const { recorder, listener } = this;
    // iOS reactivates a session in the background, as it must after a call, only if the session is mixable.
    AudioManager.setAudioSessionOptions({
      iosCategory: 'playAndRecord',
      iosMode: 'default',
      iosOptions: ['mixWithOthers', 'defaultToSpeaker', 'allowBluetoothHFP'],
    });
    await AudioManager.setAudioSessionActivity(true);

    const fileResult = recorder.enableFileOutput({
      format: FileFormat.M4A,
      preset: FilePreset.Low,
      channelCount: 1,
      directory: FileDirectory.Document,
      subDirectory: outputDirectory.slice(DocumentDirectoryPath.length + 1),
      rotateIntervalBytes: (FilePreset.Low.bitRate / 8) * CHUNK_DURATION_SEC + HEADER_MARGIN_BYTES,
    });
    assertSuccess('enableFileOutput', fileResult);
    recorder.onError(({ message }) => listener.onError(new Error(message)));
    recorder.onAudioReady(METER_OPTIONS, ({ buffer }) =>
      listener.onProgress(recorder.getCurrentDuration(), measureLevel(buffer.getChannelData(0))),
    );
    assertSuccess('start', await recorder.start());
    this.observeSystem();
  }

  pause(): void {
    this.recorder.pause();
    this.setStatus('paused');
  }

  resume(): boolean {
    // After a permanent loss of audio focus, Android reports no further interruption until it is requested again.
    AudioManager.observeAudioInterruptions(AUDIO_FOCUS);
    this.recorder.resume();
    this.setStatus(this.recorder.isPaused() ? 'interrupted' : 'recording');
    return this.status === 'recording';
  }

  async stop(): Promise<void> {
    try {
      assertSuccess('stop', await this.recorder.stop());
    } finally {
      await this.release();
    }
  }

  async release(): Promise<void> {
    clearInterval(this.stallTimer);
    this.subscriptions.forEach(subscription => subscription.remove());
    this.recorder.clearOnAudioReady();
    this.recorder.clearOnError();
    AudioManager.observeAudioInterruptions(false);
    await AudioManager.setAudioSessionActivity(false);
  }

  private observeSystem(): void {
    AudioManager.observeAudioInterruptions(AUDIO_FOCUS);
    this.subscriptions = [
      AudioManager.addSystemEventListener('interruption', ({ type }) => this.handleInterruption(type)),
      // The buttons of Android's notification have already acted on the native recorder.
      RecordingNotificationManager.addEventListener('recordingNotificationPause', () => this.setStatus('paused')),
      RecordingNotificationManager.addEventListener('recordingNotificationResume', () => this.setStatus('recording')),
    ];
    this.stallTimer = setInterval(() => this.restartIfStalled(), STALL_CHECK_INTERVAL_MS);
  }

  private handleInterruption(type: 'began' | 'ended'): void {
    if (type === 'began' && this.status === 'recording') {
      this.recorder.pause();
      this.setStatus('interrupted');
    } else if (type === 'ended' && this.status === 'interrupted') {
      this.resume();
    }
  }

  /** On iOS, a player in this app changes the audio session's category, which stops the input without any event. */
  private restartIfStalled(): void {
    if (this.status !== 'recording') return;
    const durationSec = this.recorder.getCurrentDuration();
    if (durationSec === this.checkedDurationSec) {
      this.recorder.pause();
      this.resume();
    }
    this.checkedDurationSec = durationSec;
  }

  private setStatus(status: RecorderStatus): void {
    this.status = status;
    this.checkedDurationSec = null;
    this.listener.onStatusChange(status);
  }
}

export const systemAudioRecorder: AudioRecorder = {
  chunkMime: 'audio/mp4',
  async start(outputDirectory, listener) {
    const recorder = new SystemRecorder(listener);
    try {
      await recorder.start(outputDirectory);
      return recorder;
    } catch (error) {
      await recorder.release();
      throw error;
    }
  },
};
