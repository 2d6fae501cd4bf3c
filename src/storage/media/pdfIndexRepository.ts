import type { SqlDatabase } from '../../platform/storage';

// What this device has read from its PDF files. It is derived data, and does not sync.

/** An encrypted or damaged PDF has no pages and no thumbnail. */
export interface PdfPreview {
  pageCount: number;
  thumbnailBase64: string | null;
}

/** Lists the PDFs of blocks whose file is on this device and not yet indexed, smallest first. */
export async function listUnindexedPdfIds(database: SqlDatabase): Promise<string[]> {
  const rows = await database.query<{ mediaId: string }>(
    `SELECT media_id AS mediaId FROM media_files CROSS JOIN media ON media.id = media_id
     WHERE media_id IN (SELECT media_id FROM blocks WHERE type = 'pdf')
       AND media_id NOT IN (SELECT media_id FROM indexed_pdfs WHERE is_complete)
     ORDER BY byte_count`,
  );
  return rows.map(row => row.mediaId);
}

export async function findPdfPreview(database: SqlDatabase, mediaId: string): Promise<PdfPreview | null> {
  const sql =
    'SELECT page_count AS pageCount, thumbnail_base64 AS thumbnailBase64 FROM indexed_pdfs WHERE media_id = ?';
  const [preview] = await database.query<PdfPreview>(sql, [mediaId]);
  return preview ?? null;
}

/** Writes nothing when the media record has been erased. */
export function savePdfPreview(database: SqlDatabase, mediaId: string, preview: PdfPreview): Promise<void> {
  const sql = `INSERT INTO indexed_pdfs (media_id, updated_at, page_count, thumbnail_base64)
    SELECT id, updated_at, ?, ? FROM media WHERE id = ? ON CONFLICT DO NOTHING`;
  return database.executeBatch([{ sql, parameters: [preview.pageCount, preview.thumbnailBase64, mediaId] }]);
}

/** Completes the entry that `savePdfPreview` made. A trigger then queues the PDF's pages for the search index. */
export function savePdfPageTexts(database: SqlDatabase, mediaId: string, pageTexts: readonly string[]): Promise<void> {
  return database.executeBatch([
    {
      sql: `INSERT INTO pdf_page_texts (media_id, page_number, text)
        SELECT media_id, key + 1, value FROM indexed_pdfs, json_each(?) WHERE media_id = ? AND value <> ''`,
      parameters: [JSON.stringify(pageTexts), mediaId],
    },
    { sql: 'UPDATE indexed_pdfs SET is_complete = 1 WHERE media_id = ?', parameters: [mediaId] },
  ]);
}
