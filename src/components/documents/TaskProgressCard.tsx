import type { ReactElement } from 'react';
import type { RunningTask } from '../../hooks/documents/useDocumentTask';
import { CancellableProgress } from '../common';

export function TaskProgressCard({ task }: { task: RunningTask }): ReactElement {
  const { label, pageNumber, pageCount, cancel } = task;
  return (
    <CancellableProgress
      label={pageCount > 1 ? `${label} · ${pageNumber} of ${pageCount}` : label}
      fraction={pageCount > 1 ? (pageNumber - 1) / pageCount : null}
      onCancel={cancel}
    />
  );
}
