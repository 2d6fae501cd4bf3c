import { removeFileExtension } from '../../domain/media/fileNames';
import { deriveId } from '../../domain/records/recordIds';
import { findRecord } from '../../storage/replica/recordQueries';
import { buildNewPage } from '../pages/createPage';
import { restorePage } from '../pages/trash';
import type { Workspace } from '../workspace/Workspace';
import type { PdfReference } from './importPdf';

const titlePrefixes = { text: 'Text of', highlights: 'Highlights from' };

type ExtractKind = keyof typeof titlePrefixes;

/** A PDF has one page for its text and one for its highlights, so that repeating an extraction adds no duplicate. */
export function getExtractPageId({ mediaId }: PdfReference, kind: ExtractKind): string {
  return deriveId('pdfExtract', kind, mediaId);
}

/** Creates the page under the PDF's page, or takes it out of the trash. */
export async function ensureExtractPage(workspace: Workspace, pdf: PdfReference, kind: ExtractKind): Promise<void> {
  const { database, store } = workspace;
  const pageId = getExtractPageId(pdf, kind);
  if (await findRecord(database, 'page', pageId)) return restorePage(workspace, pageId);

  const media = await findRecord(database, 'media', pdf.mediaId);
  const title = `${titlePrefixes[kind]} ${removeFileExtension(media?.fileName || 'a PDF')}`;
  const page = await buildNewPage(workspace, { title, icon: 'file-pdf-box', parentId: pdf.pageId }, pageId);
  await store.commitAction('page.create', [page]);
}
