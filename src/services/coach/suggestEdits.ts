import { sortBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import type { AiClient } from '../../agent/AiClient';
import { generateObject } from '../../agent/chains';
import { wrapAsData } from '../../agent/definePrompt';
import { splitIntoParts } from '../../agent/processInParts';
import { coachPrompt } from '../../agent/prompts/studyPrompts';
import { splitIntoBatches } from '../../agent/splitIntoBatches';
import { getInputTokenBudget } from '../../agent/tokenBudget';
import {
  locateSuggestion,
  proposedEditSchema,
  type Paragraph,
  type Suggestion,
  type TextSegment,
} from '../../domain/coach/suggestions';
import type { AiTaskContext } from '../ai/AiTaskContext';
import { getAiClient } from '../ai/getAiClient';
import type { Workspace } from '../workspace/Workspace';

const MAX_SUGGESTIONS_PER_BATCH = 8;
const MAX_BATCH_TOKENS = 1500;

const answerSchema = z.object({ edits: z.array(proposedEditSchema.extend({ paragraphNumber: z.number() })) });

/** Splits the segments at line breaks, and a line over `maxPartTokens` further. */
function listParagraphs(client: AiClient, segments: readonly TextSegment[], maxPartTokens: number): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  for (const segment of segments) {
    for (const line of segment.text.matchAll(/\S.*/g)) {
      let start = line.index;
      for (const { text } of splitIntoParts(client, line[0], { maxPartTokens })) {
        paragraphs.push({ segment, start, text });
        start += text.length;
      }
    }
  }
  return paragraphs;
}

async function requestSuggestions(client: AiClient, batch: Paragraph[], signal?: AbortSignal): Promise<Suggestion[]> {
  const draft = batch.map(({ text }, index) => `[${index + 1}] ${text}`).join('\n\n');
  const variables = { draft: wrapAsData('draft', draft), maxSuggestionCount: MAX_SUGGESTIONS_PER_BATCH };
  const { edits } = await generateObject(client, coachPrompt, variables, answerSchema, { signal });

  return batch.flatMap((paragraph, index) => {
    const suggestions = edits
      .filter(({ paragraphNumber }) => paragraphNumber === index + 1)
      .flatMap(edit => locateSuggestion(edit, paragraph) ?? []);
    const distinctSuggestions = uniqBy(suggestions, ({ start }) => start);
    return sortBy(distinctSuggestions, ['start']);
  });
}

/** Reads all of `segments` and changes none. `onSuggestions` receives each batch's suggestions in reading order. */
export async function suggestEdits(
  workspace: Workspace,
  segments: readonly TextSegment[],
  { signal, onProgress, onSuggestions }: AiTaskContext & { onSuggestions(suggestions: Suggestion[]): void },
): Promise<void> {
  const client = await getAiClient(workspace);
  const tokenBudget = Math.min(getInputTokenBudget(client), MAX_BATCH_TOKENS);
  const batches = splitIntoBatches(listParagraphs(client, segments, tokenBudget), tokenBudget, ({ text }) => text);
  for (const [index, batch] of batches.entries()) {
    onProgress?.(index / batches.length);
    onSuggestions(await requestSuggestions(client, batch, signal));
  }
}
