import { z } from 'zod';
import type { WebSearchResult } from '../AiClient';
import { buildWebSearchInstruction, simplifyJsonSchema, splitSystemMessage } from './requestParts';
import { streamText, type TextDelta } from './streamText';
import type { ModelCall, WireFormat } from './WireFormat';

/** Under this version, a request with `temperature`, `top_p` or `top_k` is rejected. */
const API_VERSION = '2026-10-21';
const MAX_SEARCH_TURNS = 3;

const outcomes: Record<string, TextDelta['outcome']> = {
  max_tokens: 'length',
  model_context_window_exceeded: 'length',
  refusal: 'content_refused',
  schema_enforcement_failed: 'invalid_output',
};

/** Only text deltas have `text`, and only `message_delta` has `stop_reason`. */
const deltaSchema = z
  .object({ delta: z.object({ text: z.string().optional(), stop_reason: z.string().nullish() }).optional() })
  .transform(({ delta }): TextDelta => ({
    text: delta?.text,
    outcome: delta?.stop_reason ? (outcomes[delta.stop_reason] ?? 'stop') : undefined,
  }));

const modelSchema = z.object({
  id: z.string(),
  display_name: z.string(),
  max_input_tokens: z.number().nullish(),
  max_tokens: z.number().nullish(),
});

/** Unknown keys are kept, because a paused turn is continued by sending its blocks back unchanged. */
const contentBlockSchema = z.looseObject({
  text: z.string().optional(),
  citations: z.array(z.looseObject({ url: z.string(), title: z.string().nullable() })).nullish(),
});
const messageSchema = z.object({ content: z.array(contentBlockSchema), stop_reason: z.string() });

async function searchWeb({ http, modelId, maxOutputTokens }: ModelCall, query: string): Promise<WebSearchResult> {
  const question = { role: 'user', content: buildWebSearchInstruction(query) };
  const tools = [{ type: 'web_search_20250305', name: 'web_search' }];
  const blocks: z.infer<typeof contentBlockSchema>[] = [];

  for (let turnIndex = 0; turnIndex < MAX_SEARCH_TURNS; turnIndex += 1) {
    const messages = turnIndex === 0 ? [question] : [question, { role: 'assistant', content: blocks }];
    const body = { model: modelId, max_tokens: maxOutputTokens, messages, tools };
    const message = await http.postJson('/messages', body, messageSchema);
    blocks.push(...message.content);
    if (message.stop_reason !== 'pause_turn') break;
  }
  return {
    text: blocks.map(({ text = '' }) => text).join(''),
    citations: blocks.flatMap(block => block.citations ?? []).map(({ url, title }) => ({ url, title: title ?? '' })),
    suggestionsHtml: null,
  };
}

export const anthropicFormat: WireFormat = {
  getHeaders: apiKey => ({ Authorization: `Bearer ${apiKey}`, 'anthropic-version': API_VERSION }),
  async listModels(http) {
    const { data: models } = await http.getJson('/models?limit=1000', z.object({ data: z.array(modelSchema) }));
    return models.map(model => ({
      id: model.id,
      label: model.display_name,
      kinds: ['text'],
      contextTokens: model.max_input_tokens,
      maxOutputTokens: model.max_tokens,
    }));
  },
  generateText({ http, modelId, maxOutputTokens }, { messages, jsonSchema, onText }) {
    const { system, turns } = splitSystemMessage(messages);
    const body = {
      model: modelId,
      max_tokens: maxOutputTokens,
      system,
      messages: turns,
      stream: true,
      output_config: jsonSchema && { format: { type: 'json_schema', schema: simplifyJsonSchema(jsonSchema) } },
    };
    return streamText(http, { url: '/messages', body, deltaSchema }, onText);
  },
  searchWeb,
};
