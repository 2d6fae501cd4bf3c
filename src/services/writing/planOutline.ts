import { z } from 'zod';
import { generateObject } from '../../agent/chains';
import { outlinePrompt } from '../../agent/prompts/writingPrompts';
import { approximateTokenCount, getInputTokenBudget } from '../../agent/tokenBudget';
import { removeUnknownUrls } from '../../domain/ai/removeUnknownUrls';
import { createId } from '../../domain/records/recordIds';
import { truncateToLine } from '../../domain/text/truncateToLine';
import {
  MAX_CHAPTER_COUNT,
  MAX_CHAPTER_PLAN_LENGTH,
  MAX_CHAPTER_TITLE_LENGTH,
  suggestChapterCount,
  type OutlineChapter,
} from '../../domain/writing/outline';
import type { Project } from '../../domain/writing/project';
import { PROPOSAL_STEP_KEY, proposalSchema } from '../../domain/writing/writingTasks';
import type { JobContext } from '../jobs/JobDefinition';
import { buildOutlineChanges } from './outlineCommands';
import { readProject } from './projectCommands';
import { formatBrief, formatSourcePassages, retrieveSourcePassages } from './promptMaterial';

/** The output that a chapter's title and plan take. JSON that is cut off cannot be continued. */
const TOKENS_PER_CHAPTER = 80;

const outputSchema = z.object({ chapters: z.array(z.object({ title: z.string().min(1), plan: z.string() })).min(1) });

async function generateOutline(context: JobContext, project: Project): Promise<OutlineChapter[]> {
  const client = await context.getAiClient();
  const brief = await formatBrief(context.workspace, project);
  const sourcePassages = await retrieveSourcePassages(context, project, `${project.title} ${project.brief}`);
  const variables = {
    brief,
    passages: formatSourcePassages(sourcePassages, getInputTokenBudget(client) - approximateTokenCount(brief)),
    chapterCount: Math.min(
      suggestChapterCount(project.targetWordCount),
      Math.floor(client.maxOutputTokens / TOKENS_PER_CHAPTER),
    ),
  };
  const { chapters } = await generateObject(client, outlinePrompt, variables, outputSchema, { signal: context.signal });
  return chapters.slice(0, MAX_CHAPTER_COUNT).map(({ title, plan }) => ({
    id: createId(),
    title: truncateToLine(removeUnknownUrls(title), MAX_CHAPTER_TITLE_LENGTH),
    plan: truncateToLine(removeUnknownUrls(plan), MAX_CHAPTER_PLAN_LENGTH),
  }));
}

/** Sets the outline of a project that has none. For any other project, the new outline becomes a proposal. */
export async function planOutline(context: JobContext, project: Project): Promise<void> {
  const { workspace, runStep, setProgress } = context;
  setProgress(0.3);
  await runStep(PROPOSAL_STEP_KEY, 'Planning the outline', proposalSchema.nullable(), async step => {
    const chapters = await generateOutline(context, project);
    // The user may have typed an outline during the call.
    const currentProject = await readProject(workspace, project.id);
    if (currentProject.chapters.length > 0) return { type: 'outline', chapters } as const;
    step.addChanges(await buildOutlineChanges(workspace, currentProject, chapters));
    return null;
  });
}
