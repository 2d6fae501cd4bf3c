import { z } from 'zod';

export const providerIds = ['openai', 'anthropic', 'gemini', 'custom'] as const;
export type ProviderId = (typeof providerIds)[number];
export type HostedProviderId = Exclude<ProviderId, 'custom'>;
export type AiSourceId = ProviderId | 'onDevice';

export const sourceLabels: Record<AiSourceId, string> = {
  onDevice: 'On-device',
  openai: 'OpenAI',
  anthropic: 'Anthropic',
  gemini: 'Gemini',
  custom: 'Custom endpoint',
};

const providerSettingsSchema = z.object({
  /** Null for a hosted provider, whose address is fixed. */
  endpointUrl: z.string().nullable(),
  /** Null when the model list could not be read. Each call then uses the first text model that the provider lists. */
  modelId: z.string().nullable(),
  contextTokens: z.number(),
  maxOutputTokens: z.number(),
  embeddingModelId: z.string().nullable(),
  transcriptionModelId: z.string().nullable(),
});

const modelFileSchema = z.object({ id: z.string(), name: z.string(), byteCount: z.number() });

/** One device's AI settings. Keys are stored separately, in the keychain. */
export const aiSettingsSchema = z.object({
  sourceId: z.enum([...providerIds, 'onDevice']).nullable(),
  providers: z.partialRecord(z.enum(providerIds), providerSettingsSchema),
  modelFile: modelFileSchema.nullable(),
  /** The longest time for which a provider may send nothing. */
  timeoutSeconds: z.number(),
});

export type AiSettings = z.infer<typeof aiSettingsSchema>;
export type ProviderSettings = z.infer<typeof providerSettingsSchema>;
export type ModelFile = z.infer<typeof modelFileSchema>;

export const defaultAiSettings: AiSettings = { sourceId: null, providers: {}, modelFile: null, timeoutSeconds: 120 };
