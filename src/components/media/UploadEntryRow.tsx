import type { ReactElement } from 'react';
import { formatByteCount } from '../../domain/media/fileSizes';
import { useTransferProgress } from '../../hooks/media/useUploads';
import type { UploadEntry } from '../../storage/media/mediaFileRepository';
import { DeliveryRow } from '../sync/DeliveryRow';
import { mediaPresentations } from './mediaPresentations';

interface UploadEntryRowProps {
  entry: UploadEntry;
  onRetry(): void;
  onShare(): void;
  onDiscard(): void;
}

export function UploadEntryRow({ entry, onShare, ...actions }: UploadEntryRowProps): ReactElement {
  const sentFraction = useTransferProgress(entry.mediaId);
  const { name, icon } = mediaPresentations[entry.kind];
  return (
    <DeliveryRow
      {...actions}
      testID="upload-entry"
      icon={icon}
      tone="amber"
      title={entry.fileName || name}
      subtitle={`${name} · ${formatByteCount(entry.byteCount)}`}
      delivery={{ ...entry, sentFraction }}
      exportAction={{ label: 'Share', onPress: onShare }}
    />
  );
}
