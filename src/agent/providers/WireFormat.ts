import type { FileStore, LocalFile } from '../../platform/files';
import type { TextRequest, TextResult, WebSearchResult } from '../AiClient';
import type { ProviderHttp } from './ProviderHttp';

export type ModelKind = 'text' | 'embedding' | 'transcription';

export interface ProviderModel {
  id: string;
  label: string;
  kinds: ModelKind[];
  contextTokens?: number | null;
  maxOutputTokens?: number | null;
}

export interface ModelCall {
  http: ProviderHttp;
  modelId: string;
  maxOutputTokens: number;
}

/** One provider API. An absent member is a capability that the API lacks. */
export interface WireFormat {
  getHeaders(apiKey: string): Record<string, string>;
  /** Returns the usable models, newest first. */
  listModels(http: ProviderHttp): Promise<ProviderModel[]>;
  generateText(call: ModelCall, request: TextRequest): Promise<TextResult>;
  embedTexts?(call: ModelCall, texts: readonly string[]): Promise<number[][]>;
  searchWeb?(call: ModelCall, query: string): Promise<WebSearchResult>;
  transcription?: {
    maxAudioBytes: number;
    transcribeAudio(call: ModelCall, file: LocalFile, files: FileStore): Promise<string>;
  };
}
