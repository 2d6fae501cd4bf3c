import { addImagePage, readFileText } from '../../../test/support/media';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { MAX_MEDIA_BYTES } from '../../constants/limits';
import { getMediaFile } from './getMediaFile';
import { importMedia } from './importMedia';
import { getUploadQueue } from './UploadQueue';

async function importFile(name: string, mime: string, byteCount = 1) {
  const workspace = await openTestWorkspace();
  const file = await workspace.platform.pickers.selectFile(name, mime, 'x');
  jest.spyOn(workspace.platform.files, 'getByteCount').mockResolvedValue(byteCount);
  return { workspace, ...(await importMedia(workspace, file, { pageId: null })) };
}

it('keeps the file after the system empties temporary storage', async () => {
  const workspace = await openTestWorkspace();
  const { mediaId } = await addImagePage(workspace, 'pixels');

  await workspace.platform.files.deletePath(workspace.platform.files.temporaryDirectory);

  expect(await readFileText(workspace, await getMediaFile(workspace, mediaId))).toBe('pixels');
});

it('accepts a file of exactly 200 MB', async () => {
  const { media } = await importFile('talk.mp4', 'video/mp4', MAX_MEDIA_BYTES);

  expect(media).toMatchObject({ kind: 'video', bytes: MAX_MEDIA_BYTES });
});

it('refuses a file over 200 MB with a message that names the limit', async () => {
  await expect(importFile('talk.mp4', 'video/mp4', MAX_MEDIA_BYTES + 1)).rejects.toThrow('The limit is 200 MB');
});

it('refuses an empty file', async () => {
  await expect(importFile('paper.pdf', 'application/pdf', 0)).rejects.toThrow('This file is empty');
});

it('refuses a file that no block can show', async () => {
  await expect(importFile('data.zip', 'application/zip')).rejects.toThrow('Only images, audio, video and PDFs');
});

it('takes the type from the extension when none is declared', async () => {
  const { media } = await importFile('Paper.PDF', 'application/octet-stream');

  expect(media).toMatchObject({ kind: 'pdf', mime: 'application/pdf' });
});

it('returns the file before its record is committed', async () => {
  const { workspace, media } = await importFile('photo.png', 'image/png');

  expect(await getMediaFile(workspace, media.id)).toMatchObject({ mime: 'image/png' });
});

it('queues no upload until the record is committed', async () => {
  const { workspace } = await importFile('photo.png', 'image/png');

  await getUploadQueue(workspace).sendFiles();

  expect(getUploadQueue(workspace).entries.getState()).toEqual([]);
});
