import { attempt, noop } from 'es-toolkit';
import { Inflate, ZipPassThrough } from 'fflate';
import { throwIfAborted } from '../../../domain/async/abortSignals';
import { UserFacingError } from '../../../domain/errors';
import { normalizePath } from '../../../domain/transfer/archivePaths';
import type { SourceFile } from '../../../domain/transfer/importTypes';
import type { FileStore } from '../../../platform/files';
import { readView, readZipDirectory, type ZipEntry } from './readZipDirectory';

export const DEFLATE_METHOD = 8;
const STORE_METHOD = 0;
const LOCAL_HEADER_LENGTH = 30;
const CHUNK_BYTES = 128 * 1024;

class DamagedEntryError extends UserFacingError {
  constructor() {
    super('This file is damaged inside the zip.');
  }
}

class ZipFile implements SourceFile {
  readonly path: string;
  readonly byteCount: number;

  constructor(
    private readonly archive: { files: FileStore; path: string; signal?: AbortSignal },
    private readonly entry: ZipEntry,
  ) {
    this.path = normalizePath(entry.name);
    this.byteCount = entry.byteCount;
  }

  async readBytes(): Promise<Uint8Array> {
    const bytes = new Uint8Array(this.byteCount);
    await this.unpackChunks((chunk, offset) => bytes.set(chunk, offset));
    return bytes;
  }

  async copyTo(destinationPath: string): Promise<void> {
    const { files } = this.archive;
    await files.writeBytes(destinationPath, new Uint8Array());
    await this.unpackChunks(chunk => files.appendBytes(destinationPath, chunk));
  }

  /** Stops as soon as the output exceeds the declared size, which the import limits were checked against. */
  private async unpackChunks(onChunk: (chunk: Uint8Array, offset: number) => void | Promise<void>): Promise<void> {
    const { files, path, signal } = this.archive;
    const { isEncrypted, compressionMethod, headerOffset, compressedByteCount } = this.entry;
    if (isEncrypted) throw new UserFacingError('This file has a password. Zip it again without one.');
    if (compressionMethod !== STORE_METHOD && compressionMethod !== DEFLATE_METHOD) {
      throw new UserFacingError('This file uses a compression that Sheaf can’t read. Zip it again with Deflate.');
    }

    const header = await readView(files, path, headerOffset, LOCAL_HEADER_LENGTH);
    const dataOffset = headerOffset + LOCAL_HEADER_LENGTH + header.getUint16(26, true) + header.getUint16(28, true);
    const chunks: Uint8Array[] = [];
    const inflater = new Inflate(chunk => chunks.push(chunk));
    // A pass-through entry is fflate's only public CRC-32 that takes its input in chunks.
    const checksumStream = new ZipPassThrough(this.path);
    checksumStream.ondata = noop;
    let unpackedCount = 0;
    for (let readCount = 0; readCount < compressedByteCount; readCount += CHUNK_BYTES) {
      throwIfAborted(signal);
      const length = Math.min(CHUNK_BYTES, compressedByteCount - readCount);
      const input = await files.readBytes(path, { offset: dataOffset + readCount, length });
      if (compressionMethod === STORE_METHOD) {
        chunks.push(input);
      } else {
        const [error] = attempt(() => inflater.push(input, readCount + length === compressedByteCount));
        if (error) throw new DamagedEntryError();
      }
      for (const chunk of chunks.splice(0)) {
        if (unpackedCount + chunk.length > this.byteCount) throw new DamagedEntryError();
        checksumStream.push(chunk);
        await onChunk(chunk, unpackedCount);
        unpackedCount += chunk.length;
      }
    }
    checksumStream.push(new Uint8Array(), true);
    if (unpackedCount !== this.byteCount || checksumStream.crc >>> 0 !== this.entry.checksum)
      throw new DamagedEntryError();
  }
}

/** Lists the files of the zip at `path`. Each is unpacked when it is read, which fails once `signal` aborts. */
export async function openZip(files: FileStore, path: string, signal?: AbortSignal): Promise<SourceFile[]> {
  const archive = { files, path, signal };
  return (await readZipDirectory(files, path)).map(entry => new ZipFile(archive, entry));
}
