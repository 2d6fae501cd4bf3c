import { UserFacingError } from '../../domain/errors';
import type { Project } from '../../domain/writing/project';
import { PROPOSAL_STEP_KEY, proposalSchema, writingInputSchema } from '../../domain/writing/writingTasks';
import { findLivePages } from '../../storage/writing/projectRepository';
import { defineJob, type JobContext } from '../jobs/JobDefinition';
import { formatBlocksAsMarkdown } from '../pages/markdownPages';
import { ChapterWriter } from './ChapterWriter';
import { draftChapters } from './draftChapters';
import { planOutline } from './planOutline';
import { readProject } from './projectCommands';
import { listRewritableBlocks } from './proposals';
import { runEditingPass } from './runEditingPass';

/** Rewrites the chapter as it reads now, with the user's edits, into a proposal. */
async function redoChapter(
  context: JobContext,
  project: Project,
  { chapterId, instruction }: { chapterId: string; instruction: string },
): Promise<void> {
  const { workspace, runStep, setProgress } = context;
  const chapter = project.chapters.find(({ id }) => id === chapterId);
  const [page] = await findLivePages(workspace.database, [chapterId]);
  if (!chapter || !page) throw new UserFacingError('This chapter is no longer part of the project.');

  setProgress(0.3);
  const writer = new ChapterWriter(context, project, chapter);
  const currentMarkdown = await formatBlocksAsMarkdown(workspace, await listRewritableBlocks(workspace, chapterId));
  const markdown = await writer.rewriteChapter(currentMarkdown || chapter.plan || chapter.title, instruction);
  const proposal = { type: 'chapter', chapterId, markdown } as const;
  await runStep(PROPOSAL_STEP_KEY, 'Saving the new version', proposalSchema, () => Promise.resolve(proposal));
}

export const writingJob = defineJob(writingInputSchema, async (context, { projectId, task }) => {
  const project = await readProject(context.workspace, projectId);
  // The job list can retry an old job while the project runs a newer one.
  if (project.jobId !== context.job.id) throw new UserFacingError('Open the project in Writing to continue this run.');

  if (task.type === 'outline') await planOutline(context, project);
  else if (task.type === 'draft') await draftChapters(context, projectId);
  else if (task.type === 'edit') await runEditingPass(context, project);
  else await redoChapter(context, project, task);
  return project.pageId;
});
