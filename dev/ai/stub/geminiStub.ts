import { escape } from 'es-toolkit';
import { z } from 'zod';
import type { AiMessage } from '../../../src/agent/AiClient';
import { generateAnswer, splitIntoChunks } from '../answers/generateAnswer';
import { generateEmbedding } from '../answers/generateEmbedding';
import { generateTranscript } from '../answers/generateTranscript';
import { searchArticles } from './articles';
import type { StubFormat, StubRequest, StubResponse } from './StubFormat';

const models = [
  {
    name: 'models/stub-gemini-flash',
    displayName: 'Stub Gemini Flash',
    supportedGenerationMethods: ['generateContent'],
    inputTokenLimit: 1_000_000,
    outputTokenLimit: 65_536,
  },
  { name: 'models/stub-embedding', displayName: 'Stub Embedding', supportedGenerationMethods: ['embedContent'] },
];

const partSchema = z.object({
  text: z.string().default(''),
  inlineData: z.object({ mimeType: z.string(), data: z.string() }).optional(),
});
const contentSchema = z.object({ role: z.enum(['user', 'model']).optional(), parts: z.array(partSchema) });
const generateRequestSchema = z.object({
  systemInstruction: contentSchema.default({ parts: [] }),
  contents: z.array(contentSchema),
});
const embedRequestSchema = z.object({
  requests: z.array(z.object({ model: z.string().startsWith('models/'), content: contentSchema })).max(100),
});

type Content = z.infer<typeof contentSchema>;

function getContentText({ parts }: Content): string {
  return parts.map(({ text }) => text).join('');
}

function buildTextStream(text: string, isTruncated: boolean): StubResponse {
  const parts = [
    { text: 'Reading the input.', thought: true },
    ...splitIntoChunks(text).map(chunk => ({ text: chunk })),
  ];
  return {
    events: [
      ...parts.map(part => ({ candidates: [{ content: { role: 'model', parts: [part] } }] })),
      { candidates: [{ finishReason: isTruncated ? 'MAX_TOKENS' : 'STOP' }] },
    ],
  };
}

function generateContentText(body: string): string {
  const { systemInstruction, contents } = generateRequestSchema.parse(JSON.parse(body));
  const audio = contents[0]?.parts.find(part => part.inlineData)?.inlineData;
  if (audio) {
    const lines = generateTranscript(Buffer.byteLength(audio.data, 'base64')).map(({ text }) => text);
    return lines.join(' ');
  }
  const turns = contents.map((content): AiMessage => ({
    role: content.role === 'model' ? 'assistant' : 'user',
    content: getContentText(content),
  }));
  return generateAnswer([{ role: 'system', content: getContentText(systemInstruction) }, ...turns]);
}

function buildGroundedResponse({ body, origin }: StubRequest): StubResponse {
  const { contents } = generateRequestSchema.parse(JSON.parse(body));
  const results = searchArticles(contents.map(getContentText).join(''), origin);
  const links = results.map(({ url, title }) => `<a href="${url}">${escape(title)}</a>`);
  const groundingMetadata = {
    groundingChunks: results.map(({ url, title }) => ({ web: { uri: url, title } })),
    searchEntryPoint: { renderedContent: `<p style="font: 14px sans-serif">${links.join(' · ')}</p>` },
  };
  const content = { role: 'model', parts: results.map(({ text }) => ({ text })) };
  return { json: { candidates: [{ content, finishReason: 'STOP', groundingMetadata }] } };
}

function handleRequest(request: StubRequest): StubResponse | undefined {
  const { path, body } = request;
  if (path === '/models') return { json: { models } };
  if (path.endsWith(':streamGenerateContent')) return buildTextStream(generateContentText(body), false);
  if (path.endsWith(':generateContent')) return buildGroundedResponse(request);
  if (!path.endsWith(':batchEmbedContents')) return undefined;
  const texts = embedRequestSchema.parse(JSON.parse(body)).requests.map(({ content }) => getContentText(content));
  return { json: { embeddings: texts.map(text => ({ values: generateEmbedding(text) })) } };
}

function buildError(code: number, message: string, detail: object): StubResponse {
  return { status: code, json: { error: { code, message, details: [detail] } } };
}

export const geminiStub: StubFormat = {
  readApiKey: headers => headers['x-goog-api-key'],
  handleRequest,
  buildTextStream,
  errors: {
    keyRefused: buildError(400, 'API key not valid.', { reason: 'API_KEY_INVALID' }),
    noCredit: buildError(429, 'Quota exceeded.', { violations: [{ quotaId: 'GenerateRequestsPerDayPerProject' }] }),
    rateLimited: buildError(429, 'Quota exceeded.', { retryDelay: '0.02s' }),
  },
};
