import { uniq } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { MAX_DECK_NAME_LENGTH } from '../../domain/flashcards/cardFields';
import { getDeckTitle } from '../../domain/flashcards/describeCards';
import { useDecks } from '../../hooks/flashcards/useFlashcardQueries';
import { ListRow, MenuSheet, TextPromptSheet, type MenuItem } from '../common';

export const deckNameField = { label: 'Deck name', maxLength: MAX_DECK_NAME_LENGTH };

/** Asks for a name. A deck exists once a card has that name. */
export function NewDeckSheet({ onCreate, onClose }: { onCreate(name: string): void; onClose(): void }): ReactElement {
  return (
    <TextPromptSheet
      title="New deck"
      field={deckNameField}
      submitLabel="Continue"
      onSubmit={name => Promise.resolve(onCreate(name))}
      onClose={onClose}
    />
  );
}

interface DeckPickerRowProps {
  deckName: string;
  onChange(deckName: string): void;
}

export function DeckPickerRow({ deckName, onChange }: DeckPickerRowProps): ReactElement {
  const decks = useDecks().data ?? [];
  const [openSheet, setOpenSheet] = useState<'decks' | 'newDeck' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const deckItems = uniq([...decks.map(({ name }) => name), deckName]).map((name): MenuItem => ({
    icon: 'cards-outline',
    tone: 'teal',
    title: getDeckTitle(name),
    isChecked: name === deckName,
    onPress: () => onChange(name),
  }));

  return (
    <>
      <ListRow
        icon="cards-outline"
        tone="teal"
        title="Deck"
        value={getDeckTitle(deckName)}
        onPress={() => setOpenSheet('decks')}
      />
      {openSheet === 'decks' && (
        <MenuSheet
          title="Choose a deck"
          items={[{ icon: 'plus', title: 'New deck', onPress: () => setOpenSheet('newDeck') }, ...deckItems]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'newDeck' && <NewDeckSheet onCreate={onChange} onClose={closeSheet} />}
    </>
  );
}
