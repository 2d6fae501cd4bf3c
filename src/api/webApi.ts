import { z } from 'zod';
import type { Schemas } from '../domain/records/recordTypes';
import { parseResponse, type ApiClient } from './createApiClient';

export type WebArticle = Schemas['WebArticle'];
export type WebSearchResult = Schemas['WebSearchResult'];

const capabilitiesSchema = z.object({ isSearchConfigured: z.boolean() });
const searchResultsSchema = z.object({
  results: z.array(z.object({ url: z.string(), title: z.string(), snippet: z.string() })),
});
const articleSchema = z.object({
  url: z.string(),
  title: z.string(),
  siteName: z.string(),
  excerpt: z.string(),
  text: z.string(),
});

export async function fetchWebCapabilities(client: ApiClient): Promise<Schemas['WebCapabilities']> {
  const response = await client.get<unknown>('/web/capabilities');
  return parseResponse(capabilitiesSchema, response.data);
}

export async function searchWeb(client: ApiClient, query: string, signal?: AbortSignal): Promise<WebSearchResult[]> {
  const response = await client.get<unknown>('/web/search', { params: { q: query }, signal });
  return parseResponse(searchResultsSchema, response.data).results;
}

export async function fetchWebArticle(client: ApiClient, url: string, signal?: AbortSignal): Promise<WebArticle> {
  const response = await client.get<unknown>('/web/article', { params: { url }, signal });
  return parseResponse(articleSchema, response.data);
}
