import type { ReactElement } from 'react';
import { spacing } from '../../constants/theme';
import type { NoteSource } from '../../domain/chat/chatMessages';
import { useOpenPassage } from '../../hooks/search/useOpenPassage';
import { Badge, ListGroup, ListRow } from '../common';

const NUMBERED_TITLE_INSET = 48;

/** Passages that each open their block. */
export function SourceList({
  sources,
  isNumbered,
}: {
  sources: readonly NoteSource[];
  isNumbered?: boolean;
}): ReactElement {
  const openPassage = useOpenPassage();
  return (
    <ListGroup dividerInset={isNumbered ? NUMBERED_TITLE_INSET : spacing.lg}>
      {sources.map((source, index) => (
        <ListRow
          key={index}
          leading={isNumbered && <Badge label={String(index + 1)} />}
          title={source.pageTitle}
          subtitle={source.pdfPageNumber === null ? `“${source.excerpt}”` : `PDF · page ${source.pdfPageNumber}`}
          lineCount={1}
          onPress={() => openPassage(source)}
        />
      ))}
    </ListGroup>
  );
}
