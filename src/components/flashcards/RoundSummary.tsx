import type { ReactElement } from 'react';
import { spacing } from '../../constants/theme';
import type { CardText } from '../../domain/flashcards/cardFields';
import { Card, EmptyState, FigureRow, ListGroup } from '../common';
import { CardRow } from './CardRow';

interface RoundSummaryProps {
  title: string;
  message: string;
  results: readonly { card: CardText; isCorrect: boolean }[];
}

/** The score of a review or a quiz, and the cards that were missed. */
export function RoundSummary({ title, message, results }: RoundSummaryProps): ReactElement {
  const missedCards = results.filter(({ isCorrect }) => !isCorrect).map(({ card }) => card);
  const correctCount = results.length - missedCards.length;

  return (
    <>
      <EmptyState title={title} message={message} />
      <Card>
        <FigureRow
          figures={[
            { label: 'Right', value: correctCount, color: 'green' },
            { label: 'Missed', value: missedCards.length, color: missedCards.length > 0 ? 'rose' : 'text' },
            { label: 'Score', value: `${Math.round((100 * correctCount) / results.length)}%` },
          ]}
        />
      </Card>
      {missedCards.length > 0 && (
        <ListGroup label="Worth another look" dividerInset={spacing.lg}>
          {missedCards.map((card, index) => (
            <CardRow key={index} card={card} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
