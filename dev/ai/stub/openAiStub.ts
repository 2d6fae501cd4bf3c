import { z } from 'zod';
import { generateAnswer, splitIntoChunks } from '../answers/generateAnswer';
import { generateEmbedding } from '../answers/generateEmbedding';
import { generateTranscript } from '../answers/generateTranscript';
import { searchArticles } from './articles';
import { readBearerToken, type StubFormat, type StubRequest, type StubResponse } from './StubFormat';

const MODEL_IDS = ['stub-chat-large', 'stub-chat-small', 'stub-embedding', 'stub-transcribe', 'stub-image'];

const chatRequestSchema = z.object({
  model: z.string(),
  stream: z.literal(true),
  messages: z.array(z.object({ role: z.enum(['system', 'user', 'assistant']), content: z.string() })),
});
const embeddingRequestSchema = z.object({ model: z.string(), input: z.array(z.string().min(1)).max(2048) });
const searchRequestSchema = z.object({
  input: z.string(),
  tools: z.tuple([z.object({ type: z.literal('web_search') })]),
});

function buildTextStream(text: string, isTruncated: boolean): StubResponse {
  return {
    events: [
      ...splitIntoChunks(text).map(content => ({ choices: [{ delta: { content }, finish_reason: null }] })),
      { choices: [{ delta: {}, finish_reason: isTruncated ? 'length' : 'stop' }] },
      '[DONE]',
    ],
  };
}

function handleRequest({ path, body, origin }: StubRequest): StubResponse | undefined {
  switch (path) {
    case '/models':
      return { json: { data: MODEL_IDS.map(id => ({ id, object: 'model' })) } };
    case '/chat/completions':
      return buildTextStream(generateAnswer(chatRequestSchema.parse(JSON.parse(body)).messages), false);
    case '/embeddings': {
      const { input } = embeddingRequestSchema.parse(JSON.parse(body));
      return { json: { data: input.map((text, index) => ({ index, embedding: generateEmbedding(text) })) } };
    }
    case '/audio/transcriptions': {
      const lines = generateTranscript(body.length).map(({ text }) => text);
      return { json: { text: lines.join(' ') } };
    }
    case '/responses': {
      const content = searchArticles(searchRequestSchema.parse(JSON.parse(body)).input, origin).map(
        ({ url, title, text }) => ({ type: 'output_text', text, annotations: [{ type: 'url_citation', url, title }] }),
      );
      return { json: { output: [{ type: 'web_search_call' }, { type: 'message', content }] } };
    }
  }
}

export const openAiStub: StubFormat = {
  readApiKey: readBearerToken,
  handleRequest,
  buildTextStream,
  errors: {
    keyRefused: { status: 401, json: { error: { message: 'Incorrect API key provided.', code: 'invalid_api_key' } } },
    noCredit: { status: 429, json: { error: { message: 'Quota exceeded.', code: 'insufficient_quota' } } },
    rateLimited: {
      status: 429,
      headers: { 'retry-after-ms': '20' },
      json: { error: { message: 'Rate limit reached.', code: 'rate_limit_exceeded' } },
    },
  },
};
