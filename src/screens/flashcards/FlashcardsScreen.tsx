import { useState, type ReactElement } from 'react';
import { EmptyState, QueryBoundary, Screen, SearchField } from '../../components/common';
import { AddCardsGroup } from '../../components/flashcards/AddCardsGroup';
import { DeckList } from '../../components/flashcards/DeckList';
import { FlashcardList, MAX_SEARCH_LENGTH } from '../../components/flashcards/FlashcardList';
import { useDecks } from '../../hooks/flashcards/useFlashcardQueries';
import { openScreen } from '../../navigation/navigator';

const newCardAction = { label: 'New card', onPress: () => openScreen('CardEditor') };

export function FlashcardsScreen(): ReactElement {
  const decksQuery = useDecks();
  const [searchText, setSearchText] = useState('');

  if (decksQuery.data?.length === 0) {
    return (
      <Screen title="Flashcards">
        <EmptyState
          icon="cards-outline"
          tone="teal"
          title="Remember what you read"
          message="Each card comes back just before you’d forget it."
          action={{ ...newCardAction, icon: 'plus' }}
        />
        <AddCardsGroup />
      </Screen>
    );
  }

  return (
    <Screen title="Flashcards" isScrollable={false} floatingButton={newCardAction}>
      <SearchField
        placeholder="Search all cards"
        maxLength={MAX_SEARCH_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      {searchText.trim() === '' ? (
        <QueryBoundary query={decksQuery}>
          {decks => <DeckList decks={decks} footer={<AddCardsGroup />} />}
        </QueryBoundary>
      ) : (
        <FlashcardList deckName={null} searchText={searchText} />
      )}
    </Screen>
  );
}
