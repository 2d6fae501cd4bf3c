import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import type { TextRequest, TextResult, WebSearchResult } from '../AiClient';
import { AiError } from '../AiError';
import { listOpenAiModels } from './openAiModels';
import { buildWebSearchInstruction, simplifyJsonSchema } from './requestParts';
import { streamText, type TextDelta } from './streamText';
import type { ModelCall, WireFormat } from './WireFormat';

const outcomes: Record<string, TextDelta['outcome']> = {
  length: 'length',
  content_filter: 'content_refused',
  error: 'interrupted',
};

const choiceSchema = z.object({
  delta: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }).optional(),
  finish_reason: z.string().nullish(),
});

const deltaSchema = z
  .object({ choices: z.array(choiceSchema).default([]) })
  .transform(({ choices: [choice] }): TextDelta => {
    if (choice?.delta?.refusal) return { outcome: 'content_refused' };
    return {
      text: choice?.delta?.content,
      outcome: choice?.finish_reason ? (outcomes[choice.finish_reason] ?? 'stop') : undefined,
    };
  });

const embeddingsSchema = z.object({ data: z.array(z.object({ index: z.number(), embedding: z.array(z.number()) })) });

const annotationSchema = z.object({ url: z.string().optional(), title: z.string().default('') });
const outputTextSchema = z.object({ text: z.string().default(''), annotations: z.array(annotationSchema).default([]) });
const responseSchema = z.object({
  output: z.array(z.object({ type: z.string(), content: z.array(outputTextSchema).nullish() })),
});

function streamChatCompletion(
  { http, modelId, maxOutputTokens }: ModelCall,
  { messages, promptName, jsonSchema, onText }: TextRequest,
  limitField: 'max_tokens' | 'max_completion_tokens',
): Promise<TextResult> {
  const body = {
    model: modelId,
    messages,
    stream: true,
    [limitField]: maxOutputTokens,
    // Strict mode rejects optional properties.
    response_format: jsonSchema && {
      type: 'json_schema',
      json_schema: { name: promptName, strict: false, schema: simplifyJsonSchema(jsonSchema) },
    },
  };
  return streamText(http, { url: '/chat/completions', body, deltaSchema }, onText);
}

/** Compatible servers differ in the fields that they accept, and name a rejected field in their error. */
async function generateCompatibleText(call: ModelCall, request: TextRequest): Promise<TextResult> {
  try {
    return await streamChatCompletion(call, request, 'max_tokens');
  } catch (error) {
    if (!(error instanceof AiError)) throw error;
    if (error.message.includes('max_completion_tokens')) {
      return streamChatCompletion(call, request, 'max_completion_tokens');
    }
    if (request.jsonSchema && /response_format|json_schema/.test(error.message)) {
      return generateCompatibleText(call, { ...request, jsonSchema: undefined });
    }
    throw error;
  }
}

async function searchWeb({ http, modelId }: ModelCall, query: string): Promise<WebSearchResult> {
  const input = buildWebSearchInstruction(query);
  // The Responses API stores a request unless `store` is false.
  const body = { model: modelId, input, tools: [{ type: 'web_search' }], store: false };
  const { output } = await http.postJson('/responses', body, responseSchema);
  const parts = output.filter(({ type }) => type === 'message').flatMap(({ content }) => content ?? []);
  return {
    text: parts.map(({ text }) => text).join(''),
    citations: parts.flatMap(part => part.annotations).flatMap(({ url, title }) => (url ? [{ url, title }] : [])),
    suggestionsHtml: null,
  };
}

export const compatibleFormat: WireFormat = {
  getHeaders: (apiKey): Record<string, string> => (apiKey === '' ? {} : { Authorization: `Bearer ${apiKey}` }),
  listModels: listOpenAiModels,
  generateText: generateCompatibleText,
  async embedTexts({ http, modelId }, texts) {
    const { data } = await http.postJson('/embeddings', { model: modelId, input: texts }, embeddingsSchema);
    return sortBy(data, ['index']).map(({ embedding }) => embedding);
  },
  transcription: {
    maxAudioBytes: 25_000_000,
    async transcribeAudio({ http, modelId }, file, files) {
      const form = new FormData();
      form.append('model', modelId);
      await files.appendToForm(form, 'file', file);
      return (await http.postForm('/audio/transcriptions', form, z.object({ text: z.string() }))).text;
    },
  },
};

export const openAiFormat: WireFormat = {
  ...compatibleFormat,
  generateText: (call, request) => streamChatCompletion(call, request, 'max_completion_tokens'),
  searchWeb,
};
