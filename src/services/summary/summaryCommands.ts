import { readSummaryContent, replaceSummary } from '../../domain/ai/summaryContent';
import { isJobActive } from '../../domain/jobs/jobStatus';
import { getPageTitle } from '../../domain/pages/pageText';
import { allocateOrders } from '../../domain/records/orderKeys';
import { createRecord, updateRecord } from '../../domain/records/recordChanges';
import type { Block, Job } from '../../domain/records/recordTypes';
import { listJobs } from '../../storage/jobs/jobRepository';
import { listPageBlocks } from '../../storage/pages/blockRepository';
import { findRecord } from '../../storage/replica/recordQueries';
import { startJob } from '../jobs/jobCommands';
import type { Workspace } from '../workspace/Workspace';

/** Returns the first of `jobs` that fills the block. */
export function findSummaryJob(jobs: readonly Job[], blockId: string): Job | undefined {
  return jobs.find(({ inputParameters }) => inputParameters.blockId === blockId);
}

/** Starts a job that fills the summary block, unless one is active. Returns the job's id. */
export async function startSummaryJob(workspace: Workspace, pageId: string, blockId: string): Promise<string> {
  const latestJob = findSummaryJob(await listJobs(workspace.database, { type: 'summary', pageId }), blockId);
  if (latestJob && isJobActive(latestJob)) return latestJob.id;
  const title = getPageTitle((await findRecord(workspace.database, 'page', pageId)) ?? { title: '' });
  return startJob(workspace, { type: 'summary', title, pageId, input: { pageId, blockId } });
}

/** Summarizes a page into its first summary block, which is added at the top if there is none. Returns the job's id. */
export async function summarizePage(workspace: Workspace, pageId: string): Promise<string> {
  const blocks = await listPageBlocks(workspace.database, pageId);
  const summaryBlock = blocks.find(({ type }) => type === 'aiSummary');
  if (summaryBlock) return startSummaryJob(workspace, pageId, summaryBlock.id);

  const [order = 0] = allocateOrders(blocks, 0).orders;
  const newBlock = createRecord('block', { pageId, order, type: 'aiSummary', content: { text: '' } });
  await workspace.store.commitAction('block.insert', [newBlock]);
  return startSummaryJob(workspace, pageId, newBlock.id);
}

export async function resolveSummarySuggestion({ store }: Workspace, block: Block, isAccepted: boolean): Promise<void> {
  const { suggestion } = readSummaryContent(block.content);
  if (!suggestion) return;
  const content = isAccepted ? replaceSummary(block.content, suggestion) : { ...block.content, suggestion: null };
  await store.commitAction('summary.resolveSuggestion', [updateRecord('block', block.id, { content })]);
}
