import { QueryObserver } from '@tanstack/react-query';
import { openTestWorkspace, type TestWorkspace } from '../../../test/support/openTestWorkspace';
import { searchTitles } from '../../../test/support/searchIndex';
import { waitUntil } from '../../../test/support/waitUntil';
import type { PdfOpenResult } from '../../domain/documents/pdfProtocol';
import { deleteRecord } from '../../domain/records/recordChanges';
import { findPdfPreview } from '../../storage/media/pdfIndexRepository';
import { listPdfs } from '../../storage/media/pdfRepository';
import { searchPages } from '../search/searchPages';
import { getWorkspaceQueryClient } from '../workspace/queryClient';
import { EngineStoppedError } from './EngineConnection';
import { importPdf, type PdfReference } from './importPdf';
import { getPdfIndexer, getPdfPreviewQueryKey, MAX_INDEXED_TEXT_LENGTH } from './PdfIndexer';

let workspace: TestWorkspace;
let pdf: PdfReference;

beforeEach(async () => {
  workspace = await openTestWorkspace();
  pdf = await importPdf(
    workspace,
    await workspace.platform.pickers.selectFile('Survey.pdf', 'application/pdf', '%PDF'),
  );
});

function stubEngine(pageTexts: string[], result: PdfOpenResult = { status: 'opened', pageCount: pageTexts.length }) {
  return jest.spyOn(getPdfIndexer(workspace).engine, 'call').mockImplementation(async (method, ...[pageNumber]) => {
    if (method === 'loadDocument') return result;
    return method === 'renderThumbnail' ? 'thumbnail' : [pageTexts[Number(pageNumber) - 1] ?? ''];
  });
}

function indexPdfs() {
  return getPdfIndexer(workspace).indexPdfs();
}

it('stores the thumbnail and the page count', async () => {
  stubEngine(['first', 'second']);

  await indexPdfs();

  expect(await findPdfPreview(workspace.database, pdf.mediaId)).toEqual({ pageCount: 2, thumbnailBase64: 'thumbnail' });
});

it('refreshes a preview whose first read is still in flight', async () => {
  stubEngine(['first']);
  const queryFn = jest
    .fn(() => findPdfPreview(workspace.database, pdf.mediaId))
    .mockReturnValueOnce(new Promise(() => {}));
  const observer = new QueryObserver(getWorkspaceQueryClient(workspace), {
    queryKey: getPdfPreviewQueryKey(pdf.mediaId),
    queryFn,
  });
  observer.subscribe(() => {});

  await indexPdfs();

  expect(observer.getCurrentResult().data).toMatchObject({ pageCount: 1 });
});

it('makes a page that is already indexed searchable by its PDF’s text', async () => {
  stubEngine(['Introduction', '', 'The zirconia pellets cracked.']);
  expect(await searchTitles(workspace, 'zirconia')).toEqual([]);

  await indexPdfs();
  await waitUntil(async () => (await searchTitles(workspace, 'zirconia')).length > 0);

  expect(await searchPages(workspace, 'zirconia')).toMatchObject([{ page: { id: pdf.pageId }, pdfPageNumber: 3 }]);
});

it('drops the text from search when the PDF’s block is deleted', async () => {
  stubEngine(['zirconia']);
  await indexPdfs();
  const blockIds = (await listPdfs(workspace.database)).map(({ blockId }) => blockId);

  await workspace.store.commitAction(
    'block.delete',
    blockIds.map(blockId => deleteRecord('block', blockId)),
  );

  expect(await searchTitles(workspace, 'zirconia')).toEqual([]);
});

it('stops reading at the length limit', async () => {
  const call = stubEngine([' '.repeat(MAX_INDEXED_TEXT_LENGTH), 'second']);

  await indexPdfs();

  expect(call).toHaveBeenLastCalledWith('readParagraphs', 1);
});

it('loads an encrypted PDF only once', async () => {
  const call = stubEngine([], { status: 'encrypted' });

  await indexPdfs();
  await indexPdfs();

  expect(call).toHaveBeenCalledTimes(1);
});

it('retries a PDF that stopped the engine only after a restart', async () => {
  stubEngine(['zirconia']).mockRejectedValueOnce(new EngineStoppedError());
  await indexPdfs();
  await indexPdfs();
  expect(await searchTitles(workspace, 'zirconia')).toEqual([]);

  await workspace.close();
  workspace = await openTestWorkspace(workspace.platform);
  stubEngine(['zirconia']);
  await indexPdfs();

  expect(await searchTitles(workspace, 'zirconia')).toEqual(['Survey']);
});
