import { z } from 'zod';
import { generateText } from '../../agent/chains';
import { wrapAsData } from '../../agent/definePrompt';
import { summaryPrompt } from '../../agent/prompts/summaryPrompt';
import { removeImages } from '../../domain/ai/citations';
import { applyGeneratedSummary, getFingerprint } from '../../domain/ai/summaryContent';
import { buildContentChange } from '../../domain/blocks/buildContentChange';
import { UserFacingError } from '../../domain/errors';
import { listPageBlocks } from '../../storage/pages/blockRepository';
import { findRecord } from '../../storage/replica/recordQueries';
import { readSummarySource } from '../../storage/summary/readSummarySource';
import { condenseToFit } from '../jobs/condenseToFit';
import { defineJob } from '../jobs/JobDefinition';
import { formatBlocksAsMarkdown } from '../pages/markdownPages';
import type { Workspace } from '../workspace/Workspace';

const READING_PROGRESS_SHARE = 0.8;
/** The progress during the only call for a page that fits one prompt. */
const SINGLE_CALL_PROGRESS = 0.3;

const inputSchema = z.object({ pageId: z.string(), blockId: z.string() });

async function readPageText(workspace: Workspace, pageId: string): Promise<string> {
  const page = await findRecord(workspace.database, 'page', pageId);
  const blocks = (await listPageBlocks(workspace.database, pageId)).filter(({ type }) => type !== 'aiSummary');
  return `# ${page?.title ?? ''}\n\n${await formatBlocksAsMarkdown(workspace, blocks)}`;
}

/** Summarizes a page into one of its AI summary blocks. */
export const summaryJob = defineJob(inputSchema, async (context, { pageId, blockId }) => {
  const { workspace, signal, getAiClient, runStep, setProgress } = context;
  const source = await readSummarySource(workspace.database, pageId);
  if (source.trim() === '') throw new UserFacingError('This page has no text to summarize yet.');
  const sourceFingerprint = getFingerprint(source);

  const fullText = await readPageText(workspace, pageId);
  const pageText = await condenseToFit(context, fullText, {
    key: 'read',
    purpose: 'a short summary of the whole document',
    onProgress: fraction => setProgress(fraction * READING_PROGRESS_SHARE),
  });

  setProgress(pageText === fullText ? SINGLE_CALL_PROGRESS : READING_PROGRESS_SHARE);
  const text = await runStep(`write:${sourceFingerprint}`, 'Writing the summary', z.string(), async () =>
    removeImages(
      await generateText(await getAiClient(), summaryPrompt, { page: wrapAsData('page', pageText) }, { signal }),
    ),
  );

  return runStep('save', 'Adding it to the page', z.string(), async step => {
    const block = await findRecord(workspace.database, 'block', blockId);
    if (block?.type !== 'aiSummary' || block.deletedAt !== null) {
      throw new UserFacingError('The summary block was removed from the page.');
    }
    const content = applyGeneratedSummary(block.content, { text, sourceFingerprint });
    step.addChanges([buildContentChange(block, content)]);
    return pageId;
  });
});
