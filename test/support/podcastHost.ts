import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Starts a loopback server for feeds, transcripts and audio. A path that was not published answers 404. */
export async function startPodcastHost() {
  const filesByPath = new Map<string, { mime: string; body: string | Uint8Array }>();
  const downloadedPaths: string[] = [];
  const server = createServer(({ url: path = '', method }, response) => {
    const file = filesByPath.get(path);
    if (method === 'GET') downloadedPaths.push(path);
    const headers = { 'Access-Control-Allow-Origin': '*', 'Content-Type': file?.mime ?? 'text/plain' };
    response.writeHead(file ? 200 : 404, headers).end(file?.body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url,
    downloadedPaths,
    /** Returns the file's address. */
    publishFile(path: string, mime: string, body: string | Uint8Array) {
      filesByPath.set(path, { mime, body });
      return url + path;
    },
    stop: () => server.close().closeAllConnections(),
  };
}

export type PodcastHost = Awaited<ReturnType<typeof startPodcastHost>>;

/** Wraps the XML content of each of `items` in an RSS document. */
export function buildRssFeed(items: string[], title = 'Battery Hour') {
  const itemsXml = items.map(item => `<item>${item}</item>`).join('');
  return `<?xml version="1.0"?><rss version="2.0"><channel><title>${title}</title><language>en-US</language>${itemsXml}</channel></rss>`;
}
