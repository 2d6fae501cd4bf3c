import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { formatByteCount } from '../../domain/media/fileSizes';
import { formatCount } from '../../domain/text/formatCount';
import { useHighlights } from '../../hooks/media/useHighlights';
import { useMediaRecord } from '../../hooks/media/useMediaFile';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { shareMediaFile } from '../../services/media/getMediaFile';
import { Card, IconTile, ListRow } from '../common';
import type { MediaViewProps } from './mediaPresentations';

export function PdfBlock({ mediaId, onLongPress }: MediaViewProps): ReactElement {
  const runOperation = useRunOperation();
  const media = useMediaRecord(mediaId);
  const highlightCount = useHighlights(mediaId).length;
  const details = [
    'PDF',
    media && formatByteCount(media.bytes),
    highlightCount > 0 && formatCount(highlightCount, 'highlight'),
  ];

  return (
    <Card isPadded={false}>
      <ListRow
        leading={<IconTile icon="file-pdf-box" tone="amber" size={44} />}
        title={media?.fileName || 'Document'}
        subtitle={compact(details).join(' · ')}
        onPress={() => runOperation(workspace => shareMediaFile(workspace, mediaId))}
        onLongPress={onLongPress}
      />
    </Card>
  );
}
