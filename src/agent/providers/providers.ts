import type { ProviderId, ProviderSettings } from '../../domain/ai/aiSettings';
import type { AiCapabilities } from '../AiClient';
import type { ModelLimits } from '../tokenBudget';
import { anthropicFormat } from './anthropicFormat';
import { geminiFormat } from './geminiFormat';
import { compatibleFormat, openAiFormat } from './openAiFormat';
import type { ModelKind, ProviderModel, WireFormat } from './WireFormat';

interface Provider {
  format: WireFormat;
  /** Applies when the model list does not state a context size. */
  defaultContextTokens: number;
}

export const providers: Record<ProviderId, Provider> = {
  openai: { format: openAiFormat, defaultContextTokens: 128_000 },
  anthropic: { format: anthropicFormat, defaultContextTokens: 200_000 },
  gemini: { format: geminiFormat, defaultContextTokens: 128_000 },
  // Ollama's default, beyond which it drops input without an error.
  custom: { format: compatibleFormat, defaultContextTokens: 4096 },
};

const MAX_OUTPUT_TOKENS = 16_000;
const MAX_OUTPUT_SHARE = 0.25;

export function getModelLimits(
  providerId: ProviderId,
  model: Pick<ProviderModel, 'contextTokens' | 'maxOutputTokens'> = {},
): ModelLimits {
  const contextTokens = model.contextTokens || providers[providerId].defaultContextTokens;
  const outputLimits = [model.maxOutputTokens || Infinity, MAX_OUTPUT_TOKENS, contextTokens * MAX_OUTPUT_SHARE];
  return { contextTokens, maxOutputTokens: Math.floor(Math.min(...outputLimits)) };
}

export function getDefaultProviderSettings(providerId: ProviderId, endpointUrl: string | null): ProviderSettings {
  return {
    endpointUrl,
    modelId: null,
    embeddingModelId: null,
    transcriptionModelId: null,
    ...getModelLimits(providerId),
  };
}

export function findDefaultModel(models: readonly ProviderModel[], kind: ModelKind): ProviderModel | undefined {
  return models.find(({ kinds }) => kinds.includes(kind));
}

/** Fills each model that `settings` lacks with the first of its kind in `models`. */
export function applyDefaultModels(
  providerId: ProviderId,
  settings: ProviderSettings,
  models: readonly ProviderModel[],
): ProviderSettings {
  const textModel = settings.modelId === null ? findDefaultModel(models, 'text') : undefined;
  const contextTokens = textModel?.contextTokens ?? settings.contextTokens;
  return {
    ...settings,
    ...(textModel && { modelId: textModel.id, ...getModelLimits(providerId, { ...textModel, contextTokens }) }),
    embeddingModelId: settings.embeddingModelId ?? findDefaultModel(models, 'embedding')?.id ?? null,
    transcriptionModelId: settings.transcriptionModelId ?? findDefaultModel(models, 'transcription')?.id ?? null,
  };
}

/** Without `settings`, returns what the provider's API offers. With them, returns what the chosen models can do. */
export function getProviderCapabilities(providerId: ProviderId, settings?: ProviderSettings): AiCapabilities {
  const { embedTexts, transcription, searchWeb } = providers[providerId].format;
  return {
    embeddings: embedTexts !== undefined && settings?.embeddingModelId !== null,
    transcription: transcription !== undefined && settings?.transcriptionModelId !== null,
    webSearch: searchWeb !== undefined,
  };
}
