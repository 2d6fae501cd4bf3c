import type { LocalFile } from '../platform/files';

export interface AiMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface TextRequest {
  /** Letters and digits only, because providers take it as the name of `jsonSchema`. */
  promptName: string;
  /** At most one system message, which comes first. The last message is the user's. */
  messages: AiMessage[];
  jsonSchema?: Record<string, unknown>;
  signal?: AbortSignal;
  /** Receives all the text generated so far, each time it grows. */
  onText?(text: string): void;
}

/** `length` means that the output was truncated at the model's limit. */
export type FinishReason = 'stop' | 'length';

export interface TextResult {
  text: string;
  finishReason: FinishReason;
}

export interface TranscriptSegment {
  text: string;
  /** The offset in the file. A source without timestamps returns one segment at 0. */
  startSeconds: number;
}

export interface WebCitation {
  url: string;
  title: string;
}

export interface WebSearchResult {
  text: string;
  /** Taken from the provider's search metadata, never from the model's text. */
  citations: WebCitation[];
  /** Gemini's terms require showing this markup with the result. Null for other providers. */
  suggestionsHtml: string | null;
}

export interface AiCapabilities {
  embeddings: boolean;
  transcription: boolean;
  webSearch: boolean;
}

/** A provider or an on-device model. Methods reject with `AiError`, or with an abort error after `signal` aborts. */
export interface AiClient {
  capabilities: AiCapabilities;
  /** The limit on input and output together. */
  contextTokens: number;
  maxOutputTokens: number;
  /** Identifies the vector space of `embedTexts`. Null without the `embeddings` capability. */
  embeddingModelId: string | null;
  /** The largest file that `transcribeAudio` accepts. */
  maxAudioBytes: number;
  generateText(request: TextRequest): Promise<TextResult>;
  /** Returns one vector for each of `texts`, in order. */
  embedTexts(texts: readonly string[], signal?: AbortSignal): Promise<number[][]>;
  transcribeAudio(file: LocalFile, signal?: AbortSignal): Promise<TranscriptSegment[]>;
  searchWeb(query: string, signal?: AbortSignal): Promise<WebSearchResult>;
}
