import type { ZodType } from 'zod';
import type { Schemas, Topic } from '../domain/records/recordTypes';
import type { SecurityReference, StatementFrequency, Transcript } from '../domain/trackers/marketTypes';
import { parseResponse, type ApiClient } from './createApiClient';
import * as schemas from './marketSchemas';

/** A GET request. `path` includes the query, so it is also the cache key. */
export interface MarketRequest<Data> {
  path: string;
  schema: ZodType<Data>;
}

type RequestFor<Name extends keyof Schemas> = MarketRequest<Schemas[Name]>;

function buildPath(route: string, parameters: [name: string, value: string][]): string {
  return `/market/${route}?${new URLSearchParams(parameters).toString()}`;
}

function buildSecurityPath(route: string, { symbol, assetClass }: SecurityReference): string {
  return buildPath(route, Object.entries({ symbol, assetClass }));
}

export function buildSourcesRequest(): RequestFor<'MarketSources'> {
  return { path: '/market/sources', schema: schemas.marketSourcesSchema };
}

export function buildSymbolSearchRequest(query: string): RequestFor<'SecurityList'> {
  return { path: buildPath('symbols', [['q', query]]), schema: schemas.securityListSchema };
}

export function buildQuoteRequest(security: SecurityReference): RequestFor<'Quote'> {
  return { path: buildSecurityPath('quote', security), schema: schemas.quoteSchema };
}

export function buildHistoryRequest(security: SecurityReference): RequestFor<'PriceHistory'> {
  return { path: buildSecurityPath('history', security), schema: schemas.priceHistorySchema };
}

export function buildNewsRequest(security: SecurityReference): RequestFor<'NewsList'> {
  return { path: buildSecurityPath('news', security), schema: schemas.newsListSchema };
}

export function buildSentimentRequest(security: SecurityReference): RequestFor<'SentimentTrend'> {
  return { path: buildSecurityPath('sentiment', security), schema: schemas.sentimentTrendSchema };
}

export function buildStatementsRequest(
  security: SecurityReference,
  frequency: StatementFrequency,
): RequestFor<'StatementSet'> {
  return {
    path: `${buildSecurityPath('statements', security)}&period=${frequency}`,
    schema: schemas.statementSetSchema,
  };
}

export function buildRatingsRequest(security: SecurityReference): RequestFor<'RatingSummary'> {
  return { path: buildSecurityPath('ratings', security), schema: schemas.ratingSummarySchema };
}

export function buildFilingsRequest(security: SecurityReference): RequestFor<'FilingList'> {
  return { path: buildSecurityPath('filings', security), schema: schemas.filingListSchema };
}

export function buildFilingDocumentRequest(
  security: SecurityReference,
  accessionNumber: string,
): RequestFor<'FilingDocument'> {
  return {
    path: buildSecurityPath(`filings/${encodeURIComponent(accessionNumber)}/sections`, security),
    schema: schemas.filingDocumentSchema,
  };
}

export function buildCallsRequest(security: SecurityReference): RequestFor<'EarningsCallList'> {
  return { path: buildSecurityPath('calls', security), schema: schemas.earningsCallListSchema };
}

export function buildCallTranscriptRequest(security: SecurityReference, callId: string): RequestFor<'CallTranscript'> {
  return {
    path: buildSecurityPath(`calls/${encodeURIComponent(callId)}`, security),
    schema: schemas.callTranscriptSchema,
  };
}

export function buildTopicFeedRequest({
  keywords,
  sources,
}: Pick<Topic, 'keywords' | 'sources'>): RequestFor<'NewsList'> {
  const path = buildPath('topic-feed', [
    ...keywords.map((keyword): [string, string] => ['keyword', keyword]),
    ...sources.map((sourceId): [string, string] => ['source', sourceId]),
  ]);
  return { path, schema: schemas.newsListSchema };
}

export async function sendMarketRequest<Data>(
  client: ApiClient,
  { path, schema }: MarketRequest<Data>,
  signal?: AbortSignal,
): Promise<Data> {
  return parseResponse(schema, (await client.get<unknown>(path, { signal })).data);
}

export async function splitTranscript(client: ApiClient, text: string, signal?: AbortSignal): Promise<Transcript> {
  const response = await client.post<unknown>('/market/transcripts/split', { text }, { signal });
  return parseResponse(schemas.transcriptSchema, response.data);
}
