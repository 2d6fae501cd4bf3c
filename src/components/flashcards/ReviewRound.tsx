import { useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, type ScrollView } from 'react-native';
import type { Grade } from '../../domain/flashcards/scheduleReview';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { gradeCard, undoReview, type ReviewSession } from '../../services/flashcards/reviewSession';
import { Button, IconButton } from '../common';
import { CardView } from './CardView';
import { GradeButtons } from './GradeButtons';
import { ReviewSummary } from './ReviewSummary';
import { StudyScreen } from './StudyScreen';

interface ReviewRoundProps {
  initialSession: ReviewSession;
  onContinue(): void;
}

/** How much of a long question stays visible above its answer. */
const VISIBLE_QUESTION_HEIGHT = 160;

export function ReviewRound({ initialSession, onContinue }: ReviewRoundProps): ReactElement {
  const runOperation = useRunOperation();
  const [{ session, isRevealed }, setState] = useState({ session: initialSession, isRevealed: false });
  const scrollRef = useRef<ScrollView>(null);
  const { currentCard: card, reviews, cardCount } = session;

  function revealAnswer(): void {
    if (!isRevealed) setState({ session, isRevealed: true });
  }

  function saveGrade(grade: Grade): void {
    runOperation(async workspace => {
      workspace.platform.playHaptic('selection');
      setState({ session: await gradeCard(workspace, session, grade), isRevealed: false });
    });
  }

  function undoGrade(): void {
    runOperation(async workspace => setState({ session: await undoReview(workspace, session), isRevealed: true }));
  }

  const undoButton = (
    <IconButton icon="undo" label="Undo last grade" disabled={reviews.length === 0} onPress={undoGrade} />
  );
  if (!card) return <ReviewSummary session={session} actions={undoButton} onContinue={onContinue} />;

  return (
    <StudyScreen
      title="Review"
      actions={undoButton}
      progress={{ number: reviews.length + 1, count: cardCount }}
      scrollRef={scrollRef}
      footer={
        isRevealed ? (
          <GradeButtons schedule={card} onGrade={saveGrade} />
        ) : (
          <Button label="Show answer" onPress={revealAnswer} />
        )
      }
    >
      <Pressable accessible={false} onPress={revealAnswer} style={styles.card}>
        <CardView
          front={card.front}
          back={isRevealed ? card.back : undefined}
          sourcePageId={card.sourcePageId}
          onAnswerLayout={offset => scrollRef.current?.scrollTo({ y: Math.max(0, offset - VISIBLE_QUESTION_HEIGHT) })}
        />
      </Pressable>
    </StudyScreen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
