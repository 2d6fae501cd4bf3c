import { buildSourcesRequest, sendMarketRequest, type MarketRequest } from '../../api/marketApi';
import { ResponseCache } from '../../storage/trackers/ResponseCache';
import { defineWorkspaceService, type Workspace } from '../workspace/Workspace';

const getResponseCache = defineWorkspaceService(workspace => new ResponseCache(workspace.preferences));

export function readCachedMarketData<Data>(workspace: Workspace, request: MarketRequest<Data>): Promise<Data | null> {
  return getResponseCache(workspace).readResponse(request.path, request.schema);
}

export async function hasSampleSources(workspace: Workspace): Promise<boolean> {
  return (await readCachedMarketData(workspace, buildSourcesRequest()))?.isSample ?? false;
}

/** Caches the server's response before returning it, so that whatever the user has seen is available offline. */
export async function fetchMarketData<Data>(
  workspace: Workspace,
  request: MarketRequest<Data>,
  signal?: AbortSignal,
): Promise<Data> {
  const data = await sendMarketRequest(workspace.api, request, signal);
  await getResponseCache(workspace)
    .writeResponse(request.path, data)
    .catch((error: unknown) => workspace.platform.logError('Cache a market response', error));
  return data;
}

/** For filings and transcripts, which do not change: a job that resumes offline reads the text that it started with. */
export async function readMarketDocument<Data>(
  workspace: Workspace,
  request: MarketRequest<Data>,
  signal?: AbortSignal,
): Promise<Data> {
  return (await readCachedMarketData(workspace, request)) ?? fetchMarketData(workspace, request, signal);
}
