import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createFakeMediaPlatform } from '../../../test/fakes/media/createFakeMediaPlatform';
import { addCleanup } from '../../../test/support/cleanup';
import { ServerUnreachableError } from '../../api/apiErrors';
import { FileTooLargeError } from '../../domain/media/fileSizes';
import { downloadFile } from './downloadFile';

async function downloadFrom(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  addCleanup(() => server.close().closeAllConnections());
  await downloadFile(createFakeMediaPlatform().files, {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    destinationPath: '/temporary/episode.mp3',
    maxBytes: 1024,
    signal: new AbortController().signal,
  });
}

it('stops at the first bytes of a file whose declared length is over the limit', async () => {
  const download = downloadFrom((_request, response) => response.writeHead(200, { 'Content-Length': 5000 }).write('x'));

  await expect(download).rejects.toThrow(FileTooLargeError);
});

it('stops an endless response at the limit', async () => {
  await expect(downloadFrom((_request, response) => response.write('x'.repeat(2000)))).rejects.toThrow(
    FileTooLargeError,
  );
});

it('reports a dropped connection as unreachable', async () => {
  await expect(downloadFrom(request => request.destroy())).rejects.toThrow(ServerUnreachableError);
});
