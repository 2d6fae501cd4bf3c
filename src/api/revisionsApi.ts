import { z } from 'zod';
import type { Schemas } from '../domain/records/recordTypes';
import { parseResponse, type ApiClient } from './createApiClient';

const revisionListSchema = z.object({
  revisions: z.custom<Schemas['Revision'][]>(Array.isArray),
  nextCursor: z.string().nullable(),
});

export async function fetchRevisions(
  client: ApiClient,
  pageId: string,
  cursor: string | null,
): Promise<Schemas['RevisionList']> {
  const response = await client.get<unknown>(`/pages/${pageId}/revisions`, { params: { before: cursor } });
  return parseResponse(revisionListSchema, response.data);
}
