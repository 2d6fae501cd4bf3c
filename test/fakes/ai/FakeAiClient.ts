import type {
  AiClient,
  TextRequest,
  TextResult,
  TranscriptSegment,
  WebSearchResult,
} from '../../../src/agent/AiClient';
import { throwIfAborted } from '../../../src/domain/async/abortSignals';
import type { LocalFile } from '../../../src/platform/files';

/** A response that ends at the model's length limit. */
export class TruncatedText {
  constructor(readonly text: string) {}
}

/** A string is the text, an `Error` is thrown, and any other object is sent as JSON. */
type FakeResponse = string | Error | TruncatedText | Record<string, unknown>;
type FakeResponder = FakeResponse | ((call: RecordedCall) => FakeResponse | Promise<FakeResponse>);

export interface RecordedCall extends TextRequest {
  /** The contents of all messages. */
  input: string;
  /** False while the call is pending, and after it failed or was aborted. */
  isCompleted: boolean;
}

/** A responder that stays pending until the call is aborted. */
export function waitForAbort({ signal }: Pick<TextRequest, 'signal'>) {
  return new Promise<Error>(resolve => signal?.addEventListener('abort', () => resolve(new Error('Aborted'))));
}

/** Answers at once with canned text and records each call. Tests may assign any of its fields. */
export class FakeAiClient implements AiClient {
  capabilities = { embeddings: true, transcription: true, webSearch: false };
  contextTokens = 128_000;
  maxOutputTokens = 1024;
  embeddingModelId: string | null = 'fake-embedding';
  maxAudioBytes = 25_000_000;

  readonly calls: RecordedCall[] = [];
  readonly embeddedTexts: string[] = [];
  readonly transcribedFiles: LocalFile[] = [];
  readonly webQueries: string[] = [];

  defaultResponder: FakeResponder = 'Canned answer.';
  getEmbedding = (text: string) => [...'aeiostnr'].map(letter => text.split(letter).length);
  getTranscript = (_file: LocalFile): TranscriptSegment[] => [{ text: 'Canned transcript.', startSeconds: 0 }];
  getWebResult = (_query: string): WebSearchResult => ({ text: '', citations: [], suggestionsHtml: null });

  private readonly responders = new Map<string, FakeResponder[]>();

  /** Answers the calls of `prompt` with `responders` in order. The last one repeats. */
  respondTo(prompt: { name: string }, ...responders: FakeResponder[]) {
    this.responders.set(prompt.name, responders);
  }

  getCalls(prompt: { name: string }) {
    return this.calls.filter(({ promptName }) => promptName === prompt.name);
  }

  async generateText(request: TextRequest): Promise<TextResult> {
    throwIfAborted(request.signal);
    const call = { ...request, input: request.messages.map(({ content }) => content).join('\n'), isCompleted: false };
    this.calls.push(call);

    const responders = this.responders.get(request.promptName) ?? [];
    const responder = (responders.length > 1 ? responders.shift() : responders[0]) ?? this.defaultResponder;
    const response = typeof responder === 'function' ? await responder(call) : responder;
    if (response instanceof Error) throw response;

    const result: TextResult =
      response instanceof TruncatedText
        ? { text: response.text, finishReason: 'length' }
        : { text: typeof response === 'string' ? response : JSON.stringify(response), finishReason: 'stop' };
    request.onText?.(result.text);
    call.isCompleted = true;
    return result;
  }

  async embedTexts(texts: readonly string[]) {
    this.embeddedTexts.push(...texts);
    return texts.map(this.getEmbedding);
  }

  async transcribeAudio(file: LocalFile) {
    this.transcribedFiles.push(file);
    return this.getTranscript(file);
  }

  async searchWeb(query: string) {
    this.webQueries.push(query);
    return this.getWebResult(query);
  }
}
