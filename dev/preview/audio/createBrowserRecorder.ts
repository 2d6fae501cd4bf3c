import { measureLevel } from '../../../src/domain/audio/measureLevel';
import { SEGMENT_DURATION_SEC } from '../../../src/domain/audio/recordingDraft';
import type {
  ActiveRecorder,
  AudioRecorder,
  RecorderListener,
  RecorderStatus,
} from '../../../src/platform/audioPlatform';
import { addDeviceAction, addDeviceSwitch } from '../deviceControls';
import { getPreviewFileStore } from '../media/getPreviewFileStore';

const SEGMENT_MIME = 'audio/webm';
const BITS_PER_SECOND = 48_000;
const PROGRESS_INTERVAL_MS = 100;

interface OpenSegment {
  recorder: MediaRecorder;
  startSec: number;
  /** Resolves once the recorder has stopped and the file is written. */
  written: Promise<void>;
}

/** As on a phone, only closed segments survive a reload. */
class BrowserRecorder implements ActiveRecorder {
  private readonly context = new AudioContext();
  private readonly analyser = new AnalyserNode(this.context, { fftSize: 4096 });
  private readonly timer = setInterval(() => this.reportProgress(), PROGRESS_INTERVAL_MS);
  private readonly segments: OpenSegment[] = [];
  private segment: OpenSegment;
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
    this.segment = this.openSegment();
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
    this.segment.recorder.stop();
    await Promise.all(this.segments.map(({ written }) => written));
    this.stream.getTracks().forEach(track => track.stop());
    await this.context.close();
  }

  handleCallChange(): void {
    if (this.stream.active && this.status !== 'paused') this.resume();
  }

  async rotateSegment(): Promise<void> {
    const { recorder, written } = this.segment;
    if (recorder.state !== 'recording') return;
    this.segment = this.openSegment();
    recorder.stop();
    await written;
  }

  private openSegment(): OpenSegment {
    const path = `${this.outputDirectory}/${String(this.segments.length).padStart(4, '0')}.webm`;
    const recorder = new MediaRecorder(this.stream, { mimeType: SEGMENT_MIME, audioBitsPerSecond: BITS_PER_SECOND });
    const written = new Promise<BlobEvent>(resolve => recorder.addEventListener('dataavailable', resolve)).then(event =>
      getPreviewFileStore().writeBlob(path, event.data),
    );
    recorder.start();
    const segment = { recorder, startSec: this.durationSec, written };
    this.segments.push(segment);
    return segment;
  }

  private setStatus(status: RecorderStatus): void {
    if (status === 'recording') this.segment.recorder.resume();
    else this.segment.recorder.pause();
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
    if (this.durationSec - this.segment.startSec >= SEGMENT_DURATION_SEC) {
      this.rotateSegment().catch(this.listener.onError);
    }
  }
}

export function createBrowserRecorder(): AudioRecorder {
  let recorder: BrowserRecorder | null = null;
  const phoneCall = addDeviceSwitch('Phone call', false);
  phoneCall.subscribe(() => recorder?.handleCallChange());
  addDeviceAction('Close audio segment', () => recorder?.rotateSegment());

  return {
    segmentMime: SEGMENT_MIME,
    async start(outputDirectory, listener) {
      if (phoneCall.getState()) throw new Error('The microphone is held by the simulated phone call');
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      recorder = new BrowserRecorder(stream, outputDirectory, listener, phoneCall.getState);
      return recorder;
    },
  };
}
