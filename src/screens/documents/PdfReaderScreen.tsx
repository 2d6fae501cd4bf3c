import type { ReactElement } from 'react';
import { PdfPageSkeleton } from '../../components/documents/PdfPageSkeleton';
import { PdfReaderView } from '../../components/documents/PdfReaderView';
import { MediaFileScreen } from '../../components/media/MediaFileScreen';
import type { RouteProps } from '../../navigation/routeTypes';

export function PdfReaderScreen({ route: { params } }: RouteProps<'PdfReader'>): ReactElement {
  return (
    <MediaFileScreen mediaId={params.mediaId} defaultTitle="PDF" loadingState={<PdfPageSkeleton />}>
      {file => <PdfReaderView pdf={params} file={file} initialPageNumber={params.pageNumber} />}
    </MediaFileScreen>
  );
}
