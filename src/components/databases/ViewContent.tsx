import { useMemo, useState, type ReactElement } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { CellValue } from '../../domain/databases/databaseTypes';
import { TITLE_PROPERTY } from '../../domain/databases/properties';
import { prefillValues } from '../../domain/databases/views/prefillValues';
import { buildViewQuery } from '../../domain/databases/views/viewResult';
import { findGroupProperty } from '../../domain/databases/views/viewSettings';
import type { DatabaseView } from '../../domain/records/recordTypes';
import { showOpenToast } from '../../hooks/core/toasts';
import { openPage } from '../../navigation/navigator';
import type { DatabaseContent, DatabaseModel } from '../../services/databases/DatabaseModel';
import { createRow } from '../../services/databases/rows';
import { TextPromptSheet } from '../common';
import { BoardView } from './board/BoardView';
import { CalendarView } from './calendar/CalendarView';
import { TableView } from './table/TableView';
import { useRowMenu } from './useRowMenu';
import { MissingPropertyState, NoRowsState } from './ViewEmptyStates';

interface ViewContentProps {
  model: DatabaseModel;
  content: DatabaseContent;
  view: DatabaseView;
  today: string;
  searchText: string;
  onEditFilters(): void;
}

/** The rows of one view, with the sheets that add a row and act on one. */
export function ViewContent({
  model,
  content,
  view,
  today,
  searchText,
  onEditFilters,
}: ViewContentProps): ReactElement {
  const { schema, rows } = content;
  const { properties } = schema;
  const workspace = useWorkspace();
  const query = useMemo(
    () => buildViewQuery(view, properties, today, searchText),
    [view, properties, today, searchText],
  );
  const groupProperty = findGroupProperty(view, properties);
  const result = model.getViewResult(query);
  const { openRowMenu, menuSheet } = useRowMenu(view, groupProperty, result.groups);
  const [newRowValues, setNewRowValues] = useState<Record<string, CellValue> | null>(null);
  const [addedRowId, setAddedRowId] = useState<string | null>(null);

  function startNewRow(groupValue?: CellValue): void {
    const values = prefillValues(view.filters, properties, today);
    if (groupProperty && groupValue !== undefined) values[groupProperty.id] = groupValue;
    setNewRowValues(values);
  }

  async function addRow(title: string): Promise<void> {
    const rowId = await createRow(workspace, schema, { ...newRowValues, [TITLE_PROPERTY.id]: title });
    setAddedRowId(rowId);
    showOpenToast('Row added', () => openPage(rowId));
  }

  function renderView(): ReactElement {
    const viewProps = {
      schema,
      view,
      today,
      result,
      onAddRow: startNewRow,
      onOpenRowMenu: openRowMenu,
    };
    if (view.kind === 'table') {
      return (
        <TableView
          key={groupProperty?.id}
          {...viewProps}
          groupProperty={groupProperty}
          totalRowCount={rows.length}
          addedRowId={addedRowId}
          findRow={rowId => model.findRow(rowId)}
          emptyState={
            <NoRowsState
              totalRowCount={rows.length}
              searchText={searchText}
              onAddRow={startNewRow}
              onEditFilters={onEditFilters}
            />
          }
        />
      );
    }
    if (!groupProperty) return <MissingPropertyState schema={schema} kind={view.kind} />;
    return view.kind === 'board' ? (
      <BoardView {...viewProps} groupProperty={groupProperty} />
    ) : (
      <CalendarView {...viewProps} />
    );
  }

  return (
    <>
      {renderView()}
      {menuSheet}
      {newRowValues && (
        <TextPromptSheet
          title="New row"
          field={{ label: 'Title' }}
          initialText={String(newRowValues[TITLE_PROPERTY.id] ?? '')}
          submitLabel="Add"
          onSubmit={addRow}
          onClose={() => setNewRowValues(null)}
        />
      )}
    </>
  );
}
