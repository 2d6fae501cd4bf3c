import { sortBy } from 'es-toolkit';
import { AiError, type AiErrorCode } from '../../agent/AiError';
import { wrapAsData } from '../../agent/definePrompt';
import { splitIntoParts } from '../../agent/processInParts';
import {
  approximateTokenCount,
  getInputTokenBudget,
  takeWithinBudget,
  type ModelLimits,
} from '../../agent/tokenBudget';
import { ApiError } from '../../api/apiErrors';
import { fetchWebArticle } from '../../api/webApi';
import type { WebLink } from '../../domain/research/webSources';
import { countMatchedWords } from '../../domain/search/findMatches';
import { listQuestionTerms } from '../../domain/search/matchExpressions';
import { getHostName } from '../../domain/text/getHostName';
import { truncateToLine } from '../../domain/text/truncateToLine';
import type { WebContext } from './searchSources';

/** `url` is the address after redirects. */
export interface WebPage extends WebLink {
  text: string;
  /** The sections that match the query best, wrapped as prompt data. */
  promptData: string;
}

const MAX_TITLE_LENGTH = 200;
const MAX_TEXT_LENGTH = 200_000;
const MAX_PROMPT_TOKENS = 6000;
const SECTION_TOKENS = 300;

const SOURCE_API_ERROR_CODES = [
  'article_too_large',
  'article_unavailable',
  'article_unreadable',
  'invalid_request',
  'invalid_url',
  'url_not_allowed',
];
const SOURCE_AI_ERROR_CODES: AiErrorCode[] = ['content_refused', 'invalid_output', 'output_truncated'];

/** True when `error` concerns one page. Any other error, such as a lost connection, would affect every page. */
export function isSourceError(error: unknown): error is Error {
  if (error instanceof AiError) return SOURCE_AI_ERROR_CODES.includes(error.code);
  return error instanceof ApiError && SOURCE_API_ERROR_CODES.includes(error.code);
}

function selectSections(limits: ModelLimits, text: string, query: string): string {
  const terms = listQuestionTerms(query);
  const sections = splitIntoParts(limits, text, { maxPartTokens: SECTION_TOKENS }).map(part => ({
    ...part,
    rank: -countMatchedWords(part.text, terms),
  }));
  const tokenBudget = Math.min(getInputTokenBudget(limits) - approximateTokenCount(query), MAX_PROMPT_TOKENS);
  const bestSections = takeWithinBudget(sortBy(sections, ['rank']), tokenBudget, section => section.text);
  return sortBy(bestSections, ['index'])
    .map(section => section.text.trim())
    .join('\n\n');
}

export async function readWebPage(context: WebContext, url: string, query: string): Promise<WebPage> {
  const article = await fetchWebArticle(context.workspace.api, url, context.signal);
  const text = article.text.slice(0, MAX_TEXT_LENGTH);
  return {
    url: article.url,
    title: truncateToLine(article.title, MAX_TITLE_LENGTH) || getHostName(article.url),
    text,
    promptData: wrapAsData('page', selectSections(context.client, text, query)),
  };
}
