import { enableFakeAi } from '../../../test/support/ai';
import { openTestWorkspace, type TestWorkspace } from '../../../test/support/openTestWorkspace';
import { readBlockTexts } from '../../../test/support/records';
import { scanCleanupPrompt } from '../../agent/prompts/scanCleanupPrompt';
import { RpcPeer } from '../../domain/documents/RpcPeer';
import type { ScannerEngineMethods } from '../../domain/documents/scannerProtocol';
import { listPageBlocks } from '../../storage/pages/blockRepository';
import { saveScan } from './saveScan';
import { getScanDraftStore } from './ScanDraftStore';
import { addScanPhotos, cropScanPage } from './scanPages';
import { acceptAllCleanups, cleanScanText, recognizeScanText } from './scanText';

/** A photo's bytes are its text. test/e2e runs the real engine. */
const fakeEngineMethods: ScannerEngineMethods = {
  preparePhoto: async base64 => ({ base64, aspectRatio: 1, corners: null }),
  cropPhoto: async ({ base64 }) => base64,
  recognizeParagraphs: async base64 => [atob(base64)],
};
const engine: RpcPeer<ScannerEngineMethods> = new RpcPeer(json => engine.receiveMessage(json), fakeEngineMethods);
const context = { signal: new AbortController().signal, onProgress() {} };

async function readPages(workspace: TestWorkspace) {
  return (await getScanDraftStore(workspace).readDraft()).pages;
}

async function scanTexts(...texts: string[]) {
  const workspace = await openTestWorkspace();
  const photos = await Promise.all(
    texts.map(text => workspace.platform.pickers.selectFile('a.jpg', 'image/jpeg', text)),
  );
  await addScanPhotos(workspace, engine, photos, context);
  for (const page of await readPages(workspace)) await cropScanPage(workspace, engine, page);
  await recognizeScanText(workspace, engine, context);
  return { workspace, firstPageId: (await readPages(workspace))[0]!.id };
}

async function scanAndClean(text: string, cleanedText: string) {
  const scan = await scanTexts(text);
  (await enableFakeAi(scan.workspace)).respondTo(scanCleanupPrompt, cleanedText);
  await cleanScanText(scan.workspace, context);
  return scan;
}

it('saves each image followed by its text', async () => {
  const { workspace } = await scanTexts('first', 'second');

  const blocks = await listPageBlocks(workspace.database, await saveScan(workspace));

  expect(blocks.map(block => block.content.text || block.type)).toEqual(['image', 'first', 'image', 'second']);
});

it('keeps an unsaved scan when the app is killed', async () => {
  const { workspace } = await scanTexts('first');
  await workspace.close();

  expect(await readPages(await openTestWorkspace(workspace.platform))).toMatchObject([{ text: 'first' }]);
});

it('can save again after a failed save', async () => {
  const { workspace } = await scanTexts('first');
  jest.spyOn(workspace.store, 'commitAction').mockRejectedValueOnce(new Error('disk full'));
  await expect(saveScan(workspace)).rejects.toThrow('disk full');

  expect(await readBlockTexts(workspace, await saveScan(workspace))).toContain('first');
});

it('saves the recognized text until the cleanup is accepted', async () => {
  const { workspace } = await scanAndClean('f0rty', 'forty');

  expect(await readBlockTexts(workspace, await saveScan(workspace))).toContain('f0rty');
});

it('saves an accepted cleanup', async () => {
  const { workspace } = await scanAndClean('f0rty', 'forty');

  await acceptAllCleanups(workspace);

  expect(await readBlockTexts(workspace, await saveScan(workspace))).toContain('forty');
});

it('keeps typed text through a new crop', async () => {
  const { workspace, firstPageId } = await scanTexts('first');
  await getScanDraftStore(workspace).updatePage(firstPageId, { text: 'typed', isTextEdited: true });

  await cropScanPage(workspace, engine, (await readPages(workspace))[0]!);

  expect(await readPages(workspace)).toMatchObject([{ text: 'typed' }]);
});

it('refuses more than 50 pages', async () => {
  await expect(scanTexts(...Array<string>(51).fill('text'))).rejects.toThrow('up to 50 pages');
});
