import { crc32 } from '@exodus/bytes/crc.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { deflateSync, Zip, ZipPassThrough, type ZipInputFile } from 'fflate';
import { throwIfAborted } from '../../../domain/async/abortSignals';
import type { FileStore } from '../../../platform/files';
import { BufferedFile } from '../BufferedFile';
import { DEFLATE_METHOD } from './openZip';

const CHUNK_BYTES = 256 * 1024;

/** Appends a zip to the new file at `path`, holding about one chunk in memory. Await each call before the next. */
export class ZipWriter {
  private readonly output: BufferedFile;
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.output.addChunk(chunk);
  });

  constructor(
    private readonly files: FileStore,
    path: string,
  ) {
    this.output = new BufferedFile(files, path);
  }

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
    await this.output.flushIfFull();
  }

  /** Stores the file at `sourcePath` uncompressed, since media formats are compressed already. */
  async addFile(entryPath: string, sourcePath: string, signal?: AbortSignal): Promise<void> {
    const byteCount = await this.files.getByteCount(sourcePath);
    const entry = new ZipPassThrough(entryPath);
    this.zip.add(entry);
    for (let offset = 0; offset < byteCount; offset += CHUNK_BYTES) {
      throwIfAborted(signal);
      entry.push(await this.files.readBytes(sourcePath, { offset, length: CHUNK_BYTES }));
      await this.output.flushIfFull();
    }
    entry.push(new Uint8Array(), true);
  }

  async close(): Promise<void> {
    this.zip.end();
    await this.output.flush();
  }
}
