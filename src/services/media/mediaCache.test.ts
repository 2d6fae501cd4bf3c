import { addImagePage } from '../../../test/support/media';
import { openTestWorkspace, type TestWorkspace } from '../../../test/support/openTestWorkspace';
import { saveDeliveryState } from '../../storage/media/mediaFileRepository';
import { findLocalMediaFile } from './getMediaFile';
import { importMedia } from './importMedia';
import { deleteOrphanedFiles, evictCachedFiles } from './mediaCache';
import { startMedia } from './startMedia';

const DAY_MS = 24 * 60 * 60 * 1000;

async function addSentFile(workspace: TestWorkspace, content: string) {
  const { mediaId } = await addImagePage(workspace, content);
  await saveDeliveryState(workspace.database, mediaId, { uploadState: 'sent', attempts: 0, failureMessage: null });
  workspace.platform.clock.offsetMs += 1000;
  return mediaId;
}

function hasPersistentFiles({ platform: { files } }: TestWorkspace) {
  return files.exists(files.persistentDirectory);
}

it('evicts the least recently used file', async () => {
  const workspace = await openTestWorkspace();
  const reopenedId = await addSentFile(workspace, '1234');
  const unusedId = await addSentFile(workspace, '1234');
  await findLocalMediaFile(workspace, reopenedId);

  await evictCachedFiles(workspace, 6);

  expect(await findLocalMediaFile(workspace, unusedId)).toBeNull();
  expect(await findLocalMediaFile(workspace, reopenedId)).not.toBeNull();
});

it('never evicts an unsent file', async () => {
  const workspace = await openTestWorkspace();
  await addImagePage(workspace);

  await evictCachedFiles(workspace, 0);

  expect(await hasPersistentFiles(workspace)).toBe(true);
});

it.each([
  ['keeps a file whose record is about to be committed', 0, true],
  ['deletes a file whose record was never committed', 2 * DAY_MS, false],
])('%s', async (_name, elapsedMs, isKept) => {
  const workspace = await openTestWorkspace();
  await importMedia(workspace, await workspace.platform.pickers.selectFile('a.png', 'image/png', 'x'), {
    pageId: null,
  });
  workspace.platform.clock.offsetMs += elapsedMs;

  await deleteOrphanedFiles(workspace);

  expect(await hasPersistentFiles(workspace)).toBe(isKept);
});

it('erases the files at sign-out', async () => {
  const workspace = await openTestWorkspace();
  await addImagePage(workspace);
  startMedia(workspace);

  await workspace.erase();

  expect(await hasPersistentFiles(workspace)).toBe(false);
});
