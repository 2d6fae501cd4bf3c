import { sumBy } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { describeNextReview } from '../../domain/flashcards/describeCards';
import { isPassingGrade } from '../../domain/flashcards/scheduleReview';
import { formatCount } from '../../domain/text/formatCount';
import { useToday } from '../../hooks/core/useToday';
import { useDecks } from '../../hooks/flashcards/useFlashcardQueries';
import { goBack } from '../../navigation/navigator';
import type { ReviewSession } from '../../services/flashcards/reviewSession';
import { Button, EmptyState, ErrorState } from '../common';
import { CardSkeleton } from './CardSkeleton';
import { RoundSummary } from './RoundSummary';
import { StudyScreen } from './StudyScreen';

interface ReviewSummaryProps {
  session: ReviewSession;
  actions: ReactNode;
  onContinue(): void;
}

export function ReviewSummary({
  session: { deckName, reviews },
  actions,
  onContinue,
}: ReviewSummaryProps): ReactElement {
  const today = useToday();
  const decksQuery = useDecks();
  // Cached counts predate this session's grades.
  const isLoading = decksQuery.isFetching && !decksQuery.isFetchedAfterMount;
  if (isLoading || decksQuery.isError) {
    return (
      <StudyScreen title="Review" actions={actions}>
        {isLoading ? (
          <CardSkeleton />
        ) : (
          <ErrorState error={decksQuery.error} onRetry={() => void decksQuery.refetch()} />
        )}
      </StudyScreen>
    );
  }

  const decks = (decksQuery.data ?? []).filter(deck => deckName === null || deck.name === deckName);
  const dueCount = sumBy(decks, deck => deck.dueCount);
  const message =
    dueCount > 0 ? `${formatCount(dueCount, 'more card is', 'more cards are')} due.` : describeNextReview(decks, today);

  const footer = (
    <>
      {dueCount > 0 && <Button label="Keep reviewing" onPress={onContinue} />}
      <Button variant={dueCount > 0 ? 'secondary' : 'primary'} label="Done" onPress={goBack} />
    </>
  );

  return (
    <StudyScreen title="Review" actions={actions} footer={footer}>
      {reviews.length === 0 ? (
        <EmptyState title="Nothing is due" message={message} />
      ) : (
        <RoundSummary
          title={`${formatCount(reviews.length, 'card')} reviewed`}
          message={message}
          results={reviews.map(({ card, grade }) => ({ card, isCorrect: isPassingGrade(grade) }))}
        />
      )}
    </StudyScreen>
  );
}
