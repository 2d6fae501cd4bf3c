import type { ByteRange, FileStore } from '../../platform/files';

const BUFFER_BYTES = 256 * 1024;

/** Appends to the new file at `path` in few writes, because each is a call into native code. */
export class BufferedFile {
  private chunks: Uint8Array[] = [];
  private bufferedByteCount = 0;
  private byteCount = 0;

  constructor(
    private readonly files: FileStore,
    private readonly path: string,
  ) {}

  /** Buffers `chunk`, and returns the range that it will have in the file. */
  addChunk(chunk: Uint8Array): ByteRange {
    const range = { offset: this.byteCount, length: chunk.length };
    this.chunks.push(chunk);
    this.bufferedByteCount += chunk.length;
    this.byteCount += chunk.length;
    return range;
  }

  async flushIfFull(): Promise<void> {
    if (this.bufferedByteCount >= BUFFER_BYTES) await this.flush();
  }

  async flush(): Promise<void> {
    if (this.bufferedByteCount === 0) return;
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

  /** `range` must have been flushed. */
  async readRange(range: ByteRange): Promise<Uint8Array> {
    return range.length === 0 ? new Uint8Array() : this.files.readBytes(this.path, range);
  }
}
