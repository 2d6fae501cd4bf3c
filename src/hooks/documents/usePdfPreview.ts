import { useEffect } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { getPdfIndexer, getPdfPreviewQueryKey } from '../../services/documents/PdfIndexer';
import { findPdfPreview, type PdfPreview } from '../../storage/media/pdfIndexRepository';
import { useReplicaQuery } from '../core/useReplicaQuery';
import { useMediaFile, useMediaRecord } from '../media/useMediaFile';

/** A larger PDF from another device is downloaded only when the user opens it. */
const MAX_AUTOMATIC_DOWNLOAD_BYTES = 5 * 1024 * 1024;

/** Indexes the PDF at `path`. A download changes no record, so nothing else reports the file. */
export function usePdfIndexing(path: string | undefined): void {
  const workspace = useWorkspace();
  useEffect(() => {
    if (path) workspace.runInBackground('Index a downloaded PDF', getPdfIndexer(workspace).indexPdfs);
  }, [path, workspace]);
}

/** Returns null until the PDF is on this device and indexed. */
export function usePdfPreview(mediaId: string): PdfPreview | null {
  const byteCount = useMediaRecord(mediaId)?.bytes ?? Infinity;
  const { data: preview } = useReplicaQuery({
    queryKey: getPdfPreviewQueryKey(mediaId),
    read: ({ database }) => findPdfPreview(database, mediaId),
    dependsOn: [],
  });
  const { data: file } = useMediaFile(mediaId, preview === null && byteCount <= MAX_AUTOMATIC_DOWNLOAD_BYTES);
  usePdfIndexing(preview === null ? file?.path : undefined);
  return preview ?? null;
}
