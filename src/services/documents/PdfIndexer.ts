import { coalesceRuns } from '../../domain/async/coalesceRuns';
import type { PdfEngineMethods } from '../../domain/documents/pdfProtocol';
import { logUnexpectedError } from '../../domain/errors';
import { listUnindexedPdfIds, savePdfPageTexts, savePdfPreview } from '../../storage/media/pdfIndexRepository';
import { findLocalMediaFile } from '../media/getMediaFile';
import { getIndexScheduler } from '../search/IndexScheduler';
import { getWorkspaceQueryClient } from '../workspace/queryClient';
import { scheduleRefreshes } from '../workspace/scheduleRefreshes';
import { defineWorkspaceService, type Workspace } from '../workspace/Workspace';
import { EngineConnection } from './EngineConnection';
import { createPdfFileMethods } from './pdfFileMethods';

/** Bounds one PDF's share of the search index, at about 400 printed pages. */
export const MAX_INDEXED_TEXT_LENGTH = 1_000_000;

export function getPdfPreviewQueryKey(mediaId: string): string[] {
  return ['pdfPreview', mediaId];
}

/** Reads the thumbnail and the text of each PDF on this device, once, in a hidden engine. */
class PdfIndexer {
  readonly engine: EngineConnection<PdfEngineMethods>;
  readonly indexPdfs = coalesceRuns(() => this.runPass());
  /** A PDF that stopped the engine is not tried again until the next launch. */
  private readonly failedMediaIds = new Set<string>();
  private currentPath = '';

  constructor(private readonly workspace: Workspace) {
    const fileMethods = createPdfFileMethods(workspace.platform.files, () => this.currentPath);
    this.engine = new EngineConnection('pdf', fileMethods);
    workspace.onClose(() => this.engine.stop());
  }

  private async runPass(): Promise<void> {
    const { closeSignal, database, platform } = this.workspace;
    for (const mediaId of await listUnindexedPdfIds(database)) {
      // The system suspends a WebView in the background.
      if (closeSignal.aborted || !platform.lifecycle.getState().isForeground) return;
      if (this.failedMediaIds.has(mediaId)) continue;
      try {
        await this.indexPdf(mediaId);
      } catch (error) {
        this.failedMediaIds.add(mediaId);
        logUnexpectedError(platform, 'Index a PDF', error);
      } finally {
        this.engine.stop();
      }
    }
  }

  private async indexPdf(mediaId: string): Promise<void> {
    const { workspace, engine } = this;
    const file = await findLocalMediaFile(workspace, mediaId);
    if (!file) return;
    this.currentPath = file.path;

    const byteCount = await workspace.platform.files.getByteCount(file.path);
    const result = await engine.call('loadDocument', { byteCount });
    const pageCount = result.status === 'opened' ? result.pageCount : 0;
    const thumbnailBase64 = pageCount > 0 ? await engine.call('renderThumbnail') : null;
    await savePdfPreview(workspace.database, mediaId, { pageCount, thumbnailBase64 });
    // An invalidation would reuse a first read that is in flight, which predates the write.
    await getWorkspaceQueryClient(workspace).resetQueries({ queryKey: getPdfPreviewQueryKey(mediaId) });
    await savePdfPageTexts(workspace.database, mediaId, await this.readPageTexts(pageCount));
    getIndexScheduler(workspace).requestRun();
  }

  private async readPageTexts(pageCount: number): Promise<string[]> {
    const pageTexts: string[] = [];
    let textLength = 0;
    while (pageTexts.length < pageCount && textLength < MAX_INDEXED_TEXT_LENGTH) {
      const pageText = (await this.engine.call('readParagraphs', pageTexts.length + 1)).join('\n');
      pageTexts.push(pageText);
      textLength += pageText.length;
    }
    return pageTexts;
  }
}

export const getPdfIndexer = defineWorkspaceService(workspace => new PdfIndexer(workspace));

export function startPdfIndexing(workspace: Workspace): void {
  scheduleRefreshes(workspace, {
    operation: 'Index PDFs',
    refresh: getPdfIndexer(workspace).indexPdfs,
    isAffectedBy: change =>
      (change.entity === 'block' && change.record.type === 'pdf') ||
      (change.entity === 'media' && change.record.kind === 'pdf'),
  });
}
