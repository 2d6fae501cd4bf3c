import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import axios from 'axios';
import type { ByteRange, FileStore } from '../../../src/platform/files';

/** Blobs by path. */
export interface BlobStorage {
  get(path: string): Promise<Blob | undefined> | Blob | undefined;
  set(path: string, blob: Blob): unknown;
  delete(path: string): unknown;
  keys(): Promise<Iterable<string>> | Iterable<string>;
}

export interface BlobFileStore extends FileStore {
  readBlob(path: string): Promise<Blob>;
  writeBlob(path: string, blob: Blob): Promise<void>;
}

/** A file system over `storage`, for tests and the preview. */
export function createBlobFileStore(
  storage: BlobStorage,
  environment: Pick<FileStore, 'getUri' | 'readAssetBytes'>,
): BlobFileStore {
  async function readBlob(path: string): Promise<Blob> {
    const blob = await storage.get(path);
    if (!blob) throw new Error(`ENOENT: no file at path ${path}`);
    return blob;
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await storage.set(path, blob);
  }

  async function readBytes(path: string, range?: ByteRange): Promise<Uint8Array> {
    const blob = await readBlob(path);
    return new Uint8Array(await (range ? blob.slice(range.offset, range.offset + range.length) : blob).arrayBuffer());
  }

  async function listPathsUnder(root: string): Promise<string[]> {
    return [...(await storage.keys())].filter(path => path === root || path.startsWith(`${root}/`));
  }

  return {
    ...environment,
    persistentDirectory: '/documents',
    temporaryDirectory: '/temporary',
    readBlob,
    writeBlob,
    readBytes,
    exists: async path => (await storage.get(path)) !== undefined || (await listPathsUnder(path)).length > 0,
    getByteCount: async path => (await readBlob(path)).size,
    async createDirectory() {},
    readBase64: async (path, range) => toBase64(await readBytes(path, range)),
    writeBytes: (path, bytes) => writeBlob(path, new Blob([new Uint8Array(bytes)])),
    writeBase64: (path, base64) => writeBlob(path, new Blob([fromBase64(base64)])),
    copyFile: async (sourcePath, destinationPath) => writeBlob(destinationPath, await readBlob(sourcePath)),

    async appendBytes(path, bytes) {
      await writeBlob(path, new Blob([(await storage.get(path)) ?? '', new Uint8Array(bytes)]));
    },

    async moveFile(sourcePath, destinationPath) {
      await writeBlob(destinationPath, await readBlob(sourcePath));
      await storage.delete(sourcePath);
    },

    async deletePath(root) {
      for (const path of await listPathsUnder(root)) await storage.delete(path);
    },

    async listFiles(directory) {
      const entries = (await listPathsUnder(directory))
        .map(path => ({ path, name: path.slice(directory.length + 1) }))
        .filter(({ name }) => !name.includes('/'));
      return Promise.all(entries.map(async entry => ({ ...entry, byteCount: (await readBlob(entry.path)).size })));
    },

    async appendToForm(form, fieldName, { path, name, mime }) {
      form.append(fieldName, new Blob([await readBlob(path)], { type: mime }), name);
    },

    async download({ url, headers, destinationPath, signal, onProgress }) {
      const { status, data } = await axios.get<ArrayBuffer>(url, {
        headers,
        signal,
        responseType: 'arraybuffer',
        validateStatus: null,
        onDownloadProgress: ({ loaded, total }) => onProgress(loaded, total ?? null),
      });
      if (status >= 200 && status < 300) await writeBlob(destinationPath, new Blob([data]));
      return { statusCode: status };
    },
  };
}
