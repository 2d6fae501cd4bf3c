import type { ReactElement } from 'react';
import { QueryBoundary } from '../../components/common';
import { CardSkeleton } from '../../components/flashcards/CardSkeleton';
import { ReviewRound } from '../../components/flashcards/ReviewRound';
import { StudyScreen } from '../../components/flashcards/StudyScreen';
import { useStudyRound } from '../../hooks/flashcards/useFlashcardQueries';
import type { RouteProps } from '../../navigation/routeTypes';
import { startReview } from '../../services/flashcards/reviewSession';

export function ReviewScreen({ route }: RouteProps<'Review'>): ReactElement {
  const { query, roundId, startNextRound } = useStudyRound(workspace => startReview(workspace, route.params.deckName));
  if (query.data) return <ReviewRound key={roundId} initialSession={query.data} onContinue={startNextRound} />;
  return (
    <StudyScreen title="Review">
      <QueryBoundary query={query} loadingState={<CardSkeleton />}>
        {() => null}
      </QueryBoundary>
    </StudyScreen>
  );
}
