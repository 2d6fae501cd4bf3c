import { useState, type ReactElement } from 'react';
import { getColumnsError, type ColumnDraft } from '../../domain/databases/columns/columnDrafts';
import { formatCount } from '../../domain/text/formatCount';
import type { ScannedTable } from '../../domain/transfer/importTypes';
import { Badge, Button, ListRow, Sheet, useSheet } from '../common';
import { ColumnsPreview } from '../databases/columns/ColumnsPreview';

interface TableReviewProps {
  table: ScannedTable;
  columns: ColumnDraft[];
  onChange(columns: ColumnDraft[]): void;
}

function TableSheet({ table, columns, onChange, onClose }: TableReviewProps & { onClose(): void }): ReactElement {
  const sheet = useSheet(onClose);
  return (
    <Sheet isTall sheet={sheet} title={table.title} footer={<Button label="Done" onPress={() => sheet.close()} />}>
      <ColumnsPreview columns={columns} rowTitles={table.rowTitles} onChange={onChange} />
    </Sheet>
  );
}

/** A row for one of an import's databases, which opens its properties. */
export function TableReview(props: TableReviewProps): ReactElement {
  const { table, columns } = props;
  const [isOpen, setIsOpen] = useState(false);
  const propertyCount = columns.filter(column => column.isIncluded).length;
  return (
    <>
      <ListRow
        icon="table"
        tone="green"
        title={table.title}
        subtitle={`${formatCount(table.rowTitles.length, 'row')} · ${formatCount(propertyCount, 'property', 'properties')}`}
        trailing={getColumnsError(columns) !== undefined && <Badge tone="amber" label="Check" />}
        onPress={columns.length > 0 ? () => setIsOpen(true) : undefined}
      />
      {isOpen && <TableSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
