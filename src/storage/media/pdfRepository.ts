import type { SqlDatabase } from '../../platform/storage';

export interface PdfSummary {
  blockId: string;
  mediaId: string;
  pageId: string;
  fileName: string;
  byteCount: number;
  /** Zero until this device has indexed the PDF. */
  pageCount: number;
  highlightCount: number;
}

/** Lists the PDFs on pages that are not in the trash, newest first. */
export function listPdfs(database: SqlDatabase): Promise<PdfSummary[]> {
  return database.query<PdfSummary>(
    `SELECT blocks.id AS blockId, media.id AS mediaId, blocks.page_id AS pageId, file_name AS fileName, bytes AS byteCount,
       coalesce((SELECT page_count FROM indexed_pdfs WHERE media_id = media.id), 0) AS pageCount,
       (SELECT count(*) FROM highlights WHERE media_id = media.id AND deleted_at IS NULL) AS highlightCount
     FROM blocks CROSS JOIN media ON media.id = blocks.media_id CROSS JOIN live_pages ON live_pages.id = blocks.page_id
     WHERE blocks.type = 'pdf' AND blocks.deleted_at IS NULL AND media.deleted_at IS NULL
     ORDER BY blocks.updated_at DESC`,
  );
}

/** Lists the PDF pages whose text was written to `pageId`, also where the user has since deleted it. */
export async function listExtractedPageNumbers(database: SqlDatabase, pageId: string): Promise<number[]> {
  const rows = await database.query<{ pageNumber: number }>(
    "SELECT DISTINCT content ->> 'pdfPageNumber' AS pageNumber FROM blocks WHERE page_id = ? AND pageNumber IS NOT NULL",
    [pageId],
  );
  return rows.map(row => row.pageNumber);
}
