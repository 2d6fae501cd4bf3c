import { openTestWorkspace, type TestWorkspace } from '../../../test/support/openTestWorkspace';
import { editBlockText, readBlockTexts } from '../../../test/support/records';
import { getBlockPlainText } from '../../domain/blocks/blockText';
import { listPdfs } from '../../storage/media/pdfRepository';
import { listPageBlocks } from '../../storage/pages/blockRepository';
import { trashPage } from '../pages/trash';
import { getExtractPageId } from './extractPages';
import { extractPdfText } from './extractPdfText';
import { addHighlights, extractHighlights } from './highlights';
import { importPdf, type PdfReference } from './importPdf';

let workspace: TestWorkspace;
let pdf: PdfReference;

beforeEach(async () => {
  workspace = await openTestWorkspace();
  pdf = await importPdf(
    workspace,
    await workspace.platform.pickers.selectFile('Survey.pdf', 'application/pdf', '%PDF'),
  );
});

function extractPages(...pages: string[][]) {
  return extractPdfText(workspace, pdf, {
    pageCount: pages.length,
    readParagraphs: async pageNumber => pages[pageNumber - 1]!,
    signal: new AbortController().signal,
    onProgress() {},
  });
}

function listTextBlocks() {
  return listPageBlocks(workspace.database, getExtractPageId(pdf, 'text'));
}

async function readExtractedText() {
  return (await listTextBlocks()).map(getBlockPlainText);
}

function addHighlight(pageNumber: number, top: number, text: string) {
  const rectangles = [{ left: 0, top, width: 1, height: 0.02 }];
  return addHighlights(workspace, pdf, [{ pageNumber, text, rectangles }], 'yellow');
}

it('leaves a trashed page’s PDF out of the library', async () => {
  expect(await listPdfs(workspace.database)).toHaveLength(1);

  await trashPage(workspace, pdf.pageId);

  expect(await listPdfs(workspace.database)).toEqual([]);
});

it('keeps Markdown characters in PDF text literal', async () => {
  await extractPages(['a*b*c costs $x$ [[1]] #2']);

  expect(await readExtractedText()).toEqual(['Page 1', 'a*b*c costs $x$ [[1]] #2']);
});

it('creates no page for a PDF without text', async () => {
  expect(await extractPages([], [])).toEqual({ textPageId: null, textlessPageCount: 2 });
});

it('puts a page that is recognized later in sequence', async () => {
  await extractPages(['first'], [], ['third']);

  await extractPages(['first'], ['second'], ['third']);

  expect(await readExtractedText()).toEqual(['Page 1', 'first', 'Page 2', 'second', 'Page 3', 'third']);
});

it('keeps the pages that were read before a cancellation', async () => {
  const controller = new AbortController();
  const options = { pageCount: 3, readParagraphs: async () => ['text'], signal: controller.signal };

  await expect(extractPdfText(workspace, pdf, { ...options, onProgress: () => controller.abort() })).rejects.toThrow();

  expect(await readExtractedText()).toEqual(['Page 1', 'text']);
});

it('keeps the user’s edit when the text is extracted again', async () => {
  await extractPages(['first']);
  await editBlockText(workspace, (await listTextBlocks())[1]!.id, 'corrected');

  await extractPages(['first']);

  expect(await readExtractedText()).toEqual(['Page 1', 'corrected']);
});

it('extracts highlights in reading order with page numbers', async () => {
  await addHighlight(7, 0.1, 'last');
  await addHighlight(2, 0.8, 'middle');
  await addHighlight(2, 0.2, 'first');

  const pageId = await extractHighlights(workspace, pdf);

  expect(await readBlockTexts(workspace, pageId)).toEqual(['first (p. 2)', 'middle (p. 2)', 'last (p. 7)']);
});

it('adds only new highlights to an earlier extraction', async () => {
  await addHighlight(1, 0.1, 'first');
  const pageId = await extractHighlights(workspace, pdf);
  await editBlockText(workspace, (await listPageBlocks(workspace.database, pageId))[0]!.id, 'annotated');
  await addHighlight(2, 0.1, 'second');

  await extractHighlights(workspace, pdf);

  expect(await readBlockTexts(workspace, pageId)).toEqual(['annotated', 'second (p. 2)']);
});
