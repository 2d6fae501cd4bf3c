import type { ReactElement } from 'react';
import { useHighlights } from '../../hooks/media/useHighlights';
import { useMediaRecord } from '../../hooks/media/useMediaFile';
import { Card } from '../common';
import { PdfRow } from '../documents/PdfRow';
import type { MediaViewProps } from './mediaPresentations';

export function PdfBlock(props: MediaViewProps): ReactElement {
  const { fileName = '', bytes = 0 } = useMediaRecord(props.mediaId) ?? {};
  const highlightCount = useHighlights(props.mediaId).length;
  return (
    <Card isPadded={false}>
      <PdfRow {...props} fileName={fileName} byteCount={bytes} highlightCount={highlightCount} />
    </Card>
  );
}
