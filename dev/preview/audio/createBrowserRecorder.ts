import { measureLevel } from '../../../src/domain/audio/measureLevel';
import { CHUNK_DURATION_SEC } from '../../../src/domain/audio/recordingDraft';
import type {
  ActiveRecorder,
  AudioRecorder,
  RecorderListener,
  RecorderStatus,
} from '../../../src/platform/audioPlatform';
import { addDeviceAction, addDeviceSwitch } from '../deviceControls';
import { getPreviewFileStore } from '../media/getPreviewFileStore';

const CHUNK_MIME = 'audio/webm';
const BITS_PER_SECOND = 48_000;
const PROGRESS_INTERVAL_MS = 100;

interface OpenChunk {
  recorder: MediaRecorder;
  startSec: number;
  /** Resolves once the recorder has stopped and the file is written. */
  written: Promise<void>;
}

/** As on a phone, only closed chunks survive a reload. */
class BrowserRecorder implements ActiveRecorder {
  private readonly context = new AudioContext();
  private readonly analyser = new AnalyserNode(this.context, { fftSize: 4096 });
  private readonly timer = setInterval(() => this.reportProgress(), PROGRESS_INTERVAL_MS);
  private readonly chunks: OpenChunk[] = [];
  private chunk: OpenChunk;
  private status: RecorderStatus = 'recording';
  private durationSec = 0;
  private lastProgressMs = performance.now();

  constructor(
    private readonly stream: MediaStream,
    private readonly outputDirectory: string,
    private readonly listener: RecorderListener,
    private readonly isInCall: () => boolean,
  ) {
    this.context.createMediaStreamSource(stream).connect(this.analyser);
    this.chunk = this.openChunk();
  }

  pause(): void {
    this.setStatus('paused');
  }

  resume(): boolean {
    this.setStatus(this.isInCall() ? 'interrupted' : 'recording');
    return !this.isInCall();
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    this.chunk.recorder.stop();
    await Promise.all(this.chunks.map(({ written }) => written));
    this.stream.getTracks().forEach(track => track.stop());
    await this.context.close();
  }

  handleCallChange(): void {
    if (this.stream.active && this.status !== 'paused') this.resume();
  }

  skipAhead(durationSec: number): void {
    this.durationSec += durationSec;
  }

  async rotateChunk(): Promise<void> {
    const { recorder, written } = this.chunk;
    if (recorder.state !== 'recording') return;
    this.chunk = this.openChunk();
    recorder.stop();
    await written;
  }

  private openChunk(): OpenChunk {
    const path = `${this.outputDirectory}/${String(this.chunks.length).padStart(4, '0')}.webm`;
    const recorder = new MediaRecorder(this.stream, { mimeType: CHUNK_MIME, audioBitsPerSecond: BITS_PER_SECOND });
    const written = new Promise<BlobEvent>(resolve => recorder.addEventListener('dataavailable', resolve)).then(event =>
      getPreviewFileStore().writeBlob(path, event.data),
    );
    recorder.start();
    const chunk = { recorder, startSec: this.durationSec, written };
    this.chunks.push(chunk);
    return chunk;
  }

  private setStatus(status: RecorderStatus): void {
    if (status === 'recording') this.chunk.recorder.resume();
    else this.chunk.recorder.pause();
    this.status = status;
    this.listener.onStatusChange(status);
  }

  private reportProgress(): void {
    const elapsedMs = performance.now() - this.lastProgressMs;
    this.lastProgressMs += elapsedMs;
    if (this.status !== 'recording') return;

    this.durationSec += elapsedMs / 1000;
    const samples = new Float32Array(this.analyser.fftSize);
    this.analyser.getFloatTimeDomainData(samples);
    this.listener.onProgress(this.durationSec, measureLevel(samples));
    if (this.durationSec - this.chunk.startSec >= CHUNK_DURATION_SEC) {
      this.rotateChunk().catch(this.listener.onError);
    }
  }
}

export function createBrowserRecorder(): AudioRecorder {
  let recorder: BrowserRecorder | null = null;
  const phoneCall = addDeviceSwitch('Phone call', false);
  phoneCall.subscribe(() => recorder?.handleCallChange());
  addDeviceAction('Close audio chunk', () => recorder?.rotateChunk());
  addDeviceAction('Record 110 minutes', () => recorder?.skipAhead(110 * 60));

  return {
    chunkMime: CHUNK_MIME,
    async start(outputDirectory, listener) {
      if (phoneCall.getState()) throw new Error('Simulated fault: a phone call holds the microphone');
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      recorder = new BrowserRecorder(stream, outputDirectory, listener, phoneCall.getState);
      return recorder;
    },
  };
}
