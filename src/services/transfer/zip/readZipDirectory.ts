import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { UserFacingError } from '../../../domain/errors';
import { formatCount } from '../../../domain/text/formatCount';
import { MAX_ENTRY_COUNT } from '../../../domain/transfer/importLimits';
import type { FileStore } from '../../../platform/files';

// No library reads a zip by range on Hermes. fflate needs the whole archive in memory, yauzl needs Node's zlib and
// streams, and Metro refuses zip.js and unzipit, which call `import()` with a variable.
// The field offsets are those of PKWARE's APPNOTE, sections 4.3.12 to 4.3.16, 4.5.3 and 4.6.9.

export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  checksum: number;
  byteCount: number;
  compressedByteCount: number;
  headerOffset: number;
}

const END_SIGNATURE = 0x06054b50;
const END_LENGTH = 22;
const MAX_COMMENT_LENGTH = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_LENGTH = 20;
const ZIP64_END_LENGTH = 56;
const ZIP64_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const UNICODE_PATH_FIELD_ID = 0x7075;
const UNICODE_PATH_NAME_OFFSET = 5;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_LENGTH = 46;
const MAX_DIRECTORY_BYTES = MAX_ENTRY_COUNT * 400;

class DamagedZipError extends UserFacingError {
  constructor() {
    super('This file isn’t a complete zip. Download or export it again.');
  }
}

export class TooManyEntriesError extends UserFacingError {
  constructor() {
    super(`This zip holds more than ${formatCount(MAX_ENTRY_COUNT, 'file')}. Import it in parts.`);
  }
}

export async function readView(files: FileStore, path: string, offset: number, length: number): Promise<DataView> {
  const bytes = await files.readBytes(path, { offset, length });
  if (bytes.length < length) throw new DamagedZipError();
  return new DataView(bytes.buffer, bytes.byteOffset, length);
}

function getUint64(view: DataView, offset: number): number {
  if (offset + 8 > view.byteLength) throw new DamagedZipError();
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function locateDirectory(
  files: FileStore,
  path: string,
  size: number,
): Promise<[offset: number, length: number]> {
  if (size < END_LENGTH) throw new DamagedZipError();
  const tailLength = Math.min(size, ZIP64_LOCATOR_LENGTH + END_LENGTH + MAX_COMMENT_LENGTH);
  const tail = await readView(files, path, size - tailLength, tailLength);
  let endOffset = tailLength - END_LENGTH;
  while (endOffset >= 0 && tail.getUint32(endOffset, true) !== END_SIGNATURE) endOffset -= 1;
  if (endOffset < 0) throw new DamagedZipError();

  const locatorOffset = endOffset - ZIP64_LOCATOR_LENGTH;
  if (locatorOffset < 0 || tail.getUint32(locatorOffset, true) !== ZIP64_LOCATOR_SIGNATURE) {
    return [tail.getUint32(endOffset + 16, true), tail.getUint32(endOffset + 12, true)];
  }
  const zip64End = await readView(files, path, getUint64(tail, locatorOffset + 8), ZIP64_END_LENGTH);
  return [getUint64(zip64End, 48), getUint64(zip64End, 40)];
}

/** Returns the data of the extra field with `fieldId`, among those from `offset` to `endOffset`. */
function findExtraField(view: DataView, offset: number, endOffset: number, fieldId: number): DataView | undefined {
  for (let dataOffset = offset + 4; dataOffset <= endOffset;) {
    const length = Math.min(view.getUint16(dataOffset - 2, true), endOffset - dataOffset);
    if (view.getUint16(dataOffset - 4, true) === fieldId)
      return new DataView(view.buffer, view.byteOffset + dataOffset, length);
    dataOffset += length + 4;
  }
  return undefined;
}

function decodeName(view: DataView, offset: number, endOffset?: number): string {
  return utf8toStringLoose(new Uint8Array(view.buffer, view.byteOffset, view.byteLength).subarray(offset, endOffset));
}

/** Returns the entry at `offset` of the directory, and the offset of the next one. */
function parseEntry(view: DataView, offset: number): [ZipEntry, number] {
  const nameOffset = offset + ENTRY_LENGTH;
  if (nameOffset > view.byteLength || view.getUint32(offset, true) !== ENTRY_SIGNATURE) throw new DamagedZipError();
  const extraOffset = nameOffset + view.getUint16(offset + 28, true);
  const commentOffset = extraOffset + view.getUint16(offset + 30, true);
  if (commentOffset > view.byteLength) throw new DamagedZipError();

  // Windows archivers write a name in the system's code page, and repeat it in this field as UTF-8.
  const unicodeField = findExtraField(view, extraOffset, commentOffset, UNICODE_PATH_FIELD_ID);
  const entry: ZipEntry = {
    name: unicodeField ? decodeName(unicodeField, UNICODE_PATH_NAME_OFFSET) : decodeName(view, nameOffset, extraOffset),
    isEncrypted: view.getUint16(offset + 8, true) % 2 === 1,
    compressionMethod: view.getUint16(offset + 10, true),
    checksum: view.getUint32(offset + 16, true),
    compressedByteCount: view.getUint32(offset + 20, true),
    byteCount: view.getUint32(offset + 24, true),
    headerOffset: view.getUint32(offset + 42, true),
  };

  const zip64Field = findExtraField(view, extraOffset, commentOffset, ZIP64_FIELD_ID);
  if (zip64Field) {
    (['byteCount', 'compressedByteCount', 'headerOffset'] as const)
      .filter(field => entry[field] === ZIP64_PLACEHOLDER)
      .forEach((field, index) => (entry[field] = getUint64(zip64Field, 8 * index)));
  }
  return [entry, commentOffset + view.getUint16(offset + 32, true)];
}

/** Lists the files of the zip at `path` without unpacking any. Directory entries are left out. */
export async function readZipDirectory(files: FileStore, path: string): Promise<ZipEntry[]> {
  const size = await files.getByteCount(path);
  const [directoryOffset, length] = await locateDirectory(files, path, size);
  if (directoryOffset + length > size) throw new DamagedZipError();
  if (length > MAX_DIRECTORY_BYTES) throw new TooManyEntriesError();
  if (length === 0) return [];

  const view = await readView(files, path, directoryOffset, length);
  const entries: ZipEntry[] = [];
  for (let offset = 0; offset < length;) {
    const [entry, nextOffset] = parseEntry(view, offset);
    if (entry.headerOffset + entry.compressedByteCount > directoryOffset) throw new DamagedZipError();
    if (entries.push(entry) > MAX_ENTRY_COUNT) throw new TooManyEntriesError();
    offset = nextOffset;
  }
  return entries.filter(({ name }) => !/[/\\]$/.test(name));
}
