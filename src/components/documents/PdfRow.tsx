import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { removeFileExtension } from '../../domain/media/fileNames';
import { formatByteCount } from '../../domain/media/fileSizes';
import { formatCount } from '../../domain/text/formatCount';
import { openScreen } from '../../navigation/navigator';
import type { PdfSummary } from '../../storage/media/pdfRepository';
import { IconTile, ListRow } from '../common';

export function PdfRow({
  mediaId,
  pageId,
  fileName,
  byteCount,
  pageCount,
  highlightCount,
}: Omit<PdfSummary, 'blockId'>): ReactElement {
  const details = [
    pageCount > 0 ? formatCount(pageCount, 'page') : 'PDF',
    byteCount > 0 && formatByteCount(byteCount),
    highlightCount > 0 && formatCount(highlightCount, 'highlight'),
  ];
  return (
    <ListRow
      leading={<IconTile icon="file-pdf-box" tone="amber" size={40} />}
      title={removeFileExtension(fileName) || 'Document'}
      subtitle={compact(details).join(' · ')}
      onPress={() => openScreen('PdfReader', { mediaId, pageId })}
    />
  );
}
