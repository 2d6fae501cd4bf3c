import { zip } from 'es-toolkit';
import { z } from 'zod';
import { splitIntoBatches } from '../../agent/splitIntoBatches';
import { listBlockFootnoteIds } from '../../domain/blocks/blockText';
import { UserFacingError } from '../../domain/errors';
import { deriveResultPageId } from '../../domain/jobs/deriveResultPageId';
import { getPageTitle } from '../../domain/pages/pageText';
import { deriveId } from '../../domain/records/recordIds';
import type { Page } from '../../domain/records/recordTypes';
import { truncateToLine } from '../../domain/text/truncateToLine';
import { languageSchema } from '../../domain/translator/languages';
import { buildTranslatedChanges, listPassages, type PageContent } from '../../domain/translator/translatedPage';
import { listPageBlocks } from '../../storage/pages/blockRepository';
import { listPagePath } from '../../storage/pages/pageRepository';
import { findRecords } from '../../storage/replica/recordQueries';
import { defineJob } from '../jobs/JobDefinition';
import { buildNewPage } from '../pages/createPage';
import type { Workspace } from '../workspace/Workspace';
import { translatePassages } from './translatePassages';
import { getSourceTokenBudget } from './translateText';

const MAX_TITLE_LENGTH = 500;

const inputSchema = z.object({ pageId: z.string(), targetLanguage: languageSchema });

async function readPageContent({ database }: Workspace, { id, title }: Page): Promise<PageContent> {
  const blocks = await listPageBlocks(database, id);
  return { title, blocks, footnotes: await findRecords(database, 'footnote', blocks.flatMap(listBlockFootnoteIds)) };
}

/** Translates a page into a new page beside it. */
export const translationJob = defineJob(inputSchema, async (context, { pageId, targetLanguage }) => {
  const { workspace, job, signal, getAiClient, runStep, setProgress } = context;
  const path = await listPagePath(workspace.database, pageId);
  const page = path.at(-1);
  if (!page || path.some(({ deletedAt }) => deletedAt !== null)) {
    throw new UserFacingError('The page to translate was deleted.');
  }
  const content = await readPageContent(workspace, page);
  const passages = listPassages(content);
  if (passages.length === 0) throw new UserFacingError('This page has no text to translate yet.');

  const client = await getAiClient();
  const batches = splitIntoBatches(passages, getSourceTokenBudget(client), passage => passage);
  const translationsByPassage = new Map<string, string>();
  for (const [index, batch] of batches.entries()) {
    const label = batches.length > 1 ? `Translating part ${index + 1} of ${batches.length}` : 'Translating the page';
    const translations = await runStep(deriveId('translationBatch', ...batch), label, z.array(z.string()), () =>
      translatePassages({ client, targetLanguage, signal }, batch),
    );
    for (const [passage, translation] of zip(batch, translations)) translationsByPassage.set(passage, translation);
    setProgress((index + 1) / batches.length);
  }

  return runStep('save', 'Saving the page', z.string(), async step => {
    const getTranslation = (passage: string): string => translationsByPassage.get(passage) ?? passage;
    const title = truncateToLine(getTranslation(getPageTitle(page)), MAX_TITLE_LENGTH);
    // A child of a database would become one of its rows.
    const parentId = path.at(-2)?.isDatabase ? null : page.parentId;
    const fields = { title: `${title} (${targetLanguage})`, parentId, icon: page.icon ?? 'translate', tags: page.tags };
    const newPage = await buildNewPage(workspace, fields, deriveResultPageId(job.id));
    step.addChanges([newPage, ...buildTranslatedChanges(content, newPage.id, getTranslation)]);
    return newPage.id;
  });
});
