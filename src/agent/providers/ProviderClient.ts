import { chunk, uniqBy } from 'es-toolkit';
import type { ProviderId, ProviderSettings } from '../../domain/ai/aiSettings';
import type { FileStore, LocalFile } from '../../platform/files';
import type {
  AiCapabilities,
  AiClient,
  TextRequest,
  TextResult,
  TranscriptSegment,
  WebSearchResult,
} from '../AiClient';
import { AiError } from '../AiError';
import { ProviderHttp, type ProviderConnection } from './ProviderHttp';
import { findDefaultModel, getProviderCapabilities, providers } from './providers';
import type { ModelCall, ProviderModel, WireFormat } from './WireFormat';

/** Gemini's limit, which is the lowest. */
const MAX_EMBEDDING_BATCH_SIZE = 100;

export class ProviderClient implements AiClient {
  readonly capabilities: AiCapabilities;
  readonly contextTokens: number;
  readonly maxOutputTokens: number;
  readonly embeddingModelId: string | null;
  readonly maxAudioBytes: number;
  private readonly format: WireFormat;

  constructor(
    providerId: ProviderId,
    private readonly settings: ProviderSettings,
    private readonly connection: ProviderConnection,
    private readonly files: FileStore,
  ) {
    this.format = providers[providerId].format;
    this.capabilities = getProviderCapabilities(providerId, settings);
    this.contextTokens = settings.contextTokens;
    this.maxOutputTokens = settings.maxOutputTokens;
    // The opt-in to provider embeddings names this id, so another endpoint with the same model needs a new one.
    this.embeddingModelId =
      settings.embeddingModelId && `${settings.endpointUrl ?? providerId}/${settings.embeddingModelId}`;
    this.maxAudioBytes = this.format.transcription?.maxAudioBytes ?? 0;
  }

  listModels(signal?: AbortSignal): Promise<ProviderModel[]> {
    return this.format.listModels(this.createHttp(signal));
  }

  async generateText(request: TextRequest): Promise<TextResult> {
    return this.format.generateText(await this.createTextCall(request.signal), request);
  }

  async embedTexts(texts: readonly string[], signal?: AbortSignal): Promise<number[][]> {
    const { embeddingModelId } = this.settings;
    if (!this.format.embedTexts || !embeddingModelId) throw new AiError('unsupported');
    const vectors: number[][] = [];
    // Providers reject an empty string.
    const inputs = texts.map(text => text || ' ');
    for (const batch of chunk(inputs, MAX_EMBEDDING_BATCH_SIZE)) {
      vectors.push(...(await this.format.embedTexts(this.createCall(embeddingModelId, signal), batch)));
    }
    if (vectors.length !== texts.length) throw new AiError('invalid_response');
    return vectors;
  }

  async transcribeAudio(file: LocalFile, signal?: AbortSignal): Promise<TranscriptSegment[]> {
    const { transcriptionModelId } = this.settings;
    if (!this.format.transcription || !transcriptionModelId) throw new AiError('unsupported');
    if ((await this.files.getByteCount(file.path)) > this.maxAudioBytes) throw new AiError('audio_too_large');
    const call = this.createCall(transcriptionModelId, signal);
    const text = (await this.format.transcription.transcribeAudio(call, file, this.files)).trim();
    return text === '' ? [] : [{ text, startSeconds: 0 }];
  }

  async searchWeb(query: string, signal?: AbortSignal): Promise<WebSearchResult> {
    if (!this.format.searchWeb) throw new AiError('unsupported');
    const result = await this.format.searchWeb(await this.createTextCall(signal), query);
    return { ...result, citations: uniqBy(result.citations, ({ url }) => url) };
  }

  private createHttp(signal: AbortSignal | undefined): ProviderHttp {
    return new ProviderHttp(this.connection, this.format.getHeaders(this.connection.apiKey), signal);
  }

  private createCall(modelId: string, signal: AbortSignal | undefined): ModelCall {
    return { http: this.createHttp(signal), modelId, maxOutputTokens: this.maxOutputTokens };
  }

  private async createTextCall(signal: AbortSignal | undefined): Promise<ModelCall> {
    const modelId = this.settings.modelId ?? findDefaultModel(await this.listModels(signal), 'text')?.id;
    if (modelId === undefined) throw new AiError('model_not_found');
    return this.createCall(modelId, signal);
  }
}
