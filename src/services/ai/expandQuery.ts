import { z } from 'zod';
import { generateObject } from '../../agent/chains';
import { wrapAsData } from '../../agent/definePrompt';
import { queryExpansionPrompt } from '../../agent/prompts/queryExpansionPrompt';
import type { Workspace } from '../workspace/Workspace';
import { findAiClient } from './getAiClient';

const MAX_TERM_COUNT = 6;

const expansionSchema = z.object({ terms: z.array(z.string().trim()) });

/** Returns other words and phrases for `query`. Returns none without an AI source. */
export async function expandQuery(workspace: Workspace, query: string, signal?: AbortSignal): Promise<string[]> {
  const client = await findAiClient(workspace);
  if (!client) return [];
  const variables = { query: wrapAsData('query', query), termCount: MAX_TERM_COUNT };
  const { terms } = await generateObject(client, queryExpansionPrompt, variables, expansionSchema, { signal });
  return terms.filter(term => term !== '').slice(0, MAX_TERM_COUNT);
}
