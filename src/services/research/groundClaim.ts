import { z } from 'zod';
import { generateObject, generateText } from '../../agent/chains';
import { wrapAsData } from '../../agent/definePrompt';
import { claimCheckPrompt, claimQueryPrompt } from '../../agent/prompts/researchPrompts';
import { UserFacingError } from '../../domain/errors';
import { findPassage } from '../../domain/research/findPassage';
import type { WebPassage, WebSearch } from '../../domain/research/webSources';
import { getAiClient } from '../ai/getAiClient';
import type { Workspace } from '../workspace/Workspace';
import { isSourceError, readWebPage } from './readWebPage';
import { canSearchWeb, MAX_QUERY_LENGTH, searchSources } from './searchSources';

export interface Evidence extends WebPassage {
  stance: 'supports' | 'disputes';
}

export interface SourceCheck {
  /** Null when the page is unreadable or holds no passage on the claim. */
  evidence: Evidence | null;
  isUnreadable: boolean;
}

const MAX_CLAIM_LENGTH = 1000;
const MAX_SOURCE_COUNT = 5;

const verdictSchema = z.object({ quote: z.string(), stance: z.enum(['supports', 'disputes', 'unrelated']) });

export function assertClaimLength(claim: string): void {
  if (claim === '') throw new UserFacingError('Select the words that you want sources for.');
  if (claim.length > MAX_CLAIM_LENGTH) throw new UserFacingError('Select one claim, of up to 1,000 characters.');
}

/** Returns the pages to check against `claim`, or null when no web search is available. */
export async function searchForClaim(
  workspace: Workspace,
  claim: string,
  signal?: AbortSignal,
): Promise<WebSearch | null> {
  if (!(await canSearchWeb(workspace))) return null;
  const client = await getAiClient(workspace);
  const query =
    claim.length > MAX_QUERY_LENGTH
      ? await generateText(client, claimQueryPrompt, { claim: wrapAsData('claim', claim) }, { signal })
      : claim;
  const search = await searchSources({ workspace, client, signal }, query);
  return { ...search, links: search.links.slice(0, MAX_SOURCE_COUNT) };
}

export async function checkSource(
  workspace: Workspace,
  claim: string,
  url: string,
  signal?: AbortSignal,
): Promise<SourceCheck> {
  const client = await getAiClient(workspace);
  try {
    const page = await readWebPage({ workspace, client, signal }, url, claim);
    const variables = { page: page.promptData, claim: wrapAsData('claim', claim) };
    const { quote, stance } = await generateObject(client, claimCheckPrompt, variables, verdictSchema, { signal });
    const passage = findPassage(page.text, quote);
    if (passage === null || stance === 'unrelated') return { evidence: null, isUnreadable: false };
    return { evidence: { url: page.url, title: page.title, passage, stance }, isUnreadable: false };
  } catch (error) {
    if (!isSourceError(error)) throw error;
    return { evidence: null, isUnreadable: true };
  }
}
