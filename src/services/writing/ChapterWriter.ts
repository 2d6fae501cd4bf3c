import { once } from 'es-toolkit';
import { z } from 'zod';
import { generateObject, generateText } from '../../agent/chains';
import { wrapAsData } from '../../agent/definePrompt';
import { processInParts, type TextPart } from '../../agent/processInParts';
import {
  chapterCritiquePrompt,
  chapterDraftPrompt,
  chapterRevisionPrompt,
  editingPassPrompt,
} from '../../agent/prompts/writingPrompts';
import { getInputTokenBudget } from '../../agent/tokenBudget';
import { removeCitations } from '../../domain/ai/citations';
import { removeDefinitions, removeUnknownUrls } from '../../domain/ai/removeUnknownUrls';
import { textEditSchema, type TextEdit } from '../../domain/ai/textEdits';
import type { OutlineChapter } from '../../domain/writing/outline';
import { writingModes, type Project } from '../../domain/writing/project';
import { summarizeChapter } from '../../domain/writing/summarizeChapter';
import { getChapterStepKey } from '../../domain/writing/writingTasks';
import { listPageBlocks } from '../../storage/pages/blockRepository';
import { findLivePages } from '../../storage/writing/projectRepository';
import type { JobContext, JobStep } from '../jobs/JobDefinition';
import {
  formatBackground,
  formatBrief,
  formatChapterPlan,
  retrieveSourcePassages,
  type ChapterMaterial,
} from './promptMaterial';

type PartVariables = Record<'background' | 'chapter' | 'draft', string>;

const DEFAULT_REVISION_REQUEST = 'Make it clearer, tighter and better connected, and cut repetition.';
const MAX_EDITS_PER_PART = 6;
/** The share of the input budget that the background takes in a prompt that also holds a draft. */
const BACKGROUND_SHARE = 0.5;
const stepVerbs = { critique: 'Critiquing', revision: 'Revising', edit: 'Editing' };

/** Makes the AI calls for one chapter, each as a job step. It writes no page. */
export class ChapterWriter {
  readonly index: number;
  /** Has no checkpoint, so a resumed job sends the notes and chapters as they are now. */
  private readonly getMaterial = once(() => this.readMaterial());

  /** The writers of one run share `summariesById`, so that each earlier chapter is read once. */
  constructor(
    private readonly context: JobContext,
    private readonly project: Project,
    private readonly chapter: OutlineChapter,
    private readonly summariesById: Map<string, string> = new Map(),
  ) {
    this.index = project.chapters.indexOf(chapter);
  }

  /** Returns the chapter's Markdown after the steps of the project's mode. */
  async writeChapter(): Promise<string> {
    const { steps } = writingModes[this.project.mode];
    const draft = await this.writeDraft();
    if (!steps.includes('revision')) return draft;
    const revisedParts = await this.processParts(draft, async part =>
      this.revisePart(part, steps.includes('critique') ? await this.critiquePart(part) : DEFAULT_REVISION_REQUEST),
    );
    return revisedParts.join('\n\n');
  }

  async rewriteChapter(markdown: string, instruction: string): Promise<string> {
    return (await this.processParts(markdown, part => this.revisePart(part, instruction))).join('\n\n');
  }

  async suggestEdits(text: string): Promise<TextEdit[]> {
    const { getAiClient, signal } = this.context;
    const schema = z.object({ edits: z.array(textEditSchema) });
    const outputs = await this.processParts(text, part =>
      this.runPartStep('edit', part, schema, async variables => {
        const allVariables = { ...variables, editCount: MAX_EDITS_PER_PART };
        return generateObject(await getAiClient(), editingPassPrompt, allVariables, schema, { signal });
      }),
    );
    return outputs.flatMap(({ edits }) => edits.slice(0, MAX_EDITS_PER_PART));
  }

  private writeDraft(): Promise<string> {
    const { project, chapter, index } = this;
    const { runStep, getAiClient, signal } = this.context;
    return runStep(getChapterStepKey(chapter.id, 'draft'), `Drafting chapter ${index + 1}`, z.string(), async step => {
      const client = await getAiClient();
      const variables = {
        background: formatBackground(await this.getMaterial(), getInputTokenBudget(client)),
        chapter: formatChapterPlan(chapter, index),
        wordCount: Math.round(project.targetWordCount / project.chapters.length),
      };
      const output = await generateText(client, chapterDraftPrompt, variables, {
        signal,
        partialOutput: step.partialOutput,
      });
      return removeCitations(removeDefinitions(this.cleanOutput(output, variables)));
    });
  }

  private critiquePart(part: TextPart): Promise<string> {
    const { getAiClient, signal } = this.context;
    return this.runPartStep('critique', part, z.string(), async variables =>
      this.cleanOutput(
        await generateText(await getAiClient(), chapterCritiquePrompt, variables, { signal }),
        variables,
      ),
    );
  }

  private revisePart(part: TextPart, request: string): Promise<string> {
    const { getAiClient, signal } = this.context;
    return this.runPartStep('revision', part, z.string(), async (partVariables, { partialOutput }) => {
      const variables = { ...partVariables, request };
      const output = await generateText(await getAiClient(), chapterRevisionPrompt, variables, {
        signal,
        partialOutput,
      });
      return this.cleanOutput(output, variables);
    });
  }

  /** Removes a heading that repeats the chapter's title, and each URL that the prompt's `variables` did not hold. */
  private cleanOutput(output: string, variables: Record<string, string | number>): string {
    const body = output.replace(/^#+ (.*)\n+/, (heading, text: string) =>
      text.trim().endsWith(this.chapter.title) ? '' : heading,
    );
    return removeUnknownUrls(body, Object.values(variables).join('\n'));
  }

  private async processParts<Result>(
    text: string,
    processPart: (part: TextPart) => Promise<Result>,
  ): Promise<Result[]> {
    const client = await this.context.getAiClient();
    return processInParts(client, text, processPart, {
      reservedTokens: getInputTokenBudget(client) * BACKGROUND_SHARE,
    });
  }

  private runPartStep<Output>(
    step: keyof typeof stepVerbs,
    part: TextPart,
    schema: z.ZodType<Output>,
    callModel: (variables: PartVariables, jobStep: JobStep) => Promise<Output>,
  ): Promise<Output> {
    const { context, chapter, index } = this;
    const partLabel = part.partCount > 1 ? `, part ${part.index + 1} of ${part.partCount}` : '';
    const label = `${stepVerbs[step]} chapter ${index + 1}${partLabel}`;
    return context.runStep(`${getChapterStepKey(chapter.id, step)}:${part.key}`, label, schema, async jobStep => {
      const tokenBudget = getInputTokenBudget(await context.getAiClient()) * BACKGROUND_SHARE;
      const variables = {
        background: formatBackground(await this.getMaterial(), tokenBudget),
        chapter: formatChapterPlan(chapter, index),
        draft: wrapAsData('draft', part.text),
      };
      return callModel(variables, jobStep);
    });
  }

  private async readMaterial(): Promise<ChapterMaterial> {
    const { context, project, chapter } = this;
    return {
      brief: await formatBrief(context.workspace, project),
      outlineLines: project.chapters.map(formatChapterPlan),
      earlierSummaries: await this.readEarlierSummaries(),
      passages: await retrieveSourcePassages(context, project, `${chapter.title} ${chapter.plan}`),
    };
  }

  private async readEarlierSummaries(): Promise<string[]> {
    const { database } = this.context.workspace;
    const earlierIds = this.project.chapters.slice(0, this.index).map(({ id }) => id);
    const unreadIds = earlierIds.filter(id => !this.summariesById.has(id));
    for (const { id, title } of await findLivePages(database, unreadIds)) {
      this.summariesById.set(id, `${title}: ${summarizeChapter(await listPageBlocks(database, id))}`);
    }
    return earlierIds.flatMap(id => this.summariesById.get(id) ?? []);
  }
}
