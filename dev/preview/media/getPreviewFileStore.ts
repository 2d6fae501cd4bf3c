import { once } from 'es-toolkit';
import {
  createBlobFileStore,
  type BlobFileStore,
  type BlobStorage,
} from '../../../test/fakes/media/createBlobFileStore';

/** Keeps blobs in the browser's Cache Storage, which survives a reload. */
function createPersistentBlobStorage(): BlobStorage {
  const cachePromise = caches.open('files');
  const getKey = (path: string): string => `/file?${new URLSearchParams({ path })}`;

  const blobsPromise = cachePromise.then(async cache => {
    const blobs = new Map<string, Blob>();
    for (const request of await cache.keys()) {
      const response = await cache.match(request);
      if (response) blobs.set(new URL(request.url).searchParams.get('path') ?? '', await response.blob());
    }
    return blobs;
  });

  return {
    get: async path => (await blobsPromise).get(path),
    keys: async () => (await blobsPromise).keys(),
    async set(path, blob) {
      await (await cachePromise).put(getKey(path), new Response(blob));
      (await blobsPromise).set(path, blob);
    },
    async delete(path) {
      (await blobsPromise).delete(path);
      await (await cachePromise).delete(getKey(path));
    },
  };
}

export const getPreviewFileStore = once((): BlobFileStore => {
  const objectUrls = new WeakMap<Blob, string>();

  const files = createBlobFileStore(createPersistentBlobStorage(), {
    async getUri(path) {
      const blob = await files.readBlob(path);
      const objectUrl = objectUrls.get(blob) ?? URL.createObjectURL(blob);
      objectUrls.set(blob, objectUrl);
      return objectUrl;
    },
    async readAssetBytes(assetPath) {
      const response = await fetch(`/${assetPath}`);
      if (!response.ok) throw new Error(`Reading assetPath ${assetPath} returned status ${response.status}`);
      return new Uint8Array(await response.arrayBuffer());
    },
  });
  return files;
});
