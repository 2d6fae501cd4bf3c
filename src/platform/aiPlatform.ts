import type { ComponentType } from 'react';
import type { AiClient, TranscriptSegment } from '../agent/AiClient';
import type { HostedProviderId } from '../domain/ai/aiSettings';
import type { Observable } from './device';
import type { LocalFile } from './files';

/** A full battery counts as plugged in. */
export interface PowerMonitor extends Observable<{ isPluggedIn: boolean }> {
  /** Reads the state again. Change events are not delivered while the app is suspended. */
  refresh(): Promise<void>;
}

export interface OnDeviceSupport {
  hasSystemModel: boolean;
  canRunModelFiles: boolean;
}

/** The system's on-device recogniser, which needs no language model. */
export interface SpeechRecognizer {
  isAvailable(): boolean;
  transcribeAudio(file: LocalFile, signal?: AbortSignal): Promise<TranscriptSegment[]>;
}

export interface OnDeviceModel {
  getSupport(): OnDeviceSupport;
  /** Returns a client for the model file at `modelPath`, or for the system's model when it is null. */
  createClient(modelPath: string | null): AiClient;
}

export interface HtmlSnippetProps {
  html: string;
  height: number;
  accessibilityLabel: string;
}

export interface AiPlatform {
  power: PowerMonitor;
  onDeviceModel: OnDeviceModel;
  speechRecognizer: SpeechRecognizer;
  /** Returns the base address of a provider's API. */
  getProviderUrl(providerId: HostedProviderId): string;
  /** Shows third-party markup without running scripts. Its links open in the browser. */
  HtmlSnippet: ComponentType<HtmlSnippetProps>;
}
