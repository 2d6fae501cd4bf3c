import { range } from 'es-toolkit';
import { enableFakeAi, waitForJob } from '../../../test/support/ai';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { addPage, editBlockText, readBlockTexts } from '../../../test/support/records';
import { summaryPrompt } from '../../agent/prompts/summaryPrompt';
import { matchesFingerprint, readSummaryContent } from '../../domain/ai/summaryContent';
import type { Block } from '../../domain/records/recordTypes';
import { listPageBlocks } from '../../storage/pages/blockRepository';
import { readSummarySource } from '../../storage/summary/readSummarySource';
import { resolveSummarySuggestion, summarizePage } from './summaryCommands';

async function createPageToSummarize(blocks: (string | Partial<Block>)[]) {
  const workspace = await openTestWorkspace();
  const ai = await enableFakeAi(workspace);
  ai.respondTo(summaryPrompt, 'First summary', 'Second summary');
  const { pageId, blockIds } = await addPage(workspace, { title: 'Cells' }, blocks);

  const runSummarizer = async () => waitForJob(workspace, await summarizePage(workspace, pageId));
  const readSummaryBlock = async () => (await listPageBlocks(workspace.database, pageId))[0] as Block;
  async function isUpToDate() {
    const { sourceFingerprint } = readSummaryContent((await readSummaryBlock()).content);
    return matchesFingerprint(await readSummarySource(workspace.database, pageId), sourceFingerprint);
  }
  return { workspace, ai, pageId, blockIds, runSummarizer, readSummaryBlock, isUpToDate };
}

const userSummary: Partial<Block> = { type: 'aiSummary', content: { text: 'My own words' } };

it('adds the summary at the top of the page', async () => {
  const { workspace, pageId, runSummarizer } = await createPageToSummarize(['Body']);

  await runSummarizer();

  expect(await readBlockTexts(workspace, pageId)).toEqual(['First summary', 'Body']);
});

it('replaces its own text on a refresh', async () => {
  const { workspace, pageId, runSummarizer } = await createPageToSummarize(['Body']);
  await runSummarizer();

  await runSummarizer();

  expect(await readBlockTexts(workspace, pageId)).toEqual(['Second summary', 'Body']);
});

it('is up to date until the page’s text changes', async () => {
  const { workspace, blockIds, runSummarizer, isUpToDate } = await createPageToSummarize(['40 cycles']);
  await runSummarizer();
  expect(await isUpToDate()).toBe(true);

  await editBlockText(workspace, String(blockIds[0]), '90 cycles');

  expect(await isUpToDate()).toBe(false);
});

it('does not replace the user’s text', async () => {
  const { workspace, pageId, runSummarizer } = await createPageToSummarize([userSummary, 'Body']);

  await runSummarizer();

  expect(await readBlockTexts(workspace, pageId)).toEqual(['My own words', 'Body']);
});

it('replaces the user’s text after Accept', async () => {
  const { workspace, pageId, runSummarizer, readSummaryBlock } = await createPageToSummarize([userSummary, 'Body']);
  await runSummarizer();

  await resolveSummarySuggestion(workspace, await readSummaryBlock(), true);

  expect(await readBlockTexts(workspace, pageId)).toEqual(['First summary', 'Body']);
});

it('reads every paragraph of a page that is longer than the context', async () => {
  const paragraphs = range(40).map(index => `Finding ${index} is ${'long '.repeat(100)}indeed`);
  const { ai, runSummarizer } = await createPageToSummarize(paragraphs);
  ai.contextTokens = 4096;

  const job = await runSummarizer();

  expect(job.status).toBe('done');
  expect(paragraphs.filter(text => !ai.calls.some(({ input }) => input.includes(text)))).toEqual([]);
});

it('explains that an empty page cannot be summarized', async () => {
  const { runSummarizer } = await createPageToSummarize(['']);

  expect(await runSummarizer()).toMatchObject({ status: 'failed', error: 'This page has no text to summarize yet.' });
});
