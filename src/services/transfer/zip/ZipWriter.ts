import { crc32 } from '@exodus/bytes/crc.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { deflateSync, Zip, ZipPassThrough, type ZipInputFile } from 'fflate';
import { throwIfAborted } from '../../../domain/async/abortSignals';
import type { FileStore } from '../../../platform/files';
import { DEFLATE_METHOD } from './openZip';

const CHUNK_BYTES = 256 * 1024;

/** Appends a zip to the new file at `path`, holding about one chunk in memory. Await each call before the next. */
export class ZipWriter {
  private chunks: Uint8Array[] = [];
  private bufferedByteCount = 0;
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.chunks.push(chunk);
    this.bufferedByteCount += chunk.length;
  });

  constructor(
    private readonly files: FileStore,
    private readonly path: string,
  ) {}

  /** `Zip` retains every entry until the end, so a `ZipDeflate` for each would keep all their buffers alive. */
  async addText(entryPath: string, text: string): Promise<void> {
    const bytes = utf8fromStringLoose(text);
    const entry: ZipInputFile = {
      filename: entryPath,
      size: bytes.length,
      crc: crc32(bytes),
      compression: DEFLATE_METHOD,
    };
    this.zip.add(entry);
    entry.ondata?.(null, deflateSync(bytes), true);
    if (this.bufferedByteCount >= CHUNK_BYTES) await this.flushChunks();
  }

  /** Stores the file at `sourcePath` uncompressed, since media formats are compressed already. */
  async addFile(entryPath: string, sourcePath: string, signal?: AbortSignal): Promise<void> {
    const byteCount = await this.files.getByteCount(sourcePath);
    const entry = new ZipPassThrough(entryPath);
    this.zip.add(entry);
    for (let offset = 0; offset < byteCount; offset += CHUNK_BYTES) {
      throwIfAborted(signal);
      entry.push(await this.files.readBytes(sourcePath, { offset, length: CHUNK_BYTES }));
      await this.flushChunks();
    }
    entry.push(new Uint8Array(), true);
  }

  async close(): Promise<void> {
    this.zip.end();
    await this.flushChunks();
  }

  private async flushChunks(): Promise<void> {
    const bytes = new Uint8Array(this.bufferedByteCount);
    let offset = 0;
    for (const chunk of this.chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    this.chunks = [];
    this.bufferedByteCount = 0;
    await this.files.appendBytes(this.path, bytes);
  }
}
