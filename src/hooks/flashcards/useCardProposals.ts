import { uniqBy } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { z } from 'zod';
import { getComparisonKey } from '../../domain/flashcards/buildQuiz';
import type { CardText } from '../../domain/flashcards/cardFields';
import { createId } from '../../domain/records/recordIds';
import { generateCards } from '../../services/flashcards/generateCards';
import { useAiSource } from '../ai/useAiSource';
import { useAiTask, type AiTask } from '../ai/useAiTask';
import { useStoredDraft } from '../core/useStoredDraft';

const proposalSchema = z.object({ id: z.string(), front: z.string(), back: z.string(), isSelected: z.boolean() });
const draftSchema = z.object({ chosenDeckName: z.string().nullable(), proposals: z.array(proposalSchema) });

export type CardProposal = z.infer<typeof proposalSchema>;
type ProposalDraft = z.infer<typeof draftSchema>;

const emptyDraft: ProposalDraft = { chosenDeckName: null, proposals: [] };

export interface CardProposals extends ProposalDraft {
  isLoaded: boolean;
  task: AiTask;
  chooseDeck(deckName: string): void;
  updateProposal(proposalId: string, fields: Partial<CardProposal>): void;
  clearProposals(): void;
}

/** The generated cards of a page, kept on this device until saved or discarded. With none kept, generation starts. */
export function useCardProposals(pageId: string): CardProposals {
  const preference = { key: `cardProposals:${pageId}`, schema: draftSchema, defaultValue: emptyDraft };
  const { draft, isLoaded, getDraft, updateDraft } = useStoredDraft(preference);
  const { isConfigured } = useAiSource();

  function addProposals(cards: CardText[]): void {
    const proposals = [...getDraft().proposals, ...cards.map(card => ({ ...card, id: createId(), isSelected: true }))];
    updateDraft({ proposals: uniqBy(proposals, ({ front }) => getComparisonKey(front)) });
  }

  const task = useAiTask((workspace, context) =>
    generateCards(workspace, pageId, { ...context, onCards: addProposals }),
  );

  const hasCheckedDraftRef = useRef(false);
  useEffect(() => {
    if (hasCheckedDraftRef.current || !isLoaded || !isConfigured) return;
    hasCheckedDraftRef.current = true;
    if (draft.proposals.length === 0) task.startTask();
  });

  return {
    ...draft,
    isLoaded,
    task,
    chooseDeck: chosenDeckName => updateDraft({ chosenDeckName }),
    updateProposal(proposalId, fields) {
      const { proposals } = getDraft();
      updateDraft({ proposals: proposals.map(card => (card.id === proposalId ? { ...card, ...fields } : card)) });
    },
    clearProposals() {
      task.cancelTask();
      updateDraft(emptyDraft);
    },
  };
}
