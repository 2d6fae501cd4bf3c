import { uniqBy } from 'es-toolkit';
import type { AiClient } from '../../agent/AiClient';
import { fetchWebCapabilities, searchWeb } from '../../api/webApi';
import type { WebSearch } from '../../domain/research/webSources';
import { truncateToLine } from '../../domain/text/truncateToLine';
import { getAiClient } from '../ai/getAiClient';
import type { Workspace } from '../workspace/Workspace';

export interface WebContext {
  workspace: Workspace;
  client: AiClient;
  signal?: AbortSignal;
}

export const MAX_QUERY_LENGTH = 200;
const MAX_RESULT_COUNT = 10;

/** True when the AI source has its own web search, or the server has a search engine. */
export async function canSearchWeb(workspace: Workspace): Promise<boolean> {
  const { capabilities } = await getAiClient(workspace);
  return capabilities.webSearch || (await fetchWebCapabilities(workspace.api)).isSearchConfigured;
}

/** Each link comes from the provider's search metadata or from the server's engine, never from a model's text. */
export async function searchSources({ workspace, client, signal }: WebContext, text: string): Promise<WebSearch> {
  const query = truncateToLine(text, MAX_QUERY_LENGTH);
  const { citations, suggestionsHtml } = client.capabilities.webSearch
    ? await client.searchWeb(query, signal)
    : { citations: await searchWeb(workspace.api, query, signal), suggestionsHtml: null };
  const links = citations.map(({ url, title }) => ({ url, title }));
  return { links: uniqBy(links, ({ url }) => url).slice(0, MAX_RESULT_COUNT), suggestionsHtml };
}
