import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { getBaseName } from '../../domain/transfer/archivePaths';
import { convertCardSide } from '../../domain/transfer/cards/convertCardSide';
import { listDeckCards } from '../../domain/transfer/cards/parseDeck';
import type { ScannedDeck } from '../../domain/transfer/importTypes';
import { AppText, ListGroup, ListRow, Toggle } from '../common';
import { MarkdownView } from '../markdown/MarkdownView';

const HEADER_ROW_LABEL = 'Skip the first row';

function CardSide({ label, markdown }: { label: string; markdown: string }): ReactElement {
  return (
    <View style={styles.side}>
      <AppText variant="badge" color="textSecondary">
        {label}
      </AppText>
      <MarkdownView markdown={markdown} />
    </View>
  );
}

/** Shows the first card of `deck` as it will be stored. */
export function DeckReview({ deck, onChange }: { deck: ScannedDeck; onChange(deck: ScannedDeck): void }): ReactElement {
  const { front = '', back = '' } = listDeckCards(deck)[0] ?? {};
  return (
    <ListGroup label={`First card of ${getBaseName(deck.path)}`} dividerInset={spacing.lg}>
      <CardSide label="Front" markdown={convertCardSide(front, deck.isHtml)} />
      <CardSide label="Back" markdown={convertCardSide(back, deck.isHtml)} />
      {deck.hasHeaderRow !== null && (
        <ListRow
          title={HEADER_ROW_LABEL}
          subtitle="For a file that starts with column names"
          lineCount={2}
          control={
            <Toggle
              label={HEADER_ROW_LABEL}
              isOn={deck.hasHeaderRow}
              onChange={hasHeaderRow => onChange({ ...deck, hasHeaderRow })}
            />
          }
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  side: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
