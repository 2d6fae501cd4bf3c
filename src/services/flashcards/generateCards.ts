import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { generateObject } from '../../agent/chains';
import { wrapAsData } from '../../agent/definePrompt';
import { processInParts } from '../../agent/processInParts';
import { flashcardsPrompt } from '../../agent/prompts/studyPrompts';
import { UserFacingError } from '../../domain/errors';
import { getComparisonKey } from '../../domain/flashcards/buildQuiz';
import { cardTextSchema, type CardText } from '../../domain/flashcards/cardFields';
import { listPageCardFronts } from '../../storage/flashcards/flashcardRepository';
import { findRecord } from '../../storage/replica/recordQueries';
import type { AiTaskContext } from '../ai/AiTaskContext';
import { getAiClient } from '../ai/getAiClient';
import { readPageMarkdown } from '../pages/markdownPages';
import type { Workspace } from '../workspace/Workspace';

const MAX_CARDS_PER_PART = 8;
const MAX_PART_TOKENS = 2000;

const answerSchema = z.object({ cards: z.array(z.object({ front: z.string(), back: z.string() })) });

/**
 * Proposes cards for a page and saves none. `onCards` receives the cards of each part, so a later failure keeps them.
 * A question that the page already has a card for is left out.
 */
export async function generateCards(
  workspace: Workspace,
  pageId: string,
  { signal, onProgress, onCards }: AiTaskContext & { onCards(cards: CardText[]): void },
): Promise<void> {
  const markdown = await readPageMarkdown(workspace, pageId);
  if (markdown.trim() === '') throw new UserFacingError('This page has no text to make cards from yet.');
  const page = await findRecord(workspace.database, 'page', pageId);
  const client = await getAiClient(workspace);
  const knownFrontKeys = new Set((await listPageCardFronts(workspace.database, pageId)).map(getComparisonKey));

  await processInParts(
    client,
    `# ${page?.title ?? ''}\n\n${markdown}`,
    async ({ text, index, partCount }) => {
      onProgress?.(index / partCount);
      const variables = { notes: wrapAsData('notes', text), maxCardCount: MAX_CARDS_PER_PART };
      const answer = await generateObject(client, flashcardsPrompt, variables, answerSchema, { signal });
      const validCards = answer.cards.flatMap(card => cardTextSchema.safeParse(card).data ?? []);
      const newCards = uniqBy(validCards, getFrontKey).filter(card => !knownFrontKeys.has(getFrontKey(card)));
      for (const card of newCards) knownFrontKeys.add(getFrontKey(card));
      onCards(newCards);
    },
    { maxPartTokens: MAX_PART_TOKENS },
  );
}

function getFrontKey({ front }: CardText): string {
  return getComparisonKey(front);
}
