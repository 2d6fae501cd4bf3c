import type { ReactElement } from 'react';
import type { DatabaseSchema } from '../../domain/databases/databaseTypes';
import { getUniqueName } from '../../domain/databases/properties';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { createProperty, type NewProperty } from '../../services/databases/properties';
import { EmptyState } from '../common';
import { viewKindIcons } from './databaseIcons';

const missingPropertyPrompts = {
  board: {
    title: 'A board needs a select property',
    message: 'Each of its options becomes a column. You can rename them afterwards.',
    actionLabel: 'Create a Status property',
    property: { name: 'Status', type: 'select', optionNames: ['Todo', 'In progress', 'Done'] },
  },
  calendar: {
    title: 'A calendar needs a date property',
    message: 'Each row appears on the day of its date.',
    actionLabel: 'Create a Date property',
    property: { name: 'Date', type: 'date' },
  },
} satisfies Record<string, { title: string; message: string; actionLabel: string; property: NewProperty }>;

export function MissingPropertyState({
  schema,
  kind,
}: {
  schema: DatabaseSchema;
  kind: 'board' | 'calendar';
}): ReactElement {
  const runOperation = useRunOperation();
  const { title, message, actionLabel, property } = missingPropertyPrompts[kind];

  function addProperty(): void {
    const name = getUniqueName(property.name, schema.properties);
    runOperation(workspace => createProperty(workspace, schema.databaseId, { ...property, name }));
  }

  return (
    <EmptyState
      icon={viewKindIcons[kind]}
      title={title}
      message={message}
      action={{ label: actionLabel, onPress: addProperty }}
    />
  );
}

interface NoRowsStateProps {
  totalRowCount: number;
  searchText: string;
  onAddRow(): void;
  onEditFilters(): void;
}

export function NoRowsState({ totalRowCount, searchText, onAddRow, onEditFilters }: NoRowsStateProps): ReactElement {
  if (totalRowCount === 0) {
    return (
      <EmptyState
        icon="table"
        title="No rows yet"
        message="Each row is a page of its own, with properties on top."
        action={{ label: 'New row', icon: 'plus', onPress: onAddRow }}
      />
    );
  }
  if (searchText.trim() !== '') {
    return (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title="No matching rows"
        message={`No title or cell in this view contains “${searchText.trim()}”.`}
      />
    );
  }
  return (
    <EmptyState
      icon="filter-outline"
      tone="neutral"
      title="No matching rows"
      message="This view’s filters hide every row."
      action={{ label: 'Edit filters', onPress: onEditFilters }}
    />
  );
}
