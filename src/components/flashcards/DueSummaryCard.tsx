import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { describeNextReview, type Deck } from '../../domain/flashcards/describeCards';
import { formatCount } from '../../domain/text/formatCount';
import { useToday } from '../../hooks/core/useToday';
import { AppText, Button, ButtonRow, Card, IconTile } from '../common';

interface DueSummaryCardProps {
  decks: readonly Deck[];
  onReview(): void;
  onQuiz?(): void;
}

export function DueSummaryCard({ decks, onReview, onQuiz }: DueSummaryCardProps): ReactElement {
  const today = useToday();
  const dueCount = sumBy(decks, deck => deck.dueCount);
  const cardCount = sumBy(decks, deck => deck.cardCount);
  const hasDueCards = dueCount > 0;

  return (
    <Card>
      <View style={styles.row}>
        <IconTile
          icon={hasDueCards ? 'calendar-clock-outline' : 'check'}
          tone={hasDueCards ? 'primary' : 'green'}
          size={44}
        />
        <View style={styles.texts}>
          <AppText variant="section">{hasDueCards ? `${formatCount(dueCount, 'card')} due` : 'All caught up'}</AppText>
          <AppText variant="caption" color="textSecondary">
            {hasDueCards ? `Out of ${formatCount(cardCount, 'card')}` : describeNextReview(decks, today)}
          </AppText>
        </View>
      </View>
      {(hasDueCards || onQuiz) && (
        <ButtonRow>
          {onQuiz && <Button variant="secondary" label="Quiz" onPress={onQuiz} />}
          {hasDueCards && <Button label="Review" onPress={onReview} />}
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
