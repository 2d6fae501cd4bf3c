// This is the build that the package gives React Native. Naming it keeps tests off the WebAssembly build too.
import {
  Reader,
  Uint8ArrayWriter,
  ZipReader,
  type FileEntry,
  type ZipReaderConstructorOptions,
} from '@zip.js/zip.js/index-native.cjs';
import { throwIfAborted } from '../../../domain/async/abortSignals';
import { UserFacingError } from '../../../domain/errors';
import { normalizePath } from '../../../domain/transfer/archivePaths';
import { MAX_ENTRY_COUNT } from '../../../domain/transfer/importLimits';
import type { SourceFile } from '../../../domain/transfer/importTypes';
import type { FileStore } from '../../../platform/files';
import { throwEntryError, TooManyEntriesError } from './zipErrors';

const READER_OPTIONS: ZipReaderConstructorOptions = {
  // Hermes has neither workers nor DecompressionStream.
  useWebWorkers: false,
  useCompressionStream: false,
  checkCrc32: true,
  // An entry's name is never a file system path, so an unusual one need not refuse the archive.
  strictness: 'tolerant',
  // The default, code page 437, would garble a name in any other code page without an error.
  filenameEncoding: 'utf-8',
};

class FileRangeReader extends Reader<string> {
  constructor(
    private readonly files: FileStore,
    private readonly path: string,
    byteCount: number,
  ) {
    super(path);
    this.size = byteCount;
  }

  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    return length > 0 && offset < this.size ? this.files.readBytes(this.path, { offset, length }) : new Uint8Array();
  }
}

async function copyEntry(
  files: FileStore,
  entry: FileEntry,
  destinationPath: string,
  signal?: AbortSignal,
): Promise<void> {
  await files.writeBytes(destinationPath, new Uint8Array());
  const chunkReader = entry.createReadable().getReader();
  for (;;) {
    const { done, value } = await chunkReader.read().catch(throwEntryError);
    if (done) return;
    try {
      throwIfAborted(signal);
      await files.appendBytes(destinationPath, value);
    } catch (error) {
      await chunkReader.cancel(error);
      throw error;
    }
  }
}

/** Stops after `MAX_ENTRY_COUNT` + 1 entries. Directory entries are left out. */
async function listFileEntries(reader: FileRangeReader): Promise<FileEntry[]> {
  const entries: FileEntry[] = [];
  try {
    for await (const entry of new ZipReader(reader, READER_OPTIONS).getEntriesGenerator()) {
      if (!entry.directory && !entry.filename.endsWith('\\')) entries.push(entry);
      if (entries.length > MAX_ENTRY_COUNT) break;
    }
  } catch {
    throw new UserFacingError('This file isn’t a complete zip. Download or export it again.');
  }
  return entries;
}

/** Lists the files of the zip at `path`. Each is unpacked when it is read, and `signal` aborts a copy. */
export async function openZip(files: FileStore, path: string, signal?: AbortSignal): Promise<SourceFile[]> {
  const entries = await listFileEntries(new FileRangeReader(files, path, await files.getByteCount(path)));
  if (entries.length > MAX_ENTRY_COUNT) throw new TooManyEntriesError();
  return entries.map(entry => ({
    path: normalizePath(entry.filename),
    byteCount: entry.uncompressedSize,
    readBytes: () => entry.getData(new Uint8ArrayWriter()).catch(throwEntryError),
    copyTo: destinationPath => copyEntry(files, entry, destinationPath, signal),
  }));
}
