import { z } from 'zod';
import { AiError } from '../../agent/AiError';
import { generateText } from '../../agent/chains';
import { formatPassages, selectPassages } from '../../agent/formatPassages';
import { synthesisPrompt } from '../../agent/prompts/synthesisPrompt';
import { approximateTokenCount, getInputTokenBudget } from '../../agent/tokenBudget';
import { removeImages, resolveCitations } from '../../domain/ai/citations';
import { noteSourceSchema } from '../../domain/chat/chatMessages';
import { UserFacingError } from '../../domain/errors';
import { deriveResultPageId } from '../../domain/jobs/deriveResultPageId';
import { buildCitedPage, buildNoteSources } from '../ai/noteSources';
import { defineJob, type JobContext } from '../jobs/JobDefinition';
import { retrievePassages } from '../search/retrievePassages';

const MAX_PASSAGE_COUNT = 30;

const inputSchema = z.object({ concept: z.string() });
const draftSchema = z.object({ text: z.string(), citedSources: z.array(noteSourceSchema) });

/** Retrieval has no checkpoint of its own, so a retry never sends a page that was trashed meanwhile. */
async function writeDraft(context: JobContext, concept: string): Promise<z.infer<typeof draftSchema>> {
  const { workspace, signal } = context;
  const client = await context.getAiClient();
  const retrieval = await retrievePassages(workspace, { query: concept, limit: MAX_PASSAGE_COUNT, signal });
  if (!retrieval.isRelevant) throw new UserFacingError(`Your notes don’t mention “${concept}” yet.`);

  const relevantPassages = retrieval.passages.filter(({ isRelevant }) => isRelevant);
  const tokenBudget = getInputTokenBudget(client) - approximateTokenCount(concept);
  const passages = selectPassages(relevantPassages, tokenBudget);
  const output = await generateText(
    client,
    synthesisPrompt,
    { concept, passages: formatPassages(passages) },
    { signal },
  );
  const draft = resolveCitations(removeImages(output), buildNoteSources(passages, output));
  if (draft.citedSources.length === 0) throw new AiError('invalid_output');
  return draftSchema.parse(draft);
}

/** Writes a cited page about one concept from the notes that mention it. */
export const synthesisJob = defineJob(inputSchema, async (context, { concept }) => {
  const { workspace, job, runStep, setProgress } = context;
  setProgress(0.2);
  const draft = await runStep('write', 'Writing from related notes', draftSchema, () => writeDraft(context, concept));

  setProgress(0.9);
  return runStep('save', 'Saving the page', z.string(), async step => {
    const { pageId, changes } = await buildCitedPage(
      workspace,
      { title: job.title, icon: 'lightbulb-outline' },
      { text: draft.text, sources: draft.citedSources, pageId: deriveResultPageId(job.id) },
    );
    step.addChanges(changes);
    return pageId;
  });
});
