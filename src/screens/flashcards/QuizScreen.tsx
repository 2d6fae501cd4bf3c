import type { ReactElement } from 'react';
import { EmptyState, QueryBoundary } from '../../components/common';
import { CardSkeleton } from '../../components/flashcards/CardSkeleton';
import { QuizRound } from '../../components/flashcards/QuizRound';
import { StudyScreen } from '../../components/flashcards/StudyScreen';
import { useStudyRound } from '../../hooks/flashcards/useFlashcardQueries';
import { replaceScreen } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';
import { createQuiz } from '../../services/flashcards/decks';

export function QuizScreen({ route }: RouteProps<'Quiz'>): ReactElement {
  const { deckName } = route.params;
  const { query, roundId, startNextRound } = useStudyRound(workspace => createQuiz(workspace, deckName));
  if (query.data?.length) return <QuizRound key={roundId} initialQuestions={query.data} onRestart={startNextRound} />;

  return (
    <StudyScreen title="Quiz">
      <QueryBoundary query={query} loadingState={<CardSkeleton />}>
        {() => (
          <EmptyState
            icon="cards-outline"
            tone="teal"
            title="Not enough cards yet"
            message="A quiz needs at least two cards with different answers."
            action={{ label: 'New card', onPress: () => replaceScreen('CardEditor', { deckName }) }}
          />
        )}
      </QueryBoundary>
    </StudyScreen>
  );
}
