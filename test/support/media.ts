import { importMedia } from '../../src/services/media/importMedia';
import type { TestWorkspace } from './openTestWorkspace';
import { buildPageChanges } from './records';

/** Adds a page with one image block, whose file holds `content`. */
export async function addImagePage(workspace: TestWorkspace, content = 'image bytes') {
  const file = await workspace.platform.pickers.selectFile('photo.png', 'image/png', content);
  const { media, change } = await importMedia(workspace, file, { pageId: null });
  const { pageId, changes } = buildPageChanges({ title: 'Photos' }, [{ type: 'image', mediaId: media.id }]);
  await workspace.store.commitAction('page.create', [change, ...changes]);
  return { pageId, mediaId: media.id };
}

export async function readFileText({ platform }: TestWorkspace, { path }: { path: string }) {
  return (await platform.files.readBlob(path)).text();
}
