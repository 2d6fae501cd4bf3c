import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import {
  CHUNK_DURATION_SEC,
  MAX_RECORDING_DURATION_SEC,
  type RecordingDraft,
  type RecordingKind,
} from '../../domain/audio/recordingDraft';
import { UserFacingError } from '../../domain/errors';
import { createId } from '../../domain/records/recordIds';
import type { ActiveRecorder, RecorderListener } from '../../platform/audioPlatform';
import { defineWorkspaceService, type Workspace } from '../workspace/Workspace';
import { deleteDraft, getChunkDirectory, readDraft, writeDraft } from './draftStorage';
import { LevelHistory } from './LevelHistory';
import { notifyStop, publishStatus, type SessionStatus, type StopCause, type StopNotice } from './recordingStatus';
import { saveRecording } from './saveRecording';

export interface SessionState {
  status: SessionStatus;
  /** Null exactly when `status` is `idle`. */
  draft: RecordingDraft | null;
  notice: StopNotice | null;
}

const MICROPHONE_BUSY_MESSAGE = 'The microphone isn’t available. End any call or other recording, then try again.';

/** Owns the one recording in progress, so that it continues on every screen. */
export class RecordingSession {
  readonly state = createStore<SessionState>(() => ({ status: 'idle', draft: null, notice: null }));
  readonly levels = new LevelHistory();
  private readonly mutex = new Mutex();
  private recorder: ActiveRecorder | null = null;
  private waveformSavedAtSec = 0;

  constructor(private readonly workspace: Workspace) {
    // The draft stays, so the next sign-in recovers it.
    workspace.onClose(() => this.mutex.runExclusive(() => this.stopRecorder()));
  }

  /** Returns the id of the recording in progress, which may be an earlier one, or null without microphone access. */
  startRecording(kind: RecordingKind): Promise<string | null> {
    const { platform, store } = this.workspace;
    return this.mutex.runExclusive(async () => {
      const currentDraft = this.state.getState().draft;
      if (currentDraft) return currentDraft.id;
      if ((await platform.permissions.request('microphone')) === 'denied') return null;

      const recordedAt = store.getTimestamp();
      const draft = { id: createId(), kind, recordedAt, title: '', notes: '', waveform: [] };
      await writeDraft(this.workspace, draft);
      await this.startRecorder(draft);
      this.state.setState({ draft, notice: null });
      this.setStatus('recording');
      return draft.id;
    });
  }

  pauseRecording(): void {
    this.recorder?.pause();
  }

  resumeRecording(): void {
    if (this.recorder?.resume() === false) throw new UserFacingError(MICROPHONE_BUSY_MESSAGE);
  }

  /** Updates `state` synchronously, for text fields. */
  async updateDraft(fields: Partial<Pick<RecordingDraft, 'title' | 'notes' | 'waveform'>>): Promise<void> {
    const { draft: currentDraft, status } = this.state.getState();
    if (!currentDraft || status === 'saving') return;
    const draft = { ...currentDraft, ...fields };
    this.state.setState({ draft });
    await writeDraft(this.workspace, draft);
  }

  /** Stops and saves. After a failure the status is `unsaved`, and another call tries again. */
  finishRecording(cause?: StopCause): Promise<void> {
    return this.mutex.runExclusive(() => this.saveDraft(cause));
  }

  discardRecording(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { draft } = this.state.getState();
      await this.stopRecorder();
      if (draft) await deleteDraft(this.workspace, draft);
      this.setStatus('idle');
    });
  }

  /** Saves the recording that was in progress when the app last ended. */
  recoverRecording(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const draft = await readDraft(this.workspace);
      if (!draft) return;
      this.state.setState({ draft });
      await this.saveDraft('appClosed');
    });
  }

  dismissNotice(): void {
    this.state.setState({ notice: null });
  }

  private async startRecorder(draft: RecordingDraft): Promise<void> {
    const { platform } = this.workspace;
    const listener: RecorderListener = {
      onProgress: (durationSec, level) => this.handleProgress(durationSec, level),
      onStatusChange: status => this.recorder && this.setStatus(status),
      onError: error => {
        platform.logError('Record audio', error);
        this.finishInBackground('recorderError');
      },
    };
    this.levels.clearLevels();
    this.waveformSavedAtSec = 0;
    try {
      this.recorder = await platform.audioRecorder.start(getChunkDirectory(this.workspace, draft), listener);
    } catch (error) {
      platform.logError('Start the recorder', error);
      await deleteDraft(this.workspace, draft);
      throw new UserFacingError(MICROPHONE_BUSY_MESSAGE);
    }
  }

  /** The limit is checked here, because Android suspends JavaScript timers while the screen is locked. */
  private handleProgress(durationSec: number, level: number): void {
    this.levels.addLevel(durationSec, level);
    if (durationSec >= MAX_RECORDING_DURATION_SEC) {
      this.finishInBackground('durationLimit');
    } else if (durationSec - this.waveformSavedAtSec >= CHUNK_DURATION_SEC) {
      this.waveformSavedAtSec = durationSec;
      this.workspace.runInBackground('Save waveform', () => this.updateDraft({ waveform: this.levels.getWaveform() }));
    }
  }

  private finishInBackground(cause: StopCause): void {
    if (this.recorder) this.workspace.runInBackground('Save a stopped recording', () => this.finishRecording(cause));
  }

  /** A failed stop loses at most the open chunk, so it must not prevent saving the others. */
  private async stopRecorder(): Promise<void> {
    const { recorder } = this;
    this.recorder = null;
    await recorder?.stop().catch((error: unknown) => this.workspace.platform.logError('Stop the recorder', error));
  }

  private async saveDraft(cause?: StopCause): Promise<void> {
    const currentDraft = this.state.getState().draft;
    if (!currentDraft) return;
    const draft = this.recorder ? { ...currentDraft, waveform: this.levels.getWaveform() } : currentDraft;
    this.state.setState({ draft });
    this.setStatus('saving');

    try {
      await this.stopRecorder();
      const hasContent = await saveRecording(this.workspace, draft);
      await deleteDraft(this.workspace, draft);
      const notice = cause ? { cause, recordingId: hasContent ? draft.id : null } : null;
      this.state.setState({ notice });
      this.setStatus('idle');
      if (notice) notifyStop(this.workspace, notice);
    } catch (error) {
      this.setStatus('unsaved');
      throw error;
    }
  }

  private setStatus(status: SessionStatus): void {
    this.state.setState(status === 'idle' ? { status, draft: null } : { status });
    publishStatus(this.workspace, { ...this.state.getState(), durationSec: this.levels.state.getState().durationSec });
  }
}

export const getRecordingSession = defineWorkspaceService(workspace => new RecordingSession(workspace));
