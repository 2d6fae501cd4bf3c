import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { getDeckTitle, type Deck } from '../../domain/flashcards/describeCards';
import { formatCount } from '../../domain/text/formatCount';
import { openScreen } from '../../navigation/navigator';
import { Badge, CardList, ListRow, SectionHeader } from '../common';
import { NewDeckSheet } from './DeckPickerRow';
import { DueSummaryCard } from './DueSummaryCard';
import { useDeckMenu } from './useDeckMenu';

export function DeckList({ decks, footer }: { decks: readonly Deck[]; footer: ReactElement }): ReactElement {
  const { openDeckMenu, deckMenuElement } = useDeckMenu();
  const [isNamingDeck, setIsNamingDeck] = useState(false);

  return (
    <>
      <CardList
        items={decks}
        getKey={deck => `deck:${deck.name}`}
        ListHeaderComponent={
          <View style={styles.header}>
            <DueSummaryCard decks={decks} onReview={() => openScreen('Review', { deckName: null })} />
            <SectionHeader title="Decks" action={{ label: 'New deck', onPress: () => setIsNamingDeck(true) }} />
          </View>
        }
        ListFooterComponent={<View style={styles.footer}>{footer}</View>}
        renderRow={({ name, cardCount, dueCount }) => (
          <ListRow
            icon="cards-outline"
            tone="teal"
            title={getDeckTitle(name)}
            subtitle={formatCount(cardCount, 'card')}
            trailing={dueCount > 0 && <Badge label={formatCount(dueCount, 'due', 'due')} />}
            onPress={() => openScreen('Deck', { deckName: name })}
            onLongPress={() => openDeckMenu(name)}
          />
        )}
      />
      {deckMenuElement}
      {isNamingDeck && (
        <NewDeckSheet
          onCreate={deckName => openScreen('CardEditor', { deckName })}
          onClose={() => setIsNamingDeck(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  footer: { gap: spacing.lg, paddingTop: spacing.lg },
});
