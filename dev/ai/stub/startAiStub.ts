import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { delay } from 'es-toolkit';
import { providerIds, type ProviderId } from '../../../src/domain/ai/aiSettings';
import { anthropicStub } from './anthropicStub';
import { renderArticle } from './articles';
import { geminiStub } from './geminiStub';
import { openAiStub } from './openAiStub';
import type { StubFormat, StubRequest, StubResponse } from './StubFormat';

/** The stub refuses every other key. Its custom endpoint also accepts none. */
export const STUB_API_KEY = 'stub-key-0000-1234';

export const stubFormats: Record<ProviderId, StubFormat> = {
  openai: openAiStub,
  anthropic: anthropicStub,
  gemini: geminiStub,
  custom: openAiStub,
};

export interface AiStub {
  /** Each provider is served under `${url}/${providerId}/v1`. */
  url: string;
  requests: StubRequest[];
  /** Sent in order, before any derived response. */
  queuedResponses: StubResponse[];
  stop(): Promise<void>;
}

const NOT_FOUND: StubResponse = { status: 404, json: { error: { message: 'Unknown path.' } } };

function deriveResponse(providerId: ProviderId, request: StubRequest): StubResponse {
  const format = stubFormats[providerId];
  const apiKey = format.readApiKey(request.headers);
  const isAuthorized = apiKey === STUB_API_KEY || (providerId === 'custom' && apiKey === undefined);
  if (!isAuthorized) return format.errors.keyRefused;
  try {
    return format.handleRequest(request) ?? NOT_FOUND;
  } catch (error) {
    return { status: 400, json: { error: { message: String(error) } } };
  }
}

async function writeResponse(
  response: ServerResponse,
  stubResponse: StubResponse,
  eventDelayMs: number,
): Promise<void> {
  const { status = 200, headers, json, events, isStalled } = stubResponse;
  response.writeHead(status, { 'Content-Type': events ? 'text/event-stream' : 'application/json', ...headers });
  for (const event of events ?? []) {
    response.write(`data: ${typeof event === 'string' ? event : JSON.stringify(event)}\n\n`);
    if (eventDelayMs > 0) await delay(eventDelayMs);
  }
  if (!isStalled) response.end(JSON.stringify(json));
}

/** Starts a loopback server that speaks the wire formats of all providers. Port 0 picks a free port. */
export async function startAiStub({ port = 0, eventDelayMs = 0 } = {}): Promise<AiStub> {
  const requests: StubRequest[] = [];
  const queuedResponses: StubResponse[] = [];

  async function serveRequest(incoming: IncomingMessage, response: ServerResponse): Promise<unknown> {
    const { headers, method, url: target = '/' } = incoming;
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', headers['access-control-request-headers'] ?? '');
    response.setHeader('Access-Control-Expose-Headers', '*');
    if (method === 'OPTIONS') return response.end();

    const articleHtml = renderArticle(target);
    if (articleHtml) return response.setHeader('Content-Type', 'text/html; charset=utf-8').end(articleHtml);

    const [, prefix, path = ''] = /^\/(\w+)\/v1(\/[^?]*)/.exec(target) ?? [];
    const providerId = providerIds.find(id => id === prefix);
    const request = { origin: url, path, headers, body: await readText(incoming) };
    requests.push(request);
    const stubResponse = queuedResponses.shift() ?? (providerId ? deriveResponse(providerId, request) : NOT_FOUND);
    return writeResponse(response, stubResponse, eventDelayMs);
  }

  // A request that the client aborts during its upload rejects `readText`.
  const server = createServer((incoming, response) => serveRequest(incoming, response).catch(() => response.destroy()));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  async function stop(): Promise<void> {
    const closed = once(server.close(), 'close');
    server.closeAllConnections();
    await closed;
  }
  return { url, requests, queuedResponses, stop };
}
