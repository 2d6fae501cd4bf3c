import type { ChainOptions } from '../../agent/chains';
import { isJobActive } from '../../domain/jobs/jobStatus';
import { deriveTitle } from '../../domain/pages/deriveTitle';
import { getPageTitle } from '../../domain/pages/pageText';
import { assertTypedTextLength } from '../../domain/text/typedTextLimit';
import type { Language } from '../../domain/translator/languages';
import type { Translation, TranslationRequest } from '../../domain/translator/translatorDraft';
import { listJobs } from '../../storage/jobs/jobRepository';
import { findRecord } from '../../storage/replica/recordQueries';
import { getAiClient } from '../ai/getAiClient';
import { startJob } from '../jobs/jobCommands';
import { createMarkdownPage } from '../pages/markdownPages';
import type { Workspace } from '../workspace/Workspace';
import { detectLanguage, translateText } from './translateText';

/** Translates typed text. Without a source language, it detects one first. */
export async function translateTypedText(
  workspace: Workspace,
  { sourceText, sourceLanguage, targetLanguage }: TranslationRequest,
  options: ChainOptions = {},
): Promise<Translation> {
  assertTypedTextLength(sourceText);
  const client = await getAiClient(workspace);
  const request = {
    sourceText,
    sourceLanguage: sourceLanguage ?? (await detectLanguage(client, sourceText, options.signal)),
    targetLanguage,
  };
  return { ...request, text: await translateText(client, request, options) };
}

/** Creates a page with the translation above its original, and returns the page's id. */
export function saveTranslationAsPage(workspace: Workspace, { text, sourceText }: Translation): Promise<string> {
  const markdown = `${text.trim()}\n\n### Original\n\n${sourceText.trim()}`;
  return createMarkdownPage(workspace, { title: deriveTitle(text), icon: 'translate' }, markdown);
}

/** Starts a job that translates the page, unless one for the same language is active. Returns the job's id. */
export async function startPageTranslation(
  workspace: Workspace,
  pageId: string,
  targetLanguage: Language,
): Promise<string> {
  const jobs = await listJobs(workspace.database, { type: 'translation', pageId });
  const activeJob = jobs.find(job => isJobActive(job) && job.inputParameters.targetLanguage === targetLanguage);
  if (activeJob) return activeJob.id;
  const page = await findRecord(workspace.database, 'page', pageId);
  const title = `${getPageTitle(page ?? { title: '' })} in ${targetLanguage}`;
  return startJob(workspace, { type: 'translation', title, pageId, input: { pageId, targetLanguage } });
}
