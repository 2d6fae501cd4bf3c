import { findLocalMediaFile, getMediaFile, MediaNotUploadedError } from '../../src/services/media/getMediaFile';
import { startMedia } from '../../src/services/media/startMedia';
import { getUploadQueue } from '../../src/services/media/UploadQueue';
import { purgePages, trashPage } from '../../src/services/pages/trash';
import { addImagePage, readFileText } from '../support/media';
import { addPage, readBlockTexts } from '../support/records';
import { waitUntil } from '../support/waitUntil';
import { openDevicePair, synchronizeDevices } from './devices';

async function addSyncedImage() {
  const { phone, tablet } = await openDevicePair();
  const ids = await addImagePage(phone, 'pixels');
  await synchronizeDevices(phone, tablet);
  return { phone, tablet, ...ids };
}

it('downloads an uploaded file on another device', async () => {
  const { phone, tablet, mediaId } = await addSyncedImage();

  await getUploadQueue(phone).sendFiles();

  expect(await readFileText(tablet, await getMediaFile(tablet, mediaId))).toBe('pixels');
});

it('reports a file that the other device has not uploaded yet', async () => {
  const { tablet, mediaId } = await addSyncedImage();

  await expect(getMediaFile(tablet, mediaId)).rejects.toThrow(MediaNotUploadedError);
});

it('synchronizes text during a stalled upload', async () => {
  const { phone, tablet } = await addSyncedImage();
  const post = jest
    .spyOn(phone.api, 'post')
    .mockImplementationOnce(
      () => new Promise((_resolve, reject) => phone.closeSignal.addEventListener('abort', reject)),
    );
  void getUploadQueue(phone).sendFiles();
  await waitUntil(() => post.mock.calls.length > 0);

  const { pageId } = await addPage(phone, { title: 'Notes' }, ['typed meanwhile']);
  await synchronizeDevices(phone, tablet);

  expect(await readBlockTexts(tablet, pageId)).toEqual(['typed meanwhile']);
});

it('uploads a file again when a restored server has lost it', async () => {
  const { phone, tablet, mediaId } = await addSyncedImage();
  jest.spyOn(phone.api, 'post').mockResolvedValueOnce({ data: { storageKey: 'lost-in-restore' } });
  await getUploadQueue(phone).sendFiles();

  await phone.store.requeueAllRecords();
  await getUploadQueue(phone).sendFiles();

  expect(await readFileText(tablet, await getMediaFile(tablet, mediaId))).toBe('pixels');
});

it('does not upload a file that a restored server still has', async () => {
  const { phone } = await addSyncedImage();
  await getUploadQueue(phone).sendFiles();
  const post = jest.spyOn(phone.api, 'post');

  await phone.store.requeueAllRecords();
  await getUploadQueue(phone).sendFiles();

  expect(post).not.toHaveBeenCalled();
  expect(getUploadQueue(phone).entries.getState()).toEqual([]);
});

it('deletes the file from another device when its page is purged', async () => {
  const { phone, tablet, pageId, mediaId } = await addSyncedImage();
  await getUploadQueue(phone).sendFiles();
  const { path } = await getMediaFile(tablet, mediaId);
  startMedia(tablet);

  await trashPage(phone, pageId);
  await purgePages(phone, [pageId]);
  await synchronizeDevices(tablet);

  await expect(waitUntil(async () => !(await tablet.platform.files.exists(path)))).resolves.toBeUndefined();
});

it('keeps the files while the replica is rebuilt', async () => {
  const { phone, mediaId } = await addSyncedImage();
  await getUploadQueue(phone).sendFiles();
  startMedia(phone);

  await phone.sync.discardAction(phone.queue.entries.getState()[0]!.counter);
  await synchronizeDevices(phone);

  expect(await findLocalMediaFile(phone, mediaId)).not.toBeNull();
});
