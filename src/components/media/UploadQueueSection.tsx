import { sortBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { formatCount } from '../../domain/text/formatCount';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useUploadEntries } from '../../hooks/media/useUploads';
import { shareMediaFile } from '../../services/media/getMediaFile';
import { getUploadQueue } from '../../services/media/UploadQueue';
import { ConfirmSheet, ListGroup } from '../common';
import { UploadEntryRow } from './UploadEntryRow';

const MAX_VISIBLE_ENTRIES = 20;

/** The files on the queue screen, failed ones first. It renders nothing when none is waiting. */
export function UploadQueueSection(): ReactElement | null {
  const entries = useUploadEntries();
  const runOperation = useRunOperation();
  const [discardedId, setDiscardedId] = useState<string | null>(null);
  if (entries.length === 0) return null;

  const visibleEntries = sortBy(entries, [entry => Number(entry.failureMessage === null)]).slice(
    0,
    MAX_VISIBLE_ENTRIES,
  );
  const hiddenCount = entries.length - visibleEntries.length;
  return (
    <>
      <ListGroup label="Files" footnote={hiddenCount > 0 ? `And ${formatCount(hiddenCount, 'more file')}.` : undefined}>
        {visibleEntries.map(entry => (
          <UploadEntryRow
            key={entry.mediaId}
            entry={entry}
            onRetry={() => runOperation(workspace => getUploadQueue(workspace).retryUploads(entry.mediaId))}
            onShare={() => runOperation(workspace => shareMediaFile(workspace, entry.mediaId))}
            onDiscard={() => setDiscardedId(entry.mediaId)}
          />
        ))}
      </ListGroup>
      {discardedId !== null && (
        <ConfirmSheet
          isDestructive
          title="Discard this file?"
          message="It hasn’t been uploaded, so it will be removed from your notebook for good."
          confirmLabel="Discard file"
          onConfirm={() => runOperation(workspace => getUploadQueue(workspace).discardUpload(discardedId))}
          onClose={() => setDiscardedId(null)}
        />
      )}
    </>
  );
}
