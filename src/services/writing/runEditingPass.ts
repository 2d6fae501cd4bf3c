import { z } from 'zod';
import { BYTES_PER_TOKEN, takeWithinBudget } from '../../agent/tokenBudget';
import { getBlockText } from '../../domain/pages/pageText';
import { createId } from '../../domain/records/recordIds';
import { applyTextEdit, isProseBlock, type EditSuggestion } from '../../domain/writing/editSuggestions';
import type { Project } from '../../domain/writing/project';
import { listPageBlocks } from '../../storage/pages/blockRepository';
import { listChapterPages } from '../../storage/writing/projectRepository';
import type { JobContext } from '../jobs/JobDefinition';
import { ChapterWriter } from './ChapterWriter';
import { readProject } from './projectCommands';
import { buildSuggestionsChange } from './suggestionCommands';

/** Keeps the project record within the size limit of one action. */
const MAX_SUGGESTION_BYTES = 600_000;

/** Stores suggested edits for the written chapters. It changes no chapter. */
export async function runEditingPass(context: JobContext, project: Project): Promise<void> {
  const { workspace, runStep, setProgress } = context;
  const pageIds = (await listChapterPages(workspace.database, project)).map(({ id }) => id);
  const chapters = project.chapters.filter(({ id }) => pageIds.includes(id));
  const summariesById = new Map<string, string>();
  const suggestions: EditSuggestion[] = [];

  for (const [index, chapter] of chapters.entries()) {
    setProgress(index / chapters.length);
    const blocks = (await listPageBlocks(workspace.database, chapter.id)).filter(isProseBlock);
    const writer = new ChapterWriter(context, project, chapter, summariesById);
    for (const edit of await writer.suggestEdits(blocks.map(getBlockText).join('\n\n'))) {
      const block = blocks.find(candidate => applyTextEdit(candidate, edit) !== null);
      if (block) suggestions.push({ ...edit, id: createId(), blockId: block.id });
    }
  }

  await runStep('save', 'Saving suggestions', z.null(), async step => {
    const keptSuggestions = takeWithinBudget(suggestions, MAX_SUGGESTION_BYTES / BYTES_PER_TOKEN, JSON.stringify);
    step.addChanges([buildSuggestionsChange(await readProject(workspace, project.id), keptSuggestions)]);
    return null;
  });
}
