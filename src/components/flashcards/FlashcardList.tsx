import { useState, type ReactElement } from 'react';
import { spacing } from '../../constants/theme';
import type { DeckScope } from '../../domain/flashcards/cardFields';
import { formatDueStatus } from '../../domain/flashcards/describeCards';
import { useDebouncedValue } from '../../hooks/core/useDebouncedValue';
import { useToday } from '../../hooks/core/useToday';
import { useCards } from '../../hooks/flashcards/useFlashcardQueries';
import { openScreen } from '../../navigation/navigator';
import { Badge, CardList, EmptyState, QueryBoundary } from '../common';
import { CardRow } from './CardRow';

interface FlashcardListProps {
  deckName: DeckScope;
  searchText: string;
  header?: ReactElement | null;
}

export const MAX_SEARCH_LENGTH = 200;

const BATCH_SIZE = 100;
const SEARCH_DELAY_MS = 120;

/** Lists matching cards, and reads more as the user scrolls. */
export function FlashcardList({ deckName, searchText, header }: FlashcardListProps): ReactElement {
  const today = useToday();
  const [limit, setLimit] = useState(BATCH_SIZE);
  const cardsQuery = useCards(deckName, useDebouncedValue(searchText, SEARCH_DELAY_MS), limit);

  return (
    <QueryBoundary
      query={cardsQuery}
      emptyState={
        <EmptyState icon="magnify" tone="neutral" title="No cards found" message="Try another word from either side." />
      }
    >
      {cards => (
        <CardList
          items={cards}
          getKey={card => card.id}
          dividerInset={spacing.lg}
          ListHeaderComponent={header}
          onEndReached={cards.length === limit ? () => setLimit(limit + BATCH_SIZE) : undefined}
          renderRow={card => (
            <CardRow
              card={card}
              trailing={<Badge label={formatDueStatus(card, today)} tone={card.due <= today ? 'primary' : 'neutral'} />}
              hasChevron={false}
              onPress={() => openScreen('CardEditor', { card })}
            />
          )}
        />
      )}
    </QueryBoundary>
  );
}
