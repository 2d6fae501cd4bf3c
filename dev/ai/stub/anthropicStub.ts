import { z } from 'zod';
import { generateAnswer, splitIntoChunks } from '../answers/generateAnswer';
import { searchArticles } from './articles';
import { readBearerToken, type StubFormat, type StubRequest, type StubResponse } from './StubFormat';

const models = [
  { id: 'stub-claude-large', display_name: 'Stub Claude Large', max_input_tokens: 200_000, max_tokens: 64_000 },
  { id: 'stub-claude-small', display_name: 'Stub Claude Small', max_input_tokens: 100_000, max_tokens: 8192 },
];

/** Strict, because the API rejects sampling parameters. */
const messageRequestSchema = z.strictObject({
  model: z.string(),
  max_tokens: z.int(),
  system: z.string().default(''),
  messages: z.array(z.object({ role: z.enum(['user', 'assistant']), content: z.string().min(1) })),
  stream: z.boolean().optional(),
  output_config: z.object({ format: z.object({ type: z.literal('json_schema') }) }).optional(),
  tools: z.tuple([z.object({ name: z.literal('web_search') })]).optional(),
});

function buildTextStream(text: string, isTruncated: boolean): StubResponse {
  return {
    events: [
      { type: 'message_start', message: { role: 'assistant', content: [] } },
      { type: 'content_block_delta', index: 0, delta: { type: 'thinking_delta', thinking: 'Reading the input.' } },
      { type: 'ping' },
      ...splitIntoChunks(text).map(chunk => ({
        type: 'content_block_delta',
        index: 1,
        delta: { type: 'text_delta', text: chunk },
      })),
      { type: 'message_delta', delta: { stop_reason: isTruncated ? 'max_tokens' : 'end_turn' } },
      { type: 'message_stop' },
    ],
  };
}

function handleRequest({ path, headers, body, origin }: StubRequest): StubResponse | undefined {
  if (!headers['anthropic-version']) throw new Error('The anthropic-version header is required');
  if (path === '/models') return { json: { data: models, has_more: false } };
  if (path !== '/messages') return undefined;

  const { system, messages, tools } = messageRequestSchema.parse(JSON.parse(body));
  if (!tools) return buildTextStream(generateAnswer([{ role: 'system', content: system }, ...messages]), false);

  const textBlocks = searchArticles(messages[0]?.content ?? '', origin).map(({ url, title, text }) => ({
    type: 'text',
    text,
    citations: [{ type: 'web_search_result_location', url, title, cited_text: text }],
  }));
  return {
    json: { content: [{ type: 'server_tool_use', name: 'web_search' }, ...textBlocks], stop_reason: 'end_turn' },
  };
}

function buildError(status: number, type: string, message: string): StubResponse {
  return { status, json: { type: 'error', error: { type, message } } };
}

export const anthropicStub: StubFormat = {
  readApiKey: readBearerToken,
  handleRequest,
  buildTextStream,
  errors: {
    keyRefused: buildError(401, 'authentication_error', 'Invalid API key.'),
    noCredit: buildError(402, 'billing_error', 'Payment is required.'),
    rateLimited: { ...buildError(529, 'overloaded_error', 'Overloaded'), headers: { 'retry-after': '0' } },
  },
};
