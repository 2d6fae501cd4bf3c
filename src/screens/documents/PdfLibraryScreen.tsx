import type { ReactElement } from 'react';
import { CardList, EmptyState, QueryBoundary, Screen } from '../../components/common';
import { PdfRow } from '../../components/documents/PdfRow';
import { MAX_MEDIA_BYTES } from '../../constants/limits';
import { useReplicaQuery } from '../../hooks/core/useReplicaQuery';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { openScreen } from '../../navigation/navigator';
import { importPdf } from '../../services/documents/importPdf';
import { listPdfs } from '../../storage/media/pdfRepository';

export function PdfLibraryScreen(): ReactElement {
  const runOperation = useRunOperation();
  const pdfsQuery = useReplicaQuery({
    queryKey: ['pdfs'],
    read: ({ database }) => listPdfs(database),
    dependsOn: ['page', 'block', 'media', 'highlight'],
  });

  function pickPdf(): void {
    runOperation(async workspace => {
      const [file] = await workspace.platform.pickers.pickDocuments({ types: ['pdf'], maxBytes: MAX_MEDIA_BYTES });
      if (file) openScreen('PdfReader', await importPdf(workspace, file));
    });
  }

  const importAction = { label: 'Import a PDF', onPress: pickPdf };
  const emptyState = (
    <EmptyState
      icon="file-pdf-box"
      tone="amber"
      title="No PDFs yet"
      message="Read papers, highlight what matters, and turn your highlights into notes."
      action={importAction}
    />
  );
  return (
    <Screen title="PDFs" isScrollable={false} floatingButton={pdfsQuery.data?.length ? importAction : undefined}>
      <QueryBoundary query={pdfsQuery} emptyState={emptyState}>
        {pdfs => <CardList items={pdfs} getKey={pdf => pdf.blockId} renderRow={pdf => <PdfRow {...pdf} />} />}
      </QueryBoundary>
    </Screen>
  );
}
