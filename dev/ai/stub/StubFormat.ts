import type { IncomingHttpHeaders } from 'node:http';

export interface StubRequest {
  /** The stub's own address, for the links in its search results. */
  origin: string;
  /** The path after the version segment, without a query. */
  path: string;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface StubResponse {
  status?: number;
  headers?: Record<string, string>;
  json?: unknown;
  /** Sent as server-sent events. A string is sent as it is, and any other value as JSON. */
  events?: unknown[];
  /** Leaves the connection open after `events`. */
  isStalled?: boolean;
}

/** The server side of one wire format. */
export interface StubFormat {
  readApiKey(headers: IncomingHttpHeaders): unknown;
  /** Returns undefined for an unknown path, and throws for an invalid body. */
  handleRequest(request: StubRequest): StubResponse | undefined;
  buildTextStream(text: string, isTruncated: boolean): StubResponse;
  errors: Record<'keyRefused' | 'noCredit' | 'rateLimited', StubResponse>;
}

export function readBearerToken({ authorization }: IncomingHttpHeaders): string | undefined {
  return authorization?.replace(/^Bearer /, '');
}
