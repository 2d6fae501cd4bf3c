import { enableFakeAi, waitForJob } from '../../../test/support/ai';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { addPage } from '../../../test/support/records';
import { listBlockLinks } from '../../domain/blocks/blockText';
import { listPageBlocks } from '../../storage/pages/blockRepository';
import { readPageMarkdown } from '../pages/markdownPages';
import { startSynthesisJob } from './startSynthesisJob';

async function runSynthesis(concept: string, pageTexts: string[], modelOutput: string) {
  const workspace = await openTestWorkspace();
  (await enableFakeAi(workspace)).defaultResponder = modelOutput;
  const pages = await Promise.all(pageTexts.map(text => addPage(workspace, { title: 'Lab' }, [text])));
  const job = await waitForJob(workspace, await startSynthesisJob(workspace, concept));
  return { workspace, job, sourcePageIds: pages.map(({ pageId }) => pageId) };
}

it('turns citations into footnotes and drops invented ones', async () => {
  const { workspace, job } = await runSynthesis('dendrites', ['Dendrites short cells.'], 'They harm [1] a lot [7].');

  const markdown = await readPageMarkdown(workspace, String(job.resultPageId));

  expect(markdown).toContain('They harm[^1] a lot.');
  expect(markdown).toContain('[^1]: Lab: “Dendrites short cells.”');
});

it('links to each cited page when two share a title', async () => {
  const pageTexts = ['Dendrites short cells.', 'Pressure slows dendrites.'];
  const { workspace, job, sourcePageIds } = await runSynthesis('dendrites', pageTexts, 'Both matter [1][2].');

  const links = (await listPageBlocks(workspace.database, String(job.resultPageId))).flatMap(listBlockLinks);

  expect(links.map(({ pageId }) => pageId).sort()).toEqual(sourcePageIds.sort());
});

it('writes no page about a concept that the notes do not mention', async () => {
  const { job } = await runSynthesis('sourdough', ['Dendrites short cells.'], 'Bread [1].');

  expect(job).toMatchObject({ status: 'failed', error: 'Your notes don’t mention “sourdough” yet.' });
});

it('writes no page from an answer without citations', async () => {
  const { job } = await runSynthesis('dendrites', ['Dendrites short cells.'], 'They harm.');

  expect(job).toMatchObject({ status: 'failed', errorCode: 'invalid_output' });
});
