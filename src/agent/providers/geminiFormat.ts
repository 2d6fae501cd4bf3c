import { orderBy } from 'es-toolkit';
import { z } from 'zod';
import { AiError } from '../AiError';
import { buildWebSearchInstruction, simplifyJsonSchema, splitSystemMessage } from './requestParts';
import { streamText, type TextDelta } from './streamText';
import type { ModelKind, WireFormat } from './WireFormat';

const TRANSCRIPTION_INSTRUCTION =
  'Transcribe this audio word for word, in its own language. Answer with only the transcript, or nothing if no one speaks.';

/** Every other finish reason is a refusal, such as SAFETY or RECITATION. */
const outcomes: Record<string, TextDelta['outcome']> = { STOP: 'stop', MAX_TOKENS: 'length', CONTINUATION: 'length' };

const modelSchema = z.object({
  name: z.string(),
  displayName: z.string().optional(),
  supportedGenerationMethods: z.array(z.string()).default([]),
  inputTokenLimit: z.number().optional(),
  outputTokenLimit: z.number().optional(),
});

const partSchema = z.object({ text: z.string().default(''), thought: z.boolean().default(false) });
const webChunkSchema = z.object({ web: z.object({ uri: z.string(), title: z.string().default('') }).optional() });

const candidateSchema = z.object({
  content: z.object({ parts: z.array(partSchema).default([]) }).optional(),
  finishReason: z.string().optional(),
  groundingMetadata: z
    .object({
      groundingChunks: z.array(webChunkSchema).default([]),
      searchEntryPoint: z.object({ renderedContent: z.string().optional() }).optional(),
    })
    .optional(),
});

const responseSchema = z.object({
  candidates: z.array(candidateSchema).default([]),
  promptFeedback: z.object({ blockReason: z.string().optional() }).optional(),
});

function getCandidateText(candidate: z.infer<typeof candidateSchema> | undefined): string {
  return (candidate?.content?.parts ?? []).map(({ text, thought }) => (thought ? '' : text)).join('');
}

const deltaSchema = responseSchema.transform(({ candidates: [candidate], promptFeedback }): TextDelta => {
  const finishReason = promptFeedback?.blockReason ?? candidate?.finishReason;
  return {
    text: getCandidateText(candidate),
    outcome: finishReason ? (outcomes[finishReason] ?? 'content_refused') : undefined,
  };
});

function getModelKinds({ name, supportedGenerationMethods }: z.infer<typeof modelSchema>): ModelKind[] {
  if (supportedGenerationMethods.includes('embedContent')) return ['embedding'];
  const writesText = name.includes('gemini') && !/tts|image|audio|live|robotics|computer-use/.test(name);
  return writesText && supportedGenerationMethods.includes('generateContent') ? ['text', 'transcription'] : [];
}

function getMethodUrl(modelId: string, method: string): string {
  return `/models/${encodeURIComponent(modelId)}:${method}`;
}

const STREAM_METHOD = 'streamGenerateContent?alt=sse';

export const geminiFormat: WireFormat = {
  getHeaders: apiKey => ({ 'x-goog-api-key': apiKey }),
  async listModels(http) {
    const { models } = await http.getJson('/models?pageSize=1000', z.object({ models: z.array(modelSchema) }));
    const getVersion = ({ name }: { name: string }): number => Number(/gemini-([\d.]+)/.exec(name)?.[1] ?? 0);
    return orderBy(models, [getVersion], ['desc']).map(model => ({
      id: model.name.replace(/^models\//, ''),
      label: model.displayName ?? model.name,
      kinds: getModelKinds(model),
      contextTokens: model.inputTokenLimit,
      maxOutputTokens: model.outputTokenLimit,
    }));
  },
  generateText({ http, modelId, maxOutputTokens }, { messages, jsonSchema, onText }) {
    const { system, turns } = splitSystemMessage(messages);
    const body = {
      systemInstruction: system ? { parts: [{ text: system }] } : undefined,
      contents: turns.map(({ role, content }) => ({
        role: role === 'user' ? 'user' : 'model',
        parts: [{ text: content }],
      })),
      generationConfig: {
        maxOutputTokens,
        ...(jsonSchema && { responseMimeType: 'application/json', responseJsonSchema: simplifyJsonSchema(jsonSchema) }),
      },
    };
    return streamText(http, { url: getMethodUrl(modelId, STREAM_METHOD), body, deltaSchema }, onText);
  },
  async embedTexts({ http, modelId }, texts) {
    const requests = texts.map(text => ({ model: `models/${modelId}`, content: { parts: [{ text }] } }));
    const schema = z.object({ embeddings: z.array(z.object({ values: z.array(z.number()) })) });
    const { embeddings } = await http.postJson(getMethodUrl(modelId, 'batchEmbedContents'), { requests }, schema);
    return embeddings.map(({ values }) => values);
  },
  async searchWeb({ http, modelId }, query) {
    const contents = [{ role: 'user', parts: [{ text: buildWebSearchInstruction(query) }] }];
    const url = getMethodUrl(modelId, 'generateContent');
    const { candidates } = await http.postJson(url, { contents, tools: [{ googleSearch: {} }] }, responseSchema);
    const { groundingChunks = [], searchEntryPoint } = candidates[0]?.groundingMetadata ?? {};
    return {
      text: getCandidateText(candidates[0]),
      citations: groundingChunks.flatMap(({ web }) => (web ? [{ url: web.uri, title: web.title }] : [])),
      suggestionsHtml: searchEntryPoint?.renderedContent ?? null,
    };
  },
  transcription: {
    // A request is limited to 20 MB, and Base64 adds a third.
    maxAudioBytes: 14_000_000,
    async transcribeAudio({ http, modelId }, { path, mime }, files) {
      // Gemini's list of audio types has `audio/m4a` and not `audio/mp4`.
      const mimeType = mime === 'audio/mp4' ? 'audio/m4a' : mime;
      const inlineData = { mimeType, data: await files.readBase64(path) };
      const body = { contents: [{ role: 'user', parts: [{ text: TRANSCRIPTION_INSTRUCTION }, { inlineData }] }] };
      const result = await streamText(http, { url: getMethodUrl(modelId, STREAM_METHOD), body, deltaSchema });
      if (result.finishReason === 'length') throw new AiError('output_truncated');
      return result.text;
    },
  },
};
