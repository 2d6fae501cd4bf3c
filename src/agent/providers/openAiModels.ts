import { orderBy } from 'es-toolkit';
import { z } from 'zod';
import type { ProviderHttp } from './ProviderHttp';
import type { ModelKind, ProviderModel } from './WireFormat';

const modelSchema = z.object({
  id: z.string(),
  created: z.number().catch(0),
  shutdown_date: z.string().nullable().catch(null),
  /** OpenRouter's addition to the format. */
  context_length: z.number().nullable().catch(null),
});

/** The list does not state what a model does, so its id decides. The first match wins, and the default is `text`. */
const kindRules: { idPattern: RegExp; kinds: ModelKind[] }[] = [
  { idPattern: /realtime|diarize|tts|audio|image|dall-e|sora|moderation|rerank|davinci|babbage/i, kinds: [] },
  // These models are not served by Chat Completions.
  { idPattern: /^(gpt-|o\d).*(-pro|codex|instruct|search|live)/, kinds: [] },
  { idPattern: /embed/i, kinds: ['embedding'] },
  { idPattern: /transcribe|whisper/i, kinds: ['transcription'] },
];

export async function listOpenAiModels(http: ProviderHttp): Promise<ProviderModel[]> {
  const { data: models } = await http.getJson('/models', z.object({ data: z.array(modelSchema) }));
  const activeModels = models.filter(model => !(Date.parse(model.shutdown_date ?? '') < Date.now()));
  // Models with an announced shutdown come last, so that none becomes the default.
  return orderBy(activeModels, [model => model.shutdown_date === null, 'created'], ['desc']).map(model => ({
    id: model.id,
    label: model.id,
    kinds: kindRules.find(({ idPattern }) => idPattern.test(model.id))?.kinds ?? ['text'],
    contextTokens: model.context_length,
  }));
}
