import * as fileSystem from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { Platform } from 'react-native';
import type { ByteRange, FileStore } from '../../files';
import { downloadToFile } from './downloadToFile';
import { convertPathToUri } from './fileUris';

async function deletePath(path: string): Promise<void> {
  if (await fileSystem.exists(path)) await fileSystem.unlink(path);
}

function createParentDirectory(path: string): Promise<void> {
  return fileSystem.mkdir(path.slice(0, path.lastIndexOf('/')));
}

/** iOS refuses to copy or move onto an existing file. */
async function prepareDestination(path: string): Promise<void> {
  await createParentDirectory(path);
  await deletePath(path);
}

function readBase64(path: string, range?: ByteRange): Promise<string> {
  return range ? fileSystem.read(path, range.length, range.offset, 'base64') : fileSystem.readFile(path, 'base64');
}

async function writeBase64(path: string, base64: string): Promise<void> {
  await createParentDirectory(path);
  await fileSystem.writeFile(path, base64, 'base64');
}

function readAssetBase64(assetPath: string): Promise<string> {
  return Platform.OS === 'ios'
    ? readBase64(`${fileSystem.MainBundlePath}/${assetPath}`)
    : fileSystem.readFileAssets(assetPath, 'base64');
}

export const systemFileStore: FileStore = {
  persistentDirectory: fileSystem.DocumentDirectoryPath,
  temporaryDirectory: fileSystem.CachesDirectoryPath,
  exists: path => fileSystem.exists(path),
  getByteCount: async path => (await fileSystem.stat(path)).size,
  createDirectory: directory => fileSystem.mkdir(directory),
  deletePath,
  readBase64,
  writeBase64,
  readBytes: async (path, range) => fromBase64(await readBase64(path, range)),
  writeBytes: (path, bytes) => writeBase64(path, toBase64(bytes)),
  readAssetBytes: async assetPath => fromBase64(await readAssetBase64(assetPath)),
  getUri: async path => convertPathToUri(path),

  async listFiles(directory) {
    if (!(await fileSystem.exists(directory))) return [];
    const entries = await fileSystem.readDir(directory);
    return entries.filter(entry => entry.isFile()).map(({ path, name, size }) => ({ path, name, byteCount: size }));
  },

  async copyFile(sourcePath, destinationPath) {
    await prepareDestination(destinationPath);
    await fileSystem.copyFile(sourcePath, destinationPath);
  },

  async moveFile(sourcePath, destinationPath) {
    await prepareDestination(destinationPath);
    await fileSystem.moveFile(sourcePath, destinationPath);
  },

  async appendBytes(path, bytes) {
    await createParentDirectory(path);
    await fileSystem.appendFile(path, toBase64(bytes), 'base64');
  },

  async appendToForm(form, fieldName, { path, name, mime }) {
    form.append(fieldName, { uri: convertPathToUri(path), name, type: mime });
  },

  async download(request) {
    await createParentDirectory(request.destinationPath);
    return downloadToFile(request);
  },
};
