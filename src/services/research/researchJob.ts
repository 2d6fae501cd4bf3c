import { difference, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { AiClient } from '../../agent/AiClient';
import { AiError } from '../../agent/AiError';
import { generateObject, generateText } from '../../agent/chains';
import { formatPassages, selectPassages } from '../../agent/formatPassages';
import { researchGapsPrompt, researchPlanPrompt, researchReportPrompt } from '../../agent/prompts/researchPrompts';
import { approximateTokenCount, getInputTokenBudget } from '../../agent/tokenBudget';
import { deriveResultPageId } from '../../domain/jobs/deriveResultPageId';
import { formatReport } from '../../domain/research/formatReport';
import { researchInputSchema, researchPlanSchema } from '../../domain/research/researchSteps';
import type { WebPassage } from '../../domain/research/webSources';
import { truncateToLine } from '../../domain/text/truncateToLine';
import { defineJob, type JobContext } from '../jobs/JobDefinition';
import { buildMarkdownPage } from '../pages/markdownPages';
import { MAX_QUERY_LENGTH } from './searchSources';
import { SourceCollector } from './SourceCollector';

type PromptPassage = WebPassage & { pageTitle: string; text: string };

const MAX_SUB_QUESTIONS = 4;
const MAX_FOLLOW_UP_QUESTIONS = 2;

function normalizeQuestions(questions: readonly string[]): string[] {
  return uniq(questions.map(question => truncateToLine(question, MAX_QUERY_LENGTH)).filter(Boolean));
}

function fitPassages(client: AiClient, passages: readonly WebPassage[], questions: string): PromptPassage[] {
  const promptPassages = passages.map(source => ({ ...source, pageTitle: source.title, text: source.passage }));
  return selectPassages(promptPassages, getInputTokenBudget(client) - approximateTokenCount(questions));
}

async function planQuestions({ runStep, getAiClient, signal }: JobContext, question: string): Promise<string[]> {
  const plan = await runStep('plan', 'Planning the research', researchPlanSchema, async () => {
    const variables = { question, questionCount: MAX_SUB_QUESTIONS };
    const output = await generateObject(await getAiClient(), researchPlanPrompt, variables, researchPlanSchema, {
      signal,
    });
    const questions = normalizeQuestions(output.questions).slice(0, MAX_SUB_QUESTIONS);
    return { questions: questions.length > 0 ? questions : normalizeQuestions([question]) };
  });
  return plan.questions;
}

async function findGaps(context: JobContext, questions: string, passages: WebPassage[]): Promise<string[]> {
  const { runStep, getAiClient, signal } = context;
  const plan = await runStep('gaps', 'Looking for what is missing', researchPlanSchema, async () => {
    const client = await getAiClient();
    const variables = {
      questions,
      passages: formatPassages(fitPassages(client, passages, questions)),
      questionCount: MAX_FOLLOW_UP_QUESTIONS,
    };
    const output = await generateObject(client, researchGapsPrompt, variables, researchPlanSchema, { signal });
    const newQuestions = difference(normalizeQuestions(output.questions), questions.split('\n'));
    return { questions: newQuestions.slice(0, MAX_FOLLOW_UP_QUESTIONS) };
  });
  return plan.questions;
}

/** Writes the report, saves it as a page and returns the page's id. */
function writeReport(context: JobContext, questions: string, passages: WebPassage[]): Promise<string> {
  const { workspace, job, runStep, getAiClient, signal } = context;
  return runStep('report', 'Writing the report', z.string(), async step => {
    const client = await getAiClient();
    const sources = fitPassages(client, passages, questions);
    const variables = { questions, passages: formatPassages(sources) };
    const markdown = formatReport(await generateText(client, researchReportPrompt, variables, { signal }), sources);
    if (markdown === null) throw new AiError('invalid_output');

    const pageId = deriveResultPageId(job.id);
    const { changes } = await buildMarkdownPage(workspace, { title: job.title, icon: 'web' }, markdown, { pageId });
    step.addChanges(changes);
    return pageId;
  });
}

/** Ends without a page when no source holds a passage on the question. */
export const researchJob = defineJob(researchInputSchema, async (context, { question, urls, canSearch }) => {
  const collector = new SourceCollector(context);
  const subQuestions = await planQuestions(context, question);
  const questions = [question, ...subQuestions].join('\n');

  async function searchAll(queries: string[], startProgress: number, endProgress: number): Promise<void> {
    for (const [index, query] of queries.entries()) {
      context.setProgress(startProgress + ((endProgress - startProgress) * index) / queries.length);
      await collector.searchAndRead(query, uniq([question, query, ...subQuestions]).join('\n'));
    }
  }

  context.setProgress(0.1);
  for (const url of urls) await collector.readSource({ url, title: '' }, questions);
  if (canSearch) {
    await searchAll(subQuestions, 0.15, 0.6);
    context.setProgress(0.6);
    await searchAll(await findGaps(context, questions, collector.listPassages()), 0.65, 0.85);
  }

  context.setProgress(0.85);
  const passages = collector.listPassages();
  return passages.length > 0 ? writeReport(context, questions, passages) : null;
});
