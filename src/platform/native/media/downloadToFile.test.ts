import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';
import { downloadToFile } from './downloadToFile';

// As on iOS after an interruption, the library's promise never settles.
jest.mock('@dr.pogodin/react-native-fs', () => ({
  downloadFile: jest.fn(() => ({ jobId: 7, promise: new Promise(() => {}) })),
  stopDownload: jest.fn(),
}));

function startDownload(signal: AbortSignal) {
  return downloadToFile({ url: 'http://sheaf.invalid/file', destinationPath: '/file', signal, onProgress() {} });
}

it('rejects when the connection is interrupted', async () => {
  const download = startDownload(new AbortController().signal);

  jest.mocked(downloadFile).mock.lastCall?.[0].resumable?.({ jobId: 7 });

  await expect(download).rejects.toThrow('interrupted');
});

it('stops the native job when it is aborted', async () => {
  const controller = new AbortController();
  const download = startDownload(controller.signal);

  controller.abort();

  await expect(download).rejects.toThrow('aborted');
  expect(stopDownload).toHaveBeenCalledWith(7);
});
