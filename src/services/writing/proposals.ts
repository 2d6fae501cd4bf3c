import { contentFormats } from '../../domain/blocks/blockContent';
import { buildBlockChanges } from '../../domain/blocks/blockDrafts';
import { listBlockFootnoteIds } from '../../domain/blocks/blockText';
import { UserFacingError } from '../../domain/errors';
import { getPageTitle } from '../../domain/pages/pageText';
import { updateRecord, type RecordChange } from '../../domain/records/recordChanges';
import type { Block, Job } from '../../domain/records/recordTypes';
import { PROPOSAL_STEP_KEY, proposalSchema, type Proposal } from '../../domain/writing/writingTasks';
import { listPageBlocks } from '../../storage/pages/blockRepository';
import { findRecord, findRecords } from '../../storage/replica/recordQueries';
import { findLivePages } from '../../storage/writing/projectRepository';
import { getCheckpointId } from '../jobs/createJobContext';
import { buildNewPage } from '../pages/createPage';
import { parseLinkedMarkdown } from '../pages/markdownPages';
import { commitUndoable, type UndoOperation } from '../workspace/commitUndoable';
import type { Workspace } from '../workspace/Workspace';
import { buildOutlineChanges } from './outlineCommands';
import { readProject } from './projectCommands';

/** Returns what the project's current `job` offers for the user to accept, or null. */
export async function findProposal({ database }: Workspace, job: Job | null): Promise<Proposal | null> {
  if (job?.status !== 'done') return null;
  const checkpoint = await findRecord(database, 'jobCheckpoint', getCheckpointId(job.id, PROPOSAL_STEP_KEY));
  return proposalSchema.safeParse(checkpoint?.output).data ?? null;
}

/** Returns the blocks that a new version of a chapter replaces. Media blocks stay in the chapter. */
export async function listRewritableBlocks({ database }: Workspace, pageId: string): Promise<Block[]> {
  return (await listPageBlocks(database, pageId)).filter(({ type }) => contentFormats[type] !== 'media');
}

/**
 * Moves the chapter's text blocks to a sub-page and puts `markdown` in their place. The blocks keep their ids, so an
 * edit that another device has yet to send reaches that sub-page.
 */
async function buildReplacementChanges(
  workspace: Workspace,
  pageId: string,
  markdown: string,
): Promise<RecordChange[]> {
  const [page] = await findLivePages(workspace.database, [pageId]);
  if (!page) throw new UserFacingError('This chapter’s page was deleted. Restore it from the trash first.');

  const blocks = await listRewritableBlocks(workspace, pageId);
  const footnotes = await findRecords(workspace.database, 'footnote', blocks.flatMap(listBlockFootnoteIds));
  const drafts = await parseLinkedMarkdown(workspace, markdown);
  const archive = await buildNewPage(workspace, { title: `${getPageTitle(page)} (earlier version)`, parentId: pageId });
  return [
    archive,
    ...blocks.map(({ id }) => updateRecord('block', id, { pageId: archive.id })),
    ...footnotes.map(({ id }) => updateRecord('footnote', id, { pageId: archive.id })),
    ...buildBlockChanges(pageId, drafts),
  ];
}

export async function acceptProposal(
  workspace: Workspace,
  projectId: string,
  proposal: Proposal,
): Promise<UndoOperation> {
  const changes =
    proposal.type === 'outline'
      ? await buildOutlineChanges(workspace, await readProject(workspace, projectId), proposal.chapters)
      : await buildReplacementChanges(workspace, proposal.chapterId, proposal.markdown);
  const projectChange = updateRecord('writingProject', projectId, { jobId: null });
  return commitUndoable(workspace, 'proposal.accept', [...changes, projectChange]);
}

export function discardProposal(workspace: Workspace, projectId: string): Promise<UndoOperation> {
  return commitUndoable(workspace, 'proposal.discard', [updateRecord('writingProject', projectId, { jobId: null })]);
}
