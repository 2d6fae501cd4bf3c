import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getHighlightColor } from '../../constants/highlightColors';
import { radius, spacing } from '../../constants/theme';
import type { Highlight } from '../../domain/records/recordTypes';
import { Button, EmptyState, ListGroup, ListRow, Sheet, useSheet } from '../common';

interface HighlightListSheetProps {
  highlights: readonly Highlight[];
  onSelect(highlight: Highlight): void;
  onExtract(): void;
  onClose(): void;
}

export function HighlightListSheet({
  highlights,
  onSelect,
  onExtract,
  onClose,
}: HighlightListSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const hasHighlights = highlights.length > 0;
  const footer = hasHighlights && (
    <Button icon="format-quote-close" label="Extract to a page" onPress={() => sheet.close(onExtract)} />
  );

  return (
    <Sheet sheet={sheet} title="Highlights" footer={footer}>
      {hasHighlights ? (
        <ListGroup dividerInset={spacing.xxl}>
          {highlights.map(highlight => (
            <ListRow
              key={highlight.id}
              leading={<View style={[styles.colorBar, { backgroundColor: getHighlightColor(highlight.color).fill }]} />}
              title={highlight.text}
              subtitle={`Page ${highlight.pageNumber}`}
              lineCount={3}
              onPress={() => sheet.close(() => onSelect(highlight))}
            />
          ))}
        </ListGroup>
      ) : (
        <EmptyState
          icon="marker"
          tone="amber"
          title="No highlights yet"
          message="Press and hold a word in the PDF, adjust the selection, then pick a colour."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  colorBar: { width: 5, alignSelf: 'stretch', marginVertical: spacing.xs, borderRadius: radius.round },
});
