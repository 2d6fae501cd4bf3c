import { useState, type ReactElement } from 'react';
import { formatCount } from '../../domain/text/formatCount';
import type { SkippedFile } from '../../domain/transfer/importTypes';
import { formatDisplayPath } from '../../domain/transfer/notes/notion';
import { ListGroup, ListRow } from '../common';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 50;

export function SkippedFileList({
  label,
  files,
}: {
  label: string;
  files: readonly SkippedFile[];
}): ReactElement | null {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (files.length === 0) return null;
  return (
    <ListGroup label={label}>
      {files.slice(0, rowCount).map(({ path, reason, isPartial }, index) => (
        <ListRow
          key={index}
          icon="file-alert-outline"
          tone="amber"
          title={`${isPartial ? 'Part of ' : ''}${formatDisplayPath(path)}`}
          subtitle={reason}
          lineCount={6}
        />
      ))}
      {files.length > rowCount && (
        <ListRow
          icon="dots-horizontal"
          tone="neutral"
          title="Show more"
          value={formatCount(files.length - rowCount, 'file')}
          hasChevron={false}
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </ListGroup>
  );
}
