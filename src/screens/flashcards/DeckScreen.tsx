import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, IconButton, QueryBoundary, Screen, SearchField, SectionHeader } from '../../components/common';
import { DueSummaryCard } from '../../components/flashcards/DueSummaryCard';
import { FlashcardList, MAX_SEARCH_LENGTH } from '../../components/flashcards/FlashcardList';
import { useDeckMenu } from '../../components/flashcards/useDeckMenu';
import { spacing } from '../../constants/theme';
import { getDeckTitle, type Deck } from '../../domain/flashcards/describeCards';
import { useDecks } from '../../hooks/flashcards/useFlashcardQueries';
import { goBack, openScreen } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';

function DeckContent({ deck }: { deck: Deck }): ReactElement {
  const [searchText, setSearchText] = useState('');
  const deckName = deck.name;
  const header = (
    <View style={styles.header}>
      <DueSummaryCard
        decks={[deck]}
        onReview={() => openScreen('Review', { deckName })}
        onQuiz={() => openScreen('Quiz', { deckName })}
      />
      <SectionHeader title="Cards" detail={deck.cardCount.toLocaleString('en-US')} />
    </View>
  );

  return (
    <>
      <SearchField
        placeholder="Search this deck"
        maxLength={MAX_SEARCH_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlashcardList deckName={deckName} searchText={searchText} header={searchText === '' ? header : null} />
    </>
  );
}

export function DeckScreen({ route }: RouteProps<'Deck'>): ReactElement {
  const [deckName, setDeckName] = useState(route.params.deckName);
  const decksQuery = useDecks();
  const { openDeckMenu, deckMenuElement } = useDeckMenu({ onNameChange: setDeckName, onDelete: goBack });
  const deck = decksQuery.data?.find(({ name }) => name === deckName);
  const newCardAction = { label: 'New card', onPress: () => openScreen('CardEditor', { deckName }) };

  const emptyState = (
    <EmptyState
      icon="cards-outline"
      tone="teal"
      title="This deck is empty"
      message="Add a card to keep it in your list."
      action={newCardAction}
    />
  );

  return (
    <Screen
      title={getDeckTitle(deckName)}
      isScrollable={false}
      actions={
        deck && <IconButton icon="dots-horizontal" label="Deck actions" onPress={() => openDeckMenu(deckName)} />
      }
      floatingButton={deck && newCardAction}
    >
      <QueryBoundary query={decksQuery}>{() => (deck ? <DeckContent deck={deck} /> : emptyState)}</QueryBoundary>
      {deckMenuElement}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});
