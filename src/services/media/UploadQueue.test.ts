import { addImagePage } from '../../../test/support/media';
import { openTestWorkspace, type TestWorkspace } from '../../../test/support/openTestWorkspace';
import { waitUntil } from '../../../test/support/waitUntil';
import { ApiError, ServerUnreachableError } from '../../api/apiErrors';
import { getMediaFile, MediaRemovedError } from './getMediaFile';
import { startMedia } from './startMedia';
import { getTransferProgress } from './transferProgress';
import { getUploadQueue } from './UploadQueue';

const storageFullError = new ApiError('The server is out of space.', 507, 'storage_full');
const storedResponse = { data: { storageKey: 'key' } };

async function queueUpload() {
  const workspace = await openTestWorkspace();
  const { mediaId } = await addImagePage(workspace);
  const post = jest.spyOn(workspace.api, 'post').mockResolvedValue(storedResponse);
  workspace.platform.network.setState({ isConnected: true });
  return { workspace, mediaId, post };
}

async function runPasses(workspace: TestWorkspace, passCount: number) {
  for (let index = 0; index < passCount; index += 1) await getUploadQueue(workspace).sendFiles();
}

function getEntries(workspace: TestWorkspace) {
  return getUploadQueue(workspace).entries.getState();
}

it('keeps an unsent file queued across a restart', async () => {
  const workspace = await openTestWorkspace();
  const { mediaId } = await addImagePage(workspace);
  await workspace.close();

  const restartedWorkspace = await openTestWorkspace(workspace.platform);
  await runPasses(restartedWorkspace, 1);

  expect(getEntries(restartedWorkspace)).toMatchObject([{ mediaId }]);
});

it('counts no attempt while the server is unreachable', async () => {
  const { workspace, post } = await queueUpload();
  post.mockRejectedValue(new ServerUnreachableError());

  await runPasses(workspace, 6);

  expect(getEntries(workspace)).toMatchObject([{ attempts: 0, failureMessage: null }]);
});

it('stops after five error responses and shows the server’s message', async () => {
  const { workspace, post } = await queueUpload();
  post.mockRejectedValue(storageFullError);

  await runPasses(workspace, 6);

  expect(getEntries(workspace)).toMatchObject([{ attempts: 5, failureMessage: storageFullError.message }]);
});

it('retries by itself after a backoff', async () => {
  const { workspace, post } = await queueUpload();
  post.mockRejectedValueOnce(storageFullError);

  await runPasses(workspace, 1);
  await waitUntil(() => getEntries(workspace).length === 0);

  expect(post).toHaveBeenCalledTimes(2);
});

it('sends a failed file on Retry', async () => {
  const { workspace, mediaId, post } = await queueUpload();
  post.mockRejectedValue(storageFullError);
  await runPasses(workspace, 5);
  post.mockResolvedValue(storedResponse);

  await getUploadQueue(workspace).retryUploads(mediaId);

  expect(getEntries(workspace)).toEqual([]);
});

it('reports a discarded file as removed', async () => {
  const { workspace, mediaId, post } = await queueUpload();
  post.mockRejectedValue(storageFullError);
  await runPasses(workspace, 5);

  await getUploadQueue(workspace).discardUpload(mediaId);

  await expect(getMediaFile(workspace, mediaId)).rejects.toThrow(MediaRemovedError);
});

it('sends the files behind a refused one', async () => {
  const { workspace, mediaId, post } = await queueUpload();
  await addImagePage(workspace, 'a larger file that is sent second');
  post.mockRejectedValueOnce(storageFullError);

  await runPasses(workspace, 1);

  expect(getEntries(workspace)).toMatchObject([{ mediaId }]);
});

it('does not take a captive portal’s page for a stored file', async () => {
  const { workspace, post } = await queueUpload();
  post.mockResolvedValue({ data: '<html>Sign in to the hotel network</html>' });

  await runPasses(workspace, 1);

  expect(getEntries(workspace)).toMatchObject([{ uploadState: 'unsent' }]);
});

it('publishes progress only while a file is being sent', async () => {
  const { workspace, mediaId, post } = await queueUpload();
  const fractions: (number | undefined)[] = [];
  getTransferProgress(workspace).subscribe(progress => fractions.push(progress[mediaId]));
  post.mockImplementation(async (_url, _form, config) => {
    config?.onUploadProgress?.({ progress: 0.5, loaded: 1, bytes: 1, lengthComputable: true });
    return storedResponse;
  });

  await runPasses(workspace, 1);

  expect(fractions).toEqual([0, 0.5, undefined]);
});

it('sends a file that was added offline when the device reconnects', async () => {
  const { workspace, post } = await queueUpload();
  workspace.platform.network.setState({ isConnected: false });
  startMedia(workspace);
  await waitUntil(() => getEntries(workspace).length === 1);

  workspace.platform.network.setState({ isConnected: true });
  await waitUntil(() => getEntries(workspace).length === 0);

  expect(post).toHaveBeenCalledTimes(1);
});
