import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { NoteSource } from '../../domain/chat/chatMessages';
import { Badge, ListGroup, ListRow } from '../common';

const NUMBERED_TITLE_INSET = 50;

export function SourceList({
  sources,
  isNumbered,
  onOpen,
}: {
  sources: readonly NoteSource[];
  isNumbered?: boolean;
  onOpen(source: NoteSource): void;
}): ReactElement {
  return (
    <ListGroup dividerInset={isNumbered ? NUMBERED_TITLE_INSET : spacing.lg}>
      {sources.map((source, index) => (
        <ListRow
          key={index}
          leading={
            isNumbered && (
              <View style={styles.number}>
                <Badge label={String(index + 1)} />
              </View>
            )
          }
          title={source.pageTitle}
          subtitle={source.pdfPageNumber === null ? `“${source.excerpt}”` : `PDF · page ${source.pdfPageNumber}`}
          lineCount={1}
          onPress={() => onOpen(source)}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 24 },
});
