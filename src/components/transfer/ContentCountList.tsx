import type { ReactElement } from 'react';
import type { ContentCounts, ContentKind } from '../../domain/transfer/planSummary';
import { ListGroup, ListRow, type ListRowProps } from '../common';

interface ContentCountListProps {
  label: string;
  counts: ContentCounts;
  footnote?: string;
}

const contentRows: (ListRowProps & { kind: ContentKind })[] = [
  { kind: 'note', title: 'Notes', icon: 'file-document-outline' },
  { kind: 'page', title: 'Pages', icon: 'file-document-outline' },
  { kind: 'database', title: 'Databases', icon: 'table', tone: 'green' },
  { kind: 'row', title: 'Rows', icon: 'table-row', tone: 'teal' },
  { kind: 'flashcard', title: 'Flashcards', icon: 'cards-outline', tone: 'amber' },
  { kind: 'attachment', title: 'Attachments', icon: 'paperclip', tone: 'blue' },
];

export function ContentCountList({ label, counts, footnote }: ContentCountListProps): ReactElement | null {
  const rows = contentRows.filter(({ kind }) => counts[kind]);
  if (rows.length === 0) return null;
  return (
    <ListGroup label={label} footnote={footnote}>
      {rows.map(({ kind, ...row }) => (
        <ListRow key={kind} {...row} value={counts[kind]?.toLocaleString('en-US')} />
      ))}
    </ListGroup>
  );
}
