import { sortBy, uniq, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { generateObject } from '../../agent/chains';
import { sourceReadingPrompt } from '../../agent/prompts/researchPrompts';
import { findPassage } from '../../domain/research/findPassage';
import { searchOutputSchema, sourceReadingSchema, type SourceReading } from '../../domain/research/researchSteps';
import type { WebLink, WebPassage } from '../../domain/research/webSources';
import { getHostName } from '../../domain/text/getHostName';
import { truncateToLine } from '../../domain/text/truncateToLine';
import type { JobContext } from '../jobs/JobDefinition';
import { isSourceError, readWebPage } from './readWebPage';
import { searchSources, type WebContext } from './searchSources';

const READABLE_PAGES_PER_SEARCH = 2;
const MAX_ATTEMPTS_PER_SEARCH = 4;
const MAX_QUOTES_PER_PAGE = 3;
const MAX_LABEL_LENGTH = 80;

const quotesSchema = z.object({ quotes: z.array(z.string()) });

async function extractPassages(context: WebContext, link: WebLink, questions: string): Promise<SourceReading> {
  const { client, signal } = context;
  try {
    const { url, title, text, promptData } = await readWebPage(context, link.url, questions);
    const variables = { page: promptData, questions, quoteCount: MAX_QUOTES_PER_PAGE };
    const { quotes } = await generateObject(client, sourceReadingPrompt, variables, quotesSchema, { signal });
    const passages = quotes.slice(0, MAX_QUOTES_PER_PAGE).flatMap(quote => findPassage(text, quote) ?? []);
    return { url, title, passages: uniq(passages), failureMessage: null };
  } catch (error) {
    if (!isSourceError(error)) throw error;
    return { ...link, passages: [], failureMessage: error.message };
  }
}

/** Searches and reads as job steps, and keeps the passages that occur in the fetched pages. */
export class SourceCollector {
  private readonly readingsByUrl = new Map<string, SourceReading>();

  constructor(private readonly context: JobContext) {}

  /** Returns each page's first passage before any page's second, so that a small prompt still holds many sources. */
  listPassages(): WebPassage[] {
    const passages = [...this.readingsByUrl.values()].flatMap(({ url, title, passages: texts }) =>
      texts.map((passage, rank) => ({ url, title, passage, rank })),
    );
    return uniqBy(sortBy(passages, ['rank']), ({ passage }) => passage);
  }

  async readSource(link: WebLink, questions: string): Promise<SourceReading> {
    const title = truncateToLine(link.title, MAX_LABEL_LENGTH) || getHostName(link.url);
    const reading = await this.context.runStep(
      `read:${link.url}`,
      `Reading “${title}”`,
      sourceReadingSchema,
      async () => extractPassages(await this.getWebContext(), { url: link.url, title }, questions),
    );
    this.readingsByUrl.set(link.url, reading);
    return reading;
  }

  /** Searches for `question` and reads the best new results. The next result replaces an unreadable one. */
  async searchAndRead(question: string, questions: string): Promise<void> {
    const { links } = await this.context.runStep(
      `search:${question}`,
      `Searching “${question}”`,
      searchOutputSchema,
      async () => ({
        question,
        ...(await searchSources(await this.getWebContext(), question)),
      }),
    );
    let readableCount = 0;
    for (const link of links.filter(({ url }) => !this.readingsByUrl.has(url)).slice(0, MAX_ATTEMPTS_PER_SEARCH)) {
      if ((await this.readSource(link, questions)).failureMessage === null) readableCount += 1;
      if (readableCount === READABLE_PAGES_PER_SEARCH) return;
    }
  }

  private async getWebContext(): Promise<WebContext> {
    const { workspace, signal, getAiClient } = this.context;
    return { workspace, signal, client: await getAiClient() };
  }
}
