import { buildBlockChanges } from '../../domain/blocks/blockDrafts';
import { UserFacingError } from '../../domain/errors';
import { removeFileExtension } from '../../domain/media/fileNames';
import { getMediaKind } from '../../domain/media/mediaTypes';
import type { LocalFile } from '../../platform/files';
import { importMedia } from '../media/importMedia';
import { buildNewPage } from '../pages/createPage';
import type { Workspace } from '../workspace/Workspace';

/** A PDF and the page whose block shows it. */
export interface PdfReference {
  mediaId: string;
  pageId: string;
}

/** Creates a page that is named after `file` and holds it. */
export async function importPdf(workspace: Workspace, file: LocalFile): Promise<PdfReference> {
  if (getMediaKind(file) !== 'pdf') throw new UserFacingError('This file isn’t a PDF.');
  const page = await buildNewPage(workspace, { title: removeFileExtension(file.name), icon: 'file-pdf-box' });
  const { media, change } = await importMedia(workspace, file, { pageId: page.id });
  const blocks = buildBlockChanges(page.id, [
    { type: 'pdf', mediaId: media.id, content: { text: '', fileName: file.name } },
  ]);
  await workspace.store.commitAction('pdf.import', [page, change, ...blocks]);
  return { mediaId: media.id, pageId: page.id };
}
