import { z } from 'zod';
import type { Schemas } from '../domain/records/recordTypes';
import type { Action, PulledChange } from '../domain/sync/actionTypes';
import { parseResponse, type ApiClient } from './createApiClient';

export type ChangeFeed = Omit<Schemas['ChangeFeed'], 'changes'> & { changes: PulledChange[] };

/** The changes that follow the cursor `since`. */
export interface StreamMessage {
  since: string;
  feed: ChangeFeed;
}

/** A batch can be megabytes on a slow connection. */
const TRANSFER_TIMEOUT_MS = 180_000;
const CHANGES_PER_PAGE = 2000;

const replayResultSchema = z.object({
  results: z.array(
    z.object({
      actionId: z.string(),
      status: z.enum(['applied', 'rejected']),
      error: z.object({ code: z.string(), message: z.string() }).optional(),
    }),
  ),
});

// The server validated each record when it stored it, so only the envelope is checked.
const changeFeedSchema = z.object({
  changes: z.custom<PulledChange[]>(Array.isArray),
  cursor: z.string(),
  hasMore: z.boolean(),
  serverTime: z.iso.datetime({ offset: true }),
  remainingCount: z.number(),
});

const streamMessageSchema = z.object({ since: z.string(), feed: changeFeedSchema });

export async function replayActions(client: ApiClient, actions: readonly Action[]): Promise<Schemas['ActionResult'][]> {
  const body: Schemas['ReplayRequest'] = {
    actions: actions.map(({ id, kind, createdAt, payload }) => ({ id, kind, createdAt, payload })),
  };
  // A body passed as `data` is deep-cloned by axios before it is serialized, which is slow for a large batch.
  const response = await client.post<unknown>('/queue/replay', null, {
    headers: { 'Content-Type': 'application/json' },
    transformRequest: () => JSON.stringify(body),
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return parseResponse(replayResultSchema, response.data).results;
}

export async function fetchChanges(client: ApiClient, cursor: string | null): Promise<ChangeFeed> {
  const response = await client.get<unknown>('/changes', {
    params: { since: cursor, limit: CHANGES_PER_PAGE },
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return parseResponse(changeFeedSchema, response.data);
}

export function parseStreamMessage(json: string): StreamMessage {
  return parseResponse(streamMessageSchema, JSON.parse(json));
}

export async function requestPagePurge(client: ApiClient, pageId: string): Promise<void> {
  await client.delete(`/pages/${pageId}`, { timeout: TRANSFER_TIMEOUT_MS });
}
