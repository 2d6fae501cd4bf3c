import { useIsFocused } from '@react-navigation/native';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { DeckScope } from '../../domain/flashcards/cardFields';
import type { Deck } from '../../domain/flashcards/describeCards';
import { createId } from '../../domain/records/recordIds';
import type { Flashcard } from '../../domain/records/recordTypes';
import type { SqlDatabase } from '../../platform/storage';
import type { Workspace } from '../../services/workspace/Workspace';
import { countTrashedCards, listCards, listDecks } from '../../storage/flashcards/flashcardRepository';
import { useReplicaQuery } from '../core/useReplicaQuery';
import { useToday } from '../core/useToday';

/** These reads can visit every card, so a screen under the review screen must not repeat them after each grade. */
function useFocusedCardQuery<Data>(
  queryKey: QueryKey,
  read: (database: SqlDatabase) => Promise<Data>,
): UseQueryResult<Data> {
  return useReplicaQuery({
    queryKey,
    read: ({ database }) => read(database),
    dependsOn: ['flashcard', 'page'],
    enabled: useIsFocused(),
    keepsPreviousData: true,
  });
}

export function useDecks(): UseQueryResult<Deck[]> {
  const today = useToday();
  return useFocusedCardQuery(['decks', today], database => listDecks(database, today));
}

export function useCards(deckName: DeckScope, searchText: string, limit: number): UseQueryResult<Flashcard[]> {
  return useFocusedCardQuery(['flashcards', deckName, searchText, limit], database =>
    listCards(database, deckName, { searchText, limit }),
  );
}

export function useTrashedCardCount(): number {
  return useFocusedCardQuery(['trashedCardCount'], countTrashedCards).data ?? 0;
}

export interface StudyRound<Data> {
  query: UseQueryResult<Data>;
  /** The React key of the component that holds the round's state. */
  roundId: string;
  startNextRound(): void;
}

/** Reads the initial data of a review or a quiz, and never reuses that of an earlier round. */
export function useStudyRound<Data>(read: (workspace: Workspace) => Promise<Data>): StudyRound<Data> {
  const [roundId, setRoundId] = useState(createId);
  const query = useReplicaQuery({ queryKey: ['studyRound', roundId], read, dependsOn: [] });
  return { query, roundId, startNextRound: () => setRoundId(createId()) };
}
